import { XStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import { useIsOnline } from "@/services";

import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

export function OfflineBanner({ message }: { message: string }): ReactNode {
  if (useIsOnline()) return null;
  return (
    <XStack
      role="status"
      alignItems="center"
      justifyContent="center"
      gap="sm"
      padding="sm"
      backgroundColor="warning-tint"
    >
      <Icon name="cloud-offline" size={16} color="warning" />
      <Text variant="label" color="warning" flexShrink={1} maxFontSizeMultiplier={1.3}>
        {`Offline. ${message}`}
      </Text>
    </XStack>
  );
}
