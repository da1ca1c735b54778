import { buildContent, buildStep } from "@dev/testing/builders";
import type { TestMember } from "@dev/testing/testOrganisation";

import { listUpcomingAssignments } from "@/api";

import { expect, test } from "./support/fixtures";
import { ScheduleFormPage, selectDateValue, selectOption } from "./support/schedules";
import { openBlankTemplate, publishDraft, typeTemplate } from "./support/templateEditor";

async function fetchUpcoming({ client }: TestMember) {
  return (await listUpcomingAssignments({ client })).data.items.map((item) => item.assignment);
}

test(
  "a checklist published and scheduled for today is on the worker's Home",
  { tag: "@acceptance-02" },
  async ({ organisation, openPhone }) => {
    const worker = await organisation.createMember("worker");
    const page = await openPhone(await organisation.createMember("manager"), "/manager/templates");
    const prompts = ["Alarm is unset", "Fire exits are clear", "Floors are dry"];
    await openBlankTemplate(page);
    await typeTemplate(page, {
      name: "Store opening",
      sections: [{ title: "Shop floor", steps: prompts.map((prompt) => ({ prompt })) }],
    });
    await publishDraft(page);

    await page.getByRole("button", { name: "Schedule", exact: true }).click();
    const form = new ScheduleFormPage(page);
    await form.fillFields({
      checklist: "Store opening",
      sites: ["Site A"],
      assignees: ["Alex Morgan"],
      recurrence: "Once",
    });
    await form.saveSchedule();

    const workerPage = await openPhone(worker);
    await expect(workerPage.getByRole("button", { name: "Store opening" })).toContainText(
      "Not started"
    );
  }
);

test("the preview follows the form and names a site without an assignee", async ({
  organisation,
  openPhone,
}) => {
  await organisation.createSite("Mill Lane");
  await organisation.createMember("worker");
  await organisation.publishTemplate(buildContent([buildStep()]));
  const page = await openPhone(organisation.admin, "/manager/schedules/new");
  const form = new ScheduleFormPage(page);

  await form.fillFields({
    checklist: "Chiller checks",
    sites: ["Site A", "Mill Lane"],
    assignees: ["Alex Morgan"],
    recurrence: "Once",
    dueTime: "07:00",
  });
  await expect(page.getByText("Already overdue.")).toBeVisible();
  await page.getByRole("radio", { name: "Weekly" }).click();
  await page.getByRole("checkbox", { name: "Thu" }).click();
  await selectDateValue(page, "End date", "2027-01-20");

  await expect(form.getPreviewDueTimes()).toHaveText([/Thu 14 Jan, 07:00/, /Mon 18 Jan, 07:00/]);
  await expect(page.getByText("No assignee at Mill Lane.")).toBeVisible();
  await expect(page.getByText("Already overdue.")).toBeHidden();
});

test("saving again after a lost response creates one schedule", async ({
  organisation,
  openPhone,
  serverUrl,
}) => {
  await organisation.createMember("worker");
  await organisation.publishTemplate(buildContent([buildStep()]));
  const page = await openPhone(organisation.admin, "/more");
  const form = new ScheduleFormPage(page);
  await form.openFromTabs();
  await form.checkOptions("Assignees", ["Alex Morgan"]);
  await page.getByRole("radio", { name: "Once" }).click();
  await expect(page.getByText("1 assignment in all")).toBeVisible();
  await page.route(
    `${serverUrl}/schedules`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 }
  );

  await page.getByRole("button", { name: "Save schedule" }).click();
  await expect(page.getByRole("alert")).toContainText("Not saved. Can't connect.");
  await form.saveSchedule();

  await expect(page.getByRole("button", { name: "Chiller checks" })).toContainText(
    "Once on Mon 11 Jan 2027 at 17:00"
  );
  expect(await fetchUpcoming(organisation.admin)).toHaveLength(1);
});

test(
  "a shared schedule issues one assignment per due time, each with its window",
  { tag: "@checklist-options" },
  async ({ organisation, openPhone }) => {
    await organisation.createMember("worker");
    const manager = await organisation.createMember("manager");
    await organisation.publishTemplate(buildContent([buildStep()]));
    const page = await openPhone(manager, "/manager/schedules/new");
    const form = new ScheduleFormPage(page);

    await page.getByRole("radio", { name: "Once" }).click();
    await form.openMoreOptions();
    await page.getByRole("radio", { name: "Any one of them" }).click();
    await form.addDueTime("12:00");
    await selectOption(page, "Opens", "1 hour before");
    await selectOption(page, "Closes", "30 minutes after");
    await form.saveSchedule();

    const assignments = await fetchUpcoming(manager);
    expect(assignments).toMatchObject([
      { opensAt: "2027-01-11T11:00:00Z", closesAt: "2027-01-11T12:30:00Z" },
      { opensAt: "2027-01-11T16:00:00Z", closesAt: "2027-01-11T17:30:00Z" },
    ]);
    expect(assignments.map(({ assigneeId }) => assigneeId)).toEqual([undefined, undefined]);
  }
);

test("a manager changes a schedule's recurrence and clears its end date", async ({
  organisation,
  openPhone,
}) => {
  const manager = await organisation.createMember("manager");
  await organisation.assignChecklist(buildContent([buildStep()]), manager, {
    recurrence: "daily",
    endDate: "2027-01-12",
  });
  const page = await openPhone(manager, "/manager/schedules");
  await page.getByRole("button", { name: "Chiller checks" }).click();

  await page.getByRole("button", { name: "Edit schedule" }).click();
  await page.getByRole("radio", { name: "Monthly" }).click();
  await selectOption(page, "Day of the month", /^3rd/);
  await page.getByRole("button", { name: "Save schedule" }).click();
  await expect(page.getByText("Check the end date.")).toBeVisible();
  await page.getByRole("button", { name: "Clear End date" }).click();
  await new ScheduleFormPage(page).saveSchedule();

  await expect(page.getByText("Wed 3 Feb, 17:00")).toBeVisible();
  await expect(page.getByText("End date")).toBeHidden();
});

test("pausing, resuming and ending a schedule cancel and issue its work", async ({
  organisation,
  openPhone,
}) => {
  const manager = await organisation.createMember("manager");
  const { scheduleId } = await organisation.assignChecklist(buildContent([buildStep()]), manager);
  const page = await openPhone(manager, `/manager/schedules/${scheduleId}`);

  for (const { verb, expectedStatus, expectedCount } of [
    { verb: "Pause", expectedStatus: "Paused", expectedCount: 0 },
    { verb: "Resume", expectedStatus: "Active", expectedCount: 1 },
    { verb: "End", expectedStatus: "Ended", expectedCount: 0 },
  ]) {
    await page.getByRole("button", { name: `${verb} schedule` }).click();
    await page.getByRole("button", { name: verb, exact: true }).click();

    await expect(page.getByText(expectedStatus, { exact: true })).toBeVisible();
    expect(await fetchUpcoming(manager)).toHaveLength(expectedCount);
  }
});
