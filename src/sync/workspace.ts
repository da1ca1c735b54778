import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Connection, Profile, RunSummary } from "@/api";
import type { FileService } from "@/services/files";
import type { KeyValueStorage } from "@/services/storage";
import { createTaskQueue, type TaskQueue } from "@/utils/taskQueue";

import { createDocumentStorage, type DocumentStorage } from "./documentStorage";
import type { RecordChanges, RunHeader, TableName } from "./records";
import { openRecordStorage, type RecordStorage } from "./recordStorage";
import {
  applyChanges,
  createEmptyWorkingSet,
  workingSetSchema,
  type WorkspaceState,
} from "./state";

export interface WorkspaceOptions {
  profile: Profile;
  connection: Connection;
  storage: KeyValueStorage;
  files: FileService;
  getDeviceTimeMs?: () => number;
}

/** Everything that one member has on this phone. */
export interface Workspace {
  memberId: string;
  connection: Connection;
  files: FileService;
  documents: DocumentStorage;
  records: RecordStorage;
  store: StoreApi<WorkspaceState>;
  getDeviceTimeMs: () => number;
  /** Serialises reads and writes of records. */
  enqueueTask: TaskQueue;
  /** The cached summary of each run whose server copy has been read or written. */
  cachedSummaries: Map<string, RunSummary | undefined>;
  /** The device time at which sync last requested each run, since the app started. */
  runRequestTimesMs: Map<string, number>;
  /** Lets a run be started although a pull removed its assignment after it was opened. */
  openedRunHeaders: Map<string, RunHeader>;
  filesPrunedAtMs: number;
  /** False until a cycle has run to its end, and again from the start of the next. */
  hasCycleFinished: boolean;
  isClosed: boolean;
  /** Set by the sync loop. `urgent` work is sent at once, an `edit` after a short delay. */
  onLocalChange?: (kind: "edit" | "urgent") => void;
  /** Set by the sync loop, whose backoff depends on whether work is reaching the server. */
  onTransfer?: (result: "stored" | "push_failed") => void;
}

/** Reads the member's stored data, except answers, which `loadRunAnswers` reads run by run. */
export async function openWorkspace(options: WorkspaceOptions): Promise<Workspace> {
  const { profile, connection, storage, files, getDeviceTimeMs = () => Date.now() } = options;
  const documents = createDocumentStorage(files, profile.memberId);
  const [records, workingSet, readNotificationIds = []] = await Promise.all([
    openRecordStorage(storage, profile.memberId),
    documents.readDocument("workingSet", workingSetSchema),
    documents.readDocument("readNotificationIds", z.array(z.uuid())),
  ]);
  const enqueueTask = createTaskQueue();
  const workspace: Workspace = {
    memberId: profile.memberId,
    connection,
    files,
    documents,
    records,
    getDeviceTimeMs,
    isClosed: false,
    enqueueTask: (task) =>
      enqueueTask(() =>
        workspace.isClosed ? Promise.reject(new Error("workspace is closed")) : task()
      ),
    cachedSummaries: new Map(),
    runRequestTimesMs: new Map(),
    openedRunHeaders: new Map(),
    filesPrunedAtMs: 0,
    hasCycleFinished: false,
    store: createStore<WorkspaceState>(() => ({
      workingSet: workingSet ?? createEmptyWorkingSet(profile),
      runs: {},
      answers: {},
      photos: {},
      actions: {},
      serverRuns: {},
      readNotificationIds,
      areDocumentsDownloaded: false,
      unreadableKeys: [],
      syncStatus: { isRunning: false },
    })),
  };
  await Promise.all(
    (["runs", "photos", "actions"] as const).map((table) => loadRecords(workspace, table))
  );
  return workspace;
}

/**
 * Finishes the queued writes and refuses later ones. A late response could otherwise overwrite a
 * newer edit that the member saved after signing in again.
 */
export async function closeWorkspace(workspace: Workspace): Promise<void> {
  if (workspace.isClosed) return;
  await workspace.enqueueTask(async () => {
    workspace.isClosed = true;
  });
}

/** Reads the run's local answers into the store, unless they are there already. */
export function loadRunAnswers(workspace: Workspace, runId: string): Promise<void> {
  return workspace.enqueueTask(async () => {
    if (workspace.store.getState().answers[runId]) return;
    await loadRecords(workspace, "answers", `${runId}/`);
    workspace.store.setState(({ answers }) => ({ answers: { [runId]: {}, ...answers } }));
  });
}

/**
 * Stores the changes that `computeChanges` derives from the state after all earlier writes. The
 * store is updated only once storage has succeeded, so nothing unsaved is ever shown as saved.
 */
export function writeRecords(
  workspace: Workspace,
  computeChanges: (state: WorkspaceState) => RecordChanges
): Promise<void> {
  return workspace.enqueueTask(async () =>
    commitChanges(workspace, computeChanges(workspace.store.getState()))
  );
}

/** The write of `writeRecords`, for a caller that is already a task of `enqueueTask`. */
export async function commitChanges(workspace: Workspace, changes: RecordChanges): Promise<void> {
  await workspace.records.writeChanges(changes);
  workspace.store.setState((state) => applyChanges(state, changes));
}

async function loadRecords(
  workspace: Workspace,
  table: TableName,
  idPrefix?: string
): Promise<void> {
  const { records, unreadableKeys } = await workspace.records.readRecords(table, idPrefix);
  workspace.store.setState((state) => ({
    ...applyChanges(state, { save: { [table]: records } }),
    unreadableKeys: [...state.unreadableKeys, ...unreadableKeys],
  }));
}
