import { buildContent, buildStep } from "@dev/testing/builders";

import { cancelAssignment } from "@/api";

import { RunPage } from "../runPage";
import { pressButtons } from "../screenTour";
import type { Scenario, ScenarioContext } from "./scenario";

export const INTERRUPTION_SCENARIOS: Scenario[] = [
  visitCameraFailure,
  visitClosedRun,
  visitWithdrawnRun,
];

async function visitCameraFailure(context: ScenarioContext): Promise<void> {
  const { showcase, openPhone, visitState } = context;
  const { ids, sessions, steps } = showcase;
  const path = `/runs/${ids.startedRun}?stepId=${steps.photo.id}`;
  const page = await openPhone({ session: sessions.worker }, path);
  await page.evaluate(() => {
    // The permission request asks for any camera, and the viewfinder for the back one.
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      if (constraints?.video === true) return new MediaStream();
      throw new DOMException("camera is in use", "NotReadableError");
    };
  });
  await pressButtons(page, "Add photo");
  await visitState(page, "run-photo.camera-failed", "The camera didn't start");
}

async function visitClosedRun(context: ScenarioContext): Promise<void> {
  const { organisation, openPhone, visitState } = context;
  const worker = await organisation.createMember("worker");
  const content = buildContent([buildStep()], { name: "Bakery start-up" });
  await organisation.assignChecklist(content, worker, {
    dueTimes: ["08:30"],
    windowAfterMinutes: 30,
  });
  const page = await openPhone(worker);
  const run = new RunPage(page);
  // A pull would remove the closed assignment from the phone.
  await run.goOffline();
  await page.clock.install();
  await run.openFromHome("Bakery start-up");
  await page.clock.fastForward("02:00:00");
  await visitState(page, "run.closed", "This checklist has closed");
}

async function visitWithdrawnRun(context: ScenarioContext): Promise<void> {
  const { organisation, openPhone, visitState } = context;
  const worker = await organisation.createMember("worker");
  const content = buildContent([buildStep(), buildStep()], { name: "Yard walk" });
  const { id } = await organisation.assignChecklist(content, worker);
  const page = await openPhone(worker);
  const run = new RunPage(page);
  await run.goOffline();
  await run.openFromHome("Yard walk");
  await run.chooseAnswers("Pass");
  await run.waitForStep(2);
  await pressButtons(page, "Close checklist");
  await cancelAssignment({
    client: organisation.admin.client,
    path: { id },
    body: { reason: "Yard is being resurfaced" },
  });

  const secondPage = await openPhone(worker, `/runs/${id}`);
  await visitState(secondPage, "run.withdrawn", "This isn't on your list");
  await run.goOnline();
  await visitState(page, "home.withdrawn", "You can still submit it");
}
