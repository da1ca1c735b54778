import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { EmptyState, PagedList, PillRow, Screen, Text } from "@/components";
import { formatDateRange } from "@/utils/dateRanges";

import { useDrillDownScope } from "../drillDown";

interface DrillDownScreenProps<Item> {
  title: string;
  /** Defaults to the date range. */
  subtitle?: string;
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  filters?: ReactNode;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
}

/** The list of the records behind one figure. The route's `title` names its site or step. */
export function DrillDownScreen<Item>({
  title,
  subtitle,
  filters,
  ...listProps
}: DrillDownScreenProps<Item>): ReactNode {
  const subject = useLocalSearchParams<{ title?: string }>().title;
  const scope = useDrillDownScope();
  return (
    <Screen title={title} subtitle={subtitle ?? formatDateRange(scope)} needsConnection>
      <PagedList
        {...listProps}
        header={
          <>
            {subject ? <Text variant="title">{subject}</Text> : null}
            {filters && <PillRow>{filters}</PillRow>}
          </>
        }
        empty={
          <EmptyState
            icon="file-tray-outline"
            tone="neutral"
            title="Nothing to list"
            message="Try another filter, or go back and choose other dates."
          />
        }
      />
    </Screen>
  );
}
