import {
  getProblem,
  getRun,
  getTemplateVersion,
  type Run,
  type RunSummary,
  type TemplateVersion,
  zRun,
  zTemplateVersion,
} from "@/api";

import { listLostRecords } from "./lostRecords";
import type { RecordChanges } from "./records";
import { findRunHeader } from "./runView";
import { listRunAnswers, type WorkspaceState } from "./state";
import { commitChanges, loadRunAnswers, type Workspace, writeRecords } from "./workspace";

export type CacheDirectory = "templateVersions" | "runs" | "runProgress" | "issueDrafts";

/** Returns the published version from the phone, downloading it first if it is missing. */
export async function loadTemplateVersion(
  workspace: Workspace,
  versionId: string
): Promise<TemplateVersion> {
  const name = `templateVersions/${versionId}`;
  const cachedVersion = await workspace.documents.readDocument(name, zTemplateVersion);
  if (cachedVersion) return cachedVersion;
  const { data } = await getTemplateVersion({
    client: workspace.connection.client,
    path: { id: versionId },
  });
  await workspace.documents.writeDocument(name, data);
  return data;
}

/**
 * Puts all that `buildRunView` needs into the store, and returns the run's template version. It
 * calls the server only for what the phone lacks.
 */
export async function loadRun(workspace: Workspace, runId: string): Promise<TemplateVersion> {
  await Promise.all([loadRunAnswers(workspace, runId), loadCachedRun(workspace, runId)]);
  const state = workspace.store.getState();
  const { assignments, runs } = state.workingSet;
  const isCompletedElsewhere =
    [...assignments, ...runs].some(({ id, completedAt }) => id === runId && completedAt) &&
    !state.runs[runId] &&
    !state.serverRuns[runId]?.summary.completedAt;
  const localHeader = isCompletedElsewhere ? undefined : findRunHeader(state, runId);
  if (localHeader) workspace.openedRunHeaders.set(runId, localHeader);
  const header = localHeader ?? (await downloadRun(workspace, runId)).summary;
  return loadTemplateVersion(workspace, header.templateVersionId);
}

export function loadCachedRun(workspace: Workspace, runId: string): Promise<void> {
  return workspace.enqueueTask(async () => {
    if (workspace.store.getState().serverRuns[runId]) return;
    const run = await workspace.documents.readDocument(`runs/${runId}`, zRun);
    if (run)
      workspace.store.setState(({ serverRuns }) => ({
        serverRuns: { ...serverRuns, [runId]: run },
      }));
  });
}

/**
 * Replaces the phone's copy of the run, and deletes the local answers that the copy reflects. Work
 * that the server has lost since it acknowledged it is queued again.
 */
export async function downloadRun(workspace: Workspace, runId: string): Promise<Run> {
  const { store, cachedSummaries } = workspace;
  const initialRevision = (await findCachedSummary(workspace, runId))?.revision;
  if (store.getState().runs[runId])
    await Promise.all([loadRunAnswers(workspace, runId), loadCachedRun(workspace, runId)]);
  const stateAtRequest = store.getState();
  const requeueLostRecords = (serverRun: Run | undefined): RecordChanges => ({
    save: listLostRecords({ runId, serverRun, stateAtRequest, state: store.getState() }),
  });
  const request = getRun({ client: workspace.connection.client, path: { id: runId } });
  const { data: run } = await request.catch(async (error: unknown) => {
    if (getProblem(error)?.status === 404)
      await writeRecords(workspace, () => requeueLostRecords(undefined));
    throw error;
  });

  await workspace.enqueueTask(async () => {
    // An overlapping download may have stored a newer copy.
    if (cachedSummaries.get(runId)?.revision !== initialRevision) return;
    // This comes before the phone's copy is replaced, which may be the only one of a lost answer.
    await commitChanges(workspace, requeueLostRecords(run));
    // A pending submission must carry the answers that the user saw when submitting.
    if (store.getState().runs[runId]?.pending) return;
    await workspace.documents.writeDocument(`runs/${runId}`, run);
    cachedSummaries.set(runId, run.summary);
    store.setState(({ serverRuns }) => ({ serverRuns: { ...serverRuns, [runId]: run } }));
    await commitChanges(workspace, reconcileRecords(store.getState(), stateAtRequest, run));
  });
  return run;
}

function reconcileRecords(
  state: WorkspaceState,
  stateAtRequest: WorkspaceState,
  { summary }: Run
): RecordChanges {
  const reflectedAnswers = listRunAnswers(state, summary.id).filter(
    (answer) => !answer.pending && answer === stateAtRequest.answers[summary.id]?.[answer.id]
  );
  // A run that another phone completed is no longer this phone's unfinished work.
  const localRun = state.runs[summary.id];
  const isCompletedElsewhere = localRun && !localRun.submission && summary.completedAt;
  return {
    save: { runs: isCompletedElsewhere ? [{ ...localRun, discarded: true }] : [] },
    remove: { answers: reflectedAnswers },
  };
}

/** Returns undefined when the phone has no copy of the run. */
export async function findCachedSummary(
  workspace: Workspace,
  runId: string
): Promise<RunSummary | undefined> {
  const { cachedSummaries, documents } = workspace;
  if (!cachedSummaries.has(runId)) {
    const run = await documents.readDocument(`runs/${runId}`, zRun.pick({ summary: true }));
    if (!cachedSummaries.has(runId)) cachedSummaries.set(runId, run?.summary);
  }
  return cachedSummaries.get(runId);
}

/** Returns the modification time of each document in `directory`, by ID. */
export async function listCachedDocuments(
  workspace: Workspace,
  directory: CacheDirectory
): Promise<Map<string, number>> {
  const files = await workspace.files.listFiles(`${workspace.memberId}/${directory}`);
  return new Map(files.map(({ name, modifiedAtMs }) => [name.replace(".json", ""), modifiedAtMs]));
}
