import { styled, View } from "@tamagui/core";
import type { ReactNode } from "react";

import type { Tone } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const Circle = styled(View, {
  alignItems: "center",
  justifyContent: "center",
  borderRadius: "full",
});

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = "primary", size = 40 }: IconCircleProps): ReactNode {
  return (
    <Circle width={size} height={size} backgroundColor={`${tone}-tint`}>
      <Icon name={icon} size={size / 2} color={tone} />
    </Circle>
  );
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactNode {
  const [firstWord, ...otherWords] = name.trim().split(/\s+/);
  const initials = [firstWord, otherWords.at(-1)].map((word = "") => Array.from(word)[0]).join("");
  return (
    <Circle width={size} height={size} backgroundColor="primary-tint" aria-hidden>
      <Text variant={size > 48 ? "title" : "label"} color="primary" maxFontSizeMultiplier={1}>
        {initials.toUpperCase()}
      </Text>
    </Circle>
  );
}
