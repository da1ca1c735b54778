import { View } from "@tamagui/core";
import { XStack, YStack } from "@tamagui/stacks";
import { type ReactNode, useState } from "react";

import type { TrainingItem } from "@/api";
import { Banner, Button, ConfirmSheet, IconButton, Text } from "@/components";
import { createId } from "@/utils/ids";

import { ATTACHMENT_TYPES } from "../attachmentTypes";
import { useTrainingUpload } from "../hooks/useTrainingUpload";
import { getItemAppearance, MAX_TRAINING_ITEM_COUNT } from "../trainingItems";
import { TrainingItemEditor } from "./TrainingItemEditor";
import { TransferProgress } from "./TransferProgress";

interface TrainingEditorProps {
  value: TrainingItem[];
  onChange: (items: TrainingItem[]) => void;
}

/** Edits the training of one step. Unmounting it cancels a running upload. */
export function TrainingEditor({ value: items, onChange }: TrainingEditorProps): ReactNode {
  const upload = useTrainingUpload((item) => onChange([...items, item]));
  const [newItemId, setNewItemId] = useState<string>();
  const [itemToRemove, setItemToRemove] = useState<TrainingItem>();
  const isFull = items.length + (upload.progress ? 1 : 0) >= MAX_TRAINING_ITEM_COUNT;

  function addBlankItem(kind: "text" | "link"): void {
    const id = createId();
    setNewItemId(id);
    onChange([...items, { id, kind }]);
  }

  function removeItem(itemId: string): void {
    setItemToRemove(undefined);
    onChange(items.filter(({ id }) => id !== itemId));
  }

  function moveItem(item: TrainingItem, index: number): void {
    const otherItems = items.filter(({ id }) => id !== item.id);
    onChange([...otherItems.slice(0, index), item, ...otherItems.slice(index)]);
  }

  const buttonProps = { variant: "secondary", isCompact: true, flex: 1 } as const;
  return (
    <YStack gap="md">
      {items.map((item, index) => (
        <TrainingItemEditor
          key={item.id}
          item={item}
          isNew={item.id === newItemId}
          onChange={(changedItem) =>
            onChange(items.map((other) => (other.id === item.id ? changedItem : other)))
          }
          onMoveUp={index > 0 ? () => moveItem(item, index - 1) : undefined}
          onRemove={() =>
            item.body || item.mediaUrl ? setItemToRemove(item) : removeItem(item.id)
          }
        />
      ))}
      {upload.progress && (
        <XStack
          alignItems="center"
          paddingLeft="md"
          paddingVertical="sm"
          borderRadius="button"
          borderWidth={1}
          borderColor="border"
        >
          <View flex={1}>
            <TransferProgress
              label={`Uploading ${upload.progress.fileName}`}
              fraction={upload.progress.fraction}
            />
          </View>
          <IconButton
            icon="close"
            label="Cancel upload"
            color="secondary"
            onPress={upload.cancelUpload}
          />
        </XStack>
      )}
      <Banner tone="danger" message={upload.errorMessage} />
      {isFull ? (
        <Text
          variant="small"
          color="secondary"
        >{`A step holds at most ${MAX_TRAINING_ITEM_COUNT} training items.`}</Text>
      ) : (
        <XStack flexWrap="wrap" gap="sm">
          <Button
            {...buttonProps}
            label="Add text"
            icon="reader-outline"
            onPress={() => addBlankItem("text")}
          />
          {ATTACHMENT_TYPES.map((type) => (
            <Button
              {...buttonProps}
              key={type.noun}
              label={`Add ${type.noun}`}
              icon={type.icon}
              isDisabled={upload.progress !== undefined}
              onPress={() => upload.attachFile(type)}
            />
          ))}
          <Button
            {...buttonProps}
            label="Add link"
            icon="link-outline"
            onPress={() => addBlankItem("link")}
          />
        </XStack>
      )}
      {itemToRemove && (
        <ConfirmSheet
          isOpen
          title={`Remove this ${getItemAppearance(itemToRemove).label.toLowerCase()}?`}
          message="It stays in the versions that are already published."
          confirmLabel="Remove"
          isDestructive
          onConfirm={() => removeItem(itemToRemove.id)}
          onClose={() => setItemToRemove(undefined)}
        />
      )}
    </YStack>
  );
}
