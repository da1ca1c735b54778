import { expect, type Locator, type Page } from "@playwright/test";

/** The issue screen, and the cards that open it. */
export class IssuePage {
  constructor(readonly page: Page) {}

  getCard(title: string): Locator {
    return this.page.getByRole("button", { name: title });
  }

  getButton(label: string): Locator {
    return this.page.getByRole("button", { name: label, exact: true });
  }

  /** Ignores the screens underneath this one, which stay mounted. */
  getText(text: string): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  /** Fills the open comment sheet and submits it with the button `submitLabel`. */
  async submitComment(text: string, submitLabel: string): Promise<void> {
    await this.page.getByRole("textbox", { name: "Comment" }).fill(text);
    await this.getButton(submitLabel).click();
    await expect(this.page.getByRole("dialog")).toBeHidden();
  }

  async expectStatus(label: string): Promise<void> {
    await expect(this.page.getByRole("img", { name: `Status: ${label}` })).toBeVisible();
  }
}
