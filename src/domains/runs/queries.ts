import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { TemplateContent } from "@/api";
import { useSyncLoop, useWorkspace } from "@/domains/session";
import { buildRunView, loadRun, type RunHeader } from "@/sync";

import { readProgress } from "./progress";

export interface LoadedRun {
  header: RunHeader;
  content: TemplateContent;
  /** The step that this phone showed last. */
  lastStepId: string | undefined;
}

/** Loads a run from the phone. If `isKnown` is false it syncs first, as a link can precede a pull. */
export function useLoadedRun(runId: string, isKnown: boolean): UseQueryResult<LoadedRun> {
  const workspace = useWorkspace();
  const syncLoop = useSyncLoop();
  return useQuery({
    queryKey: ["loadedRun", runId, isKnown],
    queryFn: async () => {
      if (!isKnown) await syncLoop.requestSync();
      const [{ content }, progress] = await Promise.all([
        loadRun(workspace, runId),
        readProgress(workspace, runId),
      ]);
      const view = buildRunView(workspace.store.getState(), runId);
      if (!view) throw new Error(`runId ${runId} names no known run or assignment`);
      return { header: view.header, content, lastStepId: progress?.stepId };
    },
    persister: undefined,
    staleTime: "static",
    gcTime: 0,
  });
}
