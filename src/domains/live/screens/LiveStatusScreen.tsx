import type { ReactNode } from "react";

import { StaleDataBanner } from "@/components";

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
  return (
    <LiveScreenFrame generatedAt={firstPage?.generatedAt} hasError={query.isError}>
      <LiveSiteList
        // Choosing other sites resets the scroll position and the expanded sites.
        key={filter.siteIds.join()}
        query={query}
        header={
          <>
            {query.isRefetchError && <StaleDataBanner query={query} />}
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
