import { FakeApi } from "@dev/testing/fakeApi";
import type { TestPhone } from "@dev/testing/testPhone";

import { pruneFiles, pruneSyncedRecords } from "./prune";

const DAY_MS = 24 * 60 * 60_000;
const MONTH_MS = 30 * DAY_MS;
const fakeApi = new FakeApi();

test.each([
  { isSynced: true, expectedRunCount: 0 },
  { isSynced: false, expectedRunCount: 1 },
])(
  "pruning a month-old run leaves $expectedRunCount when isSynced is $isSynced",
  async ({ isSynced, expectedRunCount }) => {
    const { phone, runId, stepId } = await fakeApi.createScenario();
    await phone.saveAnswer(runId, stepId, { value: "pass" });
    await phone.submitRun(runId);
    if (isSynced) await phone.runCycle();
    phone.device.clockSkewMs = MONTH_MS;

    await pruneSyncedRecords(phone.workspace);

    expect(Object.keys(phone.workspace.store.getState().runs)).toHaveLength(expectedRunCount);
  }
);

describe("a photo file", () => {
  async function countFilesAfterPruning(
    { device, workspace, member }: TestPhone,
    elapsedMs: number
  ) {
    device.clockSkewMs = elapsedMs;
    await pruneFiles(workspace);
    return (await device.files.listFiles(`${member.id}/photos`)).length;
  }

  test("without a record is deleted after a month", async () => {
    const { phone } = await fakeApi.createScenario();
    await phone.takePhoto();

    expect(await countFilesAfterPruning(phone, MONTH_MS)).toBe(0);
  });

  test("without a record is kept after a day", async () => {
    const { phone } = await fakeApi.createScenario();
    await phone.takePhoto();

    expect(await countFilesAfterPruning(phone, DAY_MS)).toBe(1);
  });

  test("of a pending record is kept", async () => {
    const { phone, runId, stepId } = await fakeApi.createScenario();
    await phone.addPhoto(runId, stepId);

    expect(await countFilesAfterPruning(phone, MONTH_MS)).toBe(1);
  });

  test("of a draft is kept", async () => {
    const { phone } = await fakeApi.createScenario();
    await phone.workspace.documents.writeDocument("issueDrafts/report", {
      photos: [await phone.takePhoto()],
    });

    expect(await countFilesAfterPruning(phone, MONTH_MS)).toBe(1);
  });
});
