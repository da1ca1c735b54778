import { useMemo } from "react";

import type { TrainingItem } from "@/api";
import { useWorkspace, useWorkspaceState } from "@/domains/session";
import { saveAction } from "@/sync";

import { collectReadTimes } from "../trainingItems";

interface TrainingReads {
  /** By training item ID. */
  readTimes: Map<string, string>;
  /** Saves the reads on the phone. Rejects if storage fails. */
  markRead: (templateId: string, items: TrainingItem[]) => Promise<void>;
}

export function useTrainingReads(): TrainingReads {
  const workspace = useWorkspace();
  const syncedReads = useWorkspaceState((state) => state.workingSet.trainingReads);
  const actions = useWorkspaceState((state) => state.actions);
  return {
    readTimes: useMemo(() => collectReadTimes(syncedReads, actions), [syncedReads, actions]),
    markRead: async (templateId, items) => {
      for (const { id: trainingItemId } of items) {
        await saveAction(workspace, ({ createdAt }) => ({
          trainingRead: { templateId, trainingItemId, readAt: createdAt },
        }));
      }
    },
  };
}
