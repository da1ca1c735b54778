import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import { PAGING_OPTIONS, type Client } from "@/api";
import { useApiClient } from "@/domains/session";

type DashboardOperation<Query, Page> = (options: {
  client: Client;
  query: Query;
  throwOnError: true;
}) => Promise<{ data: Page }>;

/** Pages through one of the /dashboard operations. `name` identifies it in the cache. */
export function useDashboardPages<Query, Page extends { nextCursor?: string }>(
  name: string,
  operation: DashboardOperation<Query, Page>,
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
