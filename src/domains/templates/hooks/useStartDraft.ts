import { router } from "expo-router";
import { useRef } from "react";

import { showStorageError } from "@/components";
import { useWorkspace } from "@/domains/session";

import type { DraftContent } from "../draft/content";
import { createLocalDraft } from "../draft/sessionRegistry";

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
      showStorageError();
      return false;
    } finally {
      isPending.current = false;
    }
  };
}
