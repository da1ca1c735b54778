import { readFileSync } from "node:fs";

import { buildChillerChecklist } from "@dev/showcase/chillerChecklist";
import { DOOR_SEAL_PATH } from "@dev/showcase/showcase";
import { buildContent, buildStep } from "@dev/testing/builders";
import { createDraftTemplate } from "@dev/testing/templates";
import type { TestMember } from "@dev/testing/testOrganisation";
import { uploadTrainingItem } from "@dev/testing/training";

import * as api from "@/api";
import { createId } from "@/utils/ids";

import { closeSheets, pressButtons } from "../screenTour";
import { editStep, publishDraft, waitUntilDraftSaved } from "../templateEditor";
import type { Scenario, ScenarioContext } from "./scenario";

export const TEMPLATE_SCENARIOS: Scenario[] = [visitPreview, visitDraftProblems, visitVersions];

async function visitPreview(context: ScenarioContext): Promise<void> {
  const { organisation, openPhone, visitState, visitSheet } = context;
  const { admin } = organisation;
  const { data: image } = await api.uploadMedia({
    ...api.buildMultipartOptions(),
    client: admin.client,
    body: { id: createId(), purpose: "training", file: new Blob([readFileSync(DOOR_SEAL_PATH)]) },
  });
  const training: api.TrainingItem[] = [
    { id: createId(), kind: "image", body: "A torn seal", mediaUrl: image.remoteUrl },
    await uploadTrainingItem(admin, "link", "Cleaning guide"),
    await uploadTrainingItem(admin, "video", "Checking a seal"),
  ];
  const step = buildStep({ prompt: "Door seals are clean and intact", training });
  const templateId = await createDraftTemplate(admin, buildContent([step]));
  const page = await openPhone(admin, `/manager/templates/${templateId}`);
  await visitSheet(page, "template.delete", "Template actions", "Delete");
  await pressButtons(page, "Preview");
  await visitState(page, "preview", "Preview. Nothing is saved.");
  await pressButtons(page, "Training");
  await visitState(page, "preview.training", "A torn seal");
  await pressButtons(page, "Enlarge image");
  await visitState(page, "preview.training-image", "A torn seal");
  await closeSheets(page);
  await page.getByRole("radio", { name: "Pass" }).click();
  await visitSheet(page, "preview.result", "Submit");
}

async function visitDraftProblems(context: ScenarioContext): Promise<void> {
  const { organisation, openPhone, visitState, visitSheet } = context;
  const { admin } = organisation;
  const content = buildContent([buildStep({ prompt: "Doors" }), buildStep({ prompt: "" })]);
  const templateId = await createDraftTemplate(admin, content);
  const page = await openPhone(admin, `/manager/templates/${templateId}/edit`);
  await waitUntilDraftSaved(page);
  await pressButtons(page, "Publish");
  await visitState(page, "template-editor.invalid", "Fix step 2");

  await saveDraft(await organisation.createMember("manager"), templateId, {
    ...content,
    name: "Closing checks",
  });
  await editStep(page, "Doors", { prompt: "Doors are locked" });
  await visitState(page, "template-editor.conflict", "also changed this draft");
  await visitSheet(page, "template-editor.conflict-menu", "Resolve");
  await visitSheet(page, "template-editor.conflict-discard", "Resolve", "Discard mine");
}

async function visitVersions(context: ScenarioContext): Promise<void> {
  const { organisation, showcase, openPhone, visitState, visitSheet } = context;
  await saveDraft(organisation.admin, showcase.ids.template, buildChillerChecklist().content);
  const page = await openPhone(organisation.admin, `/manager/templates/${showcase.ids.template}`);
  await visitSheet(page, "template.changes", "Show all");
  await visitSheet(page, "template.discard-draft", "Template actions", "Discard draft");
  await pressButtons(page, "(Edit|Continue)");
  await publishDraft(page);
  await visitSheet(page, "template.reissue", "Reissue");
  await pressButtons(page, "Template actions", "Archive", "Archive");
  await visitState(page, "template.archived", "While archived");
  await visitSheet(page, "template.restore", "Restore");
}

async function saveDraft(
  { client }: TestMember,
  id: string,
  content: api.TemplateContent
): Promise<void> {
  const { revision } = (await api.getTemplate({ client, path: { id } })).data.summary;
  await api.saveTemplateDraft({ client, path: { id }, body: { revision, content } });
}
