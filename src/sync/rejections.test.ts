import { FakeApi } from "@dev/testing/fakeApi";
import { fetchRun } from "@dev/testing/runs";
import type { TestPhone } from "@dev/testing/testPhone";
import { AxiosError, type AxiosResponse } from "axios";

import { createId } from "@/utils/ids";

import { getPhotoPath } from "./photoFiles";
import { clearAllRejections, deleteRejectedWork, reopenRejectedRun } from "./rejections";
import { writeRecords } from "./workspace";

const HOUR_MS = 60 * 60_000;
const fakeApi = new FakeApi();

async function createRejectedRun() {
  const scenario = await fakeApi.createScenario();
  const { phone, runId, stepId } = scenario;
  await phone.saveAnswer(runId, stepId, { value: "NaN" });
  await phone.addPhoto(runId, stepId);
  await phone.runCycle();
  return scenario;
}

/** Answers each request whose body contains `bodyText` with `response`. */
function refuseRequests(phone: TestPhone, bodyText: string, response: Partial<AxiosResponse>) {
  phone.workspace.connection.client.instance.interceptors.request.use((request) => {
    if (!JSON.stringify(request.data ?? "").includes(bodyText)) return request;
    throw new AxiosError("Refused", undefined, request, undefined, response as AxiosResponse);
  });
}

function listPhotoFiles({ device, member }: TestPhone) {
  return device.files.listFiles(`${member.id}/photos`);
}

test("an invalid run is kept with its reason and blocks no other run", async () => {
  const { phone, runIds, stepId } = await fakeApi.createScenario({ runCount: 3 });
  for (const [index, runId] of runIds.entries()) {
    await phone.saveAnswer(runId, stepId, { value: index === 1 ? "NaN" : "pass" });
  }

  await phone.runCycle();

  expect(phone.listQueue()).toMatchObject([{ id: runIds[1], rejectionCode: "answer_invalid" }]);
});

test("a rejected run is still reported after a restart", async () => {
  const { phone } = await createRejectedRun();
  await phone.restartApp();

  await phone.runCycle();

  expect(phone.listQueue()).toMatchObject([
    { pendingAnswerCount: 1, rejectionCode: "answer_invalid" },
  ]);
});

test("editing a rejected run sends it again", async () => {
  const { phone, runId, stepId } = await createRejectedRun();

  await phone.saveAnswer(runId, stepId, { value: "pass" });
  await phone.runCycle();

  expect(phone.listQueue()).toEqual([]);
});

