import { buildContent, buildStep } from "@dev/testing/builders";
import { changeIssueStatus, fetchIssue, reportIssue, updateIssue } from "@dev/testing/issues";
import { pushCompletedRun } from "@dev/testing/runs";
import type { TestOrganisation } from "@dev/testing/testOrganisation";

import { expect, test } from "./support/fixtures";
import { IssuePage } from "./support/issuePage";
import { takePhotos } from "./support/photos";
import { RunPage } from "./support/runPage";

const TITLE = "Fire exit is chained";

async function createOwnedIssue(organisation: TestOrganisation) {
  const worker = await organisation.createMember("worker");
  const issueId = await reportIssue(organisation.admin, organisation.site.id, { title: TITLE });
  await updateIssue(organisation.admin, issueId, { ownerId: worker.id });
  return { worker, issueId };
}

test(
  "a failed step needs a note or photo, and then appears in Issues & Actions",
  { tag: "@acceptance-04" },
  async ({ organisation, openPhone }) => {
    const worker = await organisation.createMember("worker");
    const manager = await organisation.createMember("manager");
    const steps = [
      buildStep({ prompt: "Door seals are intact" }),
      buildStep({ prompt: "Floor is dry" }),
    ];
    await organisation.assignChecklist(buildContent(steps), worker);
    const managerPage = await openPhone(manager, "/triage");
    await expect(managerPage.getByText("No unresolved issues")).toBeVisible();
    await managerPage.getByRole("tab", { name: "Home" }).click();
    const run = new RunPage(await openPhone(worker));
    await run.openFromHome("Chiller checks");

    await run.chooseAnswers("Fail");
    await run.pressButton("Next");
    await expect(run.getText(/^Add a note or photo to/)).toBeVisible();
    await run.waitForStep(1);
    const notePush = run.page.waitForResponse((response) =>
      Boolean(response.request().postData()?.includes("Seal torn"))
    );
    await run.getField("Note").fill("Seal torn on door 3");
    await run.pressButton("Next");
    await notePush;

    await managerPage.getByRole("tab", { name: "Issues" }).click();
    const issue = new IssuePage(managerPage);
    await issue.getCard("Door seals are intact").click();
    await expect(issue.getText("Seal torn on door 3")).toBeVisible();
    await expect(issue.getText("From Chiller checks")).toBeVisible();
  }
);

test(
  "resolving needs a comment, and only a manager verifies",
  { tag: "@acceptance-09" },
  async ({ organisation, openPhone }) => {
    const { worker, issueId } = await createOwnedIssue(organisation);
    const manager = await organisation.createMember("manager");
    const workerIssue = new IssuePage(await openPhone(worker, "/actions"));
    await workerIssue.getCard(TITLE).click();

    await workerIssue.getButton("Mark resolved").click();
    await workerIssue.getButton("Resolve issue").click();
    await expect(workerIssue.getText("Add a comment to say how it was fixed")).toBeVisible();
    await workerIssue.submitComment("Chain removed", "Resolve issue");
    await workerIssue.expectStatus("Resolved");
    await expect
      .poll(() => fetchIssue(worker, issueId))
      .toMatchObject({ issue: { status: "resolved" } });
    await expect(workerIssue.getButton("Verify")).toBeHidden();
    await expect(changeIssueStatus(worker, issueId, "verified")).rejects.toThrow("role_forbidden");

    const managerIssue = new IssuePage(await openPhone(manager, "/triage"));
    await managerIssue.page.getByRole("radio", { name: "To verify" }).click();
    await managerIssue.getCard(TITLE).click();
    await managerIssue.getButton("Verify").click();
    await managerIssue.getButton("Verify fix").click();
    await managerIssue.expectStatus("Verified");
    await expect
      .poll(() => fetchIssue(worker, issueId))
      .toMatchObject({ issue: { status: "verified" } });
  }
);

test("an issue reported offline reaches the server with its photo", async ({
  organisation,
  openPhone,
}) => {
  const page = await openPhone(await organisation.createMember("worker"), "/actions");
  const issue = new IssuePage(page);
  await expect(issue.getText("Nothing to fix")).toBeVisible();
  await page.context().setOffline(true);

  await issue.getButton("Report issue").click();
  await page.getByLabel("Title").fill(TITLE);
  await page.getByRole("radio", { name: "Critical" }).click();
  await takePhotos(page);
  await issue.getButton("Send report").click();
  await expect(issue.getCard(TITLE)).toContainText("Pending sync");
  await issue.getCard(TITLE).click();
  await issue.expectStatus("Open");
  await page.context().setOffline(false);

  await expect(issue.getText("Pending sync")).toBeHidden();
  const issueId = page.url().split("/").at(-1) ?? "";
  await expect
    .poll(() => fetchIssue(organisation.admin, issueId))
    .toMatchObject({
      issue: { title: TITLE, severity: "critical" },
      photos: [{ remoteUrl: expect.any(String) }],
    });
});

test("a draft report survives a restart with its photo", async ({ organisation, openPhone }) => {
  const page = await openPhone(organisation.admin, "/issues/new");
  await page.getByLabel("Title").fill(TITLE);
  await takePhotos(page);

  await page.reload();

  await expect(page.getByLabel("Title")).toHaveValue(TITLE);
  await expect(page.getByRole("button", { name: "Photo 1 of 1" }).locator("img")).toBeVisible();
});

