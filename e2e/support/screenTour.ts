import { resolveScreenPath, type ScreenEntry } from "@dev/showcase/screens";
import type { Showcase } from "@dev/showcase/showcase";
import { type BrowserContextOptions, expect, type Page } from "@playwright/test";

import type { Session } from "@/api";

export const COLOR_SCHEMES = ["light", "dark"] as const;

type OpenPhone = (
  member?: { session: Session },
  path?: string,
  options?: BrowserContextOptions
) => Promise<Page>;

interface TourOptions {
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
      await openSheet(page, buttonNames);
      await visit(page, `${name}.${sheetName}`, true);
      await page.getByRole("dialog").getByRole("button", { name: "Close" }).last().click();
      await expect(page.getByRole("dialog")).toBeHidden();
    }
    await visit(page, name, false);
  }
}

export async function waitUntilLoaded(page: Page): Promise<void> {
  await expect(page.getByRole("heading").first()).toBeVisible();
  await expect(page.getByRole("progressbar")).toHaveCount(0);
}

async function openSheet(page: Page, buttonNames: string[]): Promise<void> {
  for (const [index, buttonName] of buttonNames.entries()) {
    const scope = index === 0 ? page : page.getByRole("dialog");
    await scope
      .getByRole("button", { name: new RegExp(`^${buttonName}`) })
      .first()
      .click();
  }
  await expect(page.getByRole("dialog").last()).toBeVisible();
  await waitUntilLoaded(page);
}
