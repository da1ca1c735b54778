import { experimental_createQueryPersister } from "@tanstack/query-persist-client-core";
import { keepPreviousData, MutationCache, QueryClient } from "@tanstack/react-query";
import Constants from "expo-constants";

import type { KeyValueStorage } from "@/services/storage";
import type { SessionState } from "@/sync";

const PERSISTED_RESULT_MAX_AGE_MS = 7 * 24 * 60 * 60_000;

declare module "@tanstack/react-query" {
  interface Register {
    /** A successful mutation refreshes every query and syncs, unless it sets `skipRefresh`. */
    mutationMeta: { skipRefresh?: boolean };
  }
}

/** The options of a query with search text, which changes its key at every pause in typing. */
export const SEARCH_OPTIONS = { persister: undefined, placeholderData: keepPreviousData };

export interface SessionQueries {
  queryClient: QueryClient;
  deleteExpiredResults: () => Promise<void>;
}

/** Returns a cache for one session. A member's results are persisted under their own prefix. */
export function createSessionQueries(
  storage: KeyValueStorage,
  member: SessionState["member"]
): SessionQueries {
  const prefix = `${member?.workspace.memberId}/queries`;
  const { getItem, setItem, removeItem } = storage;

  async function listEntries(): Promise<[string, string][]> {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
    return keys.length === 0
      ? []
      : (await storage.multiGet(keys)).map(([key, value]) => [key, value ?? ""]);
  }

  const persister = experimental_createQueryPersister({
    storage: member && { getItem, setItem, removeItem, entries: listEntries },
    prefix,
    maxAge: PERSISTED_RESULT_MAX_AGE_MS,
    // Another release may have stored results of another shape.
    buster: Constants.expoConfig?.version,
  });
  const queryClient: QueryClient = new QueryClient({
    // Requests are sent whatever the device says about its connection, and fail visibly.
    defaultOptions: {
      queries: {
        networkMode: "always",
        retry: false,
        refetchOnReconnect: true,
        persister: persister.persisterFn,
      },
      mutations: { networkMode: "always" },
    },
    mutationCache: new MutationCache({
      onSuccess: (_data, _variables, _context, mutation) => {
        if (mutation.meta?.skipRefresh) return;
        void queryClient.invalidateQueries();
        void member?.syncLoop.requestSync();
      },
    }),
  });
  return { queryClient, deleteExpiredResults: persister.persisterGc };
}
