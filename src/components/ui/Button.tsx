import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { type ColorName, RADIUS, SIZE, SPACE, useColors } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { usePendingPress } from "./usePendingPress";

type ButtonVariant = "primary" | "secondary" | "danger" | "link" | "onNavy";

const VARIANT_COLORS: Record<
  ButtonVariant,
  { label: ColorName; fill?: ColorName; border?: ColorName }
> = {
  primary: { label: "on-fill", fill: "primary-fill" },
  secondary: { label: "text", fill: "card", border: "border" },
  danger: { label: "on-fill", fill: "danger-solid" },
  link: { label: "primary" },
  onNavy: { label: "on-fill", fill: "navy-tile", border: "navy-border" },
};

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows progress and ignores further taps. */
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  trailingIcon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** The button's share of the free space in a row. */
  flex?: number;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, variant = "primary", icon, trailingIcon, isCompact, isDisabled, flex } = props;
  const colors = useColors();
  const { isPending, handlePress } = usePendingPress(props.onPress);
  const isLoading = isPending || props.isLoading;
  const { label: labelColor, fill, border } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={handlePress}
      style={{
        flexGrow: flex,
        flexShrink: flex && 1,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: SPACE.sm,
        minWidth: SIZE.touchTarget,
        minHeight: isCompact || variant === "link" ? SIZE.touchTarget : SIZE.mainButton,
        paddingHorizontal: variant === "link" ? SPACE.sm : SPACE.gutter,
        paddingVertical: SPACE.sm,
        borderRadius: RADIUS.button,
        borderWidth: border ? 1 : 0,
        borderColor: border && colors[border],
        backgroundColor: fill && colors[fill],
        opacity: isDisabled ? 0.5 : 1,
      }}
    >
      {isLoading && <ActivityIndicator color={colors[labelColor]} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} size={20} color={labelColor} />}
      <Text variant="strong" color={labelColor} textAlign="center" flexShrink={1}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={20} color={labelColor} />}
    </Touchable>
  );
}
