import type { StoredFile } from "@/services/files";

import type { Workspace } from "./workspace";

/** A directory of downloaded files. Past `maxByteSize`, the oldest are deleted. */
export interface MediaCache {
  directoryName: string;
  maxByteSize: number;
}

interface CacheRequest {
  /** Relative to the API's address. */
  remoteUrl: string;
  fileName: string;
  onProgress?: (byteCount: number) => void;
}

type CacheOwner = Pick<Workspace, "memberId" | "files" | "connection">;

/** By path, so that two views of one file share a download. */
const activeDownloads = new Map<string, Promise<string>>();

export function getCachePath(
  { memberId }: CacheOwner,
  cache: MediaCache,
  fileName: string
): string {
  return `${memberId}/${cache.directoryName}/${fileName}`;
}

export function listCachedFiles(owner: CacheOwner, cache: MediaCache): Promise<StoredFile[]> {
  return owner.files.listFiles(`${owner.memberId}/${cache.directoryName}`);
}

/** Returns the URI of the cached file, downloading it with the member's token if it is missing. */
export async function downloadToCache(
  owner: CacheOwner,
  cache: MediaCache,
  request: CacheRequest
): Promise<string> {
  const path = getCachePath(owner, cache, request.fileName);
  const cachedUri = await owner.files.findUri(path);
  if (cachedUri) return cachedUri;

  const download =
    activeDownloads.get(path) ??
    downloadFile(owner, cache, request).finally(() => activeDownloads.delete(path));
  activeDownloads.set(path, download);
  return download;
}

async function downloadFile(
  owner: CacheOwner,
  cache: MediaCache,
  { remoteUrl, fileName, onProgress }: CacheRequest
): Promise<string> {
  const { files, connection } = owner;
  const path = getCachePath(owner, cache, fileName);
  const headers = await connection.getAuthHeaders();
  await files.downloadFile({ url: `${connection.baseUrl}${remoteUrl}`, headers, path, onProgress });
  await evictOldestFiles(owner, cache, fileName);
  const uri = await files.findUri(path);
  if (!uri) throw new Error(`no file at path ${path} after its download`);
  return uri;
}

async function evictOldestFiles(
  owner: CacheOwner,
  cache: MediaCache,
  retainedFileName: string
): Promise<void> {
  const files = await listCachedFiles(owner, cache);
  let totalByteSize = files.reduce((sum, file) => sum + file.byteSize, 0);
  for (const file of files.sort((left, right) => left.modifiedAtMs - right.modifiedAtMs)) {
    if (totalByteSize <= cache.maxByteSize) return;
    if (file.name === retainedFileName) continue;
    await owner.files.deleteFile(getCachePath(owner, cache, file.name));
    totalByteSize -= file.byteSize;
  }
}
