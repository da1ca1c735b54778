import { useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import { type ReactNode, useEffect, useState } from "react";

import { ConfirmSheet } from "../feedback/ConfirmSheet";
import { goBack } from "./Header";

const FORM_TEXT = {
  title: "Discard your changes?",
  message: "What you entered here hasn't been saved.",
  cancelLabel: "Keep editing",
  confirmLabel: "Discard",
};

interface UnsavedChangesGuardProps {
  isDirty: boolean;
  /** Once true, the guard lifts and the screen closes. */
  isSaved?: boolean;
  text?: typeof FORM_TEXT;
}

/** Asks before a form with unsaved changes is left, by any button or gesture. */
export function UnsavedChangesGuard({
  isDirty,
  isSaved = false,
  text = FORM_TEXT,
}: UnsavedChangesGuardProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isDirty && !isSaved, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved]);

  return (
    <ConfirmSheet
      isOpen={blockedAction !== undefined}
      {...text}
      isDestructive
      onClose={() => setBlockedAction(undefined)}
      onConfirm={() => {
        setBlockedAction(undefined);
        if (blockedAction) navigation.dispatch(blockedAction);
      }}
    />
  );
}
