import { isConnectionError, isRefusal, pullWorkingSet } from "@/api";

import {
  downloadRun,
  getCachedRevision,
  listCachedDocuments,
  loadTemplateVersion,
} from "./serverCache";
import { listRunAnswers, type WorkspaceState } from "./state";
import type { Workspace } from "./workspace";

/** A smaller change of the measured offset is network delay, and not worth a write. */
const CLOCK_OFFSET_TOLERANCE_MS = 2000;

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
export async function downloadMissingDocuments(workspace: Workspace): Promise<void> {
  const state = workspace.store.getState();
  const cachedVersions = await listCachedDocuments(workspace, "templateVersions");
  const downloads = [
    ...[...listNeededVersionIds(state)]
      .filter((versionId) => !cachedVersions.has(versionId))
      .map((versionId) => () => loadTemplateVersion(workspace, versionId)),
    ...(await listOutdatedRunIds(workspace, state)).map(
      (runId) => () => downloadRun(workspace, runId)
    ),
  ];

  // One failing document must not keep the others from the phone.
  const errors: unknown[] = [];
  for (const downloadDocument of downloads) {
    try {
      await downloadDocument();
    } catch (error) {
      if (isConnectionError(error)) throw error;
      // A refusal means that the member has lost access. Their local records stay as they are.
      if (!isRefusal(error)) errors.push(error);
    }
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

async function listOutdatedRunIds(workspace: Workspace, state: WorkspaceState): Promise<string[]> {
  const hasAcknowledgedAnswer = (runId: string): boolean =>
    listRunAnswers(state, runId).some((answer) => !answer.pending);
  const runIds = new Set(Object.keys(state.runs).filter(hasAcknowledgedAnswer));
  for (const { id, revision } of state.workingSet.runs) {
    if ((await getCachedRevision(workspace, id)) !== revision) runIds.add(id);
  }
  return [...runIds];
}
