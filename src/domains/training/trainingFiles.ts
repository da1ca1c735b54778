import { getMedia } from "@/api";
import type { StoredFile } from "@/services/files";
import {
  downloadToCache,
  getCachePath,
  listCachedFiles,
  type MediaCache,
  type Workspace,
} from "@/sync";

import { BYTES_PER_MEGABYTE, getExtension, getMimeType } from "./fileTypes";

export const TRAINING_CACHE: MediaCache = {
  directoryName: "trainingCache",
  maxByteSize: 600 * BYTES_PER_MEGABYTE,
};

export interface TrainingFile {
  uri: string;
  mimeType: string;
}

type FileMetadata = Pick<StoredFile, "name" | "byteSize">;

/** Returns the file if it is on the phone. */
export async function findTrainingFile(
  workspace: Workspace,
  mediaUrl: string
): Promise<TrainingFile | undefined> {
  const file = await findCachedFile(workspace, mediaUrl);
  if (!file) return undefined;
  const uri = await workspace.files.findUri(getCachePath(workspace, TRAINING_CACHE, file.name));
  return uri ? { uri, mimeType: getMimeType(file.name) } : undefined;
}

/** Returns the file from the phone, downloading it first if it is missing. */
export async function loadTrainingFile(
  workspace: Workspace,
  mediaUrl: string,
  onProgress?: (fraction: number) => void
): Promise<TrainingFile> {
  const { name, byteSize } = await getFileMetadata(workspace, mediaUrl);
  const uri = await downloadToCache(workspace, TRAINING_CACHE, {
    remoteUrl: mediaUrl,
    fileName: name,
    onProgress: (byteCount) => onProgress?.(byteCount / byteSize),
  });
  return { uri, mimeType: getMimeType(name) };
}

/**
 * Returns the size of the file and its name in the cache. Players and document viewers need an
 * extension, which `mediaUrl` lacks, so for a new file this requests the first byte and its type.
 */
export async function getFileMetadata(
  workspace: Workspace,
  mediaUrl: string
): Promise<FileMetadata> {
  const cachedFile = await findCachedFile(workspace, mediaUrl);
  if (cachedFile) return cachedFile;
  const id = getMediaId(mediaUrl);
  const { headers } = await getMedia({
    client: workspace.connection.client,
    path: { id },
    headers: { Range: "bytes=0-0" },
    responseType: "arraybuffer",
    responseValidator: undefined,
  });
  const totalLength = String(headers["content-range"]).split("/")[1] ?? headers["content-length"];
  return {
    name: `${id}.${getExtension(String(headers["content-type"]))}`,
    byteSize: Number(totalLength),
  };
}

async function findCachedFile(
  workspace: Workspace,
  mediaUrl: string
): Promise<StoredFile | undefined> {
  const files = await listCachedFiles(workspace, TRAINING_CACHE);
  return files.find(({ name }) => name.startsWith(`${getMediaId(mediaUrl)}.`));
}

function getMediaId(mediaUrl: string): string {
  return mediaUrl.slice(mediaUrl.lastIndexOf("/") + 1);
}
