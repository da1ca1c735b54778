import { createBlobFiles } from "@dev/fakes/blobFiles";

import { createConnection } from "@/api";

import { downloadToCache, listCachedFiles } from "./mediaCache";

const CACHE = { directoryName: "cache", maxByteSize: 10 };

function createCache() {
  const files = createBlobFiles(new Map());
  // A data URL serves the text that follows its comma.
  const owner = { memberId: "member", files, connection: createConnection({ baseUrl: "data:," }) };
  return {
    downloadFile: jest.spyOn(files, "downloadFile"),
    loadFile: (fileName: string, byteSize: number) =>
      downloadToCache(owner, CACHE, { fileName, remoteUrl: "x".repeat(byteSize) }),
    listNames: async () => (await listCachedFiles(owner, CACHE)).map(({ name }) => name),
  };
}

test("deletes the oldest files once the cache is over its size", async () => {
  const cache = createCache();

  for (const name of ["a", "b", "c"]) await cache.loadFile(name, 5);

  expect(await cache.listNames()).toEqual(["b", "c"]);
});

test("keeps the newest file even if it alone is over the size", async () => {
  const cache = createCache();
  await cache.loadFile("a", 5);

  await cache.loadFile("b", 11);

  expect(await cache.listNames()).toEqual(["b"]);
});

test("does not download a cached file again", async () => {
  const cache = createCache();
  await cache.loadFile("a", 5);

  await cache.loadFile("a", 5);

  expect(cache.downloadFile).toHaveBeenCalledTimes(1);
});

test("concurrent requests for one file share a download", async () => {
  const cache = createCache();

  await Promise.all([cache.loadFile("a", 5), cache.loadFile("a", 5)]);

  expect(cache.downloadFile).toHaveBeenCalledTimes(1);
});

test("a failed download can be repeated", async () => {
  const cache = createCache();
  cache.downloadFile.mockRejectedValueOnce(new Error("connection lost"));
  await expect(cache.loadFile("a", 5)).rejects.toThrow("connection lost");

  await cache.loadFile("a", 5);

  expect(await cache.listNames()).toEqual(["a"]);
});
