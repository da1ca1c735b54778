import { buildContent, buildStep } from "@dev/testing/builders";
import { listPushes, runJobs, setServerTime } from "@dev/testing/devRoutes";
import { reportIssue } from "@dev/testing/issues";
import type { Page } from "@playwright/test";

import { expect, test } from "./support/fixtures";
import { RunPage } from "./support/runPage";

/** Resolves with the next push token that the server accepts from `page`. */
async function waitForRegistration(page: Page): Promise<string> {
  const response = await page.waitForResponse(
    (candidate) => candidate.url().endsWith("/push-token") && candidate.ok()
  );
  return response.request().postDataJSON().token;
}

test(
  "work due at 09:00 is overdue at 09:01, and its manager gets a push",
  { tag: "@acceptance-08" },
  async ({ organisation, openPhone, serverUrl }) => {
    const worker = await organisation.createMember("worker");
    await organisation.assignChecklist(buildContent([buildStep()]), worker, {
      dueTimes: ["09:00"],
    });
    const page = await openPhone(await organisation.createMember("manager"), "about:blank");
    const [token] = await Promise.all([waitForRegistration(page), page.goto("/live")]);
    const row = page.getByRole("button", { name: "Chiller checks" });
    await expect(row).toContainText("Not started");

    await setServerTime(serverUrl, new Date("2027-01-11T09:01:00Z"));
    await runJobs(serverUrl);

    const data = { kind: "assignment_overdue", targetId: organisation.site.id };
    await expect
      .poll(() => listPushes(serverUrl))
      .toContainEqual(expect.objectContaining({ token, ...data }));
    await page.goto(`/?launchPush=${JSON.stringify(data)}`);
    await expect(page.getByRole("heading", { name: "Live Status" })).toBeVisible();
    await expect(row).toContainText("Overdue");
  }
);

test("a tap that launches the app opens the issue above Home", async ({
  organisation,
  openPhone,
}) => {
  const { admin, site } = organisation;
  const targetId = await reportIssue(admin, site.id, { title: "Fire exit is chained" });

  const page = await openPhone(
    admin,
    `/?launchPush=${JSON.stringify({ kind: "issue_new", targetId })}`
  );

  await expect(page.getByRole("heading", { name: "Fire exit is chained" })).toBeVisible();
  await page.getByRole("button", { name: "Go back" }).click();
  await expect(page.getByRole("tab", { name: "Home", selected: true })).toBeVisible();
});

test("the inbox opens a record and marks notifications as read offline", async ({
  organisation,
  openPhone,
}) => {
  const { admin, site } = organisation;
  await reportIssue(admin, site.id, { title: "Fire exit is chained" });
  await reportIssue(admin, site.id, { title: "Roof leaks" });
  const page = await openPhone(admin, "/more");
  await page.getByRole("button", { name: "Notifications 2 unread" }).click();
  await page.context().setOffline(true);

  await page.getByRole("button", { name: "Roof leaks" }).click();
  await expect(page.getByRole("heading", { name: "Roof leaks" })).toBeVisible();
  await page.getByRole("button", { name: "Go back" }).click();
  await expect(page.getByRole("button", { name: "Unread" })).toHaveText([/Fire exit is chained/]);
  await page.getByRole("button", { name: "Mark all as read" }).click();
  await page.getByRole("button", { name: "Go back" }).click();

  await expect(page.getByRole("tab", { name: "More", exact: true })).toBeVisible();
});

test("a push that arrives in the foreground syncs the inbox", async ({
  organisation,
  openPhone,
}) => {
  const page = await openPhone(organisation.admin, "/account/notifications?devMenu");
  await expect(page.getByText("No notifications yet")).toBeVisible();
  await reportIssue(organisation.admin, organisation.site.id, { title: "Roof leaks" });

  await page.getByRole("button", { name: "Dev menu" }).click();
  await page.getByRole("button", { name: "Overdue" }).click();

  await expect(page.getByRole("button", { name: "Roof leaks" })).toBeVisible();
});

test("a worker who refused notifications still opens an assignment from the inbox", async ({
  organisation,
  openPhone,
}) => {
  const worker = await organisation.createMember("worker");
  await organisation.assignChecklist(buildContent([buildStep()]), worker);
  const page = await openPhone(worker, "/account/notifications?pushPermission=denied");
  await expect(page.getByText("Notifications are off on this phone")).toBeVisible();

  await page.getByRole("button", { name: "New assignment: Chiller checks" }).click();

  await new RunPage(page).waitForStep(1);
});

test("Home offers notifications once there is work, and accepting registers the phone", async ({
  organisation,
  openPhone,
}) => {
  const worker = await organisation.createMember("worker");
  await organisation.assignChecklist(buildContent([buildStep()]), worker);
  const page = await openPhone(worker, "/?pushPermission=undetermined");
  const acceptButton = page.getByRole("button", { name: "Turn on" });

  const [token] = await Promise.all([waitForRegistration(page), acceptButton.click()]);

  expect(token).toMatch(/^fake-/);
  await expect(acceptButton).toBeHidden();
});