test("an owner comments on, starts and resolves an issue offline", async ({
  organisation,
  openPhone,
}) => {
  const { worker, issueId } = await createOwnedIssue(organisation);
  const page = await openPhone(worker, "about:blank");
  const detailDownload = page.waitForEvent("requestfinished", (request) =>
    request.url().endsWith(issueId)
  );
  await page.goto("/actions");
  await detailDownload;
  await page.context().setOffline(true);
  const issue = new IssuePage(page);

  await issue.getCard(TITLE).click();
  await expect(issue.getText("Chris Okafor assigned Alex Morgan")).toBeVisible();
  await issue.getButton("Add a comment").click();
  await issue.submitComment("Fetching the key", "Send comment");
  await issue.getButton("Start").click();
  await issue.expectStatus("In progress");
  await issue.getButton("Mark resolved").click();
  await takePhotos(page);
  await issue.submitComment("Chain removed", "Resolve issue");
  await issue.expectStatus("Resolved");
  await page.context().setOffline(false);

  await expect
    .poll(() => fetchIssue(worker, issueId))
    .toMatchObject({
      issue: { status: "resolved" },
      comments: [
        { text: "Fetching the key" },
        { text: "Chain removed", photos: [{ remoteUrl: expect.any(String) }] },
      ],
    });
  await expect(issue.getText("Chain removed")).toHaveCount(1);
});

test("a manager sets an issue's owner, due date and severity", async ({
  organisation,
  openPhone,
}) => {
  const worker = await organisation.createMember("worker");
  await reportIssue(worker, organisation.site.id, { title: TITLE });
  const page = await openPhone(await organisation.createMember("manager"), "/triage");
  const issue = new IssuePage(page);
  await issue.getCard(TITLE).click();

  await issue.getButton("Owner: No owner").click();
  await page.getByRole("radio", { name: "Alex Morgan" }).click();
  await issue.getButton("Due: No date").click();
  await page.getByRole("button", { name: "Tomorrow" }).click();
  await issue.getButton("Severity: Medium").click();
  await page.getByRole("radio", { name: "High" }).click();
  await issue.getButton("Go back").click();

  await expect(issue.getCard(TITLE)).toContainText(/Alex Morgan · Due: Tomorrow.*High/);
});

test("a manager reopens a resolved issue with a comment", async ({ organisation, openPhone }) => {
  const { worker, issueId } = await createOwnedIssue(organisation);
  await changeIssueStatus(worker, issueId, "resolved", "Chain removed");
  const issue = new IssuePage(await openPhone(organisation.admin, `/issues/${issueId}`));

  await issue.getButton("Reopen").click();
  await issue.submitComment("It is chained again", "Reopen issue");

  await issue.expectStatus("Open");
  await expect.poll(() => fetchIssue(worker, issueId)).toMatchObject({ issue: { status: "open" } });
});

test("the site, severity and Mine filters combine", async ({ organisation, openPhone }) => {
  const { admin, site } = organisation;
  const worker = await organisation.createMember("worker");
  const otherSite = await organisation.createSite("Site B");
  await reportIssue(admin, site.id, { title: "Leak that matches", severity: "high" });
  await reportIssue(admin, otherSite.id, { title: "Leak elsewhere", severity: "high" });
  await reportIssue(admin, site.id, { title: "Leak that can wait", severity: "low" });
  await reportIssue(worker, site.id, { title: "Leak of a colleague", severity: "high" });
  const page = await openPhone(admin, "/triage");
  const issue = new IssuePage(page);

  await issue.getButton("Site").click();
  await page.getByRole("checkbox", { name: "Site A" }).click();
  await issue.getButton("Done").click();
  await issue.getButton("Severity").click();
  await page.getByRole("checkbox", { name: "High" }).click();
  await issue.getButton("Done").click();
  await expect(issue.getCard("Leak")).toHaveCount(2);
  await page.getByRole("checkbox", { name: "Mine" }).click();

  await expect(issue.getCard("Leak")).toHaveText([/Leak that matches/]);
});

test("a manager resolves a step's repeated failures at once", async ({
  organisation,
  openPhone,
}) => {
  const { admin, site } = organisation;
  const step = buildStep();
  const version = await organisation.publishTemplate(buildContent([step]));
  const target = { siteId: site.id, templateVersionId: version.id };
  for (const note of ["Torn", "Still torn", "Torn further"]) {
    await pushCompletedRun(admin, target, [{ step, value: "fail", note }]);
  }
  const issue = new IssuePage(await openPhone(admin, "/triage"));
  await expect(issue.getCard(step.prompt)).toContainText("3 failures");

  await issue.getCard(step.prompt).click();
  await issue.getButton("Resolve all 3").click();
  await issue.submitComment("New seal fitted", "Resolve 3 issues");
  await issue.getButton("Go back").click();

  await expect(issue.getText("No unresolved issues")).toBeVisible();
});

test("an executive can read an issue and change nothing", async ({ organisation, openPhone }) => {
  const issueId = await reportIssue(organisation.admin, organisation.site.id);
  const page = await openPhone(await organisation.createMember("executive"), `/issues/${issueId}`);

  await new IssuePage(page).expectStatus("Open");

  await expect(page.getByRole("main").getByRole("button")).toHaveText([/Change log/]);
});
