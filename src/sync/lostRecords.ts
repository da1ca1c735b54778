import { type Answer, type Run, zAnswerEdit } from "@/api";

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
  const photos = listLostPhotos(comparison);
  if (serverRun?.summary.completedAt) return { photos };
  const isSubmissionLost = run.submission && !run.pending && run === stateAtRequest.runs[runId];
  return {
    runs: isSubmissionLost ? [{ ...run, pending: true }] : [],
    answers: listLostAnswers(comparison),
    photos,
  };
}

function listLostPhotos({ runId, serverRun, stateAtRequest, state }: RunComparison): LocalPhoto[] {
  const serverPhotos = new Map(serverRun?.photos.map((photo) => [photo.id, photo]));
  function isLost({ id, input, uploadState }: LocalPhoto): boolean {
    const serverPhoto = serverPhotos.get(id);
    if (serverPhoto) return uploadState === "uploaded" && !serverPhoto.remoteUrl;
    // A completed run does not list the photos that arrived after its completion.
    return !input.deletedAt && !serverRun?.summary.completedAt;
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
  const serverAnswers = new Map(serverRun?.answers.map((answer) => [answer.stepId, answer]));
  function isReverted({ stepId, answeredAt }: Answer): boolean {
    const serverAnswer = serverAnswers.get(stepId);
    return !serverAnswer || Date.parse(serverAnswer.answeredAt) < Date.parse(answeredAt);
  }

  const lostAnswers = new Map<string, LocalAnswer>();
  for (const answer of state.serverRuns[runId]?.answers ?? []) {
    if (answer.authorId !== state.workingSet.profile.memberId || !isReverted(answer)) continue;
    const id = `${runId}/${answer.stepId}`;
    lostAnswers.set(id, { id, runId, edit: zAnswerEdit.parse(answer), pending: true });
  }
  // A local record is newer than the phone's copy of the run, so it takes that answer's place.
  for (const answer of listRunAnswers(state, runId)) {
    const wasAcknowledged =
      !answer.pending && answer === stateAtRequest.answers[runId]?.[answer.id];
    const isMissing = wasAcknowledged && !serverAnswers.has(answer.edit.stepId);
    if (isMissing || lostAnswers.has(answer.id))
      lostAnswers.set(answer.id, { ...answer, pending: true });
  }
  return [...lostAnswers.values()];
}
