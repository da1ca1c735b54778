import { YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import { Icon, type IconName, Text, Touchable } from "@/components";

interface CaptureButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** The large target of a photo or signature step that has no answer yet. */
export function CaptureButton({ label, icon, onPress }: CaptureButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress}>
      <YStack
        alignItems="center"
        gap="xs"
        padding="xl"
        borderRadius="button"
        borderWidth={1}
        borderStyle="dashed"
        borderColor="primary"
        backgroundColor="primary-tint"
      >
        <Icon name={icon} size={32} color="primary" />
        <Text variant="strong" color="primary" textAlign="center">
          {label}
        </Text>
      </YStack>
    </Touchable>
  );
}
