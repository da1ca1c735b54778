import { YStack } from "@tamagui/stacks";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { IconButton, Screen, type ScreenProps, ScrollBody } from "@/components";

import { useStartPath } from "../hooks/useStartPath";

const MAX_CONTENT_WIDTH = 440;

/** A `Screen` with a narrow centred column, whose back button works without a membership too. */
export function AuthScreen({ children, ...screenProps }: ScreenProps): ReactNode {
  const startPath = useStartPath();
  const backButton = (
    <IconButton
      icon="arrow-back"
      label="Go back"
      onPress={() => (router.canGoBack() ? router.back() : router.replace(startPath))}
    />
  );
  return (
    <Screen needsConnection headerLeft={backButton} {...screenProps}>
      <ScrollBody>
        <YStack width="100%" maxWidth={MAX_CONTENT_WIDTH} alignSelf="center" gap="md">
          {children}
        </YStack>
      </ScrollBody>
    </Screen>
  );
}
