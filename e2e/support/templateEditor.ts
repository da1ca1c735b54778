import { expect, type Locator, type Page } from "@playwright/test";

/** A step as a manager enters it. Settings that are left out keep the editor's defaults. */
export interface StepInput {
  prompt: string;
  type?: "Pass / fail" | "Yes / no" | "Number" | "Text" | "Photo" | "Signature";
  weight?: number;
  min?: string;
  max?: string;
  unit?: string;
  expectedAnswer?: "Yes" | "No";
  isOptional?: boolean;
}

export interface TemplateInput {
  name: string;
  category?: "SOP" | "Audit" | "Safety";
  sections: { title: string; steps: StepInput[] }[];
}

/** Goes from the Templates list to the editor of a new, blank template. */
export async function openBlankTemplate(page: Page): Promise<void> {
  await getButton(page, "New template").click();
  await expect(page.getByRole("heading", { name: "New template" })).toBeVisible();
  await page.getByRole("button", { name: "Start from blank" }).click();
}

/** Types `template` into the editor of a blank template. */
export async function typeTemplate(page: Page, template: TemplateInput): Promise<void> {
  await getTextbox(page, "Name").fill(template.name);
  if (template.category) await getRadio(page, template.category).click();
  for (const [index, { title, steps }] of template.sections.entries()) {
    await page.getByRole("button", { name: index === 0 ? /^Section 1/i : "Add section" }).click();
    await getTextbox(page, "Title").fill(title);
    await closeSheet(page);
    await typeSteps(page, steps);
  }
}

/** Adds `steps` to the end of the last section, which must be in view. */
export async function typeSteps(page: Page, steps: StepInput[]): Promise<void> {
  for (const [index, step] of steps.entries()) {
    await getButton(page, index === 0 ? "Add step" : "Add next step")
      .last()
      .click();
    await expect(getTextbox(page, "Prompt")).toHaveValue("");
    await fillStepForm(page, { type: "Pass / fail", ...step });
  }
  await closeSheet(page);
}

/** Opens the step whose prompt is `prompt`, enters `changes` and closes it. */
export async function editStep(
  page: Page,
  prompt: string,
  changes: Partial<StepInput>
): Promise<void> {
  await getStepRow(page, prompt).click();
  await fillStepForm(page, changes);
  await closeSheet(page);
}

export async function chooseStepAction(page: Page, prompt: string, action: string): Promise<void> {
  await getStepHandle(page, prompt).click();
  await getButton(page, action).click();
}

/** Drags a step by its handle until it is level with `target`. */
export async function dragStep(page: Page, prompt: string, target: Locator): Promise<void> {
  const handle = getStepHandle(page, prompt);
  await handle.hover();
  const [handleBox, targetBox] = await Promise.all([handle.boundingBox(), target.boundingBox()]);
  if (!handleBox || !targetBox) throw new Error(`step "${prompt}" or its target is not visible`);
  await page.mouse.down();
  await expect(handle).toHaveAttribute("aria-busy", "true");
  await page.mouse.move(handleBox.x + handleBox.width / 2, targetBox.y + targetBox.height / 2, {
    steps: 40,
  });
  await page.mouse.up();
  await expect(handle).toHaveAttribute("aria-busy", "false");
}

/** Publishes the draft and waits for the template's page, whose "Schedule" button comes next. */
export async function publishDraft(page: Page): Promise<void> {
  await getButton(page, "Publish").click();
  await expect(getButton(page, "Schedule")).toBeVisible();
}

export async function waitUntilDraftSaved(page: Page): Promise<void> {
  await expect(page.getByText(/^Draft of version \d+ · Saved$/)).toBeVisible();
}

export function getStepRow(page: Page, prompt: string): Locator {
  return page.getByRole("button").filter({ has: page.getByText(prompt, { exact: true }) });
}

async function fillStepForm(page: Page, step: Partial<StepInput>): Promise<void> {
  if (step.prompt !== undefined) await getTextbox(page, "Prompt").fill(step.prompt);
  if (step.type) await getRadio(page, step.type).check();
  if (step.min) await getTextbox(page, "Minimum").fill(step.min);
  if (step.max) await getTextbox(page, "Maximum").fill(step.max);
  if (step.isOptional) await page.getByRole("switch", { name: "Required" }).click();
  if (step.weight !== undefined) await setWeight(page, step.weight);
  if (step.unit || step.expectedAnswer) {
    await page.getByRole("dialog").getByRole("button", { name: "More options" }).click();
  }
  if (step.unit) await getTextbox(page, "Unit").fill(step.unit);
  if (step.expectedAnswer) await getRadio(page, step.expectedAnswer).click();
}

async function setWeight(page: Page, weight: number): Promise<void> {
  const figure = page.getByRole("group", { name: "Weight" }).getByText(/^\d+$/);
  const difference = weight - Number(await figure.textContent());
  for (let count = 0; count < Math.abs(difference); count++) {
    await getButton(page, difference > 0 ? "Increase weight" : "Decrease weight").click();
  }
}

async function closeSheet(page: Page): Promise<void> {
  await getButton(page, "Done").click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

function getStepHandle(page: Page, prompt: string): Locator {
  return getButton(page, `Step actions: ${prompt}`);
}

function getButton(page: Page, name: string): Locator {
  return page.getByRole("button", { name, exact: true });
}

function getRadio(page: Page, name: string): Locator {
  return page.getByRole("radio", { name, exact: true });
}

function getTextbox(page: Page, name: string): Locator {
  return page.getByRole("textbox", { name, exact: true });
}
