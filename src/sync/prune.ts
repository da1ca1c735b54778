import { z } from "zod";

import { readArchive, updateArchive } from "./actionArchive";
import { getElapsedMs, getServerTimeMs } from "./clock";
import { pruneExportFiles } from "./exportFiles";
import { deletePhotoFile } from "./photoFiles";
import { listNeededVersionIds } from "./pull";
import { findQueueEntry } from "./queue";
import type { LocalPhoto, LocalRun } from "./records";
import { type CacheDirectory, listCachedDocuments } from "./serverCache";
import { listOwnerPhotos, listRunAnswers, type WorkspaceState } from "./state";
import { type Workspace, writeRecords } from "./workspace";

/** How long a finished run stays available offline. */
const RETENTION_MS = 14 * 24 * 60 * 60_000;
const FILE_PRUNE_INTERVAL_MS = 60 * 60_000;

const draftPhotosSchema = z.object({ photos: z.array(z.object({ id: z.string() })) });

/** Deletes records that the server has in full. Call it right after a pull, which reflects them. */
export async function pruneSyncedRecords(workspace: Workspace): Promise<void> {
  await pruneExpiredRuns(workspace);
  await archiveSyncedActions(workspace);
}

async function pruneExpiredRuns(workspace: Workspace): Promise<void> {
  const cutoffMs = getServerTimeMs(workspace) - RETENTION_MS;
  let photos: LocalPhoto[] = [];
  await writeRecords(workspace, (state) => {
    const runs = Object.values(state.runs).filter(
      (run) => isExpired(state, run, cutoffMs) && !findQueueEntry(state, run.id)
    );
    photos = runs.flatMap(({ id }) => listOwnerPhotos(state, id));
    return {
      remove: { runs, photos, answers: runs.flatMap(({ id }) => listRunAnswers(state, id)) },
    };
  });
  for (const { input } of photos) await deletePhotoFile(workspace, input);
}

/** Only the cycle changes a synced action, so the archive is written without delaying any save. */
async function archiveSyncedActions(workspace: Workspace): Promise<void> {
  const state = workspace.store.getState();
  const actions = Object.values(state.actions).filter(({ id }) => !findQueueEntry(state, id));
  if (actions.length === 0) return;
  const entries = actions.map((action) => ({
    action,
    photos: listOwnerPhotos(state, action.id),
    archivedAtMs: getServerTimeMs(workspace),
  }));
  await updateArchive(workspace, { save: entries });
  const photos = entries.flatMap((entry) => entry.photos);
  await writeRecords(workspace, () => ({ remove: { actions, photos } }));
}

/** Deletes the files that are no longer needed. Listing them is slow, so it acts once an hour. */
export async function pruneFiles(workspace: Workspace): Promise<void> {
  if (getElapsedMs(workspace, workspace.filesPrunedAtMs) < FILE_PRUNE_INTERVAL_MS) return;
  workspace.filesPrunedAtMs = workspace.getDeviceTimeMs();
  await pruneCachedDocuments(workspace);
  await pruneOrphanedPhotoFiles(workspace);
  await pruneExportFiles(workspace);
}

/** Deletes old photo files that nothing refers to, as a failed save leaves behind. */
async function pruneOrphanedPhotoFiles(workspace: Workspace): Promise<void> {
  const { documents, files, memberId, store } = workspace;
  const archivedPhotos = (await readArchive(workspace)).flatMap((entry) => entry.photos);
  const neededIds = new Set(archivedPhotos.map(({ id }) => id));
  // Drafts come first, because a draft is deleted only after its photos have their records.
  for (const name of (await listCachedDocuments(workspace, "issueDrafts")).keys()) {
    const draft = await documents.readDocument(`issueDrafts/${name}`, draftPhotosSchema);
    for (const { id } of draft?.photos ?? []) neededIds.add(id);
  }
  const { photos, unreadableKeys } = store.getState();
  // An unreadable record may refer to any of the files.
  if (unreadableKeys.length > 0) return;

  const cutoffMs = workspace.getDeviceTimeMs() - RETENTION_MS;
  for (const { name, modifiedAtMs } of await files.listFiles(`${memberId}/photos`)) {
    const id = name.replace(/\.\w+$/, "");
    if (photos[id] || neededIds.has(id) || modifiedAtMs >= cutoffMs) continue;
    await files.deleteFile(`${memberId}/photos/${name}`);
  }
}

/** Deletes old copies of server data that neither the working set nor local work refers to. */
async function pruneCachedDocuments(workspace: Workspace): Promise<void> {
  const state = workspace.store.getState();
  const runIds = new Set([
    ...Object.keys(state.runs),
    ...state.workingSet.runs.map(({ id }) => id),
  ]);
  await pruneDirectory(workspace, "runs", runIds);
  await pruneDirectory(workspace, "runProgress", runIds);
  await pruneDirectory(workspace, "templateVersions", listNeededVersionIds(state));
}

function isExpired(state: WorkspaceState, run: LocalRun, cutoffMs: number): boolean {
  // Answers that are not loaded could not be deleted with their run.
  if (!state.answers[run.id]) return false;
  if (run.discarded) return !state.workingSet.runs.some(({ id }) => id === run.id);
  const completedAt = run.submission?.completedAt ?? state.serverRuns[run.id]?.summary.completedAt;
  return completedAt !== undefined && Date.parse(completedAt) < cutoffMs;
}

async function pruneDirectory(
  workspace: Workspace,
  directory: CacheDirectory,
  neededIds: Set<string>
): Promise<void> {
  const cutoffMs = workspace.getDeviceTimeMs() - RETENTION_MS;
  for (const [id, modifiedAtMs] of await listCachedDocuments(workspace, directory)) {
    if (neededIds.has(id) || modifiedAtMs >= cutoffMs) continue;
    await workspace.documents.deleteDocument(`${directory}/${id}`);
    workspace.cachedSummaries.delete(id);
  }
}
