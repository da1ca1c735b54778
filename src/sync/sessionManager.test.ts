import assert from "node:assert";

import { FakeApi } from "@dev/testing/fakeApi";
import { fetchRun } from "@dev/testing/runs";
import { TestDevice } from "@dev/testing/testPhone";

import type { Session } from "@/api";

import { saveStepEdit } from "./runEdits";
import { SessionManager } from "./sessionManager";

const fakeApi = new FakeApi();
const managers: SessionManager[] = [];

afterEach(() =>
  managers.splice(0).forEach((manager) => manager.store.getState().member?.syncLoop.stopLoop())
);

function launchApp(device: TestDevice) {
  const manager = new SessionManager({ ...device, apiUrl: fakeApi.url });
  managers.push(manager);
  return manager;
}

async function createPendingAnswer() {
  const scenario = await fakeApi.createScenario();
  const device = new TestDevice();
  const manager = launchApp(device);
  await manager.startSession(scenario.worker.session);
  await manager.syncInBackground();
  const { member } = manager.store.getState();
  assert(member);
  member.workspace.onLocalChange = undefined;
  await saveStepEdit(member.workspace, scenario.runId, scenario.stepId, {
    answer: { value: "pass" },
  });
  return { ...scenario, device, manager };
}

test("the session is restored after a restart while the server is down", async () => {
  const { device, worker } = await createPendingAnswer();
  await fakeApi.addFault("server_error", "/", 100);
  const manager = launchApp(device);

  await manager.syncInBackground();

  expect(manager.store.getState().member?.workspace.memberId).toBe(worker.id);
});

test("an expired access token is refreshed without interrupting sync", async () => {
  const { manager, worker } = await createPendingAnswer();
  await fakeApi.sendControl("expire-access-tokens", { memberId: worker.id });

  await expect(manager.syncInBackground()).resolves.toBe(true);
});

test("a revoked session leads to sign-in", async () => {
  const { manager, worker } = await createPendingAnswer();
  await fakeApi.sendControl("revoke-sessions", { memberId: worker.id });

  await manager.syncInBackground();
  await manager.restoreSession();

  expect(manager.store.getState()).toMatchObject({ session: undefined, endCode: "session_ended" });
});

test("the next member on the phone neither sees nor sends pending work", async () => {
  const { manager, colleague, runId } = await createPendingAnswer();
  await manager.endSession();

  await manager.startSession(colleague.session);
  await manager.syncInBackground();

  expect(manager.store.getState().member?.workspace.store.getState().runs).toEqual({});
  await expect(fetchRun(colleague, runId)).rejects.toThrow("404");
});

test("pending work syncs under its own member at their next sign-in", async () => {
  const { manager, worker, colleague, runId } = await createPendingAnswer();
  await manager.endSession();

  await manager.startSession(
    await fakeApi.sendControl<Session>("sessions", { memberId: worker.id })
  );
  await manager.syncInBackground();

  expect((await fetchRun(colleague, runId)).answers).toMatchObject([
    { value: "pass", authorId: worker.id },
  ]);
});

test("a secure store failure in the background is retried and signs nobody out", async () => {
  const { device, worker, runId } = await createPendingAnswer();
  jest
    .spyOn(device.secureStorage, "getItem")
    .mockRejectedValueOnce(new Error("keychain is locked"));
  const manager = launchApp(device);

  const results = [await manager.syncInBackground(), await manager.syncInBackground()];

  expect(results).toEqual([false, true]);
  expect((await fetchRun(worker, runId)).answers).toHaveLength(1);
});
