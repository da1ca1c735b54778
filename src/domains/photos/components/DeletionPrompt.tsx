import { View } from "@tamagui/core";
import { XStack, YStack } from "@tamagui/stacks";
import { type ReactNode, useState } from "react";

import { Banner, Button, Card, Text, useAnnouncement } from "@/components";
import { COLUMN_STYLE } from "@/theme";

const TITLE = "Delete this photo?";

interface DeletionPromptProps {
  /** A rejection is shown to the user. */
  onConfirm: () => Promise<void>;
  onCancel: () => void;
}

/**
 * Asks inside the viewer, not in a sheet. Deleting the last photo closes the viewer, and iOS does
 * not dismiss a modal that is presenting another.
 */
export function DeletionPrompt({ onConfirm, onCancel }: DeletionPromptProps): ReactNode {
  const [hasFailed, setHasFailed] = useState(false);
  useAnnouncement(TITLE);
  return (
    <View style={COLUMN_STYLE} padding="gutter">
      <Card>
        <YStack>
          <Text role="heading" aria-level={2} variant="title">
            {TITLE}
          </Text>
          <Text color="secondary">{"This can't be undone."}</Text>
        </YStack>
        {hasFailed && <Banner tone="danger" message="The photo couldn't be deleted. Try again." />}
        <XStack flexWrap="wrap" gap="md">
          <Button label="Keep" variant="secondary" flex={1} onPress={onCancel} />
          <Button
            label="Delete"
            variant="danger"
            flex={1}
            onPress={() => onConfirm().catch(() => setHasFailed(true))}
          />
        </XStack>
      </Card>
    </View>
  );
}
