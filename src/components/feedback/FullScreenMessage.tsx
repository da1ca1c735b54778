import { View } from "@tamagui/core";
import { YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { SPACE } from "@/theme";

import { Icon, type IconName } from "../ui/Icon";
import { Text } from "../ui/Text";

const CIRCLE_SIZE = 88;

interface FullScreenMessageProps {
  icon: IconName;
  title: string;
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

/** The empty state of a `FullScreenModal`. */
export function FullScreenMessage({
  icon,
  title,
  message,
  children,
}: FullScreenMessageProps): ReactNode {
  return (
    <ScrollView
      contentContainerStyle={{ flexGrow: 1, justifyContent: "center", padding: SPACE.lg }}
    >
      <YStack width="100%" maxWidth={360} alignSelf="center" gap="lg">
        <View
          width={CIRCLE_SIZE}
          height={CIRCLE_SIZE}
          alignSelf="center"
          alignItems="center"
          justifyContent="center"
          borderRadius="full"
          backgroundColor="navy-tile"
        >
          <Icon name={icon} size={40} color="navy-accent" />
        </View>
        <YStack gap="sm">
          <Text role="heading" aria-level={2} variant="heading" color="on-fill" textAlign="center">
            {title}
          </Text>
          <Text color="navy-secondary" textAlign="center">
            {message}
          </Text>
        </YStack>
        <YStack gap="md">{children}</YStack>
      </YStack>
    </ScrollView>
  );
}
