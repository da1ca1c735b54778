import { XStack } from "@tamagui/stacks";
import { type ReactNode, useEffect, useState } from "react";
import { Animated, Pressable, ScrollView, StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COLUMN_STYLE, MOTION_DURATION_MS, RADIUS, SPACE, useColors } from "@/theme";

import { IconButton } from "../ui/IconButton";
import { Text } from "../ui/Text";
import { AppModal } from "./AppModal";

const SLIDE_DISTANCE = 64;

interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** Mounted only while the sheet is open. A sheet opened from this one belongs among them. */
  children: ReactNode;
  footer?: ReactNode;
  /** Fills the screen and leaves scrolling and padding to the children, such as a `List`. */
  isFullHeight?: boolean;
  /** iOS only: the sheet has gone, so a system picker can be presented. */
  onDismiss?: () => void;
}

export function Sheet({ isOpen, onDismiss, ...panelProps }: SheetProps): ReactNode {
  return (
    <AppModal
      isOpen={isOpen}
      aria-label={panelProps.title}
      onRequestClose={panelProps.onClose}
      onDismiss={onDismiss}
    >
      <SheetPanel {...panelProps} />
    </AppModal>
  );
}

function SheetPanel({
  title,
  onClose,
  children,
  footer,
  isFullHeight,
}: Omit<SheetProps, "isOpen">): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const translateY = useSlideIn();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, for which the panel already has padding.
      keyboardVerticalOffset={-insets.bottom}
      style={[
        styles.container,
        { paddingTop: insets.top + SPACE.sm, backgroundColor: colors.scrim },
      ]}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={onClose}
      />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          {
            backgroundColor: colors.card,
            paddingBottom: insets.bottom,
            transform: [{ translateY }],
          },
          isFullHeight && { flex: 1 },
        ]}
      >
        <XStack alignItems="center" paddingLeft="gutter" paddingRight="xs" paddingTop="sm">
          <Text
            role="heading"
            aria-level={1}
            variant="title"
            flex={1}
            paddingVertical="sm"
            numberOfLines={2}
          >
            {title}
          </Text>
          <IconButton icon="close" label="Close" color="secondary" onPress={onClose} />
        </XStack>
        {isFullHeight ? (
          children
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
        {footer ? (
          <XStack
            flexWrap="wrap"
            gap="md"
            paddingHorizontal="gutter"
            paddingVertical="md"
            borderTopWidth={1}
            borderColor="border"
          >
            {footer}
          </XStack>
        ) : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

function useSlideIn(): Animated.Value {
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : SLIDE_DISTANCE));
  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: MOTION_DURATION_MS,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [translateY]);
  return translateY;
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end" },
  panel: {
    ...COLUMN_STYLE,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  content: {
    gap: SPACE.md,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.gutter,
  },
});
