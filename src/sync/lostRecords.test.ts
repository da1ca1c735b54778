import { buildContent, buildStep } from "@dev/testing/builders";
import { FakeApi } from "@dev/testing/fakeApi";
import { RestorableServer } from "@dev/testing/restorableServer";
import { fetchRun, pushCompletedRun } from "@dev/testing/runs";
import { TestOrganisation } from "@dev/testing/testOrganisation";
import { TestPhone } from "@dev/testing/testPhone";

import { getMedia, listIssues } from "@/api";

import { pushPendingRecords } from "./push";

const fakeApi = new FakeApi();

/** Syncs a run with one answer and one photo, then has the server lose it. */
async function createLostRun({ isSubmitted = false } = {}) {
  const scenario = await fakeApi.createScenario();
  const { phone, runId, stepId } = scenario;
  await phone.saveAnswer(runId, stepId, { value: "fail", note: "Seal torn" });
  const photo = await phone.addPhoto(runId, stepId);
  if (isSubmitted) await phone.submitRun(runId);
  await runTwoCycles(phone);
  await fakeApi.sendControl("delete-run", { runId });
  await phone.restartApp();
  return { ...scenario, photo };
}

/** The second cycle downloads the result of the first one's uploads. */
async function runTwoCycles(phone: TestPhone) {
  await phone.runCycle();
  await phone.runCycle();
}

test("a submitted run that the server lost is sent again whole", async () => {
  const { phone, worker, runId, photo } = await createLostRun({ isSubmitted: true });

  await runTwoCycles(phone);

  expect(await fetchRun(worker, runId)).toMatchObject({
    summary: { scoreTenths: 0 },
    answers: [{ value: "fail", note: "Seal torn" }],
    photos: [{ remoteUrl: `/media/${photo.id}` }],
  });
});

test("a lost answer is sent again after a colleague has started the run anew", async () => {
  const { phone, worker, colleague, runId, stepId } = await createLostRun();
  const colleaguePhone = await TestPhone.start(fakeApi.url, colleague);
  await colleaguePhone.addPhoto(runId, stepId);
  await colleaguePhone.addPhoto(runId, stepId);
  await colleaguePhone.runCycle();

  await runTwoCycles(phone);

  expect((await fetchRun(worker, runId)).answers).toMatchObject([
    { note: "Seal torn", authorId: worker.id },
  ]);
});

test("a lost photo is uploaded again when its run is submitted", async () => {
  const { phone, worker, runId, photo } = await createLostRun();

  await phone.submitRun(runId);
  await runTwoCycles(phone);

  expect((await fetchRun(worker, runId)).photos).toMatchObject([
    { remoteUrl: `/media/${photo.id}` },
  ]);
});

test("lost work is sent only once", async () => {
  const { phone } = await createLostRun({ isSubmitted: true });
  await runTwoCycles(phone);
  const paths: string[] = [];
  phone.interceptRequests((path) => paths.push(path));

  await phone.runCycle();

  expect(paths).toEqual(["/sync/pull"]);
});

test("a lost edit is sent again although the phone never downloaded its result", async () => {
  const { phone, worker, colleague, runId, stepId } = await fakeApi.createScenario();
  const colleaguePhone = await TestPhone.start(fakeApi.url, colleague);
  await colleaguePhone.saveAnswer(runId, stepId, { value: "pass" });
  await colleaguePhone.runCycle();
  await phone.runCycle();
  await phone.saveAnswer(runId, stepId, { value: "fail" });
  await pushPendingRecords(phone.workspace, new Set());
  await fakeApi.sendControl("delete-run", { runId });
  await colleaguePhone.restartApp();
  await colleaguePhone.runCycle();

  await runTwoCycles(phone);

  expect((await fetchRun(worker, runId)).answers).toMatchObject([{ value: "fail" }]);
});

describe("a lost run that a colleague has since completed", () => {
  const server = new RestorableServer();
  let scenario: Awaited<ReturnType<typeof createReplacedRun>>;

  async function createReplacedRun() {
    const organisation = await TestOrganisation.create(server.url);
    const worker = await organisation.createMember("worker");
    const colleague = await organisation.createMember("worker");
    const step = buildStep();
    const assignment = await organisation.assignChecklist(buildContent([step]), worker, {
      shared: true,
      assigneeIds: [worker.id, colleague.id],
    });
    const phone = await TestPhone.start(server.url, worker);
    await server.createBackup();
    await phone.saveAnswer(assignment.id, step.id, { value: "fail", note: "Seal torn" });
    const photo = await phone.addPhoto(assignment.id, step.id);
    await phone.submitRun(assignment.id);
    await runTwoCycles(phone);
    await server.restoreBackup();
    await pushCompletedRun(colleague, assignment, [{ step, value: "pass" }]);
    return { client: organisation.admin.client, phone, photo };
  }

  beforeAll(async () => {
    scenario = await createReplacedRun();
    await runTwoCycles(scenario.phone);
  });

  test("still raises the issue of its failure", async () => {
    const { items } = (await listIssues({ client: scenario.client })).data;

    expect(items).toMatchObject([{ issue: { description: "Seal torn" } }]);
  });

  test("has its photo uploaded again", async () => {
    const response = await getMedia({ client: scenario.client, path: { id: scenario.photo.id } });

    expect(response.status).toBe(200);
  });

  test("is sent only once", async () => {
    const paths: string[] = [];
    scenario.phone.interceptRequests((path) => paths.push(path));

    await scenario.phone.runCycle();

    expect(paths).toEqual(["/sync/pull"]);
  });
});

test("a lost answer is sent again although the server's run has reached the same revision", async () => {
  const { phone, worker, colleague, runId, stepId, steps } = await fakeApi.createScenario({
    stepCount: 2,
  });
  await phone.saveAnswer(runId, stepId, { value: "fail" });
  await phone.runCycle();
  await fakeApi.sendControl("delete-run", { runId });
  const colleaguePhone = await TestPhone.start(fakeApi.url, colleague);
  await colleaguePhone.saveAnswer(runId, steps[1]?.id ?? "", { value: "pass" });
  await colleaguePhone.runCycle();

  await phone.runCycle();

  expect((await fetchRun(worker, runId)).answers).toHaveLength(2);
});
