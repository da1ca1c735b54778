import { XStack, YStack } from "@tamagui/stacks";
import { type ReactNode, useState } from "react";

import { type TrainingItem, zTrainingItem } from "@/api";
import { Icon, IconButton, Text, TextField } from "@/components";

import {
  getItemAppearance,
  getWebHost,
  isUploadedFile,
  normaliseWebAddress,
} from "../trainingItems";
import { TrainingMedia } from "./TrainingMedia";

const MAX_BODY_LENGTH = zTrainingItem.shape.body.unwrap().maxLength ?? undefined;
const MAX_ADDRESS_LENGTH = zTrainingItem.shape.mediaUrl.unwrap().maxLength ?? undefined;

const BODY_LABELS: Record<TrainingItem["kind"], string> = {
  text: "Training text",
  image: "Caption (optional)",
  video: "Caption (optional)",
  link: "Title (optional)",
};

interface TrainingItemEditorProps {
  item: TrainingItem;
  /** The user has just added it, so its first field takes the focus. */
  isNew: boolean;
  onChange: (item: TrainingItem) => void;
  onMoveUp: (() => void) | undefined;
  onRemove: () => void;
}

export function TrainingItemEditor(props: TrainingItemEditorProps): ReactNode {
  const { item, isNew, onChange, onMoveUp, onRemove } = props;
  const { label, icon } = getItemAppearance(item);
  const noun = label.toLowerCase();
  const isText = item.kind === "text";
  const isWebLink = item.kind === "link" && !isUploadedFile(item.mediaUrl);
  return (
    <YStack
      role="group"
      aria-label={label}
      borderRadius="button"
      borderWidth={1}
      borderColor="border"
    >
      <XStack alignItems="center" paddingLeft="md">
        <Icon name={icon} size={20} color="primary" />
        <Text variant="strong" flex={1} paddingLeft="sm">
          {label}
        </Text>
        {onMoveUp && (
          <IconButton
            icon="arrow-up"
            label={`Move ${noun} up`}
            color="secondary"
            onPress={onMoveUp}
          />
        )}
        <IconButton
          icon="trash-outline"
          label={`Remove ${noun}`}
          color="secondary"
          onPress={onRemove}
        />
      </XStack>
      <YStack gap="md" padding="md" paddingTop={0}>
        {isWebLink ? <WebAddressField {...props} /> : <TrainingMedia item={item} />}
        <TextField
          label={BODY_LABELS[item.kind]}
          placeholder={isText ? "Explain how to do this step" : undefined}
          value={item.body ?? ""}
          onChangeText={(body) => onChange({ ...item, body })}
          maxLength={MAX_BODY_LENGTH}
          multiline={isText}
          autoFocus={isNew && isText}
        />
      </YStack>
    </YStack>
  );
}

function WebAddressField({ item, isNew, onChange }: TrainingItemEditorProps): ReactNode {
  // The item gets the normalised address at once; the field keeps the typed text until it is left.
  const [typedText, setTypedText] = useState<string>();
  const address = item.mediaUrl ?? "";
  const isInvalid = typedText === undefined && address !== "" && !getWebHost(address);
  return (
    <TextField
      label="Web address"
      placeholder="https://"
      hint="Workers need a connection to open a link."
      errorMessage={
        isInvalid ? "Enter a web address, such as https://example.com/guide" : undefined
      }
      value={typedText ?? address}
      onChangeText={(text) => {
        setTypedText(text);
        onChange({ ...item, mediaUrl: normaliseWebAddress(text).slice(0, MAX_ADDRESS_LENGTH) });
      }}
      onBlur={() => setTypedText(undefined)}
      maxLength={MAX_ADDRESS_LENGTH}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      autoFocus={isNew}
    />
  );
}
