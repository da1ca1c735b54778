import { XStack, YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";

import { IconButton, Text } from "@/components";

import { type DraftStep, MAX_WEIGHT } from "../../draft/content";

export function WeightField({ control }: { control: Control<DraftStep> }): ReactNode {
  const { value: weight, onChange } = useController({ control, name: "weight" }).field;
  return (
    <XStack role="group" aria-label="Weight" alignItems="center" gap="md">
      <YStack flex={1}>
        <Text variant="label">Weight</Text>
        <Text variant="small" color="secondary">
          {weight === 0 ? "Left out of the score." : "Its share of the score."}
        </Text>
      </YStack>
      <XStack alignItems="center" borderRadius="button" backgroundColor="nested">
        <IconButton
          icon="remove"
          label="Decrease weight"
          isDisabled={weight === 0}
          onPress={() => onChange(weight - 1)}
        />
        <Text aria-live="polite" variant="strong" minWidth={28} textAlign="center" isFigure>
          {weight}
        </Text>
        <IconButton
          icon="add"
          label="Increase weight"
          isDisabled={weight === MAX_WEIGHT}
          onPress={() => onChange(weight + 1)}
        />
      </XStack>
    </XStack>
  );
}
