import { resolveScreenPath, type ScreenEntry } from "@dev/showcase/screens";
import type { Showcase } from "@dev/showcase/showcase";
import { type BrowserContextOptions, expect, type Page } from "@playwright/test";

import type { Session } from "@/api";

export const COLOR_SCHEMES = ["light", "dark"] as const;

export type OpenPhone = (
  member?: { session: Session },
  path?: string,
  options?: BrowserContextOptions
) => Promise<Page>;

export interface TourOptions {
  screens: ScreenEntry[];
  showcase: Showcase;
  openPhone: OpenPhone;
  /** Called with each loaded screen, and with each of its sheets open. */
  visit: (page: Page, name: string, isSheet: boolean) => Promise<void>;
}

export async function tourScreens({
  screens,
  showcase,
  openPhone,
  visit,
}: TourOptions): Promise<void> {
  const pagesByViewer = new Map<ScreenEntry["viewer"], Page>();
  for (const screen of screens) {
    const { viewer, name, sheets = {} } = screen;
    const path = resolveScreenPath(screen, showcase);
    const member = viewer && { session: showcase.sessions[viewer] };
    await pagesByViewer.get(viewer)?.goto(path);
    const page =
      pagesByViewer.get(viewer) ?? (await openPhone(member, path, { reducedMotion: "reduce" }));
    pagesByViewer.set(viewer, page);

    await waitUntilLoaded(page);
    for (const [sheetName, buttonNames] of Object.entries(sheets)) {
      await openSheet(page, ...buttonNames);
      await waitUntilLoaded(page);
      await visit(page, `${name}.${sheetName}`, true);
      await closeSheets(page);
    }
    await visit(page, name, false);
  }
}

export async function waitUntilLoaded(page: Page): Promise<void> {
  await expect(page.getByRole("heading").first()).toBeVisible();
  await expect(page.getByRole("progressbar")).toHaveCount(0);
}

/** Presses each button by the start of its name, in the topmost sheet if one is open. */
export async function pressButtons(page: Page, ...buttonNames: string[]): Promise<void> {
  const sheet = page.locator("[aria-modal]").last();
  for (const buttonName of buttonNames) {
    const scope = (await sheet.isVisible()) ? sheet : page;
    await scope
      .getByRole("button", { name: new RegExp(`^${buttonName}`) })
      .first()
      .click();
  }
}

export async function openSheet(page: Page, ...buttonNames: string[]): Promise<void> {
  await pressButtons(page, ...buttonNames);
  await expect(page.getByRole("dialog").last()).toBeVisible();
}

export async function closeSheets(page: Page): Promise<void> {
  const closeButtons = page.getByRole("button", { name: "Close", exact: true });
  for (let openCount = await closeButtons.count(); openCount > 0; openCount--) {
    await closeButtons.last().click();
    await expect(closeButtons).toHaveCount(openCount - 1);
  }
}
