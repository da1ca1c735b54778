import { focusManager, onlineManager, QueryClientProvider } from "@tanstack/react-query";
import { createContext, type ReactNode, useEffect, useMemo } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";

import { useIsOnline, useServices } from "@/services";
import type { SessionManager, SessionState, SyncLoop } from "@/sync";

import { createSessionQueries } from "./queryClient";

/** Keeps the clean-up of persisted query results out of start-up. */
const CLEAN_UP_DELAY_MS = 30_000;

export interface SessionContextValue extends SessionState {
  sessionManager: SessionManager;
}

export const SessionContext = createContext<SessionContextValue | undefined>(undefined);

export function SessionProvider({
  sessionManager,
  children,
}: {
  sessionManager: SessionManager;
  children: ReactNode;
}): ReactNode {
  const { storage } = useServices();
  const state = useStore(sessionManager.store);
  const value = useMemo(() => ({ ...state, sessionManager }), [state, sessionManager]);
  const { member } = state;
  const queries = useMemo(() => createSessionQueries(storage, member), [storage, member]);
  useEffect(() => {
    const timer = setTimeout(queries.deleteExpiredResults, CLEAN_UP_DELAY_MS);
    return () => {
      clearTimeout(timer);
      queries.queryClient.clear();
    };
  }, [queries]);
  useRefreshTriggers(member?.syncLoop);

  return (
    <SessionContext value={value}>
      <QueryClientProvider client={queries.queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}

/** Syncs and refreshes queries at sign-in, when the connection changes and in the foreground. */
function useRefreshTriggers(syncLoop: SyncLoop | undefined): void {
  const isOnline = useIsOnline();
  useEffect(() => {
    onlineManager.setOnline(isOnline);
    void syncLoop?.syncNow();
  }, [isOnline, syncLoop]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      focusManager.setFocused(appState === "active");
      if (appState === "active") void syncLoop?.requestSync();
    });
    return () => subscription.remove();
  }, [syncLoop]);
}
