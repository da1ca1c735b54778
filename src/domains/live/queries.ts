import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { getLiveStatus, type LiveStatus, PAGING_OPTIONS } from "@/api";
import { useApiClient } from "@/domains/session";

const POLL_INTERVAL_MS = 15_000;
/** Each poll fetches every loaded page with its rows, so pages are small. */
const SITES_PER_PAGE = 20;

export interface LiveFilter {
  /** Empty means all of the member's sites. */
  siteIds: string[];
  needsAttention: boolean;
}

export type LiveStatusQuery = UseInfiniteQueryResult<InfiniteData<LiveStatus>>;

/** Polls while the calling screen is focused and the app is in the foreground. */
export function useLiveStatus({ siteIds, needsAttention }: LiveFilter): LiveStatusQuery {
  const client = useApiClient();
  const query = {
    sites: siteIds.length > 0 ? siteIds : undefined,
    needsAttention,
    limit: SITES_PER_PAGE,
  };
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: ["liveStatus", query],
    queryFn: async ({ pageParam }) =>
      (await getLiveStatus({ client, query: { ...query, cursor: pageParam } })).data,
    enabled: useIsFocused(),
    refetchInterval: POLL_INTERVAL_MS,
    refetchIntervalInBackground: false,
    placeholderData: keepPreviousData,
  });
}
