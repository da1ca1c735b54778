import { expect, type Locator, type Page } from "@playwright/test";

/** The Run Checklist screen, and the cards on Home that open it. */
export class RunPage {
  constructor(readonly page: Page) {}

  getHomeCard(name: string | RegExp): Locator {
    return this.page.getByRole("button", { name });
  }

  getAnswer(label: string): Locator {
    return this.page.getByRole("radio", { name: label, exact: true });
  }

  getField(label: "Reading" | "Answer" | "Note"): Locator {
    return this.page.getByRole("textbox", { name: label });
  }

  /** Ignores the screens underneath this one, which stay mounted. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  async openFromHome(name: string | RegExp): Promise<void> {
    await this.getHomeCard(name).click();
    await expect(this.getText(/^Step \d+ of/)).toBeVisible();
  }

  /** Waits until the phone has downloaded its work, then takes it offline. */
  async goOffline(): Promise<void> {
    await expect(this.page.getByRole("button", { name: "Sync status: Synced" })).toBeVisible();
    await this.page.context().setOffline(true);
  }

  async goOnline(): Promise<void> {
    await this.page.context().setOffline(false);
  }

  async pressButton(label: string): Promise<void> {
    await this.page.getByRole("button", { name: label, exact: true }).click();
  }

  /** Taps one answer on each of several steps. All but the last must advance by themselves. */
  async chooseAnswers(...labels: string[]): Promise<void> {
    for (const label of labels) await this.getAnswer(label).click();
  }

  async failStep(note: string, label = "Fail"): Promise<void> {
    await this.chooseAnswers(label);
    await this.getField("Note").fill(note);
  }

  async waitForStep(stepNumber: number): Promise<void> {
    await expect(this.getText(new RegExp(`^Step ${stepNumber} of`))).toBeVisible();
  }

  /** Submits from the last step, and returns the run's ID once its report is open. */
  async submitRun(): Promise<string> {
    await this.pressButton("Submit");
    await expect(this.page).toHaveURL(/\/report$/);
    return this.page.url().split("/").at(-2) ?? "";
  }
}
