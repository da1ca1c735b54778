import type { FieldValues, Path, UseFormReturn } from "react-hook-form";

import { describeError, type ErrorMessages, getProblem } from "@/api";

/**
 * Shows a failed save in `form`: at the fields that the server names, or otherwise as
 * `formState.errors.root`.
 */
export function showServerError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, "getValues" | "setError">,
  error: unknown,
  messages: ErrorMessages = {}
): void {
  const fieldErrors = (getProblem(error)?.errors ?? []).filter(
    ({ path }) => path in form.getValues()
  );
  for (const { path, code } of fieldErrors) {
    form.setError(
      path as Path<Values>,
      { message: messages[code] ?? "Check this value" },
      { shouldFocus: true }
    );
  }
  if (fieldErrors.length === 0) form.setError("root", { message: describeError(error, messages) });
}
