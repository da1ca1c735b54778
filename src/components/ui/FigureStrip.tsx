import { XStack, YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import type { ColorName } from "@/theme";

import { Text } from "./Text";

interface Figure {
  label: string;
  value: string | number;
  /** Not applied to zero, which needs no attention. */
  color?: ColorName;
}

export function FigureStrip({ figures }: { figures: Figure[] }): ReactNode {
  return (
    <XStack paddingVertical="sm" borderRadius="button" backgroundColor="nested">
      {figures.map(({ label, value, color }, index) => (
        <YStack
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          flexGrow={1}
          flexShrink={1}
          minWidth={`${80 / figures.length}%`}
          alignItems="center"
          paddingHorizontal={2}
          borderLeftWidth={index > 0 ? 1 : 0}
          borderColor="border"
        >
          <Text
            variant="title"
            weight="bold"
            color={String(value) === "0" ? undefined : color}
            isFigure
          >
            {value}
          </Text>
          <Text variant="caption" color="secondary" textAlign="center" maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </YStack>
      ))}
    </XStack>
  );
}
