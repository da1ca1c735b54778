import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import {
  type CorrectionInput,
  createCorrection,
  getProblem,
  getRunVerification,
  type RunVerification,
  type TemplateVersion,
} from "@/api";
import { useApiClient, useWorkspace, useWorkspaceState } from "@/domains/session";
import { downloadRun, loadRun } from "@/sync";

const PROGRESS_POLL_INTERVAL_MS = 15_000;
/** The server reads every photo of the run. */
const VERIFICATION_TIMEOUT_MS = 120_000;

/** Loads the run into the workspace store, from the phone if it is there. */
export function useReportTemplate(runId: string): UseQueryResult<TemplateVersion> {
  const workspace = useWorkspace();
  return useQuery({
    queryKey: ["reportTemplate", runId],
    queryFn: () => loadRun(workspace, runId),
    persister: undefined,
  });
}

/** Refreshes the store's copy of the run, and keeps doing so while the run is under way. */
export function useRunRefresh(runId: string, isEnabled: boolean): UseQueryResult<number> {
  const workspace = useWorkspace();
  const isSubmissionPending = useWorkspaceState(({ runs }) => runs[runId]?.pending);
  const completedAt = useWorkspaceState(({ serverRuns }) => serverRuns[runId]?.summary.completedAt);
  return useQuery({
    queryKey: ["runRevision", runId],
    queryFn: async () => (await downloadRun(workspace, runId)).summary.revision,
    enabled: isEnabled && !isSubmissionPending,
    // A member who has left the site gets 403, and keeps seeing the phone's own records.
    refetchInterval: ({ state }) =>
      completedAt || getProblem(state.error)?.status === 403 ? false : PROGRESS_POLL_INTERVAL_MS,
  });
}

/** Has the server check each revision of a completed run against the audit log. */
export function useRunVerification(runId: string): UseQueryResult<RunVerification> {
  const client = useApiClient();
  const summary = useWorkspaceState(({ serverRuns }) => serverRuns[runId]?.summary);
  return useQuery({
    queryKey: ["runVerification", runId, summary?.revision],
    queryFn: async ({ signal }) => {
      const options = { client, signal, timeout: VERIFICATION_TIMEOUT_MS };
      return (await getRunVerification({ ...options, path: { id: runId } })).data;
    },
    enabled: summary?.completedAt !== undefined,
    persister: undefined,
  });
}

export function useCreateCorrection(
  runId: string
): UseMutationResult<unknown, Error, CorrectionInput> {
  const client = useApiClient();
  return useMutation({
    mutationFn: (body) => createCorrection({ client, path: { id: runId }, body }),
  });
}
