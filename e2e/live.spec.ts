import { buildContent, buildStep } from "@dev/testing/builders";
import { pushCompletedRun, pushStartedRun } from "@dev/testing/runs";
import type { Page } from "@playwright/test";

import { expect, test } from "./support/fixtures";

const POLL_INTERVAL_MS = 15_000;

async function setVisibilityState(page: Page, visibilityState: "visible" | "hidden") {
  await page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, visibilityState);
}

/** Advances the page's clock by one poll interval and returns the number of polls sent. */
async function countPollsInInterval(page: Page) {
  const urls: string[] = [];
  page.on("request", (request) => urls.push(request.url()));
  await page.clock.runFor(POLL_INTERVAL_MS);
  // Requests are reported in order, so any poll is recorded before this one completes.
  await page.evaluate(() => fetch("/healthz"));
  return urls.filter((url) => url.includes("/live-status")).length;
}

test("Live Status polls only while on screen and in the foreground", async ({
  organisation,
  openPhone,
}) => {
  const page = await openPhone(organisation.admin, "/more");
  await page.clock.install();
  await page.getByRole("tab", { name: "Live" }).click();
  await expect(page.getByText("Nothing due today")).toBeVisible();
  expect(await countPollsInInterval(page)).toBe(1);

  await setVisibilityState(page, "hidden");
  expect(await countPollsInInterval(page)).toBe(0);

  await Promise.all([page.waitForResponse(/live-status/), setVisibilityState(page, "visible")]);
  await page.getByRole("tab", { name: "More" }).click();
  await expect(page.getByRole("button", { name: "Schedules" })).toBeVisible();
  expect(await countPollsInInterval(page)).toBe(0);
});

test("a row follows its run from progress to verdict, and opens the report", async ({
  organisation,
  openPhone,
}) => {
  const worker = await organisation.createMember("worker");
  const [firstStep, criticalStep] = [buildStep(), buildStep({ critical: true })];
  const assignment = await organisation.assignChecklist(
    buildContent([firstStep, criticalStep]),
    worker
  );
  const firstAnswer = { step: firstStep, value: "pass" };
  await pushStartedRun(worker, assignment, [firstAnswer]);
  const page = await openPhone(organisation.admin, "/more");
  await page.clock.install();
  await page.getByRole("tab", { name: "Live" }).click();
  await expect(page.getByRole("button", { name: "Chiller checks · 1 of 2" })).toContainText(
    "In progress"
  );

  await pushCompletedRun(worker, assignment, [
    firstAnswer,
    { step: criticalStep, value: "fail", note: "Seal torn" },
  ]);
  await page.clock.fastForward(POLL_INTERVAL_MS);

  const row = page.getByRole("button", { name: "Chiller checks · 50.0" });
  await expect(row).toContainText("Failed");
  await row.click();
  await expect(page.getByRole("group", { name: "Score: 50.0" })).toBeVisible();
});

test("an executive opens a site's missed work, which is read-only", async ({
  organisation,
  openPhone,
}) => {
  await organisation.createSite("Mill Lane");
  const worker = await organisation.createMember("worker");
  const executive = await organisation.createMember("executive");
  const version = await organisation.publishTemplate(
    buildContent([buildStep()], { name: "Store opening" })
  );
  await organisation.createSchedule(version, [worker], {
    dueTimes: ["07:00"],
    windowAfterMinutes: 30,
  });

  const page = await openPhone(executive, `/live?siteId=${organisation.site.id}`);
  const row = page.getByRole("button", { name: "Store opening · 07:00" });
  await expect(row).toContainText("Missed");
  await expect(page.getByText("Mill Lane")).toBeHidden();
  await row.click();

  await expect(page.getByText("Its time window closed")).toBeVisible();
  await expect(page.getByRole("main").getByRole("button")).toHaveText([/Change log/]);
});
