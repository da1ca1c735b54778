import { type ReactNode, useState } from "react";

import { describeError } from "@/api";
import { ConfirmSheet, type IconName, ListRow, showToast } from "@/components";

import { ERROR_MESSAGES } from "../messages";
import type { Mutation } from "../queries";

interface ConfirmRowProps {
  label: string;
  icon: IconName;
  question: string;
  message: string;
  confirmLabel: string;
  successMessage: string;
  isDestructive?: boolean;
  mutation: Mutation;
  /** Rendered in the sheet, under `message`. */
  renderAlternative?: (closeSheet: () => void) => ReactNode;
}

/** A row that asks `question` and then runs `mutation`. */
export function ConfirmRow(props: ConfirmRowProps): ReactNode {
  const { mutation, isDestructive } = props;
  const [isConfirming, setIsConfirming] = useState(false);

  function closeSheet(): void {
    setIsConfirming(false);
    if (mutation.isError) mutation.reset();
  }

  function handleSuccess(): void {
    setIsConfirming(false);
    showToast(props.successMessage);
  }

  return (
    <>
      <ListRow
        title={props.label}
        icon={props.icon}
        tone={isDestructive ? "danger" : "primary"}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={props.question}
        message={props.message}
        confirmLabel={props.confirmLabel}
        isDestructive={isDestructive}
        isLoading={mutation.isPending}
        errorMessage={mutation.error ? describeError(mutation.error, ERROR_MESSAGES) : undefined}
        onConfirm={() => mutation.mutate(undefined, { onSuccess: handleSuccess })}
        onClose={closeSheet}
      >
        {props.renderAlternative?.(closeSheet)}
      </ConfirmSheet>
    </>
  );
}
