import { useState, type ReactNode } from "react";

import { Button, ConfirmSheet, EmptyState, List, Screen, SectionLabel } from "@/components";
import { useSyncLoop, useWorkspace, useWorkspaceState } from "@/domains/session";
import { deleteRejectedAction, listQueueEntries } from "@/sync";

import { QueueEntryCard, showStorageError } from "../components/QueueEntryCard";
import { SyncSummary } from "../components/SyncSummary";

export function SyncStatusScreen(): ReactNode {
  const workspace = useWorkspace();
  const syncLoop = useSyncLoop();
  const entries = listQueueEntries(useWorkspaceState((state) => state));
  const [entryIdToDelete, setEntryIdToDelete] = useState<string>();

  async function deleteEntry(): Promise<void> {
    if (entryIdToDelete)
      await deleteRejectedAction(workspace, entryIdToDelete).catch(showStorageError);
    setEntryIdToDelete(undefined);
  }

  return (
    <Screen
      title="Sync status"
      footer={<Button label="Sync now" icon="sync" flex={1} onPress={() => syncLoop.syncNow()} />}
    >
      <List
        items={[
          ...entries.filter((entry) => entry.rejectionCode),
          ...entries.filter((entry) => !entry.rejectionCode),
        ]}
        getKey={(entry) => entry.id}
        renderItem={(entry) => (
          <QueueEntryCard entry={entry} onDelete={() => setEntryIdToDelete(entry.id)} />
        )}
        header={
          <>
            <SyncSummary />
            {entries.length > 0 && <SectionLabel>On this phone only</SectionLabel>}
          </>
        }
        empty={
          <EmptyState
            icon="cloud-done-outline"
            tone="success"
            title="Nothing is waiting"
            message="All the work from this phone is on the server."
          />
        }
        onRefresh={() => syncLoop.syncNow()}
      />
      <ConfirmSheet
        isOpen={entryIdToDelete !== undefined}
        title="Delete this from your phone?"
        message="It never reached the server, so it will be gone for good."
        confirmLabel="Delete"
        isDestructive
        onConfirm={deleteEntry}
        onClose={() => setEntryIdToDelete(undefined)}
      />
    </Screen>
  );
}
