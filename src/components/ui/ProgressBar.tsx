import { View } from "@tamagui/core";
import { XStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import type { Tone } from "@/theme";

interface ProgressBarProps {
  /** The text alternative, such as "7 of 18 steps answered". */
  label: string;
  total: number;
  segments: { value: number; tone: Tone }[];
}

export function ProgressBar({ label, total, segments }: ProgressBarProps): ReactNode {
  return (
    <XStack
      accessible
      role="img"
      aria-label={label}
      height={8}
      gap={2}
      borderRadius="full"
      overflow="hidden"
      backgroundColor="border"
    >
      {segments
        .filter(({ value }) => value > 0)
        .map(({ value, tone }) => (
          <View
            key={tone}
            style={{ width: `${(100 * value) / total}%` }}
            backgroundColor={`${tone}-fill`}
          />
        ))}
    </XStack>
  );
}
