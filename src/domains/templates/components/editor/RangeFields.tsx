import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import { View, XStack, YStack } from "tamagui";

import { Text, TextField, Touchable } from "@/components";
import { SIZE } from "@/theme";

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
          <Touchable
            aria-label={`Change sign of ${label}`}
            style={{ width: SIZE.touchTarget, minHeight: SIZE.touchTarget, justifyContent: "center" }}
            onPress={() => onChange(value.startsWith("-") ? value.slice(1) : `-${value}`)}
          >
            <Text variant="title" color="primary" textAlign="center">
              ±
            </Text>
          </Touchable>
        }
      />
    </View>
  );
}
