import { findConditionError, findEntryError } from "../draft/validation";
import { useDraftState, useEditor } from "./editorContext";

/**
 * Returns the error to show at the section or step `id`. A broken condition shows at once, since
 * an edit elsewhere caused it; unfinished fields show once publishing has been refused.
 */
export function useRowError(id: string): string | undefined {
  const { serverErrors } = useEditor();
  return useDraftState(({ content }) =>
    serverErrors ? findEntryError(content, id, serverErrors) : findConditionError(content, id)
  );
}
