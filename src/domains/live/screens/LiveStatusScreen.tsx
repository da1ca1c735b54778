import type { ReactNode } from "react";

import { StaleDataBanner } from "@/components";
import { useIsOnline } from "@/services";

import { LiveEmptyState } from "../components/LiveEmptyState";
import { LiveFilters } from "../components/LiveFilters";
import { LiveScreenFrame } from "../components/LiveScreenFrame";
import { LiveSiteList } from "../components/LiveSiteList";
import { LiveTotals } from "../components/LiveTotals";
import { useLiveFilter } from "../hooks/useLiveFilter";
import { useLiveStatus } from "../queries";

export function LiveStatusScreen(): ReactNode {
  const [filter, updateFilter] = useLiveFilter();
  const query = useLiveStatus(filter);
  const firstPage = query.data?.pages[0];
  // Offline, the screen's own banner and its subtitle already give the cause and the age.
  const hasStaleBanner = useIsOnline() && query.isRefetchError;
  return (
    <LiveScreenFrame generatedAt={firstPage?.generatedAt} hasError={query.isError}>
      <LiveSiteList
        // Choosing other sites resets the scroll position and the expanded sites.
        key={filter.siteIds.join()}
        query={query}
        header={
          <>
            {hasStaleBanner && <StaleDataBanner query={query} />}
            {firstPage && <LiveTotals totals={firstPage.totals} />}
            <LiveFilters filter={filter} onChange={updateFilter} />
          </>
        }
        empty={
          <LiveEmptyState
            filter={filter}
            onClearFilter={() => updateFilter({ siteIds: [], needsAttention: false })}
          />
        }
        onSelectSite={(siteId) => updateFilter({ siteIds: [siteId], needsAttention: false })}
      />
    </LiveScreenFrame>
  );
}
