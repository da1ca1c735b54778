import { FakeApi } from "@dev/testing/fakeApi";
import { fetchRun } from "@dev/testing/runs";
import { AxiosError } from "axios";

import { saveStepEdit } from "./runEdits";

const fakeApi = new FakeApi();

test("a photo uploads after a restart, although its temporary file is gone", async () => {
  const { phone, worker, runId, stepId } = await fakeApi.createScenario();
  const photo = await phone.addPhoto(runId, stepId);
  await phone.restartApp();

  await phone.runCycle();

  expect((await fetchRun(worker, runId)).photos).toMatchObject([
    { remoteUrl: `/media/${photo.id}` },
  ]);
});

test("a failed upload does not hold back the other photos", async () => {
  const { phone, runId, stepId } = await fakeApi.createScenario();
  await phone.addPhoto(runId, stepId);
  await phone.addPhoto(runId, stepId);
  await fakeApi.addFault("server_error", "/media");

  await phone.runCycle();

  const { photos } = await phone.openRun(runId);
  expect(photos.map((photo) => photo.uploadState).sort()).toEqual(["failed", "uploaded"]);
});

test("a photo whose upload always drops the connection blocks no other failed photo", async () => {
  const { phone, runId, stepId } = await fakeApi.createScenario();
  const unsendablePhoto = await phone.addPhoto(runId, stepId);
  await phone.addPhoto(runId, stepId);
  await fakeApi.addFault("server_error", "/media", 2);
  await phone.runCycle();
  const { createUploadPart } = phone.device.files;
  phone.device.files.createUploadPart = (file) =>
    file.name === unsendablePhoto.id
      ? Promise.reject(new AxiosError("Network Error"))
      : createUploadPart(file);

  await phone.attemptCycle();
  await phone.attemptCycle();

  expect(phone.listQueue()).toMatchObject([{ pendingPhotoCount: 1 }]);
});

test.each(["/sync/pull", "/runs"])("photos upload although %s fails", async (pathPrefix) => {
  const { phone, runId, stepId } = await fakeApi.createScenario();
  await phone.addPhoto(runId, stepId);
  await fakeApi.addFault("server_error", pathPrefix);

  await phone.attemptCycle();

  expect(phone.listQueue()).toEqual([]);
});

test.each(["lost_response", "captive_portal"] as const)(
  "an upload is repeated after the fault %s",
  async (kind) => {
    const { phone, worker, runId, stepId } = await fakeApi.createScenario();
    const photo = await phone.addPhoto(runId, stepId);
    await fakeApi.addFault(kind, "/media");
    await phone.attemptCycle();

    await phone.runCycle();

    expect((await fetchRun(worker, runId)).photos).toMatchObject([
      { remoteUrl: `/media/${photo.id}` },
    ]);
    expect(phone.listQueue()).toEqual([]);
  }
);

test("an issue reported during the uploads is pushed before the next photo", async () => {
  const { phone, site, runId, stepId } = await fakeApi.createScenario();
  await phone.addPhoto(runId, stepId);
  await phone.addPhoto(runId, stepId);
  const paths: string[] = [];
  phone.interceptRequests(async (path) => {
    if (path === "/media" && !paths.includes(path)) await phone.reportIssue(site.id, "critical");
    paths.push(path);
  });

  await phone.runCycle();

  expect(paths.slice(-3)).toEqual(["/media", "/sync/push", "/media"]);
});

test("deleting an uploaded photo removes it from the server's run", async () => {
  const { phone, worker, runId, stepId } = await fakeApi.createScenario();
  const photo = await phone.addPhoto(runId, stepId);
  await phone.runCycle();

  await saveStepEdit(phone.workspace, runId, stepId, { deletedPhotoIds: [photo.id] });
  await phone.runCycle();

  expect((await fetchRun(worker, runId)).photos).toEqual([]);
});
