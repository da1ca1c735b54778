import { router } from "expo-router";
import { useRef } from "react";

import { showToast } from "@/components";
import { useWorkspace } from "@/domains/session";

import type { DraftContent } from "../draft/content";
import { createLocalDraft } from "../draft/sessionRegistry";
import { STORAGE_ERROR_MESSAGE } from "../labels";

/**
 * Returns a function that opens `content` in the editor as a new template, and reports whether it
 * did. `method` says whether the editor covers or replaces the calling screen.
 */
export function useStartDraft(
  method: "push" | "replace"
): (content: DraftContent) => Promise<boolean> {
  const workspace = useWorkspace();
  const isPending = useRef(false);

  return async (content) => {
    if (isPending.current) return false;
    isPending.current = true;
    try {
      router[method](`/manager/templates/${await createLocalDraft(workspace, content)}/edit`);
      return true;
    } catch {
      showToast(STORAGE_ERROR_MESSAGE, { isError: true });
      return false;
    } finally {
      isPending.current = false;
    }
  };
}
