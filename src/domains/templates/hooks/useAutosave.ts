import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";
import { useDebouncedCallback } from "use-debounce";

import { isRefusal } from "@/api";
import { useIsOnline } from "@/services";

import { type DraftSession, hasUnsentChanges } from "../draft/draftSession";
import { TEMPLATES_QUERY_KEY } from "../queries";

const SAVE_DELAY_MS = 1500;
/** Covers both uninterrupted typing and retries. */
const MAX_SAVE_DELAY_MS = 15_000;

/** Sends the draft after each pause in editing, on reconnecting, and when the editor is left. */
export function useAutosave(session: DraftSession): void {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const scheduleSave = useDebouncedCallback(() => sendChanges(session), SAVE_DELAY_MS);

  useEffect(() => {
    if (isOnline) sendChanges(session);
  }, [session, isOnline]);

  useEffect(
    () =>
      session.store.subscribe((state, previousState) => {
        if (state.content !== previousState.content) scheduleSave();
      }),
    [session, scheduleSave]
  );

  useEffect(() => {
    const timer = setInterval(() => sendChanges(session), MAX_SAVE_DELAY_MS);
    const subscription = AppState.addEventListener("change", () => sendChanges(session));
    return () => {
      clearInterval(timer);
      subscription.remove();
      void session
        .saveToServer()
        .then(() => queryClient.invalidateQueries({ queryKey: TEMPLATES_QUERY_KEY }));
    };
  }, [session, queryClient]);
}

/** A refused save is not repeated: the user has to decide what happens next. */
function sendChanges(session: DraftSession): void {
  const state = session.store.getState();
  if (hasUnsentChanges(state) && !isRefusal(state.saveError)) void session.saveToServer();
}
