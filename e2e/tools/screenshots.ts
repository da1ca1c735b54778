// Writes screenshots/<screen>/<state>-<theme>.png for every screen and sheet.
import { resolveScreenPath, SCREEN_GROUPS } from "@dev/showcase/screens";
import { createShowcase } from "@dev/showcase/showcase";
import { createAdmin } from "@dev/testing/testOrganisation";
import type { Page, Route } from "@playwright/test";

import { BROWSER_OPTIONS } from "../support/browser";
import { expect, test } from "../support/fixtures";
import { COLOR_SCHEMES, tourScreens, waitUntilLoaded } from "../support/screenTour";

const OTHER_VIEWPORTS = {
  small: { width: 320, height: 568 },
  tablet: { width: 820, height: 1180 },
};

for (const [groupName, screens] of Object.entries(SCREEN_GROUPS)) {
  test(`${groupName} screens with data`, async ({ organisation, openPhone }) => {
    await tourScreens({
      screens,
      openPhone,
      showcase: await createShowcase(organisation),
      visit: async (page, name, isSheet) => {
        await scrollToTop(page);
        await captureThemes(page, name, "loaded");
        await captureOtherViewports(page, name);
        if (isSheet) return;
        await captureOffline(page, name);
        await captureLargeText(page, name);
      },
    });
  });

  test(`${groupName} screens without data`, async ({ organisation, openPhone, serverUrl }) => {
    const showcase = await createShowcase(organisation);
    const emptyPage = await openPhone(await createAdmin(serverUrl));
    for (const { name, path } of screens.filter((screen) => screen.hasEmptyState)) {
      await emptyPage.goto(path);
      await waitUntilLoaded(emptyPage);
      await captureThemes(emptyPage, name, "empty");
    }

    const viewer = screens.at(-1)?.viewer;
    const page = await openPhone();
    await page.evaluate(
      (session) => localStorage.setItem("session", JSON.stringify(session)),
      viewer && showcase.sessions[viewer]
    );
    for (const screen of screens.filter((candidate) => candidate.viewer === viewer)) {
      await captureLoadingAndError(page, screen.name, resolveScreenPath(screen, showcase));
    }
  });
}

async function captureLoadingAndError(page: Page, name: string, path: string): Promise<void> {
  const heldRoutes: Route[] = [];
  let isFailing = false;
  await page.route("**", async (route) => {
    if (route.request().resourceType() !== "xhr") await route.continue();
    else if (isFailing) await route.fulfill({ status: 500 });
    else heldRoutes.push(route);
  });
  await page.goto(path);
  await expect(page.getByRole("heading").first()).toBeVisible();
  await captureThemes(page, name, "loading");

  isFailing = true;
  await Promise.all(heldRoutes.map((route) => route.fulfill({ status: 500 })));
  await waitUntilLoaded(page);
  await captureThemes(page, name, "error");
  await page.goto("about:blank");
  await page.unrouteAll();
}

async function captureOffline(page: Page, name: string): Promise<void> {
  await page.context().setOffline(true);
  // Returning to the foreground makes the screen refresh, which now fails.
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  await captureThemes(page, name, "offline");
  await page.context().setOffline(false);
  await expect(page.getByText("Last updated")).toHaveCount(0);
}

async function captureOtherViewports(page: Page, name: string): Promise<void> {
  for (const [viewportName, viewport] of Object.entries(OTHER_VIEWPORTS)) {
    await page.setViewportSize(viewport);
    await captureImage(page, `${name}/loaded-${viewportName}`);
  }
  await page.setViewportSize(BROWSER_OPTIONS.viewport);
}

/** Doubles the content's text. A phone scales it no further, and its chips and figures less. */
async function captureLargeText(page: Page, name: string): Promise<void> {
  await page
    .locator("[role=main] :is(span, h1, h2, h3, input, textarea)")
    .evaluateAll((elements: HTMLElement[]) => {
      const sizes = elements.map((element) => 2 * parseFloat(getComputedStyle(element).fontSize));
      elements.forEach(({ style }, index) =>
        Object.assign(style, { fontSize: `${sizes[index]}px`, lineHeight: 1.35 })
      );
    });
  await captureImage(page, `${name}/loaded-large-text`);
}

async function captureThemes(page: Page, name: string, state: string): Promise<void> {
  for (const colorScheme of COLOR_SCHEMES.toReversed()) {
    await page.emulateMedia({ colorScheme });
    await captureImage(page, `${name}/${state}-${colorScheme}`);
  }
}

async function captureImage(page: Page, fileName: string): Promise<void> {
  await page.evaluate(
    () =>
      new Promise((resolve) =>
        requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 500 }))
      )
  );
  await page.screenshot({ path: `screenshots/${fileName}.png` });
}

function scrollToTop(page: Page): Promise<void> {
  return page
    .locator("[role=main] div")
    .evaluateAll((elements) => elements.forEach((element) => (element.scrollTop = 0)));
}
