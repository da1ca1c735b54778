import { FakeApi } from "@dev/testing/fakeApi";

import { loadRunAnswers } from "./workspace";

const fakeApi = new FakeApi();

test("50 saves that start at the same moment all survive a restart", async () => {
  const { phone, runId, steps } = await fakeApi.createScenario({ stepCount: 50 });

  await Promise.all(steps.map((step) => phone.saveAnswer(runId, step.id, { value: "pass" })));
  await phone.restartApp();

  expect(Object.keys((await phone.openRun(runId)).answers)).toHaveLength(50);
});

test("concurrent saves of a value and a note of one step keep both", async () => {
  const { phone, runId, stepId } = await fakeApi.createScenario();

  await Promise.all([
    phone.saveAnswer(runId, stepId, { value: "fail" }),
    phone.saveAnswer(runId, stepId, { note: "Seal torn" }),
  ]);

  expect((await phone.openRun(runId)).answers[stepId]).toMatchObject({
    value: "fail",
    note: "Seal torn",
  });
});

describe("with 30 offline runs of 500 answers", () => {
  const note = "n".repeat(200);
  let scenario: Awaited<ReturnType<FakeApi["createScenario"]>>;

  beforeAll(async () => {
    scenario = await fakeApi.createScenario({ stepCount: 500, runCount: 30 });
    for (const runId of scenario.runIds) {
      for (const step of scenario.steps)
        await scenario.phone.saveAnswer(runId, step.id, { value: "pass", note });
    }
  });

  test("every answer is readable after a restart", async () => {
    await scenario.phone.restartApp();

    const views = await Promise.all(scenario.runIds.map((runId) => scenario.phone.openRun(runId)));

    const answers = views.flatMap((view) => Object.values(view.answers));
    expect(answers.filter((answer) => answer.note === note)).toHaveLength(15_000);
  });

  test("no stored value exceeds 1 KB", () => {
    const lengths = [...scenario.phone.device.storedValues.values()].map((value) => value.length);

    expect(Math.max(...lengths)).toBeLessThan(1024);
  });

  test("one more save writes at most 1 KB beyond its own text", async () => {
    const { phone, runId, stepId } = scenario;
    const multiSet = jest.spyOn(phone.device.storage, "multiSet");
    const writeText = jest.spyOn(phone.device.files, "writeText");

    await phone.saveAnswer(runId, stepId, { value: "fail" });

    const writtenText = [multiSet.mock.calls, writeText.mock.calls].flat(4).join("");
    expect(writtenText).toContain(note);
    expect(writtenText.length - note.length).toBeLessThan(1024);
  });
});

test("a failed write rejects and leaves the answer unsaved", async () => {
  const { phone, runId, stepId } = await fakeApi.createScenario();
  jest.spyOn(phone.device.storage, "multiSet").mockRejectedValueOnce(new Error("disk is full"));

  await expect(phone.saveAnswer(runId, stepId, { value: "pass" })).rejects.toThrow("disk is full");

  expect((await phone.openRun(runId)).answers).toEqual({});
});

describe("an unreadable answer", () => {
  async function createDamagedAnswer() {
    const scenario = await fakeApi.createScenario();
    const { phone, worker, runId, stepId } = scenario;
    const key = `${worker.id}/answers/${runId}/${stepId}`;
    await phone.saveAnswer(runId, stepId, { value: "pass" });
    phone.device.storedValues.set(key, "{damaged");
    await phone.restartApp();
    return { ...scenario, key };
  }

  test("is reported", async () => {
    const { phone, runId, key } = await createDamagedAnswer();

    await phone.openRun(runId);

    expect(phone.workspace.store.getState().unreadableKeys).toEqual([key]);
  });

  test("is kept when the step is answered again", async () => {
    const { phone, runId, stepId } = await createDamagedAnswer();

    await phone.saveAnswer(runId, stepId, { value: "fail" });

    expect([...phone.device.storedValues.values()]).toContain("{damaged");
  });
});

test("records stored in format 1 open whole", async () => {
  const { phone, worker, site, runId, stepId } = await fakeApi.createScenario();
  const id = "01990000-0000-7000-8000-000000000001";
  const time = "2027-01-11T08:00:00.000Z";
  const photoInput = {
    id,
    source: "camera",
    width: 4,
    height: 3,
    byteSize: 9,
    sha256: "a".repeat(64),
    takenAt: time,
  };
  const issue = {
    id,
    siteId: site.id,
    title: "Leak",
    description: "",
    severity: "low",
    createdAt: time,
    photos: [photoInput],
  };
  const records = {
    runs: {
      id: runId,
      siteId: site.id,
      siteName: "Site A",
      siteTimeZone: "UTC",
      templateId: id,
      templateVersionId: id,
      templateName: "Chiller checks",
      category: "sop",
      stepCount: 1,
      startedAt: time,
      submission: { id, completedAt: time },
      pending: true,
    },
    answers: {
      id: `${runId}/${stepId}`,
      runId,
      edit: { id, stepId, value: "fail", na: false, note: "Seal torn", answeredAt: time },
      pending: true,
    },
    photos: { id, ownerId: id, input: photoInput, uploadState: "pending", pending: true },
    actions: { id, createdAt: time, item: { issue }, pending: true, rejectionCode: "not_found" },
  };
  for (const [table, record] of Object.entries(records)) {
    const text = JSON.stringify({ format: 1, record });
    phone.device.storedValues.set(`${worker.id}/${table}/${record.id}`, text);
  }

  await phone.restartApp();
  await loadRunAnswers(phone.workspace, runId);

  expect(phone.workspace.store.getState()).toMatchObject({
    runs: { [runId]: records.runs },
    answers: { [runId]: { [records.answers.id]: records.answers } },
    photos: { [id]: records.photos },
    actions: { [id]: records.actions },
  });
});
