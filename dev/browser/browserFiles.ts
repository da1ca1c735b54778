import { createStore, del, entries, get, set } from "idb-keyval";

import type { FileService } from "@/services/files";

import { createBlobFiles } from "../fakes/blobFiles";

/** Keeps files in IndexedDB, so that they survive a reload. */
export function createBrowserFiles(): FileService {
  const store = createStore("roundmark-files", "files");
  return createBlobFiles({
    get: (path) => get<File>(path, store),
    set: (path, file) => set(path, file, store),
    delete: (path) => del(path, store),
    entries: () => entries<string, File>(store),
  });
}
