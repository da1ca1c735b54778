import type { UseMutationResult } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";

import { describeError, type ErrorMessages } from "@/api";

import type { IconName } from "../ui/Icon";
import { ListRow } from "../ui/ListRow";
import { ConfirmSheet } from "./ConfirmSheet";
import { showToast } from "./Toast";

interface ConfirmRowProps {
  label: string;
  icon: IconName;
  question: string;
  message: string;
  confirmLabel: string;
  successMessage: string;
  isDestructive?: boolean;
  mutation: UseMutationResult<unknown, Error, void>;
  errorMessages?: ErrorMessages;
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
        errorMessage={
          mutation.error ? describeError(mutation.error, props.errorMessages) : undefined
        }
        onConfirm={() => mutation.mutate(undefined, { onSuccess: handleSuccess })}
        onClose={closeSheet}
      >
        {props.renderAlternative?.(closeSheet)}
      </ConfirmSheet>
    </>
  );
}
