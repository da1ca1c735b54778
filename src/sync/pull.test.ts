import { FakeApi } from "@dev/testing/fakeApi";
import { TestPhone } from "@dev/testing/testPhone";

import { downloadMissingDocuments } from "./pull";
import { pushPendingRecords } from "./push";
import { downloadRun } from "./serverCache";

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

test("a run at a site that the member has left is not requested", async () => {
  const { phone, runId, stepId } = await fakeApi.createScenario();
  await phone.saveAnswer(runId, stepId, { value: "pass" });
  await phone.submitRun(runId);
  await pushPendingRecords(phone.workspace, new Set());
  phone.updateWorkingSet({ sites: [], assignments: [] });
  const requestListener = jest.fn();
  phone.interceptRequests(requestListener);

  await downloadMissingDocuments(phone.workspace, jest.fn());

  expect(requestListener).not.toHaveBeenCalled();
});

test.each([
  { elapsedMs: 2000, expectedDownloadCount: 0 },
  { elapsedMs: 60_000, expectedDownloadCount: 1 },
])(
  "an edit $elapsedMs ms after a large run's download causes $expectedDownloadCount downloads",
  async ({ elapsedMs, expectedDownloadCount }) => {
    const { phone, runId, steps, stepId } = await fakeApi.createScenario({ stepCount: 60 });
    for (const step of steps) await phone.saveAnswer(runId, step.id, { value: "pass" });
    await phone.runCycle();
    phone.device.clockSkewMs = elapsedMs;
    const paths: string[] = [];
    phone.interceptRequests((path) => paths.push(path));

    await phone.saveAnswer(runId, stepId, { value: "fail" });
    await phone.runCycle();

    expect(paths.filter((path) => path === `/runs/${runId}`)).toHaveLength(expectedDownloadCount);
  }
);
