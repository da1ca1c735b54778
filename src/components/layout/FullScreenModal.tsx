import { View } from "@tamagui/core";
import { XStack, YStack } from "@tamagui/stacks";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SIZE } from "@/theme";

import { IconButton } from "../ui/IconButton";
import { Text } from "../ui/Text";
import { AppModal } from "./AppModal";

interface FullScreenModalProps {
  title: string;
  subtitle?: string;
  headerRight?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A dark frame for a camera or an image. It is shown for as long as it is mounted. */
export function FullScreenModal(props: FullScreenModalProps): ReactNode {
  const { title, subtitle, headerRight, onClose, children } = props;
  const insets = useSafeAreaInsets();
  const headerTextProps = {
    textAlign: "center",
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.3,
  } as const;
  return (
    <AppModal
      isOpen
      aria-label={title}
      animationType={useReducedMotion() ? "none" : "fade"}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView onAccessibilityEscape={onClose}>
        <YStack
          flex={1}
          paddingTop={insets.top}
          paddingBottom={insets.bottom}
          backgroundColor="navy-bottom"
        >
          <XStack minHeight={SIZE.header} alignItems="center" paddingHorizontal="xs">
            <IconButton icon="close" label="Close" color="on-fill" onPress={onClose} />
            <YStack flex={1}>
              <Text
                role="heading"
                aria-level={1}
                variant="title"
                color="on-fill"
                {...headerTextProps}
              >
                {title}
              </Text>
              {subtitle ? (
                <Text variant="caption" color="navy-secondary" {...headerTextProps}>
                  {subtitle}
                </Text>
              ) : null}
            </YStack>
            <View width={SIZE.touchTarget}>{headerRight}</View>
          </XStack>
          {children}
        </YStack>
      </GestureHandlerRootView>
    </AppModal>
  );
}
