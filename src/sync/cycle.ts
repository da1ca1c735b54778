import { pruneExportFiles } from "./exportFiles";
import { pushNotificationReads } from "./notificationReads";
import { pruneCachedDocuments, pruneSyncedRecords } from "./prune";
import { downloadMissingDocuments, pullChanges } from "./pull";
import { pushPendingRecords } from "./push";
import { findNextUpload, uploadPhoto } from "./uploads";
import type { Workspace } from "./workspace";

/**
 * Pushes, pulls and uploads once. Returns false if the server asked to retry some of the work,
 * and rejects if a request fails.
 */
export async function runSyncCycle(workspace: Workspace, signal?: AbortSignal): Promise<boolean> {
  const deferredIds = new Set<string>();
  await pushPendingRecords(workspace, deferredIds);
  await pullChanges(workspace);
  await pruneSyncedRecords(workspace);
  try {
    await downloadMissingDocuments(workspace);
  } finally {
    // A failed download must not keep evidence on the phone.
    await uploadPhotos(workspace, deferredIds, signal);
  }
  await pushNotificationReads(workspace);
  await pruneCachedDocuments(workspace);
  await pruneExportFiles(workspace);
  return deferredIds.size === 0;
}

async function uploadPhotos(
  workspace: Workspace,
  deferredIds: Set<string>,
  signal?: AbortSignal
): Promise<void> {
  while (!signal?.aborted) {
    const photo = findNextUpload(workspace, deferredIds);
    if (!photo) return;
    await uploadPhoto(workspace, photo, deferredIds);
    // A critical issue must not wait behind the remaining photos.
    await pushPendingRecords(workspace, deferredIds);
  }
}
