import { z } from "zod";

import { type Profile, type Run, zPullResult } from "@/api";

import type { LocalAction, LocalAnswer, LocalPhoto, LocalRun, RecordChanges } from "./records";

/** The result of all pulls so far. */
export const workingSetSchema = zPullResult.required().extend({
  /** Server time minus device time, as of the last pull. */
  clockOffsetMs: z.number(),
});

export type WorkingSet = z.infer<typeof workingSetSchema>;
type ById<Value> = Readonly<Record<string, Value>>;

export interface SyncStatus {
  isRunning: boolean;
  /** Why the last cycle failed, or undefined if it succeeded. */
  failure?: "connection" | "server";
}

export interface WorkspaceState {
  /** Its `cursor` is empty until the first pull has arrived. */
  workingSet: WorkingSet;
  runs: ById<LocalRun>;
  /** By run ID, then record ID. A run has no entry until its answers are loaded. */
  answers: ById<ById<LocalAnswer>>;
  photos: ById<LocalPhoto>;
  actions: ById<LocalAction>;
  /** The server's copy of each loaded run. */
  serverRuns: ById<Run>;
  /** Read on this phone. The working set may not reflect that yet. */
  readNotificationIds: readonly string[];
  /** The phone has what it needs to open everything in the working set offline. */
  areDocumentsDownloaded: boolean;
  unreadableKeys: readonly string[];
  syncStatus: SyncStatus;
}

export function createEmptyWorkingSet(profile: Profile): WorkingSet {
  return {
    cursor: "",
    serverTime: new Date(0).toISOString(),
    clockOffsetMs: 0,
    profile,
    sites: [],
    templates: [],
    assignments: [],
    runs: [],
    issues: [],
    previousFailures: [],
    trainingReads: [],
    notifications: [],
  };
}

/** Returns `state` with `changes` applied. Untouched tables and runs keep their identity. */
export function applyChanges(
  state: WorkspaceState,
  { save = {}, remove = {} }: RecordChanges
): WorkspaceState {
  return {
    ...state,
    runs: updateTable(state.runs, save.runs, remove.runs),
    answers: updateAnswers(state.answers, save.answers, remove.answers),
    photos: updateTable(state.photos, save.photos, remove.photos),
    actions: updateTable(state.actions, save.actions, remove.actions),
  };
}

function updateTable<Row extends { id: string }>(
  table: ById<Row>,
  saved: Row[] = [],
  removed: Row[] = []
): ById<Row> {
  if (saved.length === 0 && removed.length === 0) return table;
  const nextTable = { ...table };
  for (const row of saved) nextTable[row.id] = row;
  for (const row of removed) delete nextTable[row.id];
  return nextTable;
}

function updateAnswers(
  answers: WorkspaceState["answers"],
  saved: LocalAnswer[] = [],
  removed: LocalAnswer[] = []
): WorkspaceState["answers"] {
  let nextAnswers = answers;
  for (const runId of new Set([...saved, ...removed].map((answer) => answer.runId))) {
    const isOfRun = (answer: LocalAnswer): boolean => answer.runId === runId;
    const runAnswers = updateTable(
      answers[runId] ?? {},
      saved.filter(isOfRun),
      removed.filter(isOfRun)
    );
    nextAnswers = { ...nextAnswers, [runId]: runAnswers };
  }
  return nextAnswers;
}

export function listRunAnswers(
  state: Pick<WorkspaceState, "answers">,
  runId: string
): LocalAnswer[] {
  return Object.values(state.answers[runId] ?? {});
}

export function listOwnerPhotos(
  state: Pick<WorkspaceState, "photos">,
  ownerId: string
): LocalPhoto[] {
  return Object.values(state.photos).filter((photo) => photo.ownerId === ownerId);
}
