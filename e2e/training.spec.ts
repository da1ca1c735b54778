import { buildContent, buildStep } from "@dev/testing/builders";
import type { TestMember, TestOrganisation } from "@dev/testing/testOrganisation";
import { TEST_START_TIME } from "@dev/testing/testServer";
import { buildTextItem, uploadTrainingItem } from "@dev/testing/training";

import { pullWorkingSet, pushItems, type TrainingItem } from "@/api";

import { expect, test } from "./support/fixtures";

const GUIDANCE = "Run a finger along the whole seal.";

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
