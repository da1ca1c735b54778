import { isConnectionError, pullWorkingSet, type RunSummary } from "@/api";

import { getElapsedMs, getServerTimeMs } from "./clock";
import type { LocalRun } from "./records";
import { ignoreRefusal } from "./requestErrors";
import {
  downloadRun,
  findCachedSummary,
  listCachedDocuments,
  loadTemplateVersion,
} from "./serverCache";
import { listRunAnswers, type WorkspaceState } from "./state";
import type { Workspace } from "./workspace";

/** A smaller change of the measured offset is network delay, and not worth a write. */
const CLOCK_OFFSET_TOLERANCE_MS = 2000;
/** A run under way with more answers is not downloaded after every push. */
const LARGE_RUN_ANSWER_COUNT = 50;
const LARGE_RUN_DOWNLOAD_INTERVAL_MS = 60_000;
/** How long the server keeps a completed run in its performer's working set. */
const RECENT_RUN_AGE_MS = 7 * 24 * 60 * 60_000;
const UNLISTED_RUN_CHECK_INTERVAL_MS = 60 * 60_000;
/** A server that was restored from a backup reuses revision numbers for different content. */
const REVISION_FIELDS = ["revision", "startedAt", "answeredCount", "digest"] as const;

export async function pullChanges(workspace: Workspace): Promise<void> {
  const previous = workspace.store.getState().workingSet;
  const { data } = await pullWorkingSet({
    client: workspace.connection.client,
    query: { since: previous.cursor || undefined },
  });
  // Measuring at arrival makes the estimate lag the server, so edits are never in its future.
  const clockOffsetMs = Date.parse(data.serverTime) - workspace.getDeviceTimeMs();
  const workingSet = { ...previous, ...data, clockOffsetMs };
  const hasOffsetMoved =
    Math.abs(clockOffsetMs - previous.clockOffsetMs) > CLOCK_OFFSET_TOLERANCE_MS;
  if (data.cursor !== previous.cursor || hasOffsetMoved) {
    await workspace.documents.writeDocument("workingSet", workingSet);
  }
  workspace.store.setState((state) => ({
    workingSet,
    areDocumentsDownloaded: state.areDocumentsDownloaded && data.cursor === previous.cursor,
  }));
}

/** Downloads the template versions and run revisions that the phone needs and lacks. */
export async function downloadMissingDocuments(
  workspace: Workspace,
  pushRecords: () => Promise<void>
): Promise<void> {
  const state = workspace.store.getState();
  const cachedVersions = await listCachedDocuments(workspace, "templateVersions");
  // A refusal means that the member has lost access. Their local records stay as they are.
  const downloads = [
    ...[...listNeededVersionIds(state)]
      .filter((versionId) => !cachedVersions.has(versionId))
      .map((versionId) => () => loadTemplateVersion(workspace, versionId).catch(ignoreRefusal)),
    ...(await listOutdatedRunIds(workspace, state)).map(
      (runId) => () => refreshRun(workspace, runId, pushRecords)
    ),
  ];

  // One failing document must not keep the others from the phone.
  const errors: unknown[] = [];
  for (const downloadDocument of downloads) {
    try {
      await downloadDocument();
    } catch (error) {
      if (isConnectionError(error)) throw error;
      errors.push(error);
    }
    await pushRecords();
  }
  if (errors.length > 0) throw errors[0];
  workspace.store.setState({ areDocumentsDownloaded: true });
}

export function listNeededVersionIds({ workingSet, runs }: WorkspaceState): Set<string> {
  const sources = [...workingSet.assignments, ...workingSet.runs, ...Object.values(runs)];
  return new Set([
    ...sources.map((source) => source.templateVersionId),
    ...workingSet.templates.map((template) => template.versionId),
  ]);
}

async function refreshRun(
  workspace: Workspace,
  runId: string,
  pushRecords: () => Promise<void>
): Promise<void> {
  await downloadRun(workspace, runId).catch(ignoreRefusal);
  // A requeued edit hides the server's answer, to which it may lose, until the next download.
  if (listRunAnswers(workspace.store.getState(), runId).some((answer) => answer.wasRequeued)) {
    await pushRecords();
    await downloadRun(workspace, runId).catch(ignoreRefusal);
  }
  workspace.runRequestTimesMs.set(runId, workspace.getDeviceTimeMs());
}

async function listOutdatedRunIds(workspace: Workspace, state: WorkspaceState): Promise<string[]> {
  const summaries = new Map(state.workingSet.runs.map((summary) => [summary.id, summary]));
  const runIds: string[] = [];
  for (const summary of summaries.values()) {
    if (await shouldDownloadListedRun(workspace, summary)) runIds.push(summary.id);
  }
  for (const run of Object.values(state.runs)) {
    if (!summaries.has(run.id) && (await shouldCheckUnlistedRun(workspace, run)))
      runIds.push(run.id);
  }
  // `downloadRun` keeps the phone's copy while a submission is pending.
  return runIds.filter((runId) => !state.runs[runId]?.pending);
}

async function shouldDownloadListedRun(
  workspace: Workspace,
  summary: RunSummary
): Promise<boolean> {
  const { id, completedAt, answeredCount } = summary;
  const isLargeAndUnderWay = !completedAt && answeredCount > LARGE_RUN_ANSWER_COUNT;
  if (isLargeAndUnderWay && wasRequestedWithin(workspace, id, LARGE_RUN_DOWNLOAD_INTERVAL_MS))
    return false;
  if (hasAcknowledgedAnswer(workspace, id)) return true;
  const cachedSummary = await findCachedSummary(workspace, id);
  return REVISION_FIELDS.some((field) => cachedSummary?.[field] !== summary[field]);
}

/** Reports whether the server should have a run that its working set lacks, and may have lost it. */
async function shouldCheckUnlistedRun(workspace: Workspace, run: LocalRun): Promise<boolean> {
  const { id, siteId, submission } = run;
  const isReadable = workspace.store.getState().workingSet.sites.some((site) => site.id === siteId);
  const cutoffMs = getServerTimeMs(workspace) - RECENT_RUN_AGE_MS;
  if (!isReadable || (submission && Date.parse(submission.completedAt) < cutoffMs)) return false;
  if (hasAcknowledgedAnswer(workspace, id)) return true;
  if (wasRequestedWithin(workspace, id, UNLISTED_RUN_CHECK_INTERVAL_MS)) return false;
  return (await findCachedSummary(workspace, id)) !== undefined;
}

function hasAcknowledgedAnswer({ store }: Workspace, runId: string): boolean {
  return listRunAnswers(store.getState(), runId).some((answer) => !answer.pending);
}

function wasRequestedWithin(workspace: Workspace, runId: string, intervalMs: number): boolean {
  return getElapsedMs(workspace, workspace.runRequestTimesMs.get(runId) ?? 0) < intervalMs;
}
