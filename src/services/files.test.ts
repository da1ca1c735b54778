import { createHash } from "node:crypto";

import * as Crypto from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

import { deviceFiles } from "./files";

jest.mock("expo-crypto", () => ({ ...jest.requireActual("expo-crypto"), digest: jest.fn() }));
jest.mocked(Crypto.digest).mockImplementation(
  async (algorithm, bytes) =>
    new Uint8Array(
      createHash(algorithm)
        .update(bytes as Uint8Array)
        .digest()
    ).buffer
);

function createCachedFile(name: string, text: string) {
  const file = new File(Paths.cache, name);
  file.write(text);
  return file.uri;
}

test("storeFile returns the size and SHA-256 of the bytes", async () => {
  const digest = await deviceFiles.storeFile(
    createCachedFile("a.jpg", "abc"),
    "member/photos/a.jpg"
  );

  expect(digest).toEqual({
    byteSize: 3,
    sha256: "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad",
  });
});

test("storeFile moves the file from the cache to the documents directory", async () => {
  const sourceUri = createCachedFile("b.jpg", "abc");

  await deviceFiles.storeFile(sourceUri, "member/photos/b.jpg");

  expect(new File(sourceUri).exists).toBe(false);
  expect(await deviceFiles.findUri("member/photos/b.jpg")).toBe(
    `${Paths.document.uri}member/photos/b.jpg`
  );
});

test("a stored file is found after the documents directory has moved", async () => {
  const movedDirectory = new Directory(Paths.cache, "moved-documents");
  movedDirectory.create();
  const movedFile = new File(movedDirectory, "c.jpg");
  movedFile.write("abc");
  jest.spyOn(Paths, "document", "get").mockReturnValueOnce(movedDirectory);

  expect(await deviceFiles.findUri("c.jpg")).toBe(movedFile.uri);
});

test("copyFile leaves the source in place", async () => {
  const sourceUri = createCachedFile("guide.pdf", "abc");

  await deviceFiles.copyFile(sourceUri, "member/exports/guide.pdf");

  expect(await deviceFiles.readText("member/exports/guide.pdf")).toBe("abc");
  expect(new File(sourceUri).exists).toBe(true);
});

test("writeText replaces the previous text", async () => {
  await deviceFiles.writeText("member/draft.json", "first");

  await deviceFiles.writeText("member/draft.json", "second");

  expect(await deviceFiles.readText("member/draft.json")).toBe("second");
});

test("a failed writeText keeps the previous text", async () => {
  await deviceFiles.writeText("member/kept.json", "first");
  jest.spyOn(File.prototype, "write").mockImplementationOnce(() => {
    throw new Error("disk is full");
  });

  await expect(deviceFiles.writeText("member/kept.json", "second")).rejects.toThrow("disk is full");

  expect(await deviceFiles.readText("member/kept.json")).toBe("first");
});

test("an interrupted download leaves no file at its path or in the cache", async () => {
  jest.spyOn(File, "downloadFileAsync").mockImplementationOnce(async (_url, destination) => {
    (destination as File).write("partial");
    throw new Error("connection lost");
  });
  const request = { url: "https://api.example/media/1", headers: {}, path: "member/media/1" };
  const cachedFileCount = Paths.cache.list().length;

  await expect(deviceFiles.downloadFile(request)).rejects.toThrow("connection lost");

  expect(await deviceFiles.findUri(request.path)).toBeUndefined();
  expect(Paths.cache.list()).toHaveLength(cachedFileCount);
});

test("listFiles returns nothing for a directory that does not exist", async () => {
  expect(await deviceFiles.listFiles("member/missing")).toEqual([]);
});
