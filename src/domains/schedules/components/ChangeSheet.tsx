import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";

import { Banner, Button, FormTextField, Sheet, showServerError, Text } from "@/components";

import {
  type AssignmentChange,
  CHANGE_ERROR_MESSAGES,
  CHANGE_SCHEMAS,
  type ChangeKind,
} from "../assignmentChange";
import { type ChangeScope, NewAssigneeField } from "./NewAssigneeField";

interface ChangeSheetProps {
  kind: ChangeKind;
  scope: ChangeScope;
  title: string;
  message: string;
  confirmLabel: string;
  isOpen: boolean;
  isConfirmDisabled?: boolean;
  /** The sheet closes when the promise resolves, and shows the error when it rejects. */
  onSubmit: (change: AssignmentChange) => Promise<void>;
  onClose: () => void;
  /** Fields shown above the sheet's own. */
  children?: ReactNode;
}

/** Asks for a reason, and for the new assignee of a reassignment. Closing keeps what was typed. */
export function ChangeSheet(props: ChangeSheetProps): ReactNode {
  const { kind, scope, onSubmit, onClose } = props;
  const isReassignment = kind === "reassign";
  const form = useForm<AssignmentChange>({
    resolver: zodResolver(CHANGE_SCHEMAS[kind]),
    defaultValues: { assigneeId: "", reason: "" },
  });

  const submitForm = form.handleSubmit(async (change) => {
    try {
      await onSubmit(change);
      onClose();
      form.reset();
    } catch (error) {
      showServerError(form, error, CHANGE_ERROR_MESSAGES);
    }
  });

  const footer = (
    <Button
      label={props.confirmLabel}
      variant={isReassignment ? "primary" : "danger"}
      flex={1}
      isDisabled={props.isConfirmDisabled}
      onPress={submitForm}
    />
  );
  return (
    <Sheet isOpen={props.isOpen} title={props.title} onClose={onClose} footer={footer}>
      <Text variant="small" color="secondary">
        {props.message}
      </Text>
      {props.children}
      {isReassignment && (
        <Controller
          control={form.control}
          name="assigneeId"
          render={({ field, fieldState }) => (
            <NewAssigneeField
              scope={scope}
              value={field.value}
              onChange={field.onChange}
              errorMessage={fieldState.error?.message}
            />
          )}
        />
      )}
      <FormTextField
        control={form.control}
        name="reason"
        label={isReassignment ? "Reason (optional)" : "Reason"}
        hint="Kept in the change log."
      />
      <Banner tone="danger" message={form.formState.errors.root?.message} />
    </Sheet>
  );
}
