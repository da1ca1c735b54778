import { FakeApi } from "@dev/testing/fakeApi";
import { fetchRun } from "@dev/testing/runs";
import { TestPhone } from "@dev/testing/testPhone";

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
