import { View } from "@tamagui/core";
import { XStack, YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";

import { SignKey, Text, TextField } from "@/components";

import type { DraftStep } from "../../draft/content";

export function RangeFields({ control }: { control: Control<DraftStep> }): ReactNode {
  return (
    <YStack gap={6}>
      <XStack gap="md">
        <BoundField control={control} name="minText" label="Minimum" />
        <BoundField control={control} name="maxText" label="Maximum" />
      </XStack>
      <Text variant="caption" color="secondary">
        A reading outside this range fails. Leave both blank to only record it.
      </Text>
    </YStack>
  );
}

interface BoundFieldProps {
  control: Control<DraftStep>;
  name: "minText" | "maxText";
  label: string;
}

function BoundField({ control, name, label }: BoundFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  return (
    <View flex={1} flexBasis={0}>
      <TextField
        ref={ref}
        label={label}
        placeholder="None"
        keyboardType="decimal-pad"
        value={value}
        onChangeText={onChange}
        errorMessage={fieldState.error?.message}
        trailing={
          <SignKey label={`Change sign of ${label}`} text={value} onChangeText={onChange} />
        }
      />
    </View>
  );
}
