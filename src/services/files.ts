import { CryptoDigestAlgorithm, digest } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

import { encodeHex } from "@/utils/hex";
import { createId } from "@/utils/ids";

export interface FileDigest {
  byteSize: number;
  sha256: string;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  path: string;
  onProgress?: (byteCount: number) => void;
  signal?: AbortSignal;
}

export interface FileReference {
  uri: string;
  name: string;
  mimeType: string;
}

export interface StoredFile {
  name: string;
  byteSize: number;
  modifiedAtMs: number;
}

/**
 * Files that the app keeps. Each `path` is relative to the documents directory, whose absolute
 * location changes when iOS updates the app. A file appears at its path only when it is complete.
 */
export interface FileService {
  /** Moves the temporary file at `sourceUri` to `path`. */
  storeFile: (sourceUri: string, path: string) => Promise<FileDigest>;
  copyFile: (sourceUri: string, path: string) => Promise<void>;
  downloadFile: (request: DownloadRequest) => Promise<void>;
  writeText: (path: string, text: string) => Promise<void>;
  /** Returns undefined when there is no file at `path`. */
  readText: (path: string) => Promise<string | undefined>;
  /** Returns undefined when there is no file at `path`. */
  findUri: (path: string) => Promise<string | undefined>;
  listFiles: (directoryPath: string) => Promise<StoredFile[]>;
  deleteFile: (path: string) => Promise<void>;
  /** Returns the value to append to a FormData. */
  createUploadPart: (source: FileReference) => Promise<Blob>;
}

function findFile(path: string): File | undefined {
  const file = new File(Paths.document, path);
  return file.exists ? file : undefined;
}

async function moveToDocuments(source: File, path: string): Promise<void> {
  const destination = new File(Paths.document, path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(destination, { overwrite: true });
}

export const deviceFiles: FileService = {
  storeFile: async (sourceUri, path) => {
    const source = new File(sourceUri);
    const bytes = await source.bytes();
    const sha256 = encodeHex(await digest(CryptoDigestAlgorithm.SHA256, bytes));
    await moveToDocuments(source, path);
    return { byteSize: bytes.byteLength, sha256 };
  },
  copyFile: async (sourceUri, path) => {
    const temporaryFile = new File(Paths.cache, createId());
    await new File(sourceUri).copy(temporaryFile);
    await moveToDocuments(temporaryFile, path);
  },
  downloadFile: async ({ url, headers, path, onProgress, signal }) => {
    const temporaryFile = new File(Paths.cache, createId());
    try {
      await File.downloadFileAsync(url, temporaryFile, {
        headers,
        signal,
        onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
      });
    } catch (error) {
      // Android keeps the part that had arrived.
      if (temporaryFile.exists) temporaryFile.delete();
      throw error;
    }
    await moveToDocuments(temporaryFile, path);
  },
  writeText: async (path, text) => {
    const temporaryFile = new File(Paths.cache, createId());
    temporaryFile.write(text);
    await moveToDocuments(temporaryFile, path);
  },
  readText: async (path) => findFile(path)?.text(),
  findUri: async (path) => findFile(path)?.uri,
  listFiles: async (directoryPath) => {
    const directory = new Directory(Paths.document, directoryPath);
    return (directory.exists ? directory.list() : [])
      .filter((entry) => entry instanceof File)
      .map((file) => ({
        name: file.name,
        byteSize: file.size,
        modifiedAtMs: file.lastModified ?? 0,
      }));
  },
  deleteFile: async (path) => findFile(path)?.delete(),
  // React Native's FormData reads this shape from disk natively; the DOM types know only Blob.
  createUploadPart: async ({ uri, name, mimeType }) =>
    ({ uri, name, type: mimeType }) as unknown as Blob,
};
