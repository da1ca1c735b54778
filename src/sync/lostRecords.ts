import { type AnswerEdit, type Run, zAnswerEdit } from "@/api";

import type { LocalAnswer, LocalPhoto, Records } from "./records";
import { listOwnerPhotos, listRunAnswers, type WorkspaceState } from "./state";

/** The server's reply to a request for a run, and the phone's state on either side of it. */
interface RunComparison {
  runId: string;
  /** Undefined when the server has no such run. */
  serverRun: Run | undefined;
  stateAtRequest: WorkspaceState;
  state: WorkspaceState;
}

/**
 * Returns, marked as pending, the member's work that the server acknowledged and no longer has,
 * as after it is restored from a backup. A record that changed during the request is left out.
 */
export function listLostRecords(comparison: RunComparison): Records {
  const { runId, serverRun, stateAtRequest, state } = comparison;
  const run = state.runs[runId];
  if (!run) return {};
  const wasAcknowledged = run.submission && !run.pending && run === stateAtRequest.runs[runId];
  const isSubmissionLost = wasAcknowledged && !serverRun?.summary.completedAt;
  return {
    runs: isSubmissionLost ? [{ ...run, pending: true }] : [],
    answers: listLostAnswers(comparison),
    photos: listLostPhotos(comparison),
  };
}

function listLostPhotos({ runId, serverRun, stateAtRequest, state }: RunComparison): LocalPhoto[] {
  const serverPhotos = new Map(serverRun?.photos.map((photo) => [photo.id, photo]));
  const cachedPhotoIds = new Set(state.serverRuns[runId]?.photos.map(({ id }) => id));
  function isLost({ id, input, uploadState }: LocalPhoto): boolean {
    const serverPhoto = serverPhotos.get(id);
    if (serverPhoto) return uploadState === "uploaded" && !serverPhoto.remoteUrl;
    // A completed run does not list the photos that arrived after its completion.
    return !input.deletedAt && (!serverRun?.summary.completedAt || cachedPhotoIds.has(id));
  }
  return listOwnerPhotos(state, runId)
    .filter((photo) => !photo.pending && photo === stateAtRequest.photos[photo.id] && isLost(photo))
    .map((photo) => ({
      ...photo,
      pending: true,
      uploadState: "pending",
      rejectionCode: undefined,
    }));
}

function listLostAnswers(comparison: RunComparison): LocalAnswer[] {
  const { runId, serverRun, stateAtRequest, state } = comparison;
  const cachedRun = state.serverRuns[runId];
  const serverAnswers = new Map(serverRun?.answers.map((answer) => [answer.stepId, answer]));
  const cachedSubmissionId = cachedRun?.summary.submissionId;
  const isCompletionLost =
    cachedSubmissionId !== undefined && cachedSubmissionId !== serverRun?.summary.submissionId;
  function isLost({ id, stepId, answeredAt }: AnswerEdit): boolean {
    const serverAnswer = serverAnswers.get(stepId);
    if (!serverAnswer) return true;
    if (serverAnswer.id === id) return false;
    return isCompletionLost || Date.parse(serverAnswer.answeredAt) < Date.parse(answeredAt);
  }

  const requeued = { pending: true, wasRequeued: true };
  const lostAnswers = new Map<string, LocalAnswer>();
  for (const answer of cachedRun?.answers ?? []) {
    if (answer.authorId !== state.workingSet.profile.memberId || !isLost(answer)) continue;
    const id = `${runId}/${answer.stepId}`;
    lostAnswers.set(id, { id, runId, edit: zAnswerEdit.parse(answer), ...requeued });
  }
  // A local record is newer than the phone's copy of the run, so it takes that answer's place.
  for (const answer of listRunAnswers(state, runId)) {
    const wasAcknowledged =
      !answer.pending && answer === stateAtRequest.answers[runId]?.[answer.id];
    // An edit that the server keeps only in the change log looks lost too, so it is queued once.
    const shouldRequeue = wasAcknowledged && !answer.wasRequeued && isLost(answer.edit);
    if (shouldRequeue || lostAnswers.has(answer.id))
      lostAnswers.set(answer.id, { ...answer, ...requeued });
  }
  return [...lostAnswers.values()];
}
