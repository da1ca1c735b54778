import { useMemo } from "react";
import { create } from "zustand";

import { useWorkspace, useWorkspaceState } from "@/domains/session";
import { type DateRange, getTrailingRange } from "@/utils/dateRanges";

/** The query parameters that the dashboard and its drill-downs share. */
export interface DashboardScope extends DateRange {
  sites?: string[];
}

/** A number of days up to today, or a custom range. */
export type RangeSelection = number | DateRange;

// The selection can hold hundreds of IDs, too many for a drill-down's route parameters.
const useSiteIdsByMember = create<Record<string, string[]>>(() => ({}));

/** Returns the dashboard's site filter and its setter. No IDs means all sites. */
export function useSiteFilter(): [string[], (siteIds: string[]) => void] {
  const { memberId } = useWorkspace();
  const sites = useWorkspaceState((state) => state.workingSet.sites);
  const selectedIds = useSiteIdsByMember((state) => state[memberId]);
  // The server refuses a filter that names a site which the member has since left.
  const siteIds = useMemo(() => {
    const selection = new Set(selectedIds);
    return sites.map((site) => site.id).filter((id) => selection.has(id));
  }, [sites, selectedIds]);
  return [siteIds, (nextSiteIds) => useSiteIdsByMember.setState({ [memberId]: nextSiteIds })];
}

export function resolveRange(selection: RangeSelection, today: string): DateRange {
  return typeof selection === "number" ? getTrailingRange(today, selection) : selection;
}

export function buildScope({ from, to }: DateRange, siteIds: string[]): DashboardScope {
  return { from, to, sites: siteIds.length > 0 ? siteIds : undefined };
}
