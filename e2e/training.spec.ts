import { buildContent, buildStep } from "@dev/testing/builders";
import type { TestMember, TestOrganisation } from "@dev/testing/testOrganisation";
import { TEST_START_TIME } from "@dev/testing/testServer";
import { buildTextItem, TRAINING_FILES, uploadTrainingItem } from "@dev/testing/training";

import { getTemplate, pullWorkingSet, pushItems, type TrainingItem } from "@/api";

import { pickFiles } from "./support/filePicker";
import { expect, test } from "./support/fixtures";
import { getStepRow, publishDraft } from "./support/templateEditor";

const GUIDANCE = "Run a finger along the whole seal.";
const PICKED_FILES = {
  image: { name: "Seal.png", mimeType: "image/png", buffer: TRAINING_FILES.image },
  video: { name: "Seal.mp4", mimeType: "video/mp4", buffer: TRAINING_FILES.video },
  document: {
    name: "Cleaning guide.pdf",
    mimeType: "application/pdf",
    buffer: TRAINING_FILES.link,
  },
};

async function assignTraining(organisation: TestOrganisation, training: TrainingItem[]) {
  const worker = await organisation.createMember("worker");
  const { id, templateId } = await organisation.assignChecklist(
    buildContent([buildStep({ training })]),
    worker
  );
  return { worker, templateId, runPath: `/runs/${id}` };
}

async function listReadItemIds({ client }: TestMember) {
  const { trainingReads } = (await pullWorkingSet({ client })).data;
  return trainingReads?.map((read) => read.trainingItemId);
}

test(
  "Mark read records the member's read",
  { tag: "@acceptance-12" },
  async ({ organisation, openPhone }) => {
    const item = buildTextItem(GUIDANCE);
    const { worker, runPath } = await assignTraining(organisation, [item]);
    const page = await openPhone(worker, runPath);
    await page.getByRole("button", { name: "Training" }).click();
    await expect(page.getByText(GUIDANCE)).toBeVisible();

    await page.getByRole("button", { name: "Mark read" }).click();

    await expect.poll(() => listReadItemIds(worker)).toEqual([item.id]);
  }
);

test("a read marked offline syncs on reconnecting", async ({ organisation, openPhone }) => {
  const item = buildTextItem(GUIDANCE);
  const { worker, runPath } = await assignTraining(organisation, [item]);
  const page = await openPhone(worker, runPath);
  await page.getByRole("button", { name: "Training" }).click();
  await page.context().setOffline(true);
  await page.getByRole("button", { name: "Mark read" }).click();
  await expect(page.getByText("Read", { exact: true })).toBeVisible();

  await page.context().setOffline(false);

  await expect.poll(() => listReadItemIds(worker)).toEqual([item.id]);
});

test("a document for an upcoming assignment opens offline", async ({ organisation, openPhone }) => {
  const item = await uploadTrainingItem(organisation.admin, "link", "Cleaning guide");
  const { worker, runPath } = await assignTraining(organisation, [item]);
  const page = await openPhone(worker, runPath);
  await page.getByRole("button", { name: "Training" }).click();
  await expect(page.getByRole("button", { name: "Cleaning guide" })).toContainText(
    "Saved on this phone"
  );
  await page.context().setOffline(true);

  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Cleaning guide" }).click();

  expect((await download).suggestedFilename()).toBe("training-cleaning-guide.pdf");
});

test("coverage names the members who have not read an item", async ({
  organisation,
  openPhone,
}) => {
  const item = buildTextItem(GUIDANCE);
  const { worker, templateId } = await assignTraining(organisation, [item]);
  const readAt = TEST_START_TIME.toISOString();
  const items = [{ trainingRead: { templateId, trainingItemId: item.id, readAt } }];
  await pushItems({ client: worker.client, body: { deviceTime: readAt, clockOffsetMs: 0, items } });
  const page = await openPhone(organisation.admin, `/manager/templates/${templateId}/training`);

  await page.getByRole("button", { name: "1 of 2 read" }).click();

  await expect(page.getByRole("dialog")).toContainText("Chris Okafor");
  await expect(page.getByRole("dialog")).not.toContainText("Alex Morgan");
});

test("a manager attaches each kind of training and publishes it", async ({
  organisation,
  openPhone,
}) => {
  const step = buildStep();
  const { templateId } = await organisation.publishTemplate(buildContent([step]));
  const page = await openPhone(organisation.admin, `/manager/templates/${templateId}/edit`);
  await getStepRow(page, step.prompt).click();

  await page.getByRole("button", { name: "Add text" }).click();
  await page.getByLabel("Training text").fill(GUIDANCE);
  for (const [noun, file] of Object.entries(PICKED_FILES)) {
    await pickFiles(page.getByRole("button", { name: `Add ${noun}` }), file);
    await expect(page.getByRole("button", { name: `Remove ${noun}` })).toBeVisible();
  }
  await page.getByRole("button", { name: "Add link" }).click();
  await page.getByLabel("Web address").fill("example.com/seals");
  await page.getByRole("button", { name: "Done" }).click();
  await publishDraft(page);

  const { data } = await getTemplate({
    client: organisation.admin.client,
    path: { id: templateId },
  });
  const mediaUrl = expect.stringMatching(/^\/media\//);
  expect(data.published?.content.sections[0]?.steps[0]?.training).toMatchObject([
    { kind: "text", body: GUIDANCE },
    { kind: "image", mediaUrl },
    { kind: "video", mediaUrl },
    { kind: "link", mediaUrl, body: "Cleaning guide" },
    { kind: "link", mediaUrl: "https://example.com/seals" },
  ]);
});
