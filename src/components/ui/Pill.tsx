import { XStack } from "@tamagui/stacks";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { SIZE, SPACE } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface PillProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** A pill that opens a sheet is a button. */
  role?: "radio" | "checkbox" | "button";
  trailingIcon?: IconName;
}

export function Pill({
  label,
  isSelected,
  onPress,
  role = "radio",
  trailingIcon,
}: PillProps): ReactNode {
  const color = isSelected ? "on-fill" : "secondary";
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={onPress}
      style={{ minHeight: SIZE.touchTarget, justifyContent: "center" }}
    >
      <XStack
        alignItems="center"
        gap="xs"
        paddingHorizontal="gutter"
        paddingVertical="sm"
        borderRadius="full"
        backgroundColor={isSelected ? "primary-fill" : "border"}
      >
        <Text variant="label" color={color} numberOfLines={1} maxWidth={220}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </XStack>
    </Touchable>
  );
}

interface PillGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A single choice among a few short options. */
export function PillGroup<Value extends string | number | boolean>(
  props: PillGroupProps<Value>
): ReactNode {
  return (
    <XStack role="radiogroup" aria-label={props.label} flexWrap="wrap" columnGap="sm">
      {props.options.map(({ value, label }) => (
        <Pill
          key={String(value)}
          label={label}
          isSelected={value === props.value}
          onPress={() => props.onChange(value)}
        />
      ))}
    </XStack>
  );
}

/** A line of filter pills that scrolls sideways to the edges of the screen. */
export function PillRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, marginHorizontal: -SPACE.gutter, marginVertical: -SPACE.xs }}
      contentContainerStyle={{ gap: SPACE.sm, paddingHorizontal: SPACE.gutter }}
    >
      {children}
    </ScrollView>
  );
}
