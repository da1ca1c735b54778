import { expect, type Locator, type Page } from "@playwright/test";

export interface ScheduleFields {
  checklist: string;
  sites: string[];
  assignees: string[];
  recurrence: "Once" | "Daily" | "Weekly" | "Monthly";
  /** "HH:mm". The form's default applies without it. */
  dueTime?: string;
}

/** The schedule form. A new one starts today. */
export class ScheduleFormPage {
  constructor(private readonly page: Page) {}

  /** Opens a new form from any tab. */
  async openFromTabs(): Promise<void> {
    await this.page.getByRole("tab", { name: "More" }).click();
    await this.page.getByRole("button", { name: "Schedules" }).click();
    await this.page.getByRole("button", { name: "New schedule" }).click();
  }

  async fillFields(fields: ScheduleFields): Promise<void> {
    await selectOption(this.page, "Checklist", fields.checklist);
    await this.checkOptions("Sites", fields.sites);
    await this.checkOptions("Assignees", fields.assignees);
    await this.page.getByRole("radio", { name: fields.recurrence }).click();
    if (fields.dueTime) await selectDateValue(this.page, "Due time", fields.dueTime);
  }

  async checkOptions(label: "Sites" | "Assignees", names: string[]): Promise<void> {
    const sheet = await openPicker(this.page, label);
    for (const name of names) await sheet.getByRole("checkbox", { name }).check();
    await sheet.getByRole("button", { name: "Done" }).click();
  }

  async openMoreOptions(): Promise<void> {
    await this.page.getByRole("button", { name: "More options" }).click();
  }

  /** Needs "More options" to be open. */
  async addDueTime(time: string): Promise<void> {
    await this.page.getByRole("button", { name: "Add a due time" }).click();
    await confirmDateValue(this.page.getByRole("dialog"), time);
  }

  getPreviewDueTimes(): Locator {
    return this.page.getByRole("list", { name: "Next due times" }).getByRole("listitem");
  }

  /** Saves and waits until the form has closed. */
  async saveSchedule(): Promise<void> {
    const saveButton = this.page.getByRole("button", { name: "Save schedule" });
    await saveButton.click();
    await expect(saveButton).toBeHidden();
  }
}

/** Chooses the option `name` in the single-choice field with `label`. */
export async function selectOption(
  page: Page,
  label: string,
  name: string | RegExp
): Promise<void> {
  const sheet = await openPicker(page, label);
  await sheet.getByRole("radio", { name }).click();
}

/** Sets the date ("2027-01-11") or time ("09:00") field with `label`. */
export async function selectDateValue(page: Page, label: string, value: string): Promise<void> {
  await confirmDateValue(await openPicker(page, label), value);
}

async function openPicker(page: Page, label: string): Promise<Locator> {
  await page.getByRole("button", { name: new RegExp(`^${label}:`) }).click();
  return page.getByRole("dialog", { name: label, exact: true });
}

async function confirmDateValue(sheet: Locator, value: string): Promise<void> {
  await sheet.getByLabel(/^(Date|Time)$/).fill(value);
  await sheet.getByRole("button", { name: "Done" }).click();
}
