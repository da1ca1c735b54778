import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import { type ReactNode, useMemo } from "react";

import { QueryPlaceholder, StaleDataBanner } from "../feedback/QueryView";
import { Skeleton } from "../feedback/Skeleton";
import { Button } from "../ui/Button";
import { List, type ListProps } from "./List";

interface PagedListProps<Item> extends Omit<ListProps<Item>, "items" | "footer" | "onEndReached"> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  /** Shown between the header and the rows, and like the rows drawn from the query's data. */
  summary?: ReactNode;
  /** Listed in place of the loading or error state while the query has no data. */
  fallbackItems?: Item[];
}

/** A list of a paged query, with its loading, error, empty and stale states. */
export function PagedList<Item>({
  query,
  header,
  summary,
  fallbackItems,
  empty,
  ...listProps
}: PagedListProps<Item>): ReactNode {
  const { data, hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } = query;
  const loadedItems = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
  const items = loadedItems ?? fallbackItems;
  return (
    <List
      {...listProps}
      items={items ?? []}
      header={
        (header || summary || query.isRefetchError) && (
          <>
            {header}
            {query.isRefetchError && <StaleDataBanner query={query} />}
            {summary}
          </>
        )
      }
      empty={items ? empty : <QueryPlaceholder query={query} />}
      footer={
        isFetchNextPageError ? (
          <Button label="Load more" variant="secondary" icon="refresh" onPress={fetchNextPage} />
        ) : (
          query.isFetchingNextPage && <Skeleton rowCount={1} />
        )
      }
      onRefresh={listProps.onRefresh ?? query.refetch}
      onEndReached={() => {
        if (hasNextPage && !isFetching) void fetchNextPage();
      }}
    />
  );
}