test("an answer corrected while its invalid edit is being pushed syncs by itself", async () => {
  const { phone, runId, stepId } = await fakeApi.createScenario();
  await phone.saveAnswer(runId, stepId, { value: "NaN" });
  phone.interceptRequests(
    jest.fn().mockImplementationOnce(() => phone.saveAnswer(runId, stepId, { value: "pass" }))
  );
  await phone.runCycle();

  await phone.runCycle();

  expect(phone.listQueue()).toEqual([]);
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

test("clearAllRejections queues a rejected run again", async () => {
  const { phone } = await createRejectedRun();

  await clearAllRejections(phone.workspace);

  expect(phone.listQueue()).toMatchObject([{ pendingAnswerCount: 1, rejectionCode: undefined }]);
});

test.each([
  { opensInHours: 1, expectedQueueLength: 1 },
  { opensInHours: -1, expectedQueueLength: 0 },
])(
  "a run rejected as early leaves $expectedQueueLength queued when it opens in $opensInHours h",
  async ({ opensInHours, expectedQueueLength }) => {
    const { phone, runId, stepId } = await fakeApi.createScenario();
    await phone.saveAnswer(runId, stepId, { value: "pass" });
    const { runs, workingSet } = phone.workspace.store.getState();
    const opensAt = new Date(Date.now() + opensInHours * HOUR_MS).toISOString();
    phone.updateWorkingSet({
      assignments: workingSet.assignments.map((assignment) => ({ ...assignment, opensAt })),
    });
    const rejectedRuns = Object.values(runs).map((run) => ({
      ...run,
      rejectionCode: "assignment_not_open",
    }));
    await writeRecords(phone.workspace, () => ({ save: { runs: rejectedRuns } }));

    await phone.runCycle();

    expect(phone.listQueue()).toHaveLength(expectedQueueLength);
  }
);

test("a proxy's 413 rejects only the oversized item of a batch", async () => {
  const { phone, site, runId, stepId } = await fakeApi.createScenario();
  await phone.saveAnswer(runId, stepId, { value: "pass", note: "oversized" });
  await phone.reportIssue(site.id, "critical");
  refuseRequests(phone, "oversized", { status: 413, data: "<html></html>" });

  await phone.runCycle();

  expect(phone.listQueue()).toMatchObject([{ id: runId, rejectionCode: "body_too_large" }]);
});

test("a proxy's 413 for a photo is reported with its reason", async () => {
  const { phone, runId, stepId } = await fakeApi.createScenario();
  await phone.addPhoto(runId, stepId);
  const response = { status: 413, data: "<html></html>" } as AxiosResponse;
  phone.interceptRequests((path) => {
    if (path === "/media")
      throw new AxiosError("Refused", undefined, undefined, undefined, response);
  });

  await phone.runCycle();

  expect(phone.listQueue()).toMatchObject([{ rejectionCode: "body_too_large" }]);
});

test("a refusal of the whole request rejects none of its items", async () => {
  const { phone, runId, stepId } = await fakeApi.createScenario();
  await phone.saveAnswer(runId, stepId, { value: "pass" });
  const problem = {
    type: "about:blank",
    title: "Bad Request",
    status: 400,
    code: "request_invalid",
    detail: "body is cut",
  };
  refuseRequests(phone, runId, { status: 400, data: problem });

  await phone.attemptCycle();

  expect(phone.listQueue()).toMatchObject([{ id: runId, rejectionCode: undefined }]);
});

describe("deleteRejectedWork", () => {
  test("leaves no record or file of a rejected run", async () => {
    const { phone, runId } = await createRejectedRun();

    await deleteRejectedWork(phone.workspace, runId);

    expect([...phone.device.storedValues.keys()]).toEqual([]);
    expect(await listPhotoFiles(phone)).toEqual([]);
  });

  test("leaves no record or file of a rejected issue", async () => {
    const { phone } = await fakeApi.createScenario();
    const issueId = await phone.reportIssue(createId(), "low", [await phone.takePhoto()]);
    await phone.runCycle();

    await deleteRejectedWork(phone.workspace, issueId);

    expect([...phone.device.storedValues.keys()]).toEqual([]);
    expect(await listPhotoFiles(phone)).toEqual([]);
  });

  test("keeps work that is only pending", async () => {
    const { phone, runId, stepId } = await fakeApi.createScenario();
    await phone.addPhoto(runId, stepId);

    await deleteRejectedWork(phone.workspace, runId);

    expect(phone.listQueue()).toMatchObject([{ pendingPhotoCount: 1 }]);
    expect(await listPhotoFiles(phone)).toHaveLength(1);
  });
});

describe("a submitted photo whose file is missing", () => {
  async function submitWithoutFile() {
    const scenario = await fakeApi.createScenario();
    const { phone, worker, runId, stepId } = scenario;
    await phone.saveAnswer(runId, stepId, { value: "pass" });
    const photo = await phone.addPhoto(runId, stepId);
    await phone.submitRun(runId);
    await phone.device.files.deleteFile(getPhotoPath(worker.id, photo));
    await phone.runCycle();
    return scenario;
  }

  test("is reported", async () => {
    const { phone } = await submitWithoutFile();

    expect(phone.listQueue()).toMatchObject([{ rejectionCode: "photo_file_missing" }]);
  });

  test("is shown as missing and not as waiting once it is deleted", async () => {
    const { phone, runId } = await submitWithoutFile();

    await deleteRejectedWork(phone.workspace, runId);

    expect((await phone.openRun(runId)).photos).toMatchObject([{ uploadState: "missing" }]);
  });

  test("can be deleted without its run", async () => {
    const { phone, runId } = await submitWithoutFile();

    await deleteRejectedWork(phone.workspace, runId);

    expect(phone.listQueue()).toEqual([]);
    expect((await phone.openRun(runId)).localRun).toBeDefined();
  });
});
