import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";

import { Banner, Button, FormTextField, Sheet, Text } from "@/components";

import { commentDraftSchema, type CommentForm, commentFormSchema } from "../drafts";
import { useDraftAutosave, useStoredDraft } from "../hooks/useDraft";
import { DraftPhotosField } from "./DraftPhotosField";

export interface CommentSheetText {
  title: string;
  message?: string;
  placeholder: string;
  /** The error for a blank comment. */
  requiredMessage: string;
  submitLabel: string;
}

interface CommentSheetProps extends CommentSheetText {
  /** The document that keeps what was entered if the sheet is closed. */
  draftName: string;
  /** Without it, the comment takes no photos. */
  maxPhotoCount?: number;
  onSubmit: (values: CommentForm) => Promise<unknown>;
  describeFailure: (error: unknown) => string;
  onClose: () => void;
}

/** Asks for a comment, for as long as it is mounted. */
export function CommentSheet(props: CommentSheetProps): ReactNode {
  const { data: draft, isPending } = useStoredDraft(props.draftName, commentDraftSchema);
  if (isPending) return null;
  return <CommentEditor {...props} draft={draft ?? { text: "", photos: [] }} />;
}

function CommentEditor(props: CommentSheetProps & { draft: CommentForm }): ReactNode {
  const { maxPhotoCount, requiredMessage, onClose } = props;
  const form = useForm<CommentForm>({
    resolver: zodResolver(commentFormSchema, {
      error: ({ code }) => (code === "invalid_format" ? requiredMessage : undefined),
    }),
    defaultValues: props.draft,
  });
  const autosave = useDraftAutosave(props.draftName, form);

  const submitComment = form.handleSubmit(async (values) => {
    try {
      await props.onSubmit(values);
    } catch (error) {
      form.setError("root", { message: props.describeFailure(error) });
      return;
    }
    await autosave.deleteDraft();
    onClose();
  });

  return (
    <Sheet
      isOpen
      title={props.title}
      onClose={onClose}
      footer={<Button label={props.submitLabel} flex={1} onPress={submitComment} />}
    >
      {props.message ? <Text color="secondary">{props.message}</Text> : null}
      <Banner
        tone="danger"
        message={form.formState.errors.root?.message ?? autosave.errorMessage}
      />
      <FormTextField
        control={form.control}
        name="text"
        label="Comment"
        placeholder={props.placeholder}
        multiline
        autoFocus
      />
      {maxPhotoCount !== undefined && (
        <Controller
          control={form.control}
          name="photos"
          render={({ field }) => (
            <DraftPhotosField
              photos={field.value}
              maxCount={maxPhotoCount}
              onUpdate={(updatePhotos) => field.onChange(updatePhotos(form.getValues("photos")))}
            />
          )}
        />
      )}
    </Sheet>
  );
}
