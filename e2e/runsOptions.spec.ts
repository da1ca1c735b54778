import { buildContent, buildStep } from "@dev/testing/builders";
import { setServerTime } from "@dev/testing/devRoutes";
import { fetchRun } from "@dev/testing/runs";

import { getLiveStatus, listIssues, listRunChanges } from "@/api";

import { expect, test } from "./support/fixtures";
import { takePhotos } from "./support/photos";
import { RunPage } from "./support/runPage";

test.describe("checklist options", { tag: "@checklist-options" }, () => {
  test("one worker's opening check completes it for the whole site", async ({
    organisation,
    openPhone,
  }) => {
    const worker = await organisation.createMember("worker");
    const colleague = await organisation.createMember("worker", { name: "Priya Shah" });
    const version = await organisation.publishTemplate(
      buildContent([buildStep()], { name: "Opening check" })
    );
    await organisation.createSchedule(version, [], { shared: true });
    const run = new RunPage(await openPhone(worker));

    await run.openFromHome("Opening check");
    await run.chooseAnswers("Pass");
    await run.submitRun();

    await expect(run.getText("Synced")).toBeVisible();
    const colleagueRun = new RunPage(await openPhone(colleague));
    await expect(colleagueRun.getHomeCard("Opening check")).toContainText(/Alex Morgan.*Completed/);
    const { totals } = (await getLiveStatus({ client: organisation.admin.client })).data;
    expect(totals).toEqual({ completed: 1, inProgress: 0, notStarted: 0, overdue: 0 });
  });

  test("an auditor starts an unannounced audit offline", async ({ organisation, openPhone }) => {
    const auditor = await organisation.createMember("auditor");
    await organisation.publishTemplate(
      buildContent([buildStep()], { name: "Hygiene audit", category: "audit" })
    );
    const run = new RunPage(await openPhone(auditor));
    await run.goOffline();

    await run.pressButton("Start checklist");
    await run.page.getByRole("button", { name: "Hygiene audit" }).click();
    await run.chooseAnswers("Pass");
    const runId = await run.submitRun();
    await run.goOnline();

    await expect(run.getText("Synced")).toBeVisible();
    const { summary } = await fetchRun(auditor, runId);
    expect(summary).toMatchObject({ siteName: "Site A", scoreTenths: 1000 });
    expect(summary.assignmentId).toBeUndefined();
  });

  test("no sign of pests is a pass", async ({ organisation, openPhone }) => {
    const worker = await organisation.createMember("worker");
    const step = buildStep({ prompt: "Any sign of pests?", type: "yesno", expectedAnswer: "no" });
    await organisation.assignChecklist(buildContent([step]), worker);
    const run = new RunPage(await openPhone(worker));

    await run.openFromHome("Chiller checks");
    await run.chooseAnswers("No");
    await run.submitRun();

    await expect(run.page.getByRole("group", { name: "Score: 100.0" })).toBeVisible();
    await expect(run.getText("Synced")).toBeVisible();
    expect((await listIssues({ client: worker.client })).data.items).toEqual([]);
  });

  test("a chained fire exit fails a run that scores 98", async ({ organisation, openPhone }) => {
    const worker = await organisation.createMember("worker");
    const steps = [
      ...[10, 10, 10, 10, 9].map((weight) => buildStep({ weight })),
      buildStep({ prompt: "Fire exits open freely", critical: true, failureSeverity: "critical" }),
    ];
    await organisation.assignChecklist(buildContent(steps, { passMarkTenths: 900 }), worker);
    const run = new RunPage(await openPhone(worker));

    await run.openFromHome("Chiller checks");
    await run.chooseAnswers("Pass", "Pass", "Pass", "Pass", "Pass");
    await run.failStep("Rear exit is chained shut");
    await run.submitRun();

    await expect(run.page.getByRole("group", { name: "Score: 98.0" })).toBeVisible();
    await expect(run.getText("Synced")).toBeVisible();
    await run.pressButton("Go back");
    await expect(run.getHomeCard("Chiller checks")).toContainText(/Score\u00A098.0\s+Failed/);
    const { items } = (await listIssues({ client: worker.client })).data;
    expect(items).toMatchObject([{ issue: { severity: "critical" } }]);
  });

  test("each fridge log can be filled in only during its window", async ({
    organisation,
    openPhone,
    serverUrl,
  }) => {
    const worker = await organisation.createMember("worker");
    await organisation.assignChecklist(
      buildContent([buildStep({ type: "number" })], { name: "Fridge log" }),
      worker,
      {
        dueTimes: ["08:30", "13:00", "18:00"],
        windowBeforeMinutes: 60,
        windowAfterMinutes: 60,
      }
    );
    const run = new RunPage(await openPhone(worker));

    await expect(run.getHomeCard("Due 08:30")).toContainText("Not started");
    await run.getHomeCard("Due 13:00").click();
    await expect(run.page.getByRole("heading", { name: "Opens 12:00" })).toBeVisible();
    await expect(run.getField("Reading")).toBeHidden();

    await setServerTime(serverUrl, new Date("2027-01-11T12:30:00Z"));
    await run.page.goto("/");

    await expect(run.getHomeCard("Fridge log")).toContainText([
      /Due 13:00.*Not started/,
      /Opens 17:00.*Not open yet/,
    ]);
    await expect(run.getHomeCard("Due 08:30")).toBeHidden();
    await run.openFromHome("Due 13:00");
    await expect(run.getField("Reading")).toBeEditable();
  });

  test("two offline phones submit one shared assignment", async ({ organisation, openPhone }) => {
    const firstWorker = await organisation.createMember("worker");
    const secondWorker = await organisation.createMember("worker", { name: "Priya Shah" });
    const { id } = await organisation.assignChecklist(buildContent([buildStep()]), firstWorker, {
      shared: true,
      assigneeIds: [],
    });
    const firstRun = new RunPage(await openPhone(firstWorker));
    const secondRun = new RunPage(await openPhone(secondWorker));
    for (const [run, answer] of [
      [firstRun, "Pass"],
      [secondRun, "Fail"],
    ] as const) {
      await run.goOffline();
      await run.openFromHome("Chiller checks");
      await run.chooseAnswers(answer);
      await takePhotos(run.page);
      await run.submitRun();
    }

    for (const run of [firstRun, secondRun]) {
      await run.goOnline();
      await expect(run.getText("Synced")).toBeVisible();
    }

    await expect(secondRun.getText("Alex Morgan completed this checklist first.")).toBeVisible();
    const { client } = organisation.admin;
    expect((await getLiveStatus({ client })).data.totals.completed).toBe(1);
    const changes = (await listRunChanges({ client, path: { id } })).data.items;
    expect(changes.map(({ kind, actorName }) => `${kind} by ${actorName}`)).toEqual(
      expect.arrayContaining([
        "answer_created by Alex Morgan",
        "photo_created by Alex Morgan",
        "answer_after_completion by Priya Shah",
        "photo_after_completion by Priya Shah",
      ])
    );
  });
});
