import type { AnswerEdit, PushItem, RunInput } from "@/api";

import { getItemIssueId, listActions } from "./actions";
import type { LocalAction, LocalRun } from "./records";
import { mergeAnswers } from "./runView";
import { loadCachedRun } from "./serverCache";
import { listOwnerPhotos, listRunAnswers, type WorkspaceState } from "./state";
import { loadRunAnswers, type Workspace } from "./workspace";

const MAX_ITEM_COUNT = 100;
/**
 * Far below the server's limit, so that a batch gets through a weak connection in time, and an
 * attempt without a connection reads and serialises little.
 */
const TARGET_BATCH_LENGTH = 64 * 1024;

export interface BatchEntry {
  /** The ID of the local run or action. */
  id: string;
  item: PushItem;
}

/** Returns the next items to push, except those of `skippedIds`. Issues go before runs. */
export async function collectBatch(
  workspace: Workspace,
  skippedIds: ReadonlySet<string>
): Promise<BatchEntry[]> {
  const state = workspace.store.getState();
  const batch: BatchEntry[] = [];
  let batchLength = 0;
  for (const record of [...listSendableActions(state), ...Object.values(state.runs)]) {
    if (record.rejectionCode || skippedIds.has(record.id)) continue;
    const item = "item" in record ? record.item : await loadRunItem(workspace, record.id);
    if (!item) continue;
    batchLength += JSON.stringify(item).length;
    if (batch.length > 0 && batchLength > TARGET_BATCH_LENGTH) break;
    batch.push({ id: record.id, item });
    if (batch.length === MAX_ITEM_COUNT || batchLength >= TARGET_BATCH_LENGTH) break;
  }
  return batch;
}

/** Reports whether the entry's run has been edited or submitted since the entry was built. */
export function isEntryOutdated(state: WorkspaceState, { id, item }: BatchEntry): boolean {
  const run = state.runs[id];
  return (
    run !== undefined && JSON.stringify(buildRunInput(state, run)) !== JSON.stringify(item.run)
  );
}

/** Returns the oldest pending action of each issue, so that the server applies them in order. */
function listSendableActions(state: WorkspaceState): LocalAction[] {
  const oldestBySubject = new Map<string, LocalAction>();
  for (const action of listActions(state)) {
    // A rejected report holds back its comments. Any other rejected action holds back nothing.
    if (!action.pending || (action.rejectionCode && !action.item.issue)) continue;
    const subjectId = getItemIssueId(action.item) ?? action.id;
    if (!oldestBySubject.has(subjectId)) oldestBySubject.set(subjectId, action);
  }
  return [...oldestBySubject.values()];
}

async function loadRunItem(workspace: Workspace, runId: string): Promise<PushItem | undefined> {
  await loadRunAnswers(workspace, runId);
  const run = workspace.store.getState().runs[runId];
  if (!run) return undefined;
  if (run.pending) await loadCachedRun(workspace, runId);
  const input = buildRunInput(workspace.store.getState(), run);
  return run.pending || input.answers.length > 0 || input.photos.length > 0
    ? { run: input }
    : undefined;
}

/** A submission carries every answer and photo; any other push only the pending ones. */
function buildRunInput(state: WorkspaceState, run: LocalRun): RunInput {
  const { id, assignmentId, siteId, templateVersionId, startedAt } = run;
  const localAnswers = listRunAnswers(state, id).filter((answer) => run.pending || answer.pending);
  const edits = new Map<string, AnswerEdit>();
  for (const answer of run.pending ? Object.values(mergeAnswers(state, id)) : []) {
    const { stepId, value, na, note, answeredAt } = answer;
    edits.set(stepId, { id: answer.id, stepId, value, na, note, answeredAt });
  }
  for (const { edit } of localAnswers) edits.set(edit.stepId, edit);
  return {
    id,
    assignmentId,
    siteId,
    templateVersionId,
    startedAt,
    answers: [...edits.values()],
    photos: listOwnerPhotos(state, id)
      .filter((photo) => run.pending || photo.pending)
      .map((photo) => photo.input),
    submission: run.pending ? run.submission : undefined,
  };
}
