import { XStack, YStack } from "@tamagui/stacks";
import { createContext, type ReactNode, useState } from "react";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COLUMN_STYLE, SPACE } from "@/theme";

import { OfflineBanner } from "../feedback/OfflineBanner";
import { Header, type HeaderProps } from "../navigation/Header";

interface ScreenInsets {
  /** The height of the footer, which rises with the keyboard. */
  footerHeight: number;
  /** The padding that scrolling content needs at its end. */
  paddingBottom: number;
}

export const ScreenInsetsContext = createContext<ScreenInsets>({
  footerHeight: 0,
  paddingBottom: SPACE.gutter,
});

export interface ScreenProps extends HeaderProps {
  /** A `ScrollBody` or a `List`. */
  children: ReactNode;
  /** A row of buttons, kept above the keyboard and the home bar. */
  footer?: ReactNode;
  /** The tab bar already keeps the screen clear of the home bar. */
  isTab?: boolean;
  /** Selects what the offline banner says. */
  needsConnection?: boolean;
}

export function Screen({
  children,
  footer,
  isTab,
  needsConnection,
  ...headerProps
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  const screenInsets = footer
    ? { footerHeight, paddingBottom: SPACE.gutter }
    : { footerHeight: 0, paddingBottom: SPACE.gutter + bottomInset };
  return (
    <YStack flex={1} backgroundColor="page">
      <Header {...headerProps} />
      <YStack role="main" flex={1}>
        <OfflineBanner
          message={
            needsConnection ? "This needs a connection." : "Your work will sync when you reconnect."
          }
        />
        <YStack flex={1} style={COLUMN_STYLE}>
          <ScreenInsetsContext value={screenInsets}>{children}</ScreenInsetsContext>
        </YStack>
        {footer ? (
          <KeyboardStickyView
            offset={{ opened: bottomInset }}
            enabled={!isTab}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - bottomInset)}
          >
            <YStack
              paddingBottom={bottomInset}
              backgroundColor="card"
              borderTopWidth={1}
              borderColor="border"
            >
              <XStack
                style={COLUMN_STYLE}
                flexWrap="wrap"
                gap="md"
                paddingHorizontal="gutter"
                paddingVertical="md"
              >
                {footer}
              </XStack>
            </YStack>
          </KeyboardStickyView>
        ) : null}
      </YStack>
    </YStack>
  );
}
