import { FakeApi } from "@dev/testing/fakeApi";
import { fetchRun } from "@dev/testing/runs";
import { TestPhone } from "@dev/testing/testPhone";

import { reopenRejectedRun } from "./runEdits";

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

test("an invalid run is kept with its reason and blocks no other run", async () => {
  const { phone, runIds, stepId } = await fakeApi.createScenario({ runCount: 3 });
  for (const [index, runId] of runIds.entries()) {
    await phone.saveAnswer(runId, stepId, { value: index === 1 ? "NaN" : "pass" });
  }

  await phone.runCycle();

  expect(phone.listQueue()).toMatchObject([{ id: runIds[1], rejectionCode: "answer_invalid" }]);
});

test("a rejected submission can be reopened, finished and submitted again", async () => {
  const { phone, worker, runId, stepId } = await fakeApi.createScenario();
  await phone.submitRun(runId);
  await phone.runCycle();

  await reopenRejectedRun(phone.workspace, runId);
  await phone.saveAnswer(runId, stepId, { value: "pass" });
  await phone.submitRun(runId);
  await phone.runCycle();

  expect((await fetchRun(worker, runId)).summary.scoreTenths).toBe(1000);
});

test("an edit made while the earlier edit is being pushed still syncs", async () => {
  const { phone, worker, runId, stepId } = await fakeApi.createScenario();
  await phone.saveAnswer(runId, stepId, { value: "pass" });
  phone.interceptRequests(
    jest.fn().mockImplementationOnce(() => phone.saveAnswer(runId, stepId, { value: "fail" }))
  );

  await phone.runCycle();

  expect((await fetchRun(worker, runId)).answers).toMatchObject([{ value: "fail" }]);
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
