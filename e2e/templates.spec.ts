import { buildContent, buildStep } from "@dev/testing/builders";
import {
  buildSectionedContent,
  createDraftTemplate,
  fetchNewestContent,
  listPrompts,
} from "@dev/testing/templates";
import type { Page } from "@playwright/test";

import { expect, test } from "./support/fixtures";
import { RunPage } from "./support/runPage";
import {
  chooseStepAction,
  dragStep,
  editStep,
  getStepRow,
  openBlankTemplate,
  publishDraft,
  typeSteps,
  typeTemplate,
  waitUntilDraftSaved,
} from "./support/templateEditor";

const TEMPLATES_PATH = "/manager/templates";

function buildSteps(...prompts: string[]) {
  return prompts.map((prompt) => buildStep({ prompt }));
}

function getTemplateId(page: Page) {
  return new URL(page.url()).pathname.split("/")[3] ?? "";
}

async function pressButtons(page: Page, ...names: string[]) {
  for (const name of names) await page.getByRole("button", { name, exact: true }).last().click();
}

test("a manager types a first checklist and publishes it", async ({ organisation, openPhone }) => {
  const page = await openPhone(organisation.admin, TEMPLATES_PATH);
  await expect(page.getByText("Create your first checklist")).toBeVisible();

  await openBlankTemplate(page);
  await typeTemplate(page, {
    name: "Chiller checks",
    category: "Safety",
    sections: [
      {
        title: "Freezers",
        steps: [
          { prompt: "Door seals are intact", weight: 3 },
          { prompt: "Freezer temperature", type: "Number", max: "−17,5", unit: "°C" },
        ],
      },
      {
        title: "Stockroom",
        steps: [{ prompt: "Any sign of pests?", type: "Yes / no", expectedAnswer: "No" }],
      },
    ],
  });
  await publishDraft(page);

  expect(await fetchNewestContent(organisation.admin, getTemplateId(page))).toMatchObject({
    name: "Chiller checks",
    category: "safety",
    sections: [
      { title: "Freezers", steps: [{ weight: 3 }, { type: "number", max: -17.5, unit: "°C" }] },
      { title: "Stockroom", steps: [{ prompt: "Any sign of pests?", expectedAnswer: "no" }] },
    ],
  });
});

test(
  "an issued assignment keeps version 1 after version 2 is published",
  { tag: "@acceptance-10" },
  async ({ organisation, openPhone }) => {
    const worker = await organisation.createMember("worker");
    const { templateId } = await organisation.assignChecklist(
      buildContent(buildSteps("Floor is dry")),
      worker
    );
    const page = await openPhone(organisation.admin, `${TEMPLATES_PATH}/${templateId}`);

    await pressButtons(page, "Edit");
    await editStep(page, "Floor is dry", { prompt: "Floor is mopped" });
    await publishDraft(page);

    await expect(page.getByRole("group", { name: "Version 2" })).toContainText(
      "Step changed: prompt"
    );
    const run = new RunPage(await openPhone(worker));
    await run.openFromHome("Chiller checks");
    await expect(run.getText("Floor is dry")).toBeVisible();
  }
);

test("reissuing moves an upcoming assignment to the new version", async ({
  organisation,
  openPhone,
}) => {
  const { admin } = organisation;
  const { templateId } = await organisation.assignChecklist(
    buildContent(buildSteps("Floor is dry")),
    admin
  );
  const page = await openPhone(admin, `${TEMPLATES_PATH}/${templateId}/edit`);
  await typeSteps(page, [{ prompt: "Bins are empty" }]);
  await publishDraft(page);

  await page.getByRole("button", { name: "Reissue upcoming assignments" }).click();
  await pressButtons(page, "Reissue");

  await expect(page.getByRole("group", { name: "Version 2" })).toContainText(
    "1 upcoming assignment"
  );
});

test("a step is dragged into another section", async ({ organisation, openPhone }) => {
  const { admin } = organisation;
  const content = buildSectionedContent({
    Front: buildSteps("Doors", "Tills"),
    Back: buildSteps("Bins"),
  });
  const templateId = await createDraftTemplate(admin, content);
  const page = await openPhone(admin, `${TEMPLATES_PATH}/${templateId}/edit`);

  await dragStep(page, "Bins", getStepRow(page, "Tills"));

  await expect
    .poll(async () => listPrompts(await fetchNewestContent(admin, templateId)))
    .toEqual([["Doors", "Bins", "Tills"], []]);
});

test("undo puts a deleted step back where it was", async ({ organisation, openPhone }) => {
  const { admin } = organisation;
  const templateId = await createDraftTemplate(
    admin,
    buildContent(buildSteps("Doors", "Tills", "Bins"))
  );
  const page = await openPhone(admin, `${TEMPLATES_PATH}/${templateId}/edit`);
  await chooseStepAction(page, "Tills", "Delete");
  await expect(getStepRow(page, "Tills")).toBeHidden();

  await pressButtons(page, "Undo");

  await expect(page.getByRole("button", { name: "Pass / fail" })).toContainText([
    "Doors",
    "Tills",
    "Bins",
  ]);
});

