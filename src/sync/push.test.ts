import { FakeApi } from "@dev/testing/fakeApi";
import { fetchRun } from "@dev/testing/runs";
import { TestPhone } from "@dev/testing/testPhone";

import { pushPendingRecords } from "./push";

const DAY_MS = 24 * 60 * 60_000;
const fakeApi = new FakeApi();

test("a submitted run reaches the server and leaves the queue", async () => {
  const { phone, worker, runId, stepId } = await fakeApi.createScenario();
  await phone.saveAnswer(runId, stepId, { value: "pass" });
  await phone.submitRun(runId);

  await phone.runCycle();

  expect((await fetchRun(worker, runId)).summary.scoreTenths).toBe(1000);
  expect(phone.listQueue()).toEqual([]);
});

test("a submission includes the answers that synced earlier", async () => {
  const { phone, worker, runId, steps } = await fakeApi.createScenario({ stepCount: 3 });
  for (const step of steps) {
    await phone.saveAnswer(runId, step.id, { value: "pass" });
    await phone.runCycle();
  }
  await phone.submitRun(runId);
  await phone.restartApp();

  await phone.runCycle();

  expect((await fetchRun(worker, runId)).summary).toMatchObject({
    answeredCount: 3,
    scoreTenths: 1000,
  });
});

test("submitting twice keeps the first submission", async () => {
  const { phone, runId, stepId } = await fakeApi.createScenario();
  await phone.saveAnswer(runId, stepId, { value: "pass" });
  await phone.submitRun(runId);
  const { localRun } = await phone.openRun(runId);

  await phone.submitRun(runId);

  expect((await phone.openRun(runId)).localRun).toBe(localRun);
});

test.each(["captive_portal", "server_error", "lost_response"] as const)(
  "an answer stays pending after the fault %s",
  async (kind) => {
    const { phone, runId, stepId } = await fakeApi.createScenario();
    await phone.saveAnswer(runId, stepId, { value: "pass" });
    await fakeApi.addFault(kind, "/sync/push");

    await phone.attemptCycle();

    expect(phone.listQueue()).toMatchObject([
      { id: runId, pendingAnswerCount: 1, rejectionCode: undefined },
    ]);
  }
);

test("an answer stays pending after a timeout", async () => {
  const { phone, runId, stepId } = await fakeApi.createScenario();
  await phone.saveAnswer(runId, stepId, { value: "pass" });
  await fakeApi.addFault("timeout", "/sync/push");
  phone.workspace.connection.client.instance.interceptors.request.use((request) => ({
    ...request,
    timeout: 200,
  }));

  await expect(phone.runCycle()).rejects.toThrow("timeout");

  expect(phone.listQueue()).toMatchObject([{ id: runId, pendingAnswerCount: 1 }]);
});

describe("an edit made while the earlier edit is being pushed", () => {
  async function editDuringPush() {
    const scenario = await fakeApi.createScenario();
    const { phone, runId, stepId } = scenario;
    await phone.saveAnswer(runId, stepId, { value: "pass" });
    phone.interceptRequests(
      jest.fn().mockImplementationOnce(() => phone.saveAnswer(runId, stepId, { value: "fail" }))
    );
    await pushPendingRecords(phone.workspace, new Set());
    return scenario;
  }

  test("is still pending after that push", async () => {
    const { phone } = await editDuringPush();

    expect(phone.listQueue()).toMatchObject([{ pendingAnswerCount: 1 }]);
  });

  test("syncs in the next cycle", async () => {
    const { phone, worker, runId } = await editDuringPush();

    await phone.runCycle();

    expect((await fetchRun(worker, runId)).answers).toMatchObject([{ value: "fail" }]);
  });
});

test("an unsubmitted run is in the queue after a restart, before its answers are read", async () => {
  const { phone, runId, stepId } = await fakeApi.createScenario();
  await phone.saveAnswer(runId, stepId, { value: "pass" });

  await phone.restartApp();

  expect(phone.listQueue()).toMatchObject([{ id: runId }]);
});

test("a failed push reads the answers of no submitted run beyond its batch", async () => {
  const { phone, runIds, steps } = await fakeApi.createScenario({ stepCount: 500, runCount: 2 });
  for (const runId of runIds) {
    for (const step of steps) await phone.saveAnswer(runId, step.id, { value: "pass" });
    await phone.submitRun(runId);
  }
  await phone.restartApp();
  await fakeApi.addFault("captive_portal", "/sync/push");

  await phone.attemptCycle();

  expect(Object.keys(phone.workspace.store.getState().answers)).toHaveLength(1);
});

test("a first answer syncs although a pull removed its assignment while it was open", async () => {
  const { phone, worker, runId, stepId } = await fakeApi.createScenario();
  await phone.openRun(runId);
  phone.updateWorkingSet({ assignments: [] });

  await phone.saveAnswer(runId, stepId, { value: "pass" });
  await phone.runCycle();

  expect((await fetchRun(worker, runId)).answers).toHaveLength(1);
});

test("a note with a NUL character syncs without it", async () => {
  const { phone, runId, stepId } = await fakeApi.createScenario();
  await phone.saveAnswer(runId, stepId, { value: "pass", note: "Seal\u0000 torn" });

  await phone.runCycle();

  expect((await phone.openRun(runId)).answers[stepId]?.note).toBe("Seal torn");
});

test("the later answer wins over one from a phone whose clock jumped a day ahead", async () => {
  const { phone, colleague, runId, stepId } = await fakeApi.createScenario();
  phone.device.clockSkewMs = DAY_MS;
  await phone.saveAnswer(runId, stepId, { value: "pass" });
  phone.device.clockSkewMs += 5 * 60_000;
  const colleaguePhone = await TestPhone.start(fakeApi.url, colleague);
  await colleaguePhone.saveAnswer(runId, stepId, { value: "fail" });

  await colleaguePhone.runCycle();
  await phone.runCycle();

  expect((await phone.openRun(runId)).answers[stepId]?.value).toBe("fail");
});

test("a later edit wins although the phone's clock was set back", async () => {
  const { phone, worker, runId, stepId } = await fakeApi.createScenario();
  await phone.saveAnswer(runId, stepId, { value: "pass" });
  await phone.runCycle();

  phone.device.clockSkewMs = -DAY_MS;
  await phone.saveAnswer(runId, stepId, { value: "fail" });
  await phone.runCycle();

  expect((await fetchRun(worker, runId)).answers).toMatchObject([{ value: "fail" }]);
});

test("a later edit wins although the phone's clock was set forward before it was sent", async () => {
  const { phone, worker, runId, stepId } = await fakeApi.createScenario();
  await phone.saveAnswer(runId, stepId, { value: "pass" });
  await phone.runCycle();

  await phone.saveAnswer(runId, stepId, { value: "fail" });
  phone.device.clockSkewMs = DAY_MS;
  await phone.runCycle();

  expect((await fetchRun(worker, runId)).answers).toMatchObject([{ value: "fail" }]);
});
