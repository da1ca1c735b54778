import { XStack, YStack } from "@tamagui/stacks";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COLUMN_STYLE, SIZE } from "@/theme";

import { IconButton } from "../ui/IconButton";
import { Text } from "../ui/Text";

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Replaces the back button; `null` removes it. */
  headerLeft?: ReactNode;
  headerRight?: ReactNode;
  /** The width kept free on both sides of the title, which centres it. */
  headerSideWidth?: number;
}

/** Returns to the previous screen, or to the first tab if a link opened this one. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function Header(props: HeaderProps): ReactNode {
  const { title, subtitle, headerRight, headerSideWidth = SIZE.touchTarget } = props;
  const { headerLeft = <IconButton icon="arrow-back" label="Go back" onPress={goBack} /> } = props;
  return (
    <YStack
      role="banner"
      paddingTop={useSafeAreaInsets().top}
      backgroundColor="card"
      borderBottomWidth={1}
      borderColor="border"
    >
      <XStack
        style={COLUMN_STYLE}
        minHeight={SIZE.header}
        alignItems="center"
        paddingHorizontal="xs"
      >
        <XStack minWidth={headerSideWidth}>{headerLeft}</XStack>
        <YStack flex={1} paddingVertical="xs">
          <Text
            role="heading"
            aria-level={1}
            variant="title"
            textAlign="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="caption"
              color="secondary"
              textAlign="center"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {subtitle}
            </Text>
          ) : null}
        </YStack>
        <XStack minWidth={headerSideWidth} justifyContent="flex-end" alignItems="center">
          {headerRight}
        </XStack>
      </XStack>
    </YStack>
  );
}