test(
  "a condition on a later, retyped or deleted step blocks Publish at its step",
  { tag: "@checklist-options" },
  async ({ organisation, openPhone }) => {
    const { admin } = organisation;
    const steps = [
      buildStep({ prompt: "Any pests?", type: "yesno" }),
      ...buildSteps("Traps are set"),
    ];
    const templateId = await createDraftTemplate(admin, buildContent(steps));
    const page = await openPhone(admin, `${TEMPLATES_PATH}/${templateId}/edit`);
    await getStepRow(page, "Traps are set").click();
    await pressButtons(page, "More options", "Show only if: Always shown");
    await page.getByRole("radio", { name: "1. Any pests?" }).click();
    await pressButtons(page, "Done");

    async function expectPublishBlocked(message: string) {
      await pressButtons(page, "Publish");
      await expect(page.getByText(/^Fix step \d to publish/)).toBeVisible();
      await expect(getStepRow(page, "Traps are set")).toContainText(message);
    }

    await chooseStepAction(page, "Any pests?", "Move down");
    await expectPublishBlocked("depends on a step that comes later");

    await chooseStepAction(page, "Any pests?", "Move up");
    await editStep(page, "Any pests?", { type: "Text" });
    await expectPublishBlocked("depends on an answer that the earlier step no longer has");

    await chooseStepAction(page, "Any pests?", "Delete");
    await expectPublishBlocked("depends on a step that was deleted");
  }
);

test("the second of two editors is told and keeps both sets of changes", async ({
  organisation,
  openPhone,
}) => {
  const { admin } = organisation;
  const templateId = await createDraftTemplate(admin, buildContent(buildSteps("Doors")));
  const path = `${TEMPLATES_PATH}/${templateId}/edit`;
  const firstPage = await openPhone(await organisation.createMember("manager"), path);
  const secondPage = await openPhone(admin, path);
  await waitUntilDraftSaved(secondPage);
  await editStep(firstPage, "Doors", { prompt: "Doors are locked" });
  await waitUntilDraftSaved(firstPage);

  await typeSteps(secondPage, [{ prompt: "Alarm is set" }]);
  await expect(secondPage.getByText("Sam Reid also changed this draft.")).toBeVisible();
  await pressButtons(secondPage, "Resolve");
  await secondPage.getByRole("button", { name: "Combine both" }).click();
  await waitUntilDraftSaved(secondPage);

  expect(listPrompts(await fetchNewestContent(admin, templateId))).toEqual([
    ["Doors are locked", "Alarm is set"],
  ]);
});

test("a template typed offline survives a restart", async ({ organisation, openPhone }) => {
  const page = await openPhone(organisation.admin, TEMPLATES_PATH);
  await page.route(
    ({ pathname }) => pathname.startsWith("/templates"),
    (route) => route.abort()
  );
  await openBlankTemplate(page);
  await page.getByLabel("Name").fill("Yard walk");
  await typeSteps(page, [{ prompt: "Gate is locked" }]);
  await page.waitForEvent("requestfailed");

  await page.goto(TEMPLATES_PATH);
  await page.getByRole("button", { name: "Yard walk Has changes only on this phone" }).click();

  await expect(getStepRow(page, "Gate is locked")).toBeVisible();
});

test(
  "a starter becomes a draft that can be deleted",
  { tag: "@import-export" },
  async ({ organisation, openPhone }) => {
    const page = await openPhone(organisation.admin, TEMPLATES_PATH);
    await page.getByRole("button", { name: "Fire safety walk" }).click();
    await waitUntilDraftSaved(page);
    await pressButtons(page, "Go back");
    await page.getByRole("button", { name: /Fire safety walk.*Draft/ }).click();

    await pressButtons(page, "Template actions", "Delete", "Delete");

    await expect(page.getByText("Create your first checklist")).toBeVisible();
  }
);

test("an archived template is found by its filter and restored", async ({
  organisation,
  openPhone,
}) => {
  await organisation.publishTemplate(buildContent(buildSteps("Doors")));
  const page = await openPhone(organisation.admin, TEMPLATES_PATH);
  const card = page.getByRole("button", { name: "Chiller checks" });
  await card.click();
  await pressButtons(page, "Template actions", "Archive", "Archive", "Go back");
  await expect(page.getByText("No matching templates")).toBeVisible();

  await page.getByRole("radio", { name: "Archived" }).click();
  await card.click();
  await pressButtons(page, "Restore", "Restore");

  await expect(page.getByRole("button", { name: "Schedule" })).toBeVisible();
});
