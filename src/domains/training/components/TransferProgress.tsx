import { XStack, YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import { ProgressBar, Text } from "@/components";

export function TransferProgress({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactNode {
  const percentage = Math.floor(100 * fraction);
  return (
    <YStack gap="sm">
      <XStack gap="sm">
        <Text variant="label" flex={1} numberOfLines={1}>
          {label}
        </Text>
        <Text variant="small" color="secondary" isFigure>{`${percentage}%`}</Text>
      </XStack>
      <ProgressBar
        label={`${label}, ${percentage}%`}
        total={100}
        segments={[{ value: percentage, tone: "primary" }]}
      />
    </YStack>
  );
}
