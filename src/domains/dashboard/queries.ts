import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";

import { type Client, type Dashboard, getDashboard, PAGING_OPTIONS } from "@/api";
import { useApiClient } from "@/domains/session";

import { buildScope, type RangeSelection, resolveRange } from "./scope";

type DrillDownOperation<Query, Page> = (options: {
  client: Client;
  query: Query;
  throwOnError: true;
}) => Promise<{ data: Page }>;

export function useDashboard(
  selection: RangeSelection,
  today: string,
  siteIds: string[]
): UseInfiniteQueryResult<InfiniteData<Dashboard>> {
  const client = useApiClient();
  const isFocused = useIsFocused();
  const scope = buildScope(resolveRange(selection, today), siteIds);
  const query = useInfiniteQuery({
    ...PAGING_OPTIONS,
    // The key omits `today`, so that the last figures are still found offline on a later day.
    queryKey: ["dashboard", "metrics", selection, siteIds],
    queryFn: async ({ pageParam: cursor }) =>
      (await getDashboard({ client, query: { ...scope, cursor } })).data,
    // A tab stays mounted, so this makes each return to it refresh the figures.
    enabled: isFocused,
  });

  const { data, refetch } = query;
  const loadedRange = data?.pages[0]?.metrics?.current;
  const isRangeOutdated = loadedRange !== undefined && loadedRange.to !== scope.to;
  useEffect(() => {
    if (isRangeOutdated) void refetch();
  }, [isRangeOutdated, refetch]);
  return query;
}

/** Pages through one of the drill-down operations. `name` identifies it in the cache. */
export function useDrillDownPages<Query, Page extends { nextCursor?: string }>(
  name: string,
  operation: DrillDownOperation<Query, Page>,
  query: NoInfer<Query>
): UseInfiniteQueryResult<InfiniteData<Page>> {
  const client = useApiClient();
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: ["dashboard", name, query],
    queryFn: async ({ pageParam }) =>
      (await operation({ client, query: { ...query, cursor: pageParam }, throwOnError: true }))
        .data,
  });
}
