import { buildContent, buildStep } from "@dev/testing/builders";
import { setServerTime } from "@dev/testing/devRoutes";
import { fetchIssue, reportIssue, updateIssue } from "@dev/testing/issues";
import { RestorableServer } from "@dev/testing/restorableServer";
import { TestOrganisation } from "@dev/testing/testOrganisation";
import { TestPhone } from "@dev/testing/testPhone";
import { buildTextItem } from "@dev/testing/training";

import { type IssueStatus, listIssues, pullWorkingSet } from "@/api";

import { saveAction } from "./actions";
import { getServerTimeMs } from "./clock";
import { deleteRejectedWork } from "./rejections";

const HOUR_MS = 60 * 60_000;
const DAY_MS = 24 * HOUR_MS;
const server = new RestorableServer();

async function createScenario() {
  const organisation = await TestOrganisation.create(server.url);
  const worker = await organisation.createMember("worker");
  const phone = await TestPhone.start(server.url, worker);
  return { organisation, admin: organisation.admin, siteId: organisation.site.id, worker, phone };
}

async function syncComment(phone: TestPhone, issueId: string) {
  await saveAction(phone.workspace, (stamp) => ({
    comment: { ...stamp, issueId, text: "Locksmith called", photos: [] },
  }));
  await phone.runCycle();
}

async function syncStatusChange(phone: TestPhone, issueId: string, status: IssueStatus) {
  await saveAction(phone.workspace, (stamp) => ({
    statusChange: { ...stamp, issueId, status, comment: `Set to ${status}`, photos: [] },
  }));
  await phone.runCycle();
}

/** The second cycle finds the photo uploaded, and takes the issue out of the queue's records. */
async function syncIssueWithPhoto(phone: TestPhone, siteId: string) {
  const photo = await phone.takePhoto();
  const issueId = await phone.reportIssue(siteId, "high", [photo]);
  await phone.runCycle();
  await phone.runCycle();
  return { issueId, photo };
}

async function restartAndSync(...phones: TestPhone[]) {
  for (const phone of phones) {
    await phone.restartApp();
    await phone.runCycle();
  }
}

async function advanceTime(phone: TestPhone, durationMs: number) {
  await setServerTime(server.url, new Date(getServerTimeMs(phone.workspace) + durationMs));
  phone.device.clockSkewMs += durationMs;
}

describe("after a restored backup", () => {
  test("a reported issue is sent again with its photo, comment and status", async () => {
    const { admin, siteId } = await createScenario();
    const phone = await TestPhone.start(server.url, admin);
    await server.createBackup();
    const { issueId, photo } = await syncIssueWithPhoto(phone, siteId);
    await syncComment(phone, issueId);
    await syncStatusChange(phone, issueId, "in_progress");
    const { comments, activity } = await fetchIssue(admin, issueId);
    await server.restoreBackup();

    await phone.runCycle();

    expect(await fetchIssue(admin, issueId)).toMatchObject({
      issue: { status: "in_progress" },
      photos: [{ remoteUrl: `/media/${photo.id}` }],
      comments,
      activity,
    });
  });

  test("a photo is uploaded again if the backup has only its record", async () => {
    const { admin, siteId, phone } = await createScenario();
    const photo = await phone.takePhoto();
    const issueId = await phone.reportIssue(siteId, "high", [photo]);
    phone.interceptRequests((path) => path === "/media" && server.createBackup());
    await phone.runCycle();
    await server.restoreBackup();

    await restartAndSync(phone);

    expect((await fetchIssue(admin, issueId)).photos).toMatchObject([
      { remoteUrl: `/media/${photo.id}` },
    ]);
  });

  test("an issue whose photo was still waiting is sent again", async () => {
    const { admin, siteId, phone } = await createScenario();
    await server.createBackup();
    const photo = await phone.takePhoto();
    const issueId = await phone.reportIssue(siteId, "high", [photo]);
    phone.interceptRequests((path) => path === "/media" && Promise.reject(new Error("no route")));
    await phone.attemptCycle();
    await server.restoreBackup();

    await restartAndSync(phone);

    expect((await fetchIssue(admin, issueId)).photos).toMatchObject([
      { remoteUrl: `/media/${photo.id}` },
    ]);
  });

  test("a training read is sent again", async () => {
    const { organisation, worker, phone } = await createScenario();
    const item = buildTextItem("Lift with your knees");
    const content = buildContent([buildStep({ training: [item] })]);
    const { templateId } = await organisation.publishTemplate(content);
    await server.createBackup();
    await saveAction(phone.workspace, ({ createdAt }) => ({
      trainingRead: { templateId, trainingItemId: item.id, readAt: createdAt },
    }));
    await phone.runCycle();
    await server.restoreBackup();

    await phone.runCycle();

    const { data } = await pullWorkingSet({ client: worker.client });
    expect(data.trainingReads).toMatchObject([{ trainingItemId: item.id }]);
  });

  test("a comment returns to the non-conformity of a run that is sent again", async () => {
    const { organisation, admin, worker, phone } = await createScenario();
    const step = buildStep();
    const assignment = await organisation.assignChecklist(buildContent([step]), worker);
    await phone.runCycle();
    await server.createBackup();
    await phone.saveAnswer(assignment.id, step.id, { value: "fail", note: "Seal torn" });
    await phone.runCycle();
    const issueId = (await listIssues({ client: admin.client })).data.items[0]?.issue.id ?? "";
    await syncComment(phone, issueId);
    await server.restoreBackup();

    await restartAndSync(phone);

    expect((await fetchIssue(admin, issueId)).comments).toHaveLength(1);
  });

  test("a reopening that is sent again before the resolution still wins", async () => {
    const { admin, siteId, worker, phone } = await createScenario();
    const issueId = await reportIssue(admin, siteId);
    await updateIssue(admin, issueId, { ownerId: worker.id });
    await server.createBackup();
    await syncStatusChange(phone, issueId, "resolved");
    const adminPhone = await TestPhone.start(server.url, admin);
    await syncStatusChange(adminPhone, issueId, "open");
    await server.restoreBackup();

    await restartAndSync(adminPhone, phone);

    expect(await fetchIssue(admin, issueId)).toMatchObject({
      issue: { status: "open" },
      comments: [{ text: "Set to resolved" }, { text: "Set to open" }],
    });
  });

  test("a resolution is applied once its author is made the owner again", async () => {
    const { admin, siteId, worker, phone } = await createScenario();
    const issueId = await reportIssue(admin, siteId);
    await server.createBackup();
    await updateIssue(admin, issueId, { ownerId: worker.id });
    await syncStatusChange(phone, issueId, "resolved");
    await server.restoreBackup();
    await restartAndSync(phone);

    await updateIssue(admin, issueId, { ownerId: worker.id });
    await phone.runCycle();

    expect((await fetchIssue(admin, issueId)).issue.status).toBe("resolved");
  });
});

