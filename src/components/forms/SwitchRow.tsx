import { View } from "@tamagui/core";
import { XStack, YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import { SIZE } from "@/theme";

import type { IconName } from "../ui/Icon";
import { IconCircle } from "../ui/IconCircle";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A setting that is on or off. The whole row is the touch target. */
export function SwitchRow({
  label,
  description,
  icon,
  value,
  onChange,
}: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <XStack
        alignItems="center"
        gap="md"
        minHeight={SIZE.touchTarget}
        paddingVertical={icon ? "md" : "xs"}
      >
        {icon && <IconCircle icon={icon} />}
        <YStack flex={1}>
          <Text variant={icon ? "strong" : "label"}>{label}</Text>
          {description ? (
            <Text variant="small" color="secondary">
              {description}
            </Text>
          ) : null}
        </YStack>
        <XStack
          width={48}
          padding={3}
          justifyContent={value ? "flex-end" : "flex-start"}
          borderRadius="full"
          backgroundColor={value ? "primary-fill" : "input-border"}
        >
          <View width={22} height={22} borderRadius="full" backgroundColor="on-fill" />
        </XStack>
      </XStack>
    </Touchable>
  );
}
