import { type ReactNode, useState } from "react";

import { Card, IconButton, ListCard, PagedList, SectionLabel, useFilterSheet } from "@/components";
import { useLatestSiteDate } from "@/domains/history";
import { TabScreen, useSiteOptions } from "@/domains/session";
import { formatCount, formatInteger } from "@/utils/numbers";

import { BottleneckCards } from "../components/BottleneckCards";
import { DashboardEmptyState } from "../components/DashboardEmptyState";
import { PerformanceCards } from "../components/PerformanceCards";
import { RangePills } from "../components/RangePills";
import { RankedRow } from "../components/RankedRow";
import { DEFAULT_DAY_COUNT, openDrillDown } from "../drillDown";
import { hasFigures } from "../figures";
import { useDashboard } from "../queries";
import { type RangeSelection, useSiteFilter } from "../scope";

export function DashboardScreen(): ReactNode {
  const today = useLatestSiteDate();
  const [selection, setSelection] = useState<RangeSelection>(DEFAULT_DAY_COUNT);
  const [siteIds] = useSiteFilter();
  const query = useDashboard(selection, today, siteIds);
  const { metrics, items: rankedSites } = query.data?.pages[0] ?? {};
  const isEmpty = metrics !== undefined && !hasFigures(metrics);

  return (
    <TabScreen
      title="Dashboard"
      subtitle={useSiteSummary(siteIds)}
      headerRight={<SiteFilterButton />}
      needsConnection
    >
      <PagedList
        query={query}
        header={<RangePills selection={selection} today={today} onChange={setSelection} />}
        summary={
          metrics &&
          !isEmpty && (
            <>
              <PerformanceCards metrics={metrics} />
              <BottleneckCards metrics={metrics} />
              <SectionLabel>Sites by overdue work</SectionLabel>
            </>
          )
        }
        getKey={(site) => site.siteId}
        renderItem={({ siteId, siteName, overdueCount }) =>
          metrics && (
            <Card paddingVertical="sm">
              <RankedRow
                title={siteName}
                count={overdueCount}
                countLabel={`${formatInteger(overdueCount)} overdue`}
                maxCount={rankedSites?.[0]?.overdueCount ?? overdueCount}
                onPress={() =>
                  openDrillDown("assignments", metrics.current, {
                    filter: "overdue",
                    siteId,
                    title: siteName,
                  })
                }
              />
            </Card>
          )
        }
        empty={
          isEmpty ? (
            <DashboardEmptyState />
          ) : (
            <ListCard
              title="Nothing is overdue"
              subtitle="No site has overdue work in this period."
              icon="checkmark-done"
              tone="success"
            />
          )
        }
      />
    </TabScreen>
  );
}

function useSiteSummary(siteIds: string[]): string | undefined {
  const options = useSiteOptions({ includeDeactivated: true });
  const selectedOptions =
    siteIds.length > 0 ? options.filter(({ value }) => siteIds.includes(value)) : options;
  if (selectedOptions.length <= 1) return selectedOptions[0]?.label;
  return `${siteIds.length > 0 ? `${siteIds.length} of` : "All"} ${formatCount(options.length, "site")}`;
}

function SiteFilterButton(): ReactNode {
  const [siteIds, setSiteIds] = useSiteFilter();
  const { openSheet, sheet } = useFilterSheet({
    label: "Sites",
    options: useSiteOptions({ includeDeactivated: true }),
    values: siteIds,
    onChange: setSiteIds,
  });
  return (
    <>
      <IconButton
        icon="options-outline"
        label="Filter by site"
        color={siteIds.length > 0 ? "primary" : "text"}
        onPress={openSheet}
      />
      {sheet}
    </>
  );
}
