import { View } from "@tamagui/core";
import { XStack, YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import { SPACE, type Tone } from "@/theme";
import { formatInteger } from "@/utils/numbers";

import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

const MAX_COLUMN_HEIGHT = 64;
const MIN_COLUMN_HEIGHT = 3;
const VALUE_LABEL_HEIGHT = 28;

interface Column {
  label: string;
  value: number;
  tone: Tone;
  onPress: () => void;
}

/** A few labelled columns. Each is a button that a screen reader can reach. */
export function ColumnChart({ columns }: { columns: Column[] }): ReactNode {
  const maxValue = Math.max(1, ...columns.map(({ value }) => value));
  return (
    <XStack gap="md">
      {columns.map(({ label, value, tone, onPress }) => (
        <Touchable
          key={label}
          aria-label={`${label}: ${value}`}
          onPress={onPress}
          style={{ flex: 1, gap: SPACE.xs }}
        >
          <YStack
            height={MAX_COLUMN_HEIGHT + VALUE_LABEL_HEIGHT}
            justifyContent="flex-end"
            gap="xs"
          >
            <Text variant="label" textAlign="center" isFigure maxFontSizeMultiplier={1.2}>
              {formatInteger(value)}
            </Text>
            <View
              style={{
                height: Math.max(MIN_COLUMN_HEIGHT, (MAX_COLUMN_HEIGHT * value) / maxValue),
              }}
              borderTopLeftRadius="input"
              borderTopRightRadius="input"
              backgroundColor={value > 0 ? `${tone}-fill` : "border"}
            />
          </YStack>
          <Text variant="caption" color="secondary" textAlign="center">
            {label}
          </Text>
        </Touchable>
      ))}
    </XStack>
  );
}
