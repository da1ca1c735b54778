import type { ReactNode } from "react";

import { Sheet } from "../layout/Sheet";
import { Button } from "../ui/Button";
import { Text } from "../ui/Text";
import { Banner } from "./Banner";

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  errorMessage?: string;
  /** The caller closes the sheet once the action has succeeded. */
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactNode {
  const footer = (
    <>
      <Button
        label={props.cancelLabel ?? "Cancel"}
        variant="secondary"
        flex={1}
        onPress={props.onClose}
      />
      <Button
        label={props.confirmLabel}
        variant={props.isDestructive ? "danger" : "primary"}
        flex={1}
        isLoading={props.isLoading}
        onPress={props.onConfirm}
      />
    </>
  );
  return (
    <Sheet isOpen={props.isOpen} title={props.title} onClose={props.onClose} footer={footer}>
      <Text color="secondary">{props.message}</Text>
      {props.children}
      <Banner tone="danger" message={props.errorMessage} />
    </Sheet>
  );
}
