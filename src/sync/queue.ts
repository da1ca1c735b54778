import { listActions } from "./actions";
import type { LocalAction, LocalPhoto, LocalRun } from "./records";
import { listOwnerPhotos, listRunAnswers, type WorkspaceState } from "./state";
import { type Workspace, writeRecords } from "./workspace";

/** A run or action of which some part is not on the server yet. Exactly one of the two is set. */
export interface QueueEntry {
  id: string;
  run?: LocalRun;
  action?: LocalAction;
  pendingAnswerCount: number;
  pendingPhotoCount: number;
  rejectionCode: string | undefined;
}

type QueueState = Pick<WorkspaceState, "runs" | "answers" | "photos" | "actions" | "serverRuns">;

/** A photo deleted too late, after another phone completed its run, is part of the record. */
export function isUploadNeeded(state: QueueState, photo: LocalPhoto): boolean {
  if (photo.uploadState === "uploaded") return false;
  if (!photo.input.deletedAt) return true;
  const serverRun = state.serverRuns[photo.ownerId];
  return Boolean(
    serverRun?.summary.completedAt && serverRun.photos.some(({ id }) => id === photo.id)
  );
}

/** Returns undefined when the run or action and its last photo are stored on the server. */
export function findQueueEntry(state: QueueState, id: string): QueueEntry | undefined {
  const run = state.runs[id];
  const action = state.actions[id];
  const owner = run ?? action;
  if (!owner) return undefined;
  const pendingAnswerCount = listRunAnswers(state, id).filter((answer) => answer.pending).length;
  const photos = listOwnerPhotos(state, id).filter(
    (photo) => photo.pending || isUploadNeeded(state, photo)
  );
  if (!owner.pending && pendingAnswerCount === 0 && photos.length === 0) return undefined;

  const rejectionCode = [owner, ...photos].find((record) => record.rejectionCode)?.rejectionCode;
  return { id, run, action, pendingAnswerCount, pendingPhotoCount: photos.length, rejectionCode };
}

export function listQueueEntries(state: QueueState): QueueEntry[] {
  return [...listActions(state), ...Object.values(state.runs)].flatMap(
    ({ id }) => findQueueEntry(state, id) ?? []
  );
}

/** Queues a rejected run or action again, with the records of its rejected photos. */
export async function retryQueueEntry(workspace: Workspace, id: string): Promise<void> {
  await writeRecords(workspace, (state) => {
    const run = state.runs[id];
    const action = state.actions[id];
    const rejectedPhotos = listOwnerPhotos(state, id).filter((photo) => photo.rejectionCode);
    return {
      save: {
        runs: run && [{ ...run, pending: run.submission !== undefined, rejectionCode: undefined }],
        actions: action && [{ ...action, pending: true, rejectionCode: undefined }],
        photos: rejectedPhotos.map((photo) => ({
          ...photo,
          pending: true,
          rejectionCode: undefined,
        })),
      },
    };
  });
  workspace.onLocalChange?.("urgent");
}

/** Deletes an action that the server rejected. Only the user may decide this. */
export function deleteRejectedAction(workspace: Workspace, id: string): Promise<void> {
  return writeRecords(workspace, (state) => {
    const action = state.actions[id];
    return action?.rejectionCode
      ? { remove: { actions: [action], photos: listOwnerPhotos(state, id) } }
      : {};
  });
}
