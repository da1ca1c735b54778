import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import { type ReactNode, useMemo } from "react";

import { QueryPlaceholder, StaleDataBanner } from "../feedback/QueryView";
import { Skeleton } from "../feedback/Skeleton";
import { Button } from "../ui/Button";
import { List, type ListProps } from "./List";

interface PagedListProps<Item> extends Omit<ListProps<Item>, "items" | "footer" | "onEndReached"> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
}

/** A list of a paged query, with its loading, error, empty and stale states. */
export function PagedList<Item>({
  query,
  header,
  empty,
  ...listProps
}: PagedListProps<Item>): ReactNode {
  const { data, hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } = query;
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
  return (
    <List
      {...listProps}
      items={items}
      header={
        (header || query.isRefetchError) && (
          <>
            {header}
            {query.isRefetchError && <StaleDataBanner query={query} />}
          </>
        )
      }
      empty={data ? empty : <QueryPlaceholder query={query} />}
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
