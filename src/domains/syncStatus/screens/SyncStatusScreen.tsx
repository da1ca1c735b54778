import { type ReactNode, useState } from "react";

import {
  Button,
  ConfirmSheet,
  EmptyState,
  List,
  ListCard,
  Screen,
  SectionLabel,
  showStorageError,
} from "@/components";
import { useSyncLoop, useWorkspace, useWorkspaceState } from "@/domains/session";
import { clearAllRejections, deleteRejectedWork, listQueueEntries } from "@/sync";

import { QueueEntryCard } from "../components/QueueEntryCard";
import { SyncSummary } from "../components/SyncSummary";
import { describeDeletion, describeQueueEntry } from "../describeQueueEntry";

export function SyncStatusScreen(): ReactNode {
  const workspace = useWorkspace();
  const syncLoop = useSyncLoop();
  const state = useWorkspaceState((current) => current);
  const entries = listQueueEntries(state);
  const [entryIdToDelete, setEntryIdToDelete] = useState<string>();
  const entryToDelete = entries.find(
    ({ id, rejectionCode }) => id === entryIdToDelete && rejectionCode
  );

  async function syncEverything(): Promise<void> {
    await clearAllRejections(workspace).catch(showStorageError);
    await syncLoop.syncNow();
  }

  async function deleteEntry(id: string): Promise<void> {
    await deleteRejectedWork(workspace, id).catch(showStorageError);
    setEntryIdToDelete(undefined);
  }

  return (
    <Screen
      title="Sync status"
      footer={<Button label="Sync now" icon="sync" flex={1} onPress={syncEverything} />}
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
          state.unreadableKeys.length === 0 && (
            <EmptyState
              icon="cloud-done-outline"
              tone="success"
              title="Nothing is waiting"
              message="All the work from this phone is on the server."
            />
          )
        }
        onRefresh={syncEverything}
      />
      {entryToDelete && (
        <ConfirmSheet
          {...describeDeletion(entryToDelete)}
          isOpen
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => deleteEntry(entryToDelete.id)}
          onClose={() => setEntryIdToDelete(undefined)}
        >
          <ListCard {...describeQueueEntry(entryToDelete)} tone="danger" />
        </ConfirmSheet>
      )}
    </Screen>
  );
}
