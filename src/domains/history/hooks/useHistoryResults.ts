import { useMemo } from "react";

import { type HistoryItem, isConnectionError } from "@/api";
import { useWorkspaceState } from "@/domains/session";

import type { HistoryQuery } from "../filters";
import { listCachedItems, searchCachedItems } from "../offlineSearch";
import { useHistory } from "../queries";

interface HistoryResults {
  pages: ReturnType<typeof useHistory>;
  /** Set when the server is out of reach: the matches among the records on the phone. */
  offlineItems: HistoryItem[] | undefined;
}

export function useHistoryResults(query: HistoryQuery): HistoryResults {
  const pages = useHistory(query);
  const unfilteredData = useHistory({}).data;
  const workingSet = useWorkspaceState((state) => state.workingSet);

  const isOffline = pages.data === undefined && isConnectionError(pages.error);
  const offlineItems = useMemo(() => {
    if (!isOffline) return undefined;
    const loadedItems = unfilteredData?.pages.flatMap((page) => page.items) ?? [];
    return searchCachedItems(listCachedItems(loadedItems, workingSet), query);
  }, [isOffline, unfilteredData, workingSet, query]);
  return { pages, offlineItems };
}
