import { type ReactNode, useContext } from "react";
import { RefreshControl } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { SPACE } from "@/theme";

import { ScreenInsetsContext } from "./Screen";
import { useRefreshControl } from "./useRefreshControl";

interface ScrollBodyProps {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** A screen's scrolling content. It keeps the focused field above the keyboard and the footer. */
export function ScrollBody({ children, onRefresh }: ScrollBodyProps): ReactNode {
  const { footerHeight, paddingBottom } = useContext(ScreenInsetsContext);
  const refreshProps = useRefreshControl(onRefresh);
  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      bottomOffset={footerHeight + SPACE.xl}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshProps && <RefreshControl {...refreshProps} />}
      contentContainerStyle={{ gap: SPACE.md, padding: SPACE.gutter, paddingBottom }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
