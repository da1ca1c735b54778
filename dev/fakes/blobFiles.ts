import type { FileService } from "@/services/files";
import { encodeHex } from "@/utils/hex";

/** Files by path. A `Map` is one. */
interface FileStore {
  get: (path: string) => File | undefined | Promise<File | undefined>;
  set: (path: string, file: File) => unknown;
  delete: (path: string) => unknown;
  entries: () => Iterable<[string, File]> | Promise<Iterable<[string, File]>>;
}

/** Returns a file service on web APIs, for the browser and for tests. */
export function createBlobFiles(store: FileStore): FileService {
  async function saveBlob(path: string, blob: Blob): Promise<void> {
    await store.set(path, new File([blob], path, { type: blob.type }));
  }

  return {
    storeFile: async (sourceUri, path) => {
      const blob = await fetchBlob(sourceUri);
      await saveBlob(path, blob);
      return {
        byteSize: blob.size,
        sha256: encodeHex(await crypto.subtle.digest("SHA-256", await blob.arrayBuffer())),
      };
    },
    copyFile: async (sourceUri, path) => saveBlob(path, await fetchBlob(sourceUri)),
    downloadFile: async ({ url, headers, path, onProgress, signal }) => {
      const blob = await fetchBlob(url, { headers, signal });
      onProgress?.(blob.size);
      await saveBlob(path, blob);
    },
    writeText: (path, text) => saveBlob(path, new Blob([text])),
    readText: async (path) => (await store.get(path))?.text(),
    findUri: async (path) => {
      const file = await store.get(path);
      return file && URL.createObjectURL(file);
    },
    listFiles: async (directoryPath) =>
      [...(await store.entries())]
        .filter(([path]) => path.startsWith(`${directoryPath}/`))
        .map(([path, file]) => ({
          name: path.slice(directoryPath.length + 1),
          byteSize: file.size,
          modifiedAtMs: file.lastModified,
        })),
    deleteFile: async (path) => {
      await store.delete(path);
    },
    createUploadPart: async ({ uri, name, mimeType }) =>
      new File([await fetchBlob(uri)], name, { type: mimeType }),
  };
}

async function fetchBlob(url: string, options?: RequestInit): Promise<Blob> {
  const response = await fetch(url, options);
  if (!response.ok) throw new Error(`download failed with status ${response.status}`);
  return response.blob();
}
