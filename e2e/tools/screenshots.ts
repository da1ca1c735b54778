// Writes screenshots/<screen>/<state>-<theme>.png for every screen and sheet. It also checks the
// accessibility of the scenarios and sheet states, not all of which fit in the test suite.
import { resolveScreenPath, SCREEN_GROUPS } from "@dev/showcase/screens";
import { createShowcase } from "@dev/showcase/showcase";
import { createAdmin } from "@dev/testing/testOrganisation";
import type { Page, Route } from "@playwright/test";

import { expectAccessible } from "../support/accessibility";
import { captureLargeText, captureLoaded, captureThemes } from "../support/capture";
import { expect, test } from "../support/fixtures";
import { SCENARIO_GROUPS, tourScenarios } from "../support/scenarios";
import { tourScreens, waitUntilLoaded } from "../support/screenTour";
import { tourSheetStates } from "../support/sheetStateTour";

for (const [groupName, screens] of Object.entries(SCREEN_GROUPS)) {
  test(`${groupName} screens with data`, async ({ organisation, openPhone }) => {
    await tourScreens({
      screens,
      openPhone,
      showcase: await createShowcase(organisation),
      visit: async (page, name, isSheet) => {
        await captureLoaded(page, name);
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

for (const [groupName, scenarios] of Object.entries(SCENARIO_GROUPS)) {
  test(`${groupName} scenarios`, async ({ organisation, openPhone }) => {
    await tourScenarios({
      scenarios,
      organisation,
      openPhone,
      visit: async (page, name) => {
        await captureLoaded(page, name);
        await expectAccessible(page, name);
      },
    });
  });
}

test("sheets without data", async ({ organisation, openPhone }) => {
  await tourSheetStates({
    screens: Object.values(SCREEN_GROUPS).flat(),
    openPhone,
    showcase: await createShowcase(organisation),
    visit: async (page, name, state) => {
      await captureThemes(page, name, state);
      await expectAccessible(page, `${name}, ${state}`);
    },
  });
});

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
