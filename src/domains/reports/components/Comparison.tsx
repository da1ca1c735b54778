import { XStack, YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import { Text } from "@/components";

interface ComparisonProps {
  subject: "score" | "answer";
  original: string;
  corrected: string;
}

/** An original value and its correction, side by side. */
export function Comparison({ subject, original, corrected }: ComparisonProps): ReactNode {
  const cells = [
    { label: `Original ${subject}`, value: original, tone: "neutral" },
    { label: `Corrected ${subject}`, value: corrected, tone: "primary" },
  ] as const;
  return (
    <XStack gap="sm">
      {cells.map(({ label, value, tone }) => (
        <YStack
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          flex={1}
          flexBasis={0}
          paddingHorizontal="md"
          paddingVertical="sm"
          borderRadius="button"
          backgroundColor={`${tone}-tint`}
        >
          <Text variant="caption" color={tone}>
            {label}
          </Text>
          <Text variant="strong">{value}</Text>
        </YStack>
      ))}
    </XStack>
  );
}
