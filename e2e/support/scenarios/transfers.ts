import { once } from "node:events";

import { buildContent, buildStep } from "@dev/testing/builders";
import { createDraftTemplate } from "@dev/testing/templates";
import { TRAINING_FILES, uploadTrainingItem } from "@dev/testing/training";
import type { Page } from "@playwright/test";

import { pickFiles } from "../filePicker";
import { pressButtons } from "../screenTour";
import { getStepRow } from "../templateEditor";
import type { Scenario, ScenarioContext } from "./scenario";

export const TRANSFER_SCENARIOS: Scenario[] = [visitDownloads, visitUpload];

async function visitDownloads(context: ScenarioContext): Promise<void> {
  const { organisation, openPhone, visitState } = context;
  const training = [
    await uploadTrainingItem(organisation.admin, "link", "Cleaning guide"),
    await uploadTrainingItem(organisation.admin, "video", "Checking a seal"),
  ];
  const worker = await organisation.createMember("worker");
  const page = await openPhone(worker);
  const failRequests = await holdMediaRequests(page);
  const { id } = await organisation.assignChecklist(
    buildContent([buildStep({ training })]),
    worker
  );
  await page.goto(`/runs/${id}`);
  await pressButtons(page, "Training", "Cleaning guide", "Play video");
  await visitState(page, "training.downloading", "Downloading video");
  failRequests();
  await visitState(page, "training.download-failed", "This video isn't on your phone yet");
}

async function visitUpload(context: ScenarioContext): Promise<void> {
  const { organisation, openPhone, visitState } = context;
  const step = buildStep();
  const content = buildContent([step], { name: "Seal checks" });
  const templateId = await createDraftTemplate(organisation.admin, content);
  const page = await openPhone(organisation.admin, `/manager/templates/${templateId}/edit`);
  const failRequests = await holdMediaRequests(page);
  await getStepRow(page, step.prompt).click();
  await pickFiles(page.getByRole("button", { name: "Add video" }), {
    name: "Checking a seal.mp4",
    mimeType: "video/mp4",
    buffer: TRAINING_FILES.video,
  });
  await visitState(page, "template-editor.uploading", "Uploading Checking a seal.mp4");
  failRequests();
  await visitState(page, "template-editor.upload-failed", "Can't connect");
}

/** Keeps media requests pending. The returned function fails them and all later ones. */
async function holdMediaRequests(page: Page): Promise<() => void> {
  const controller = new AbortController();
  const failure = once(controller.signal, "abort");
  await page.route(/\/media(\/|$)/, (route) => failure.then(() => route.abort()));
  return () => controller.abort();
}
