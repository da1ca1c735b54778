import { XStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import type { Tone } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

export interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Chip({ label, tone = "neutral", icon }: ChipProps): ReactNode {
  return (
    <XStack
      alignItems="center"
      gap="xs"
      maxWidth="100%"
      paddingHorizontal={10}
      paddingVertical="xs"
      borderRadius="full"
      backgroundColor={`${tone}-tint`}
    >
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text
        variant="caption"
        weight="semibold"
        color={tone}
        numberOfLines={1}
        flexShrink={1}
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </Text>
    </XStack>
  );
}
