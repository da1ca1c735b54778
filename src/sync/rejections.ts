import { getServerTimeMs } from "./clock";
import { deletePhotoFile } from "./photoFiles";
import { findQueueEntry, listQueueEntries } from "./queue";
import type { Records } from "./records";
import { listOwnerPhotos, listRunAnswers, type WorkspaceState } from "./state";
import { loadRunAnswers, type Workspace, writeRecords } from "./workspace";

/** After a restored backup, these last only until a colleague's earlier work is there again. */
const ORDER_REJECTION_CODES = ["issue_not_found", "issue_not_resolved", "issue_owner_required"];

/** Queues a rejected run or action again, with the records of its rejected photos, and syncs. */
export async function retryQueueEntry(workspace: Workspace, id: string): Promise<void> {
  await clearRejection(workspace, id);
  workspace.onLocalChange?.("urgent");
}

/** Queues all rejected work again for the next cycle. */
export async function clearAllRejections(workspace: Workspace): Promise<void> {
  for (const { id, rejectionCode } of listQueueEntries(workspace.store.getState())) {
    if (rejectionCode) await clearRejection(workspace, id);
  }
}

/** Queues each run again that arrived before its assignment's window, once that has opened. */
export async function clearExpiredRejections(workspace: Workspace): Promise<void> {
  const { runs, workingSet } = workspace.store.getState();
  for (const run of Object.values(runs)) {
    if (run.rejectionCode !== "assignment_not_open") continue;
    const opensAt = workingSet.assignments.find(({ id }) => id === run.id)?.opensAt;
    const isEarly = opensAt !== undefined && getServerTimeMs(workspace) < Date.parse(opensAt);
    if (!isEarly) await clearRejection(workspace, run.id);
  }
}

/** Queues each action again that may have arrived before the work on which it depends. */
export async function clearOrderRejections(workspace: Workspace): Promise<void> {
  for (const { id, rejectionCode = "" } of Object.values(workspace.store.getState().actions)) {
    if (ORDER_REJECTION_CODES.includes(rejectionCode)) await clearRejection(workspace, id);
  }
}

/** Withdraws a submission that the server rejected, so that the run can be edited again. */
export function reopenRejectedRun(workspace: Workspace, runId: string): Promise<void> {
  return writeRecords(workspace, ({ runs }) => {
    const run = runs[runId];
    if (!run?.rejectionCode) return {};
    return {
      save: { runs: [{ ...run, submission: undefined, pending: false, rejectionCode: undefined }] },
    };
  });
}

/**
 * Deletes a rejected run or action from the phone or, if the server has accepted that, only its
 * rejected photos. Only the user may decide this.
 */
export async function deleteRejectedWork(workspace: Workspace, id: string): Promise<void> {
  await loadRunAnswers(workspace, id);
  const photos = listOwnerPhotos(workspace.store.getState(), id);
  await writeRecords(workspace, (state) => ({ remove: listRejectedRecords(state, id) }));
  for (const { input } of photos) await deletePhotoFile(workspace, input);
}

function listRejectedRecords(state: WorkspaceState, id: string): Records {
  const { run, action, rejectedPhotos } = findQueueEntry(state, id) ?? {};
  const photos = listOwnerPhotos(state, id);
  if (run?.rejectionCode) return { runs: [run], answers: listRunAnswers(state, id), photos };
  if (action?.rejectionCode) return { actions: [action], photos };
  return { photos: rejectedPhotos };
}

function clearRejection(workspace: Workspace, id: string): Promise<void> {
  return writeRecords(workspace, (state) => {
    const { run, action, rejectedPhotos } = findQueueEntry(state, id) ?? {};
    const requeued = { pending: true, rejectionCode: undefined };
    return {
      save: {
        runs: run && [{ ...run, rejectionCode: undefined }],
        actions: action && [{ ...action, ...requeued }],
        photos: rejectedPhotos?.map((photo) => ({ ...photo, ...requeued })),
      },
    };
  });
}
