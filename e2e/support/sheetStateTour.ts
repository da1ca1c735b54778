import { resolveScreenPath, type SheetRequest } from "@dev/showcase/screens";
import { expect, type Page, type Route } from "@playwright/test";

import { openSheet, type TourOptions } from "./screenTour";

type SheetState = "loading" | "error" | "offline" | "empty";

interface SheetStateTourOptions extends Omit<TourOptions, "visit"> {
  visit: (page: Page, name: string, state: SheetState) => Promise<void>;
}

interface DataSheet {
  screenPath: string;
  buttonNames: string[];
  request: SheetRequest;
}

/** Takes each sheet that loads data through the states in which it has none. */
export async function tourSheetStates(options: SheetStateTourOptions): Promise<void> {
  const { screens, showcase, openPhone, visit } = options;
  for (const screen of screens) {
    const { viewer, name, sheets = {}, sheetRequests = {} } = screen;
    const screenPath = resolveScreenPath(screen, showcase);
    for (const [sheetName, request] of Object.entries(sheetRequests)) {
      // A new phone has no cached response to show instead.
      const page = await openPhone(
        viewer && { session: showcase.sessions[viewer] },
        "about:blank",
        { reducedMotion: "reduce" }
      );
      const sheet = { screenPath, request, buttonNames: sheets[sheetName] ?? [] };
      await visitStates(page, sheet, (state) => visit(page, `${name}.${sheetName}`, state));
      await page.close();
    }
  }
}

async function visitStates(
  page: Page,
  { screenPath, buttonNames, request }: DataSheet,
  visit: (state: SheetState) => Promise<void>
): Promise<void> {
  const sheet = page.getByRole("dialog").last();
  const retryButton = sheet.getByRole("button", { name: "Retry" });
  const heldRoutes: Route[] = [];
  let handleRequest: (route: Route) => unknown = (route) => heldRoutes.push(route);
  await page.route(
    ({ pathname }) => pathname.includes(request.path),
    (route) => (route.request().resourceType() === "xhr" ? handleRequest(route) : route.continue())
  );
  await page.goto(screenPath);
  await openSheet(page, ...buttonNames);
  await expect(sheet.getByRole("progressbar")).toBeVisible();
  await visit("loading");

  handleRequest = (route) => route.fulfill({ status: 500 });
  await Promise.all(heldRoutes.map(handleRequest));
  await expect(retryButton).toBeVisible();
  await visit("error");

  handleRequest = (route) => route.abort();
  await page.context().setOffline(true);
  await retryButton.click();
  await expect(sheet.getByText("Can't connect")).toBeVisible();
  await visit("offline");

  if (!request.canBeEmpty) return;
  handleRequest = fulfillWithoutRecords;
  await page.context().setOffline(false);
  await expect(retryButton.or(sheet.getByRole("progressbar"))).toHaveCount(0);
  await visit("empty");
  await page.unrouteAll({ behavior: "ignoreErrors" });
}

/** Answers with the server's response, with each of its lists emptied. */
async function fulfillWithoutRecords(route: Route): Promise<void> {
  const text = await (await route.fetch()).text();
  await route.fulfill({
    json: JSON.parse(text, (_, value) => (Array.isArray(value) ? [] : value)),
  });
}