describe("a lost comment on a colleague's lost issue", () => {
  async function createLostComment() {
    const { admin, siteId, phone } = await createScenario();
    const reporterPhone = await TestPhone.start(server.url, admin);
    await server.createBackup();
    const { issueId } = await syncIssueWithPhoto(reporterPhone, siteId);
    await syncComment(phone, issueId);
    await server.restoreBackup();
    return { admin, phone, reporterPhone, issueId };
  }

  test("is stored although its phone synced before the colleague's", async () => {
    const { admin, phone, reporterPhone, issueId } = await createLostComment();

    await restartAndSync(phone, reporterPhone, phone);

    expect((await fetchIssue(admin, issueId)).comments).toHaveLength(1);
  });

  test("is noticed by a phone that made no request during the restore", async () => {
    const { admin, phone, reporterPhone, issueId } = await createLostComment();
    await restartAndSync(reporterPhone);
    await advanceTime(phone, 2 * HOUR_MS);

    await phone.runCycle();

    expect((await fetchIssue(admin, issueId)).comments).toHaveLength(1);
  });

  test("stays deleted once its author has deleted it", async () => {
    const { phone } = await createLostComment();
    await restartAndSync(phone);
    expect(phone.listQueue()).toMatchObject([{ rejectionCode: "issue_not_found" }]);
    for (const { id } of phone.listQueue()) await deleteRejectedWork(phone.workspace, id);

    await restartAndSync(phone);

    expect(phone.listQueue()).toEqual([]);
  });
});

describe("without a restore", () => {
  test("a synced issue adds no request to later cycles", async () => {
    const { siteId, phone } = await createScenario();
    await syncIssueWithPhoto(phone, siteId);
    const paths: string[] = [];
    phone.interceptRequests((path) => paths.push(path));

    await phone.runCycle();

    expect(paths).toEqual(["/sync/pull"]);
  });

  test("a synced issue is not sent again after a restart", async () => {
    const { siteId, phone } = await createScenario();
    await syncIssueWithPhoto(phone, siteId);
    await phone.restartApp();
    const paths: string[] = [];
    phone.interceptRequests((path) => paths.push(path));

    await phone.runCycle();

    expect(paths).toEqual(["/sync/pull", "/sync/missing-records"]);
  });

  test("a synced issue leaves no record for the app to read when it starts", async () => {
    const { siteId, phone } = await createScenario();

    await syncIssueWithPhoto(phone, siteId);

    expect([...phone.device.storedValues.keys()]).toEqual([]);
  });

  test.each([
    { dayCount: 6, expectedFileCount: 1 },
    { dayCount: 8, expectedFileCount: 0 },
  ])(
    "a month-old photo has $expectedFileCount files $dayCount days after it synced",
    async ({ dayCount, expectedFileCount }) => {
      const { siteId, worker, phone } = await createScenario();
      await advanceTime(phone, 30 * DAY_MS);
      await syncIssueWithPhoto(phone, siteId);
      await advanceTime(phone, dayCount * DAY_MS);

      await phone.runCycle();

      expect(await phone.device.files.listFiles(`${worker.id}/photos`)).toHaveLength(
        expectedFileCount
      );
    }
  );
});
