import { type PushItemResult, pushItems } from "@/api";

import { listItemPhotos } from "./actions";
import { type BatchEntry, collectBatch, isEntryOutdated } from "./pushBatch";
import type { RecordChanges } from "./records";
import { isBodyTooLarge } from "./requestErrors";
import { listRunAnswers, type WorkspaceState } from "./state";
import { type Workspace, writeRecords } from "./workspace";

const PUSH_TIMEOUT_MS = 90_000;

/**
 * Pushes the pending records. The IDs of items that the server asks to retry are added to
 * `deferredIds`, and are left for a later cycle.
 */
export async function pushPendingRecords(
  workspace: Workspace,
  deferredIds: Set<string>
): Promise<void> {
  // A run is sent once per call. Otherwise each keystroke of a note would be pushed and logged.
  const sentIds = new Set<string>();
  for (;;) {
    const batch = await collectBatch(workspace, new Set([...deferredIds, ...sentIds]));
    if (batch.length === 0) return;
    const results = await sendBatch(workspace, batch);
    for (const [index, entry] of batch.entries()) {
      sentIds.add(entry.id);
      const result = results[index];
      if (result?.status === "applied") {
        await writeRecords(workspace, (state) => acknowledgeEntry(state, entry));
        workspace.onTransfer?.("stored");
      } else if (result?.status === "rejected") {
        await writeRecords(workspace, (state) =>
          rejectEntry(state, entry, result.code ?? "rejected")
        );
      } else {
        deferredIds.add(entry.id);
      }
    }
  }
}

async function sendBatch(workspace: Workspace, batch: BatchEntry[]): Promise<PushItemResult[]> {
  try {
    const { data } = await pushItems({
      client: workspace.connection.client,
      timeout: PUSH_TIMEOUT_MS,
      body: {
        deviceTime: new Date(workspace.getDeviceTimeMs()).toISOString(),
        clockOffsetMs: workspace.store.getState().workingSet.clockOffsetMs,
        items: batch.map((entry) => entry.item),
      },
    });
    return data.results;
  } catch (error) {
    if (isBodyTooLarge(error)) return sendEntriesSingly(workspace, batch);
    // No other failure of the whole request says anything about an item, so all stay pending.
    workspace.onTransfer?.("push_failed");
    throw error;
  }
}

/** Finds the entries of an oversized batch that are too large alone, and rejects only those. */
async function sendEntriesSingly(
  workspace: Workspace,
  batch: BatchEntry[]
): Promise<PushItemResult[]> {
  if (batch.length === 1) return [{ status: "rejected", code: "body_too_large" }];
  const results: PushItemResult[] = [];
  for (const entry of batch) results.push(...(await sendBatch(workspace, [entry])));
  return results;
}

/** Clears the pending flag of exactly what was sent; an edit made meanwhile stays pending. */
function acknowledgeEntry(state: WorkspaceState, { id, item }: BatchEntry): RecordChanges {
  const run = state.runs[id];
  const action = state.actions[id];
  const sentEditIds = new Set(item.run?.answers.map((edit) => edit.id));
  const sentAnswers = listRunAnswers(state, id).filter((answer) => sentEditIds.has(answer.edit.id));
  const sentPhotos = (item.run?.photos ?? listItemPhotos(item)).flatMap((input) => {
    const photo = state.photos[input.id];
    return photo && photo.input.deletedAt === input.deletedAt ? [photo] : [];
  });
  return {
    save: {
      runs: clearPending(run && run.submission?.id === item.run?.submission?.id ? [run] : []),
      actions: clearPending(action ? [action] : []),
      answers: clearPending(sentAnswers),
      photos: clearPending(sentPhotos),
    },
  };
}

function clearPending<Row extends { pending: boolean }>(rows: Row[]): Row[] {
  return rows.filter((row) => row.pending).map((row) => ({ ...row, pending: false }));
}

function rejectEntry(
  state: WorkspaceState,
  entry: BatchEntry,
  rejectionCode: string
): RecordChanges {
  // A change made meanwhile may be what resolves the rejection, so the run is sent again.
  if (isEntryOutdated(state, entry)) return {};
  const run = state.runs[entry.id];
  const action = state.actions[entry.id];
  return {
    save: {
      runs: run && [{ ...run, rejectionCode }],
      actions: action && [{ ...action, rejectionCode }],
    },
  };
}
