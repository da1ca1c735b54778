import assert from "node:assert";
import { readFileSync } from "node:fs";
import path from "node:path";

import { runJobs, setServerTime } from "@dev/testing/devRoutes";
import { changeIssueStatus, reportIssue, updateIssue } from "@dev/testing/issues";
import { pushCompletedRun, pushStartedRun, type TestAnswer } from "@dev/testing/runs";
import {
  createEmail,
  createUserSession,
  type TestMember,
  type TestOrganisation,
} from "@dev/testing/testOrganisation";
import { TestPhone } from "@dev/testing/testPhone";
import { TEST_START_TIME } from "@dev/testing/testServer";

import * as api from "@/api";

import { buildChillerChecklist, type ChillerChecklist } from "./chillerChecklist";

export const DOOR_SEAL_PATH = path.join(__dirname, "door-seal.jpg");
const HOUR_MS = 60 * 60_000;
const PAST_DAY_COUNT = 5;

/** `newcomer` is signed in, has no membership yet and has been invited. */
export type Viewer = "worker" | "admin" | "newcomer";

/** A small organisation with a record for every screen. */
export interface Showcase {
  sessions: Record<Viewer, api.Session>;
  steps: ChillerChecklist["steps"];
  ids: Record<
    | "site"
    | "member"
    | "invite"
    | "template"
    | "version"
    | "schedule"
    | "startedRun"
    | "completedRun"
    | "overdueAssignment"
    | "issue",
    string
  >;
}

export async function createShowcase(organisation: TestOrganisation): Promise<Showcase> {
  const { admin, serverUrl, site } = organisation;
  await api.updateSite({
    client: admin.client,
    path: { id: site.id },
    body: { ...site, name: "Harbour Street", code: "0001" },
  });
  const { data: depot } = await api.createSite({
    client: admin.client,
    body: { name: "North Depot", code: "0002", timeZone: site.timeZone },
  });
  const worker = await organisation.createMember("worker", { siteIds: [site.id, depot.id] });
  const checklist = buildChillerChecklist();
  const version = await organisation.publishTemplate(checklist.content);
  const assignments = await scheduleDailyChecks(organisation, version, worker, [site.id, depot.id]);
  const pastAssignments = assignments.filter(
    ({ dueAt }) => Date.parse(dueAt) < TEST_START_TIME.getTime()
  );
  const overdueAssignment = pastAssignments.pop();
  const completedRun = pastAssignments.at(-1);
  const startedRun = assignments[pastAssignments.length + 1];
  assert(overdueAssignment && completedRun && startedRun?.scheduleId);

  for (const [index, assignment] of pastAssignments.entries()) {
    const delayMs = index % 4 === 1 ? HOUR_MS : -HOUR_MS;
    await setServerTime(serverUrl, new Date(Date.parse(assignment.dueAt) + delayMs));
    await pushCompletedRun(worker, assignment, buildAnswers(checklist, index));
  }
  await setServerTime(serverUrl, TEST_START_TIME);
  const issueId = await startRunWithIssue(organisation, worker, startedRun, checklist);
  await reportIssue(worker, depot.id, {
    severity: "critical",
    description: "The rear exit has a padlock on it.",
  });
  const email = createEmail();
  const { data: invite } = await api.createInvite({
    client: admin.client,
    body: { email, name: "Priya Nair", role: "auditor", siteIds: [site.id] },
  });
  await runJobs(serverUrl);

  return {
    sessions: {
      worker: worker.session,
      admin: admin.session,
      newcomer: await createUserSession(serverUrl, email),
    },
    steps: checklist.steps,
    ids: {
      site: site.id,
      member: worker.id,
      invite: invite.id,
      template: version.templateId,
      version: version.id,
      schedule: startedRun.scheduleId,
      startedRun: startedRun.id,
      completedRun: completedRun.id,
      overdueAssignment: overdueAssignment.id,
      issue: issueId,
    },
  };
}

/** Returns the assignments, from `PAST_DAY_COUNT` days ago, by due time. */
async function scheduleDailyChecks(
  organisation: TestOrganisation,
  version: api.TemplateVersion,
  worker: TestMember,
  siteIds: string[]
): Promise<api.Assignment[]> {
  await setServerTime(
    organisation.serverUrl,
    new Date(TEST_START_TIME.getTime() - PAST_DAY_COUNT * 24 * HOUR_MS)
  );
  await organisation.createSchedule(version, [worker], {
    recurrence: "daily",
    dueTimes: ["11:00"],
    siteIds,
  });
  const { assignments = [] } = (await api.pullWorkingSet({ client: worker.client })).data;
  return assignments.toSorted(
    (left, right) =>
      left.dueAt.localeCompare(right.dueAt) || left.siteId.localeCompare(right.siteId)
  );
}

/** The door seal fails in every fourth run, and the freezer in every seventh. */
function buildAnswers({ steps }: ChillerChecklist, index: number): TestAnswer[] {
  return [
    index % 4 === 0
      ? { step: steps.passfail, value: "fail", note: "Seal torn along the bottom of door 3." }
      : { step: steps.passfail, value: "pass" },
    { step: steps.yesno, value: "no" },
    { step: steps.choice, value: steps.choice.options?.[0]?.id },
    index % 7 === 3
      ? { step: steps.number, value: "-14", note: "The door was ajar." }
      : { step: steps.number, value: "-19.5" },
  ];
}

/** Returns the ID of the issue that the run's failing answer raises. */
async function startRunWithIssue(
  { admin, serverUrl }: TestOrganisation,
  worker: TestMember,
  assignment: api.Assignment,
  checklist: ChillerChecklist
): Promise<string> {
  await pushStartedRun(worker, assignment, buildAnswers(checklist, 0));
  const phone = await TestPhone.start(serverUrl, worker);
  await phone.addPhoto(assignment.id, checklist.steps.passfail.id, readFileSync(DOOR_SEAL_PATH));
  await phone.runCycle();
  const issue = phone.workspace.store
    .getState()
    .workingSet.issues.find(({ source }) => source?.runId === assignment.id);
  assert(issue);
  await updateIssue(admin, issue.id, { ownerId: worker.id, dueDate: "2027-01-13" });
  await changeIssueStatus(
    worker,
    issue.id,
    "in_progress",
    "New seal ordered, fitting on Wednesday."
  );
  return issue.id;
}
