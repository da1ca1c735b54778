import { buildContent, buildStep } from "@dev/testing/builders";
import { fetchRun } from "@dev/testing/runs";

import { expect, test } from "./support/fixtures";
import { drawSignature, takePhotos } from "./support/photos";
import { RunPage } from "./support/runPage";

test(
  "Submit is blocked and highlights a blank required step",
  { tag: "@acceptance-03" },
  async ({ organisation, openPhone }) => {
    const worker = await organisation.createMember("worker");
    const steps = ["Doors close", "Floor is dry", "Lights work"].map((prompt) =>
      buildStep({ prompt })
    );
    await organisation.assignChecklist(buildContent(steps), worker);
    const run = new RunPage(await openPhone(worker));
    await run.openFromHome("Chiller checks");
    await run.chooseAnswers("Pass");
    await run.pressButton("Next");
    await run.chooseAnswers("Pass");

    await run.pressButton("Submit");

    await expect(run.page.getByRole("heading", { name: "Floor is dry" })).toBeVisible();
    await expect(run.page.getByRole("alert")).toContainText("Answer this step to submit");
  }
);

test(
  "weights 2, 3 and 5 answered pass, fail and pass score 70.0",
  { tag: "@acceptance-05" },
  async ({ organisation, openPhone }) => {
    const worker = await organisation.createMember("worker");
    await organisation.assignChecklist(
      buildContent([2, 3, 5].map((weight) => buildStep({ weight }))),
      worker
    );
    const run = new RunPage(await openPhone(worker));
    await run.openFromHome("Chiller checks");

    await run.chooseAnswers("Pass");
    await run.failStep("Seal torn");
    await run.pressButton("Next");
    await run.chooseAnswers("Pass");
    const runId = await run.submitRun();

    await expect(run.page.getByRole("group", { name: "Score: 70.0" })).toBeVisible();
    await expect(run.getText("Synced")).toBeVisible();
    expect((await fetchRun(worker, runId)).summary.scoreTenths).toBe(700);
  }
);

test(
  "a run with two photos completed offline syncs on reconnecting",
  { tag: "@acceptance-06" },
  async ({ organisation, openPhone }) => {
    const worker = await organisation.createMember("worker");
    await organisation.assignChecklist(buildContent([buildStep({ type: "photo" })]), worker);
    const run = new RunPage(await openPhone(worker));
    await run.goOffline();
    await run.openFromHome("Chiller checks");
    await takePhotos(run.page, 2);
    const runId = await run.submitRun();
    await expect(run.getText("Pending sync")).toBeVisible();

    await run.goOnline();

    await expect(run.getText("Synced")).toBeVisible();
    const { summary, photos } = await fetchRun(worker, runId);
    expect(summary.completedAt).toBeDefined();
    expect(photos.filter((photo) => photo.remoteUrl)).toHaveLength(2);
  }
);

test("typed text, a negative reading and a signature reach the server", async ({
  organisation,
  openPhone,
}) => {
  const worker = await organisation.createMember("worker");
  const steps = (["text", "number", "signature"] as const).map((type) => buildStep({ type }));
  await organisation.assignChecklist(buildContent(steps), worker);
  const run = new RunPage(await openPhone(worker));
  await run.openFromHome("Chiller checks");

  await run.getField("Answer").pressSequentially("Batch 4471, delivered by Northway");
  await run.pressButton("Next");
  await run.getField("Reading").pressSequentially("19.5");
  await run.pressButton("Change sign");
  await run.pressButton("Next");
  await run.pressButton("Add signature");
  await drawSignature(run.page);
  const runId = await run.submitRun();

  await expect(run.getText("Synced")).toBeVisible();
  const { answers, photos } = await fetchRun(worker, runId);
  expect(answers.map(({ value }) => value).sort()).toEqual([
    "-19.5",
    "Alex Morgan",
    "Batch 4471, delivered by Northway",
  ]);
  expect(photos).toMatchObject([{ source: "signature" }]);
});

test("a reading is failed, invalid or unanswered as it is retyped", async ({
  organisation,
  openPhone,
}) => {
  const worker = await organisation.createMember("worker");
  const { id } = await organisation.assignChecklist(
    buildContent([buildStep({ type: "number", max: 5 })]),
    worker
  );
  const expectStoredValue = (value: string) =>
    expect(async () =>
      expect((await fetchRun(worker, id)).answers).toMatchObject([{ value }])
    ).toPass();
  const run = new RunPage(await openPhone(worker, `/runs/${id}`));

  await run.getField("Reading").fill("5,9");
  await expect(run.getText("Out of range")).toBeVisible();
  await expectStoredValue("5.9");

  await run.getField("Reading").fill("1,.2");
  await expect(run.getText("Enter a number, such as 4.5")).toBeVisible();
  await expectStoredValue("");

  await run.getField("Reading").clear();
  await run.pressButton("Submit");
  await expect(run.page.getByRole("alert")).toContainText("Answer this step to submit");
});

test("a run killed at step 37 with the camera open resumes there", async ({
  organisation,
  openPhone,
}) => {
  const worker = await organisation.createMember("worker");
  await organisation.assignChecklist(
    buildContent(Array.from({ length: 50 }, () => buildStep())),
    worker
  );
  const run = new RunPage(await openPhone(worker));
  await run.openFromHome("Chiller checks");
  await run.page.route("**/sync/**", (route) => route.abort());
  await run.chooseAnswers(...Array.from({ length: 36 }, () => "Pass"));
  await run.pressButton("Add photo");
  await expect(run.page.getByRole("button", { name: "Take photo" })).toBeVisible();

  await run.page.goto("/");

  await run.openFromHome(/Chiller checks.*36 of 50/);
  await run.waitForStep(37);
  await expect(run.page.getByRole("img", { name: "36 of 50 steps answered" })).toBeVisible();
});

test("an answer that storage refuses is not shown as saved", async ({
  organisation,
  openPhone,
}) => {
  const worker = await organisation.createMember("worker");
  await organisation.assignChecklist(buildContent([buildStep(), buildStep()]), worker);
  const run = new RunPage(await openPhone(worker));
  await run.openFromHome("Chiller checks");
  const restoreStorage = await run.page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException("Storage is full", "QuotaExceededError");
    };
    return () => void Object.assign(IDBObjectStore.prototype, { put });
  });

  await run.chooseAnswers("Pass");

  await expect(run.page.getByRole("alert")).toContainText("Not saved.");
  await expect(run.getAnswer("Pass")).not.toBeChecked();
  await run.waitForStep(1);

  await restoreStorage.evaluate((restore) => restore());
  await run.pressButton("Retry");

  await expect(run.getAnswer("Pass")).toBeChecked();
  await expect(run.getText("Saved on this phone")).toBeVisible();
});
