import { groupBy } from "@/utils/collections";

import { listActions } from "./actions";
import type { LocalAction, LocalPhoto, LocalRun } from "./records";
import { listOwnerPhotos, listRunAnswers, type WorkspaceState } from "./state";

/** A run or action of which some part is not on the server yet. Exactly one of the two is set. */
export interface QueueEntry {
  id: string;
  run?: LocalRun;
  action?: LocalAction;
  pendingAnswerCount: number;
  pendingPhotoCount: number;
  rejectedPhotos: LocalPhoto[];
  /** The code of the run or action itself, or else of its first rejected photo. */
  rejectionCode: string | undefined;
}

type QueueState = Pick<WorkspaceState, "runs" | "answers" | "photos" | "actions" | "serverRuns">;

const pendingAnswerCounts = new WeakMap<WorkspaceState["answers"][string], number>();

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
  return buildQueueEntry(state, id, listOwnerPhotos(state, id));
}

export function listQueueEntries(state: QueueState): QueueEntry[] {
  const photosByOwnerId = groupBy(Object.values(state.photos), (photo) => photo.ownerId);
  return [...listActions(state), ...Object.values(state.runs)].flatMap(
    ({ id }) => buildQueueEntry(state, id, photosByOwnerId.get(id) ?? []) ?? []
  );
}

function buildQueueEntry(
  state: QueueState,
  id: string,
  ownerPhotos: LocalPhoto[]
): QueueEntry | undefined {
  const run = state.runs[id];
  const action = state.actions[id];
  const owner = run ?? action;
  if (!owner) return undefined;
  const pendingAnswerCount = countPendingAnswers(state, id);
  const photos = ownerPhotos.filter((photo) => photo.pending || isUploadNeeded(state, photo));
  // Until the answers of an unsubmitted run are loaded, any of them may be pending.
  const mayHavePendingAnswers = run && !run.submission && !state.answers[id];
  const isPending = owner.pending || mayHavePendingAnswers || pendingAnswerCount > 0;
  if (!isPending && photos.length === 0) return undefined;

  const rejectedPhotos = photos.filter((photo) => photo.rejectionCode);
  return {
    id,
    run,
    action,
    pendingAnswerCount,
    pendingPhotoCount: photos.length,
    rejectedPhotos,
    rejectionCode: owner.rejectionCode ?? rejectedPhotos[0]?.rejectionCode,
  };
}

/** The sync chip lists the queue on every change, so only a run that changed is counted again. */
function countPendingAnswers(state: QueueState, runId: string): number {
  const answers = state.answers[runId];
  if (!answers) return 0;
  const count =
    pendingAnswerCounts.get(answers) ??
    listRunAnswers(state, runId).filter((answer) => answer.pending).length;
  pendingAnswerCounts.set(answers, count);
  return count;
}
