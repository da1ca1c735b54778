import {
  type AnswerEdit,
  type PhotoInput,
  type PublishedTemplate,
  type Site,
  zAnswerEdit,
} from "@/api";
import { createId } from "@/utils/ids";

import { createTimestamp } from "./clock";
import type { LocalAnswer, LocalPhoto, LocalRun } from "./records";
import { findRunHeader, mergeAnswers } from "./runView";
import type { WorkspaceState } from "./state";
import { loadRunAnswers, type Workspace, writeRecords } from "./workspace";

/** Changes to one step, stored in a single write. */
export interface StepEdit {
  /** The fields of the answer that change; the others keep their current values. */
  answer?: Partial<Pick<AnswerEdit, "value" | "na" | "note">>;
  /** Results of `storePhotoFile`. */
  addedPhotos?: PhotoInput[];
  /** Photos taken on this phone. */
  deletedPhotoIds?: string[];
}

/** Saves `edit` on the phone, starting the run if needed. Rejects if storage fails. */
export async function saveStepEdit(
  workspace: Workspace,
  runId: string,
  stepId: string,
  edit: StepEdit
): Promise<void> {
  await loadRunAnswers(workspace, runId);
  await writeRecords(workspace, (state) => ({
    save: {
      runs: isRunActive(state.runs[runId]) ? [] : [buildActiveRun(workspace, state, runId)],
      answers: edit.answer
        ? [buildAnswer(workspace, state, runId, { ...edit.answer, stepId })]
        : [],
      photos: [
        ...(edit.addedPhotos ?? []).map((photo) => buildPhoto(runId, { ...photo, stepId })),
        ...markPhotosDeleted(workspace, state, edit.deletedPhotoIds ?? []),
      ],
    },
  }));
  workspace.onLocalChange?.("edit");
}

/** Completes the run on the phone. Submitting again changes nothing. */
export async function submitRun(workspace: Workspace, runId: string): Promise<void> {
  await loadRunAnswers(workspace, runId);
  await writeRecords(workspace, (state) => {
    const run = buildActiveRun(workspace, state, runId);
    if (run.submission) return {};
    const answerTimes = Object.values(mergeAnswers(state, runId)).map(
      (answer) => answer.answeredAt
    );
    const submission = {
      id: createId(),
      completedAt: createTimestamp(workspace, [run.startedAt, ...answerTimes]),
    };
    return { save: { runs: [{ ...run, submission, pending: true }] } };
  });
  workspace.onLocalChange?.("urgent");
}

/** Creates a run that has no assignment, and returns its ID. */
export async function startUnscheduledRun(
  workspace: Workspace,
  template: PublishedTemplate,
  site: Site
): Promise<string> {
  const run: LocalRun = {
    id: createId(),
    siteId: site.id,
    siteName: site.name,
    siteTimeZone: site.timeZone,
    templateId: template.id,
    templateVersionId: template.versionId,
    templateName: template.name,
    category: template.category,
    stepCount: template.stepCount,
    startedAt: createTimestamp(workspace),
    pending: false,
  };
  await writeRecords(workspace, () => ({ save: { runs: [run] } }));
  return run.id;
}

/** Takes an unsubmitted run off Home. Its answers still sync and stay in the record. */
export function discardRun(workspace: Workspace, runId: string): Promise<void> {
  return writeRecords(workspace, (state) => ({
    save: { runs: [{ ...buildRun(workspace, state, runId), discarded: true }] },
  }));
}

export function buildPhoto(ownerId: string, input: PhotoInput): LocalPhoto {
  return { id: input.id, ownerId, input, pending: true, uploadState: "pending" };
}

function isRunActive(run: LocalRun | undefined): boolean {
  return run !== undefined && !run.discarded && !run.rejectionCode;
}

/** Clears a rejection too, since the change that is being saved may be what resolves it. */
function buildActiveRun(workspace: Workspace, state: WorkspaceState, runId: string): LocalRun {
  return { ...buildRun(workspace, state, runId), discarded: undefined, rejectionCode: undefined };
}

function buildRun(workspace: Workspace, state: WorkspaceState, runId: string): LocalRun {
  const existingRun = state.runs[runId];
  if (existingRun) return existingRun;
  const header = findRunHeader(state, runId) ?? workspace.openedRunHeaders.get(runId);
  if (!header) throw new Error(`runId ${runId} names no known run or assignment`);
  const startedAt = state.serverRuns[runId]?.summary.startedAt ?? createTimestamp(workspace);
  return { ...header, startedAt, pending: false };
}

function buildAnswer(
  workspace: Workspace,
  state: WorkspaceState,
  runId: string,
  changes: StepEdit["answer"] & { stepId: string }
): LocalAnswer {
  const id = `${runId}/${changes.stepId}`;
  const previous =
    state.answers[runId]?.[id]?.edit ??
    state.serverRuns[runId]?.answers.find(({ stepId }) => stepId === changes.stepId);
  // Parsing refuses a value that could not be read back after a restart.
  const edit = zAnswerEdit.parse({
    value: "",
    na: false,
    note: "",
    ...previous,
    ...changes,
    id: createId(),
    answeredAt: createTimestamp(workspace, previous ? [previous.answeredAt] : []),
  });
  return { id, runId, edit, pending: true };
}

function markPhotosDeleted(
  workspace: Workspace,
  state: WorkspaceState,
  photoIds: string[]
): LocalPhoto[] {
  return photoIds
    .flatMap((photoId) => state.photos[photoId] ?? [])
    .map((photo) => ({
      ...photo,
      input: { ...photo.input, deletedAt: createTimestamp(workspace) },
      pending: true,
      rejectionCode: undefined,
    }));
}
