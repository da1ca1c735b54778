import type { Answer, Photo, Run } from "@/api";

import { getPhotoPath } from "./photoFiles";
import { type LocalPhoto, type LocalRun, type RunHeader, runHeaderSchema } from "./records";
import { listOwnerPhotos, listRunAnswers, type WorkspaceState } from "./state";

/** A photo to display. `localPath` is set when this phone took it and still has its file. */
export interface PhotoView extends Photo {
  localPath?: string;
  /** `missing` means that neither the server nor this phone has the file. Another phone may. */
  uploadState: LocalPhoto["uploadState"] | "missing";
}

/** A run as this phone sees it: the server's copy with the local edits on top. */
export interface RunView {
  header: RunHeader;
  /** By step ID. */
  answers: Record<string, Answer>;
  photos: PhotoView[];
  /** Submitted on this phone, or completed on the server by anyone. */
  isCompleted: boolean;
  localRun: LocalRun | undefined;
  serverRun: Run | undefined;
}

export type RunViewState = Pick<
  WorkspaceState,
  "workingSet" | "runs" | "answers" | "photos" | "serverRuns"
>;

/** Returns undefined if the phone knows no such run or assignment. Call `loadRun` first. */
export function buildRunView(state: RunViewState, runId: string): RunView | undefined {
  const header = findRunHeader(state, runId);
  if (!header) return undefined;
  const localRun = state.runs[runId];
  const serverRun = state.serverRuns[runId];
  return {
    header,
    answers: mergeAnswers(state, runId),
    photos: mergePhotos(state, runId),
    isCompleted: Boolean(localRun?.submission ?? serverRun?.summary.completedAt),
    localRun,
    serverRun,
  };
}

export function findRunHeader(state: RunViewState, runId: string): RunHeader | undefined {
  const { runs, assignments, sites } = state.workingSet;
  const run =
    state.serverRuns[runId]?.summary ?? state.runs[runId] ?? runs.find(({ id }) => id === runId);
  if (run) return runHeaderSchema.parse(run);

  const assignment = assignments.find(({ id }) => id === runId);
  const site = sites.find(({ id }) => id === assignment?.siteId);
  if (!site) return undefined;
  return runHeaderSchema.parse({
    ...assignment,
    assignmentId: runId,
    siteName: site.name,
    siteTimeZone: site.timeZone,
  });
}

/** A local record exists only until the server's copy reflects it, so it is the newer of the two. */
export function mergeAnswers(state: RunViewState, runId: string): Record<string, Answer> {
  const serverRun = state.serverRuns[runId];
  const answers = Object.fromEntries(
    (serverRun?.answers ?? []).map((answer) => [answer.stepId, answer])
  );
  if (serverRun?.summary.completedAt) return answers;

  const { memberId, name } = state.workingSet.profile;
  for (const { edit } of listRunAnswers(state, runId)) {
    answers[edit.stepId] = { ...edit, authorId: memberId, authorName: name };
  }
  return answers;
}

function mergePhotos(state: RunViewState, runId: string): PhotoView[] {
  const serverRun = state.serverRuns[runId];
  const photos = new Map(serverRun?.photos.map((photo) => [photo.id, toServerPhotoView(photo)]));
  for (const photo of listOwnerPhotos(state, runId)) {
    const isPartOfRun = serverRun?.summary.completedAt
      ? photos.has(photo.id)
      : !photo.input.deletedAt;
    if (isPartOfRun) {
      const localView = toLocalPhotoView(state.workingSet.profile.memberId, photo);
      photos.set(photo.id, { ...photos.get(photo.id), ...localView });
    } else {
      photos.delete(photo.id);
    }
  }
  return [...photos.values()].sort(
    (left, right) => Date.parse(left.takenAt) - Date.parse(right.takenAt)
  );
}

export function toServerPhotoView(photo: Photo): PhotoView {
  return { ...photo, uploadState: photo.remoteUrl ? "uploaded" : "missing" };
}

export function toLocalPhotoView(
  memberId: string,
  { input, uploadState }: Pick<LocalPhoto, "input" | "uploadState">
): PhotoView {
  return { ...input, authorId: memberId, localPath: getPhotoPath(memberId, input), uploadState };
}
