import { create } from "zustand";

import { useWorkspace } from "@/domains/session";
import type { DateRange } from "@/utils/dateRanges";

/** The query parameters that the dashboard and its drill-downs share. */
export interface DashboardScope extends DateRange {
  sites?: string[];
}

const NO_SITE_IDS: string[] = [];

// The selection can hold hundreds of IDs, too many for a drill-down's route parameters.
const useSiteIdsByMember = create<Record<string, string[]>>(() => ({}));

/** Returns the dashboard's site filter and its setter. No IDs means all sites. */
export function useSiteFilter(): [string[], (siteIds: string[]) => void] {
  const { memberId } = useWorkspace();
  const siteIds = useSiteIdsByMember((state) => state[memberId] ?? NO_SITE_IDS);
  return [siteIds, (nextSiteIds) => useSiteIdsByMember.setState({ [memberId]: nextSiteIds })];
}

export function buildScope({ from, to }: DateRange, siteIds: string[]): DashboardScope {
  return { from, to, sites: siteIds.length > 0 ? siteIds : undefined };
}
