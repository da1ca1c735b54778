import type { ReactNode } from "react";

import { Icon, type IconName, Text, Touchable } from "@/components";
import type { Outcome } from "@/scoring";
import { type ColorName, RADIUS, SIZE, SPACE, useColors } from "@/theme";

const SELECTED_STYLES = {
  pass: { fill: "success-solid", icon: "checkmark-circle" },
  fail: { fill: "danger-solid", icon: "close-circle" },
  neutral: { fill: "neutral-solid", icon: "remove-circle" },
} as const satisfies Record<string, { fill: ColorName; icon: IconName }>;

const LAYOUT_STYLES = {
  tile: {
    flex: 1,
    justifyContent: "center",
    gap: 2,
    minHeight: SIZE.answerButton,
    padding: SPACE.xs,
  },
  row: { flexDirection: "row", gap: SPACE.md, minHeight: SIZE.mainButton, padding: SPACE.md },
} as const;

interface AnswerButtonProps {
  label: string;
  /** The icon while the answer is not chosen. */
  icon: IconName;
  /** Selects the colour and icon of the chosen answer. */
  outcome: Outcome;
  layout: keyof typeof LAYOUT_STYLES;
  role?: "radio" | "checkbox";
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function AnswerButton(props: AnswerButtonProps): ReactNode {
  const { label, icon, outcome, layout, role = "radio", isSelected, isDisabled, onPress } = props;
  const colors = useColors();
  const selected = SELECTED_STYLES[outcome === "pass" || outcome === "fail" ? outcome : "neutral"];
  const labelColor = isSelected ? "on-fill" : "text";
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={{
        ...LAYOUT_STYLES[layout],
        alignItems: "center",
        borderRadius: RADIUS.button,
        borderWidth: 1,
        borderColor: colors[isSelected ? selected.fill : "border"],
        backgroundColor: colors[isSelected ? selected.fill : "card"],
        opacity: isDisabled ? 0.5 : 1,
      }}
    >
      <Icon name={isSelected ? selected.icon : icon} size={26} color={labelColor} />
      <Text variant="strong" color={labelColor} flexShrink={1}>
        {label}
      </Text>
    </Touchable>
  );
}
