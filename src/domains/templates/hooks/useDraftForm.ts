import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";

import type { DraftContent } from "../draft/content";
import { useEditor } from "./editorContext";

/**
 * Returns a form over one part of the draft. It has nothing to submit: every change goes straight
 * into the draft through `applyValues`.
 */
export function useDraftForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  defaultValues: DefaultValues<Values>,
  applyValues: (content: DraftContent, values: Values) => DraftContent
): UseFormReturn<Values> {
  const { session, serverErrors } = useEditor();
  const form = useForm<Values>({ resolver: zodResolver(schema), defaultValues });

  useEffect(() => {
    let appliedJson = JSON.stringify(form.getValues());
    return form.subscribe({
      formState: { values: true },
      callback: ({ values, errors = {} }) => {
        // The form also reports unchanged values, and it changes `values` in place.
        const json = JSON.stringify(values);
        if (json === appliedJson) return;
        appliedJson = json;
        session.updateContent((content) => applyValues(content, structuredClone(values)));
        if (Object.keys(errors).length > 0) void form.trigger();
      },
    });
  }, [form, session, applyValues]);

  useEffect(() => {
    if (serverErrors) void form.trigger();
  }, [form, serverErrors]);

  return form;
}
