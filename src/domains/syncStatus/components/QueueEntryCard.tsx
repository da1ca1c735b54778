import { XStack } from "@tamagui/stacks";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Banner, Button, Chip, ListCard, showStorageError } from "@/components";
import { useWorkspace } from "@/domains/session";
import { type QueueEntry, reopenRejectedRun, retryQueueEntry } from "@/sync";

import {
  describeQueueEntry,
  describeRejection,
  hasOnlyRejectedPhotos,
} from "../describeQueueEntry";

interface QueueEntryCardProps {
  entry: QueueEntry;
  onDelete: () => void;
}

export function QueueEntryCard({ entry, onDelete }: QueueEntryCardProps): ReactNode {
  const workspace = useWorkspace();
  const description = describeQueueEntry(entry);
  if (!entry.rejectionCode) {
    return (
      <ListCard
        {...description}
        tone="warning"
        trailing={<Chip label="Waiting" tone="warning" icon="time" />}
      />
    );
  }

  const { run, rejectedPhotos } = entry;
  // Until the run is submitted, a bad photo is deleted and retaken at its step.
  const canRetakePhoto = hasOnlyRejectedPhotos(entry) && run && !run.submission && !run.discarded;

  async function openRun(): Promise<void> {
    await reopenRejectedRun(workspace, entry.id);
    const query = canRetakePhoto ? `?stepId=${rejectedPhotos[0]?.input.stepId}` : "";
    router.navigate(`/runs/${entry.id}${query}`);
  }

  return (
    <ListCard
      {...description}
      tone="danger"
      trailing={<Chip label="Not sent" tone="danger" icon="alert-circle" />}
    >
      <Banner tone="danger" message={describeRejection(entry.rejectionCode)} />
      {(run?.rejectionCode || canRetakePhoto) && (
        <Button
          label="Open checklist"
          variant="secondary"
          isCompact
          onPress={() => openRun().catch(showStorageError)}
        />
      )}
      <XStack gap="sm">
        {!canRetakePhoto && (
          <Button
            label="Delete"
            variant="secondary"
            icon="trash-outline"
            isCompact
            flex={1}
            onPress={onDelete}
          />
        )}
        <Button
          label="Retry"
          variant="secondary"
          icon="refresh"
          isCompact
          flex={1}
          onPress={() => retryQueueEntry(workspace, entry.id).catch(showStorageError)}
        />
      </XStack>
    </ListCard>
  );
}
