import { XStack } from "@tamagui/stacks";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { type ColorName, SIZE, useColors } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface PropertyRowProps {
  icon: IconName;
  label: string;
  value: string;
  valueColor?: ColorName;
  isSaving?: boolean;
  /** Without it, the row is read-only. */
  onPress?: () => void;
}

/** A labelled value for a `RowGroup`. */
export function PropertyRow(props: PropertyRowProps): ReactNode {
  const { icon, label, value, valueColor, isSaving, onPress } = props;
  const colors = useColors();
  const row = (
    <XStack alignItems="center" gap="md" minHeight={SIZE.touchTarget} paddingVertical={14}>
      <Icon name={icon} size={20} color="secondary" />
      <Text color="secondary">{label}</Text>
      <Text variant="strong" color={valueColor} flex={1} textAlign="right" numberOfLines={3}>
        {value}
      </Text>
      {isSaving && <ActivityIndicator color={colors.secondary} aria-hidden />}
      {onPress && !isSaving && <Icon name="chevron-forward" size={18} color="secondary" />}
    </XStack>
  );
  if (!onPress) return row;
  return (
    <Touchable aria-label={`${label}: ${value}`} aria-busy={isSaving} onPress={onPress}>
      {row}
    </Touchable>
  );
}
