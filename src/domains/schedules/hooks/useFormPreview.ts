import type { UseQueryResult } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useDebouncedCallback } from "use-debounce";

import type { ScheduleInput, SchedulePreview } from "@/api";

import { useSchedulePreview } from "../queries";
import { scheduleFormSchema, type ScheduleFormValues } from "../scheduleForm";

const PREVIEW_DEBOUNCE_MS = 200;

export interface FormPreview {
  /** Undefined while the form's values are incomplete. */
  input: ScheduleInput | undefined;
  query: UseQueryResult<SchedulePreview>;
}

/** Requests a preview of the form's values shortly after each change. */
export function useFormPreview({
  getValues,
  subscribe,
}: Pick<UseFormReturn<ScheduleFormValues>, "getValues" | "subscribe">): FormPreview {
  const parseValues = (): ScheduleInput | undefined =>
    scheduleFormSchema.safeParse(getValues()).data;
  const [input, setInput] = useState(parseValues);
  const updateInput = useDebouncedCallback(() => setInput(parseValues()), PREVIEW_DEBOUNCE_MS);
  useEffect(
    () => subscribe({ formState: { values: true }, callback: updateInput }),
    [subscribe, updateInput]
  );
  return { input, query: useSchedulePreview(input) };
}
