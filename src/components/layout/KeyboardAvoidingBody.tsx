import { type ReactNode, useContext } from "react";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { ScreenInsetsContext } from "./Screen";

/** Keeps a list that has text fields, such as a draggable one, above the keyboard and the footer. */
export function KeyboardAvoidingBody({ children }: { children: ReactNode }): ReactNode {
  const { footerHeight } = useContext(ScreenInsetsContext);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={footerHeight}
      style={{ flex: 1 }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
