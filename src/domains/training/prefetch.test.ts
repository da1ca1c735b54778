import { buildContent, buildStep } from "@dev/testing/builders";
import { TestOrganisation } from "@dev/testing/testOrganisation";
import { TestPhone } from "@dev/testing/testPhone";
import { setUpTestServer } from "@dev/testing/testServer";
import { uploadTrainingItem } from "@dev/testing/training";

import { prefetchTraining } from "./prefetch";
import { findTrainingFile, loadTrainingFile } from "./trainingFiles";

const server = setUpTestServer();

async function assignTraining(kind: "image" | "video" | "link") {
  const organisation = await TestOrganisation.create(server.url);
  const worker = await organisation.createMember("worker");
  const item = await uploadTrainingItem(organisation.admin, kind);
  const content = buildContent([buildStep({ training: [item] })]);
  const { templateVersionId } = await organisation.assignChecklist(content, worker);
  const phone = await TestPhone.start(server.url, worker);
  const { signal } = new AbortController();
  return {
    phone,
    runPrefetch: (includeVideos: boolean) =>
      prefetchTraining(phone.workspace, [templateVersionId], { includeVideos, signal }),
    findFile: () => findTrainingFile(phone.workspace, item.mediaUrl),
    loadFile: (onProgress?: (fraction: number) => void) =>
      loadTrainingFile(phone.workspace, item.mediaUrl, onProgress),
  };
}

test.each([
  ["stores an image without Wi-Fi", "image", false, "image/png"],
  ["stores a document without Wi-Fi", "link", false, "application/pdf"],
  ["skips a video without Wi-Fi", "video", false, undefined],
  ["stores a video on Wi-Fi", "video", true, "video/mp4"],
] as const)("%s", async (_name, kind, includeVideos, expectedMimeType) => {
  const training = await assignTraining(kind);

  await training.runPrefetch(includeVideos);

  expect((await training.findFile())?.mimeType).toBe(expectedMimeType);
});

test("a video that was opened once loads offline", async () => {
  const training = await assignTraining("video");
  await training.loadFile();

  training.phone.interceptRequests(() => Promise.reject(new Error("offline")));

  expect(await training.loadFile()).toMatchObject({ mimeType: "video/mp4" });
});

test("download progress is a fraction of the file's size", async () => {
  const training = await assignTraining("video");
  const onProgress = jest.fn();

  await training.loadFile(onProgress);

  expect(onProgress).toHaveBeenLastCalledWith(1);
});
