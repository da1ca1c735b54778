import { XStack, YStack } from "@tamagui/stacks";
import { type ReactNode, useState } from "react";

import { SIZE } from "@/theme";

import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

interface MoreOptionsProps {
  /** Opens the options, because one of them needs attention. */
  isRequired: boolean;
  isInitiallyExpanded?: boolean;
  children: ReactNode;
}

export function MoreOptions({
  isRequired,
  isInitiallyExpanded = false,
  children,
}: MoreOptionsProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(isRequired || isInitiallyExpanded);
  if (isRequired && !isExpanded) setIsExpanded(true);
  return (
    <YStack>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <XStack alignItems="center" gap="xs" minHeight={SIZE.touchTarget}>
          <Text variant="label" color="primary">
            More options
          </Text>
          <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={16} color="primary" />
        </XStack>
      </Touchable>
      {isExpanded && (
        <YStack gap="md" paddingBottom="md">
          {children}
        </YStack>
      )}
    </YStack>
  );
}
