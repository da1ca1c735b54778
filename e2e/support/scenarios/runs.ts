import { buildContent, buildStep } from "@dev/testing/builders";
import { pushCompletedRun } from "@dev/testing/runs";
import { TEST_START_TIME } from "@dev/testing/testServer";

import { drawSignature, takePhotos } from "../photos";
import { RunPage } from "../runPage";
import { closeSheets, pressButtons } from "../screenTour";
import type { Scenario, ScenarioContext } from "./scenario";

export const RUN_SCENARIOS: Scenario[] = [visitEvidence, visitUnavailableRuns, visitRejectedWork];

async function visitEvidence(context: ScenarioContext): Promise<void> {
  const { showcase, openPhone, visitState, visitSheet } = context;
  const { ids, sessions, steps } = showcase;
  const path = `/runs/${ids.startedRun}?stepId=${steps.photo.id}`;
  const page = await openPhone({ session: sessions.worker }, path, { permissions: [] });
  await pressButtons(page, "Add photo");
  await visitState(page, "run-photo.camera-denied", "Camera access is off");
  await closeSheets(page);

  await page.context().grantPermissions(["camera"]);
  await takePhotos(page);
  await visitSheet(page, "run-photo.delete", "Photo 1 of 1", "Delete photo");

  await pressButtons(page, "Next", "Add signature");
  await drawSignature(page);
  await visitState(page, "run-signature.signed", "Sign again");
  await visitSheet(page, "run-signature.remove", "Remove");
  await pressButtons(page, "Sign again");
  await page.getByRole("group", { name: "Signature box" }).click();
  await pressButtons(page, "Close");
  await visitState(page, "run-signature.discard", "Discard this signature?");

  await pressButtons(page, "Discard", "Add note");
  await page.evaluate(() => Reflect.deleteProperty(IDBObjectStore.prototype, "put"));
  await page.getByRole("textbox", { name: "Note" }).fill("Signed at handover");
  await visitState(page, "run.not-saved", "Not saved.");
}

async function visitUnavailableRuns(context: ScenarioContext): Promise<void> {
  const { organisation, openPhone, visitState } = context;
  const worker = await organisation.createMember("worker");
  const colleague = await organisation.createMember("worker", { name: "Priya Shah" });
  const step = buildStep({ prompt: "Fire exits are unlocked" });
  const content = buildContent([step], { name: "Store opening" });
  const assignment = await organisation.assignChecklist(content, worker, {
    shared: true,
    assigneeIds: [worker.id, colleague.id],
  });
  await organisation.assignChecklist(buildContent([buildStep()], { name: "Fridge log" }), worker, {
    windowBeforeMinutes: 60,
  });
  const page = await openPhone(worker);
  await pressButtons(page, "Fridge log");
  await visitState(page, "run.not-open", "can't be started yet");

  await pressButtons(page, "Back to Home", "Store opening", "Submit");
  await visitState(page, "run.unanswered", "Answer this step to submit");
  await pushCompletedRun(colleague, assignment, [{ step, value: "pass" }]);
  await new RunPage(page).chooseAnswers("Pass");
  await visitState(page, "run.colleague-submitted", "Priya Shah has submitted");
  await pressButtons(page, "View report");
  await visitState(page, "report.colleague-submitted", "Priya Shah completed");
}

async function visitRejectedWork(context: ScenarioContext): Promise<void> {
  const { organisation, openPhone, visitState, visitSheet } = context;
  const auditor = await organisation.createMember("auditor");
  const page = await openPhone(auditor);
  const run = new RunPage(page);
  await run.goOffline();
  await pressButtons(page, "Start checklist", "Chiller checks");
  await run.chooseAnswers("Pass");
  await run.waitForStep(2);
  await pressButtons(page, "Close checklist");
  await visitSheet(page, "home.sync-before-discard", "Discard");
  await pressButtons(page, "Report issue");
  await page.getByLabel("Title").fill("Roof leaks over aisle 4");
  await visitSheet(page, "report-issue.discard", "Discard draft");
  await pressButtons(page, "Send report", "Sync status");
  await visitState(page, "sync.waiting", "On this phone only");

  await page.route("**/sync/push", (route) => {
    const { items } = route.request().postDataJSON();
    const results = items.map(() => ({ status: "rejected", code: "site_forbidden" }));
    return route.fulfill({ json: { serverTime: TEST_START_TIME, results } });
  });
  await run.goOnline();
  await visitState(page, "sync.rejected", "You don't have access to this site");
  await visitSheet(page, "sync.delete", "Delete");
  await pressButtons(page, "Go back");
  await visitState(page, "home.rejected", "Chiller checks");
  await visitSheet(page, "home.discard", "Discard");
}
