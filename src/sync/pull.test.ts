import { FakeApi } from "@dev/testing/fakeApi";
import { TestPhone } from "@dev/testing/testPhone";

import { pruneSyncedRecords } from "./prune";
import { downloadRun } from "./serverCache";

const MONTH_MS = 30 * 24 * 60 * 60_000;
const fakeApi = new FakeApi();

test("an assignment opens without a request after a restart", async () => {
  const { phone, runId } = await fakeApi.createScenario();
  await phone.restartApp();
  const requestListener = jest.fn();
  phone.interceptRequests(requestListener);

  const view = await phone.openRun(runId);

  expect(view.header.templateName).toBe("Chiller checks");
  expect(requestListener).not.toHaveBeenCalled();
});

test("a colleague's answer arrives with its author", async () => {
  const { phone, colleague, runId, stepId } = await fakeApi.createScenario();
  const colleaguePhone = await TestPhone.start(fakeApi.url, colleague);
  await colleaguePhone.saveAnswer(runId, stepId, { value: "pass" });
  await colleaguePhone.runCycle();

  await phone.runCycle();

  expect((await phone.openRun(runId)).answers[stepId]).toMatchObject({
    value: "pass",
    authorId: colleague.id,
  });
});

test("a downloaded run does not replace a pending edit", async () => {
  const { phone, colleague, runId, stepId } = await fakeApi.createScenario();
  await phone.saveAnswer(runId, stepId, { value: "fail" });
  const colleaguePhone = await TestPhone.start(fakeApi.url, colleague);
  await colleaguePhone.saveAnswer(runId, stepId, { value: "pass" });
  await colleaguePhone.runCycle();

  await downloadRun(phone.workspace, runId);

  expect((await phone.openRun(runId)).answers[stepId]?.value).toBe("fail");
});

test("a cycle with nothing new makes one request", async () => {
  const { phone, runId, stepId } = await fakeApi.createScenario();
  await phone.saveAnswer(runId, stepId, { value: "pass" });
  await phone.runCycle();
  await phone.restartApp();
  const paths: string[] = [];
  phone.interceptRequests((path) => paths.push(path));

  await phone.runCycle();

  expect(paths).toEqual(["/sync/pull"]);
});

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
