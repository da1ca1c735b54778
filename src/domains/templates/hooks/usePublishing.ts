import { router } from "expo-router";
import { useState } from "react";
import { Keyboard } from "react-native";

import { describeError, getProblem } from "@/api";
import { showToast } from "@/components";

import type { DraftSession } from "../draft/draftSession";
import {
  listDetailsIssues,
  listInvalidIds,
  mapServerErrors,
  type ServerErrors,
} from "../draft/validation";
import { SAVE_ERROR_MESSAGES } from "../labels";
import { usePublishTemplate } from "../queries";

interface Publishing {
  publishDraft: () => Promise<void>;
  /** A new value each time that the draft proves invalid. */
  serverErrors: ServerErrors | undefined;
}

/** `onInvalid` gets the first invalid section or step, or undefined if the details are invalid. */
export function usePublishing(
  session: DraftSession,
  onInvalid: (id: string | undefined) => void
): Publishing {
  const publishTemplate = usePublishTemplate(session);
  const [serverErrors, setServerErrors] = useState<ServerErrors>();

  /** Shows the draft's errors, and reports whether it has any. */
  function showErrors(errors: ServerErrors): boolean {
    const hasDetailsError = listDetailsIssues(session.getContent()).length > 0;
    const [invalidId] = listInvalidIds(session.getContent(), errors);
    if (!hasDetailsError && !invalidId) return false;
    setServerErrors(errors);
    onInvalid(hasDetailsError ? undefined : invalidId);
    return true;
  }

  async function publishDraft(): Promise<void> {
    Keyboard.dismiss();
    if (showErrors(new Map())) return;
    const { content, version } = session.store.getState();
    try {
      const { id, publishedVersion = 0 } = (await publishTemplate.mutateAsync()).summary;
      showToast(
        publishedVersion < version
          ? "No changes to publish"
          : `Version ${publishedVersion} published`
      );
      router.dismissTo(`/manager/templates/${id}`);
    } catch (error) {
      if (showErrors(mapServerErrors(content, getProblem(error)?.errors ?? []))) return;
      showToast(`Not published. ${describeError(error, SAVE_ERROR_MESSAGES)}`, { isError: true });
    }
  }

  return { publishDraft, serverErrors };
}
