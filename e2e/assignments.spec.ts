import { buildContent, buildStep } from "@dev/testing/builders";

import { listUpcomingAssignments } from "@/api";

import { expect, test } from "./support/fixtures";
import { selectDateValue, selectOption } from "./support/schedules";

test("reassigning one assignment shows its replacement", async ({ organisation, openPhone }) => {
  const worker = await organisation.createMember("worker");
  await organisation.createMember("auditor");
  await organisation.assignChecklist(buildContent([buildStep()]), worker);
  const page = await openPhone(organisation.admin, "/manager/assignments");
  await page.getByRole("button", { name: "Chiller checks" }).click();

  await page.getByRole("button", { name: "Reassign", exact: true }).click();
  await selectOption(page, "New assignee", "Jo Patel");
  await page.getByRole("dialog").getByRole("button", { name: "Reassign" }).click();

  await expect(page.getByText("Reassigned to Jo Patel")).toBeVisible();
  await expect(page.getByRole("main")).toContainText(/Not started.*Jo Patel/);
  await page.getByRole("button", { name: "Go back" }).click();
  await expect(page.getByRole("button", { name: "Chiller checks" })).toContainText("Jo Patel");
});

test("cancelling an assignment needs a reason", async ({ organisation, openPhone }) => {
  const worker = await organisation.createMember("worker");
  const { id } = await organisation.assignChecklist(buildContent([buildStep()]), worker);
  const page = await openPhone(organisation.admin, `/oversight/assignments/${id}`);
  await page.getByRole("button", { name: "Cancel work" }).click();
  const sheet = page.getByRole("dialog");

  await sheet.getByRole("button", { name: "Cancel assignment" }).click();
  await expect(sheet.getByRole("alert")).toContainText("This is required");
  await sheet.getByLabel("Reason").fill("Closed for a refit");
  await sheet.getByRole("button", { name: "Cancel assignment" }).click();

  await expect(
    page.getByText("A manager cancelled this. Reason: Closed for a refit")
  ).toBeVisible();
});

test("a manager reassigns some of a member's dates and cancels others", async ({
  organisation,
  openPhone,
}) => {
  const worker = await organisation.createMember("worker");
  const manager = await organisation.createMember("manager");
  await organisation.assignChecklist(buildContent([buildStep()]), worker, {
    recurrence: "daily",
    endDate: "2027-01-14",
  });
  const page = await openPhone(manager, `/manager/assignments?memberId=${worker.id}`);

  await page.getByRole("button", { name: "Reassign" }).click();
  await selectDateValue(page, "Last day", "2027-01-12");
  await selectOption(page, "New assignee", "Sam Reid");
  await expect(page.getByText("This affects 2 assignments.")).toBeVisible();
  await page.getByRole("button", { name: "Reassign work" }).click();
  await page.getByRole("button", { name: "Cancel work" }).click();
  await selectDateValue(page, "First day", "2027-01-13");
  await page.getByLabel("Reason").fill("Training day");
  await page.getByRole("button", { name: "Cancel assignments" }).click();

  await expect(page.getByRole("button", { name: "Chiller checks" })).toHaveText([/Thu 14 Jan/]);
  const { items } = (await listUpcomingAssignments({ client: manager.client })).data;
  expect(items.map((item) => item.assigneeName)).toEqual(["Sam Reid", "Sam Reid", "Alex Morgan"]);
});
