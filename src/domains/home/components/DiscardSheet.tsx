import { type ReactNode, useState } from "react";

import { ConfirmSheet } from "@/components";
import type { WorkItem } from "@/domains/assignments";
import { useSyncLoop, useWorkspace, useWorkspaceState } from "@/domains/session";
import { discardRun, findQueueEntry, type WorkspaceState } from "@/sync";

interface DiscardSheetProps {
  item: WorkItem;
  onClose: () => void;
}

/** Takes an unfinished run off Home, once its answers have reached the server. */
export function DiscardSheet({ item, onClose }: DiscardSheetProps): ReactNode {
  const workspace = useWorkspace();
  const syncLoop = useSyncLoop();
  const isWaiting = useWorkspaceState((state) => isWaitingToSync(state, item.id));
  const [failedAction, setFailedAction] = useState<"sync" | "discard">();

  async function syncAnswers(): Promise<void> {
    setFailedAction((await syncLoop.syncNow()) ? undefined : "sync");
  }

  if (isWaiting) {
    return (
      <ConfirmSheet
        isOpen
        title="Sync before discarding"
        message="Some of these answers are only on this phone. You can discard the checklist once they have been sent."
        confirmLabel="Sync now"
        errorMessage={
          failedAction === "sync"
            ? "Couldn't sync. Check your connection and try again."
            : undefined
        }
        onConfirm={syncAnswers}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmSheet
      isOpen
      title={`Discard ${item.templateName}?`}
      message="It leaves your list without being submitted. The answers given so far, and any issues they raised, are kept."
      cancelLabel="Keep it"
      confirmLabel="Discard"
      isDestructive
      errorMessage={failedAction === "discard" ? "Couldn't discard it. Try again." : undefined}
      onConfirm={() =>
        discardRun(workspace, item.id).then(onClose, () => setFailedAction("discard"))
      }
      onClose={onClose}
    />
  );
}

/** A rejected run is not waiting: the sync screen keeps it, with its reason. */
function isWaitingToSync(state: WorkspaceState, runId: string): boolean {
  const entry = findQueueEntry(state, runId);
  return entry !== undefined && !entry.rejectionCode;
}
