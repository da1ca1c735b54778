import { getRetryAfterMs, isConnectionError } from "@/api";

import { requeueLostActions, shouldCheckActions } from "./lostActions";
import { pushNotificationReads } from "./notificationReads";
import { pruneFiles, pruneSyncedRecords } from "./prune";
import { downloadMissingDocuments, pullChanges } from "./pull";
import { pushPendingRecords } from "./push";
import { clearExpiredRejections, clearOrderRejections } from "./rejections";
import { ignoreRefusal } from "./requestErrors";
import { loadCachedRun } from "./serverCache";
import { findNextUpload, uploadPhoto } from "./uploads";
import { loadRunAnswers, type Workspace } from "./workspace";

/**
 * Pushes, pulls and uploads once. Returns false if the server asked to retry some of the work,
 * and rejects if a request fails.
 */
export async function runSyncCycle(workspace: Workspace, signal?: AbortSignal): Promise<boolean> {
  const deferredIds = new Set<string>();
  // It also runs after each download and upload, so a critical issue waits for at most one.
  const pushRecords = (): Promise<void> => pushPendingRecords(workspace, deferredIds);

  async function uploadPhotos(): Promise<void> {
    while (!signal?.aborted) {
      const photo = findNextUpload(workspace, deferredIds);
      if (!photo) return;
      await uploadPhoto(workspace, photo, deferredIds);
      await pushRecords();
    }
  }

  // A restore stops the server, so one may have happened if the last cycle did not finish.
  const wasInterrupted = !workspace.hasCycleFinished;
  const previousWorkingSet = workspace.store.getState().workingSet;
  workspace.hasCycleFinished = false;
  await loadQueue(workspace);
  await clearExpiredRejections(workspace);
  await pushRecords();
  // Neither a failed pull nor a failed download may keep evidence on the phone.
  try {
    await pullChanges(workspace);
  } catch (error) {
    if (!isConnectionError(error) && getRetryAfterMs(error) === 0) await uploadPhotos();
    throw error;
  }
  try {
    await pruneSyncedRecords(workspace);
    await downloadMissingDocuments(workspace, pushRecords);
    // This follows the downloads, which send lost runs again and so recreate their issues.
    if (
      wasInterrupted ||
      shouldCheckActions(previousWorkingSet, workspace.store.getState().workingSet)
    ) {
      await requeueLostActions(workspace).catch(ignoreRefusal);
      await clearOrderRejections(workspace);
      await pushRecords();
    }
  } finally {
    await uploadPhotos();
  }
  await pushNotificationReads(workspace);
  await pruneFiles(workspace);
  workspace.hasCycleFinished = true;
  return deferredIds.size === 0;
}

/** Reads all that decides what is pending, so that the queue is right even if no request succeeds. */
async function loadQueue(workspace: Workspace): Promise<void> {
  const { runs, photos } = workspace.store.getState();
  for (const run of Object.values(runs)) {
    // A pending submission is in the queue whatever its answers, so they are read only to push it.
    if (!run.pending) await loadRunAnswers(workspace, run.id);
  }
  for (const { ownerId, input, uploadState } of Object.values(photos)) {
    // `isUploadNeeded` looks for a deleted photo in the server's copy of its run.
    if (input.deletedAt && uploadState !== "uploaded") await loadCachedRun(workspace, ownerId);
  }
}
