import { type QueryKey, useQuery, type UseQueryResult } from "@tanstack/react-query";

/** Runs `loadFile`, which locates an immutable file on the phone. Null means that there is none. */
export function useLocalFile<Location>(
  queryKey: QueryKey,
  loadFile: () => Promise<Location | undefined>
): UseQueryResult<Location | null> {
  return useQuery({
    queryKey,
    queryFn: async () => (await loadFile()) ?? null,
    persister: undefined,
    // Only a failed load is repeated, on reconnecting or returning to the app.
    staleTime: (query) => (query.state.data ? "static" : 0),
    // The file may be evicted once nothing shows it.
    gcTime: 0,
  });
}
