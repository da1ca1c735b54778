import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useDebouncedCallback } from "use-debounce";
import { z } from "zod";
import { shallow } from "zustand/shallow";

import { zRunSummary } from "@/api";
import { useWorkspace } from "@/domains/session";
import type { Workspace } from "@/sync";

import type { ChecklistController } from "./checklistController";
import type { ChecklistState } from "./checklistState";

const WRITE_DELAY_MS = 300;

const progressSchema = zRunSummary
  .pick({ stepCount: true, answeredCount: true, scoreTenths: true, verdict: true })
  .extend({ stepId: z.string() });

/** Where a run stood when this phone last showed it. Home reads this instead of the answers. */
export type RunProgress = z.infer<typeof progressSchema>;

function getDocumentName(runId: string): string {
  return `runProgress/${runId}`;
}

export function readProgress(
  workspace: Workspace,
  runId: string
): Promise<RunProgress | undefined> {
  return workspace.documents.readDocument(getDocumentName(runId), progressSchema);
}

export function useRunProgress(runId: string, isEnabled: boolean): RunProgress | undefined {
  const workspace = useWorkspace();
  const { data } = useQuery({
    queryKey: ["runProgress", runId],
    queryFn: async () => (await readProgress(workspace, runId)) ?? null,
    enabled: isEnabled,
    persister: undefined,
    staleTime: "static",
  });
  return (isEnabled && data) || undefined;
}

/**
 * Stores the progress of the run: at once when another step opens, and otherwise after a delay,
 * so that the write does not hold up the frame that shows an answer as chosen.
 */
export function useProgressRecorder(runId: string, { store }: ChecklistController): void {
  const { documents } = useWorkspace();
  const queryClient = useQueryClient();
  const scheduleWrite = useDebouncedCallback((progress: RunProgress) => {
    // The document holds no answer, and the next change replaces a write that failed.
    documents.writeDocument(getDocumentName(runId), progress).catch(() => undefined);
  }, WRITE_DELAY_MS);

  useEffect(() => {
    const unsubscribe = store.subscribe((state, previousState) => {
      const progress = buildProgress(state);
      const previousProgress = buildProgress(previousState);
      if (!shallow(progress, previousProgress)) scheduleWrite(progress);
      if (progress.stepId !== previousProgress.stepId) scheduleWrite.flush();
    });
    return () => {
      unsubscribe();
      scheduleWrite.flush();
      // Updating the query any earlier would render Home's card under the checklist on every tap.
      queryClient.setQueryData(["runProgress", runId], buildProgress(store.getState()));
    };
  }, [runId, store, scheduleWrite, queryClient]);
}

function buildProgress({ current, evaluation }: ChecklistState): RunProgress {
  const { steps, answeredCount, scoreTenths, verdict } = evaluation;
  return { stepId: current.step.id, stepCount: steps.length, answeredCount, scoreTenths, verdict };
}
