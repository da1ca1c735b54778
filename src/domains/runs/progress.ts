import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { z } from "zod";
import { shallow } from "zustand/shallow";

import { zRunSummary } from "@/api";
import { useWorkspace } from "@/domains/session";
import type { Workspace } from "@/sync";

import type { ChecklistController } from "./checklistController";
import type { ChecklistState } from "./checklistState";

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

/** Stores the progress of the run whenever it changes. */
export function useProgressRecorder(runId: string, { store }: ChecklistController): void {
  const { documents } = useWorkspace();
  const queryClient = useQueryClient();
  useEffect(() => {
    let storedProgress: RunProgress | undefined;

    function recordProgress(state: ChecklistState): void {
      const progress = buildProgress(state);
      if (shallow(progress, storedProgress)) return;
      storedProgress = progress;
      // The document holds no answer, so a failed write is only repeated at the next change.
      documents.writeDocument(getDocumentName(runId), progress).catch(() => {
        storedProgress = undefined;
      });
    }

    const unsubscribe = store.subscribe(recordProgress);
    return () => {
      unsubscribe();
      // Updating the query any earlier would render Home's card under the checklist on every tap.
      queryClient.setQueryData(["runProgress", runId], buildProgress(store.getState()));
    };
  }, [runId, store, documents, queryClient]);
}

function buildProgress({ current, evaluation }: ChecklistState): RunProgress {
  const { steps, answeredCount, scoreTenths, verdict } = evaluation;
  return { stepId: current.step.id, stepCount: steps.length, answeredCount, scoreTenths, verdict };
}
