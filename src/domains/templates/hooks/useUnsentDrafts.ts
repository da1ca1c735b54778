import { useQueryClient } from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { useWorkspace } from "@/domains/session";
import { useIsOnline } from "@/services";

import { sendStoredDrafts } from "../draft/sessionRegistry";
import type { StoredDraft } from "../draft/storedDrafts";
import { TEMPLATES_QUERY_KEY, useStoredDrafts } from "../queries";

/** Returns the drafts that only this phone holds, and sends them on focus and on reconnecting. */
export function useUnsentDrafts(): StoredDraft[] {
  const workspace = useWorkspace();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { data: drafts = [], refetch } = useStoredDrafts();
  const canSend = isOnline && drafts.length > 0;

  useFocusEffect(
    useCallback(() => {
      void refetch();
      if (!canSend) return;
      void sendStoredDrafts(workspace).then(() =>
        queryClient.invalidateQueries({ queryKey: TEMPLATES_QUERY_KEY })
      );
    }, [workspace, queryClient, refetch, canSend])
  );
  return drafts;
}
