import { View } from "@tamagui/core";
import { type ReactNode, useMemo, useState } from "react";

import { Button, CardSegment, List, QueryPlaceholder, Skeleton } from "@/components";
import { useNowMs } from "@/domains/session";
import { getLocalDate } from "@/utils/dates";

import { buildListItems, type LiveListItem } from "../listItems";
import type { LiveStatusQuery } from "../queries";
import { EarlierOverdueLink } from "./EarlierOverdueLink";
import { SiteSummary } from "./SiteSummary";
import { WorkRow } from "./WorkRow";

interface LiveSiteListProps {
  query: LiveStatusQuery;
  header: ReactNode;
  empty: ReactNode;
  /** The server sends all of a site's rows only when it is the one site requested. */
  onSelectSite: (siteId: string) => void;
}

export function LiveSiteList({ query, header, empty, onSelectSite }: LiveSiteListProps): ReactNode {
  const [expansionBySiteId, setExpansionBySiteId] = useState<Record<string, boolean>>({});
  const deviceDate = getLocalDate(useNowMs());
  // Placeholder data holds the sites of the previous filter.
  const pages = query.isPlaceholderData ? undefined : query.data?.pages;
  const items = useMemo(
    () => buildListItems(pages?.flatMap((page) => page.items) ?? [], expansionBySiteId),
    [pages, expansionBySiteId]
  );

  function renderContent(item: LiveListItem): ReactNode {
    const { site } = item;
    switch (item.kind) {
      case "site":
        return (
          <SiteSummary
            site={site}
            deviceDate={deviceDate}
            isExpanded={item.isExpanded}
            onToggle={() =>
              setExpansionBySiteId({ ...expansionBySiteId, [site.id]: !item.isExpanded })
            }
          />
        );
      case "row":
        return <WorkRow row={item.row} timeZone={site.timeZone} />;
      case "omittedRows":
        return (
          <Button
            variant="link"
            label={`Show ${site.omittedRowCount} more`}
            onPress={() => onSelectSite(site.id)}
          />
        );
    }
  }

  return (
    <List
      items={items}
      getKey={(item) => item.key}
      getItemType={(item) => item.kind}
      renderItem={(item) => (
        <CardSegment isFirst={item.kind === "site"} isLast={item.isLastOfSite}>
          <View paddingBottom={item.isLastOfSite ? "sm" : 0}>{renderContent(item)}</View>
        </CardSegment>
      )}
      rowGap={0}
      header={header}
      empty={pages ? empty : <QueryPlaceholder query={query} />}
      footer={pages && <ListFooter query={query} />}
      onRefresh={query.refetch}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
      }}
    />
  );
}

function ListFooter({ query }: { query: LiveStatusQuery }): ReactNode {
  if (query.isFetchingNextPage) return <Skeleton rowCount={1} />;
  if (query.hasNextPage) {
    return <Button label="Load more sites" variant="secondary" onPress={query.fetchNextPage} />;
  }
  const page = query.data?.pages[0];
  const onlySite = page?.siteCount === 1 ? page.items[0] : undefined;
  return onlySite && <EarlierOverdueLink site={onlySite} />;
}
