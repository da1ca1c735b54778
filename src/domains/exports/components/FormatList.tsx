import { View } from "@tamagui/core";
import { XStack, YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import type { ExportSummary } from "@/api";
import { Icon, IconCircle, RowGroup, Text, Touchable } from "@/components";

import { describeContents, type ExportFormat, FORMAT_OPTIONS } from "../formats";

interface FormatListProps {
  value: ExportFormat;
  summary: ExportSummary | undefined;
  onChange: (format: ExportFormat) => void;
}

export function FormatList({ value, summary, onChange }: FormatListProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Format">
      <RowGroup>
        {FORMAT_OPTIONS.map(({ format, title, description, icon }) => {
          const isSelected = format === value;
          return (
            <Touchable
              key={format}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(format)}
            >
              <XStack alignItems="center" gap="md" paddingVertical="md">
                <IconCircle icon={icon} tone={isSelected ? "primary" : "neutral"} />
                <YStack flex={1}>
                  <Text variant="strong">{title}</Text>
                  <Text variant="small" color="secondary">
                    {description}
                  </Text>
                  <Text
                    variant="caption"
                    color={isSelected ? "primary" : "secondary"}
                    marginTop={2}
                  >
                    {summary ? describeContents(summary, format) : "Counting…"}
                  </Text>
                </YStack>
                <Icon
                  name={isSelected ? "radio-button-on" : "radio-button-off"}
                  size={24}
                  color={isSelected ? "primary" : "input-border"}
                />
              </XStack>
            </Touchable>
          );
        })}
      </RowGroup>
    </View>
  );
}
