import {
  buildMultipartOptions,
  getProblem,
  isConnectionError,
  isRefusal,
  uploadMedia,
} from "@/api";

import { getPhotoPath } from "./photoFiles";
import { isUploadNeeded } from "./queue";
import type { LocalPhoto } from "./records";
import { isBodyTooLarge } from "./requestErrors";
import { type Workspace, writeRecords } from "./workspace";

const PHOTO_UPLOAD_TIMEOUT_MS = 2 * 60_000;

type UploadResult = Pick<LocalPhoto, "uploadState" | "uploadFailureCount" | "rejectionCode">;

/** Returns the least-tried photo whose record the server has, so a failing one blocks no other. */
export function findNextUpload(
  workspace: Workspace,
  deferredIds: ReadonlySet<string>
): LocalPhoto | undefined {
  const state = workspace.store.getState();
  const photos = Object.values(state.photos).filter(
    (photo) =>
      !photo.pending &&
      !photo.rejectionCode &&
      !deferredIds.has(photo.id) &&
      isUploadNeeded(state, photo)
  );
  return photos.sort(
    (left, right) => (left.uploadFailureCount ?? 0) - (right.uploadFailureCount ?? 0)
  )[0];
}

/** Uploads `photo`. A failure that may affect only this photo adds it to `deferredIds`. */
export async function uploadPhoto(
  workspace: Workspace,
  photo: LocalPhoto,
  deferredIds: Set<string>
): Promise<void> {
  try {
    await saveResult(workspace, photo.id, await sendPhoto(workspace, photo));
  } catch (error) {
    const problem = getProblem(error);
    const rejectionCode = getRejectionCode(error);
    await saveResult(workspace, photo.id, {
      uploadState: "failed",
      uploadFailureCount: (photo.uploadFailureCount ?? 0) + 1,
      rejectionCode,
    });
    if (rejectionCode) return;
    if (isConnectionError(error) || (problem && problem.status !== 500)) throw error;
    deferredIds.add(photo.id);
  }
}

function getRejectionCode(error: unknown): string | undefined {
  if (isRefusal(error)) return getProblem(error)?.code;
  return isBodyTooLarge(error) ? "body_too_large" : undefined;
}

async function sendPhoto(
  { files, connection, memberId, onTransfer }: Workspace,
  { input }: LocalPhoto
): Promise<UploadResult> {
  const uri = await files.findUri(getPhotoPath(memberId, input));
  if (!uri) return { uploadState: "failed", rejectionCode: "photo_file_missing" };
  const mimeType = input.source === "signature" ? "image/png" : "image/jpeg";
  await uploadMedia({
    ...buildMultipartOptions(),
    client: connection.client,
    timeout: PHOTO_UPLOAD_TIMEOUT_MS,
    body: {
      id: input.id,
      purpose: "photo",
      file: await files.createUploadPart({ uri, name: input.id, mimeType }),
    },
  });
  onTransfer?.("stored");
  return { uploadState: "uploaded" };
}

function saveResult(workspace: Workspace, photoId: string, result: UploadResult): Promise<void> {
  return writeRecords(workspace, ({ photos }) => {
    const photo = photos[photoId];
    return { save: { photos: photo && [{ ...photo, ...result }] } };
  });
}
