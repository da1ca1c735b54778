import { changeIssueStatus } from "@dev/testing/issues";

import { pressButtons } from "../screenTour";
import type { Scenario, ScenarioContext } from "./scenario";

export const MANAGEMENT_SCENARIOS: Scenario[] = [
  visitReports,
  visitResolvedIssue,
  visitScheduleWarnings,
  visitInactiveRecords,
];

async function visitReports(context: ScenarioContext): Promise<void> {
  const { organisation, showcase, openPhone, visitState } = context;
  const { ids } = showcase;
  const page = await openPhone(organisation.admin, `/runs/${ids.startedRun}/report`);
  await visitState(page, "report.in-progress", "In progress");

  await page.route("**/verification", async (route) => {
    const verification = await (await route.fetch()).json();
    await route.fulfill({ json: { ...verification, verified: false } });
  });
  await page.goto(`/runs/${ids.completedRun}/report`);
  await visitState(page, "report.altered", "doesn't match the audit log");
  await page.unrouteAll({ behavior: "wait" });

  await pressButtons(page, "Correct Door seals");
  await page.getByRole("radio", { name: "Pass" }).click();
  await page.getByLabel("Reason").fill("The tear was on the spare chiller.");
  await pressButtons(page, "Close");
  await visitState(page, "report.discard-correction", "Discard this correction?");
  await pressButtons(page, "Keep editing", "Save correction");
  await visitState(page, "report.corrected", "Corrected score");
}

async function visitResolvedIssue(context: ScenarioContext): Promise<void> {
  const { organisation, showcase, openPhone, visitState, visitSheet } = context;
  await changeIssueStatus(organisation.admin, showcase.ids.issue, "resolved", "New seal fitted.");
  const page = await openPhone(organisation.admin, `/issues/${showcase.ids.issue}`);
  await visitState(page, "issue.resolved", "New seal fitted.");
  await visitSheet(page, "issue.verify", "Verify");
  await visitSheet(page, "issue.reopen", "Reopen");
}

async function visitScheduleWarnings(context: ScenarioContext): Promise<void> {
  const { organisation, showcase, openPhone, visitState, visitSheet } = context;
  for (const name of ["Mill Lane", "Quayside", "Station Road", "West Yard"]) {
    await organisation.createSite(name);
  }
  const page = await openPhone(organisation.admin, `/manager/schedules/${showcase.ids.schedule}`);
  await pressButtons(page, "Edit schedule", "Sites:", "Select all", "Done");
  await visitState(page, "edit-schedule.no-assignee", "No assignee at");
  await visitSheet(page, "edit-schedule.unassigned-sites", "See all");
  await visitSheet(page, "edit-schedule.discard", "Go back");
}

async function visitInactiveRecords(context: ScenarioContext): Promise<void> {
  const { organisation, showcase, openPhone, visitState, visitSheet } = context;
  const { ids } = showcase;
  const page = await openPhone(organisation.admin, `/manager/schedules/${ids.schedule}`);
  await pressButtons(page, "Pause schedule", "Pause");
  await visitState(page, "schedule.paused", "Resume schedule");
  await visitSheet(page, "schedule.resume", "Resume schedule");

  await page.goto(`/admin/members/${ids.member}`);
  await visitSheet(page, "member.sign-out", "Sign out everywhere");
  await pressButtons(page, "Deactivate member", "Deactivate");
  await visitState(page, "member.deactivated", "Reactivate member");
  await visitSheet(page, "member.reactivate", "Reactivate member");

  await page.goto(`/admin/sites/${ids.site}`);
  await pressButtons(page, "Deactivate site", "Deactivate");
  await visitState(page, "site.deactivated", "Reactivate site");
  await visitSheet(page, "site.reactivate", "Reactivate site");
}
