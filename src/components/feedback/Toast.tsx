import { XStack } from "@tamagui/stacks";
import { type ReactNode, useEffect } from "react";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";

import { COLUMN_STYLE, SIZE, SPACE } from "@/theme";

import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { useAnnouncement } from "./useAnnouncement";

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;
/** Keeps the toast above a footer or the tab bar. */
const BOTTOM_OFFSET = 92;

interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

const useToastStore = create<{ toast?: Toast }>(() => ({}));

/** Shows a brief message. It is hidden behind an open sheet, so use a Banner inside one. */
export function showToast(message: string, options?: Omit<Toast, "message">): void {
  useToastStore.setState({ toast: { message, ...options } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: undefined });
}

export function ToastHost(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  const bottomInset = useSafeAreaInsets().bottom;
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(
      hideToast,
      toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS
    );
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;

  const { message, isError, action } = toast;
  return (
    <KeyboardStickyView
      offset={{ opened: bottomInset }}
      style={[
        COLUMN_STYLE,
        {
          position: "absolute",
          bottom: bottomInset + BOTTOM_OFFSET,
          paddingHorizontal: SPACE.gutter,
          pointerEvents: action ? "auto" : "none",
        },
      ]}
    >
      <XStack
        role="status"
        alignItems="center"
        gap="sm"
        paddingHorizontal="gutter"
        borderRadius="button"
        borderWidth={1}
        borderColor="navy-border"
        backgroundColor={isError ? "danger-solid" : "navy-bottom"}
      >
        <Icon name={isError ? "alert-circle" : "checkmark-circle"} size={18} color="on-fill" />
        <Text variant="small" color="on-fill" flex={1} paddingVertical={14}>
          {message}
        </Text>
        {action && (
          <Touchable
            style={{
              minHeight: SIZE.touchTarget,
              minWidth: SIZE.touchTarget,
              justifyContent: "center",
            }}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <Text variant="label" color={isError ? "on-fill" : "navy-accent"} textAlign="right">
              {action.label}
            </Text>
          </Touchable>
        )}
      </XStack>
    </KeyboardStickyView>
  );
}
