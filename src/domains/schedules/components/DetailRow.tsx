import type { ReactNode } from "react";
import { XStack } from "tamagui";

import { Icon, type IconName, Text, Touchable } from "@/components";
import { SIZE } from "@/theme";

interface DetailRowProps {
  icon: IconName;
  label: string;
  value: string;
  onPress?: () => void;
}

/** A labelled value for a `RowGroup`. */
export function DetailRow({ icon, label, value, onPress }: DetailRowProps): ReactNode {
  const content = (
    <XStack alignItems="center" gap="md" minHeight={SIZE.touchTarget} paddingVertical={14}>
      <Icon name={icon} size={20} color="secondary" />
      <Text color="secondary">{label}</Text>
      <Text variant="strong" textAlign="right" flex={1}>
        {value}
      </Text>
      {onPress && <Icon name="chevron-forward" size={18} color="secondary" />}
    </XStack>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}
