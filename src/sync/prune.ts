import { getServerTimeMs } from "./clock";
import { getPhotoPath } from "./photoFiles";
import { listNeededVersionIds } from "./pull";
import { findQueueEntry } from "./queue";
import type { LocalPhoto, LocalRun } from "./records";
import { type CacheDirectory, listCachedDocuments } from "./serverCache";
import { listOwnerPhotos, listRunAnswers, type WorkspaceState } from "./state";
import { type Workspace, writeRecords } from "./workspace";

/** How long a finished run stays available offline. */
const RETENTION_MS = 14 * 24 * 60 * 60_000;

/** Deletes records that the server has in full. Call it right after a pull, which reflects them. */
export async function pruneSyncedRecords(workspace: Workspace): Promise<void> {
  const cutoffMs = getServerTimeMs(workspace) - RETENTION_MS;
  let photos: LocalPhoto[] = [];
  await writeRecords(workspace, (state) => {
    const isSynced = ({ id }: { id: string }): boolean => !findQueueEntry(state, id);
    const runs = Object.values(state.runs).filter(
      (run) => isExpired(state, run, cutoffMs) && isSynced(run)
    );
    const actions = Object.values(state.actions).filter(isSynced);
    photos = [...runs, ...actions].flatMap(({ id }) => listOwnerPhotos(state, id));
    return {
      remove: {
        runs,
        actions,
        photos,
        answers: runs.flatMap(({ id }) => listRunAnswers(state, id)),
      },
    };
  });
  for (const photo of photos)
    await workspace.files.deleteFile(getPhotoPath(workspace.memberId, photo.input));
}

/** Deletes old copies of server data that neither the working set nor local work refers to. */
export async function pruneCachedDocuments(workspace: Workspace): Promise<void> {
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
  // Until its answers are loaded, there is no telling whether one of them is pending.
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
    workspace.cachedRevisions.delete(id);
  }
}
