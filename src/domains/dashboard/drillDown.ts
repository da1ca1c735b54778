import { router, useLocalSearchParams } from "expo-router";
import { z } from "zod";

import { useLatestSiteDate } from "@/domains/history";
import { type DateRange, getTrailingRange } from "@/utils/dateRanges";

import { buildScope, type DashboardScope, useSiteFilter } from "./scope";

export const DEFAULT_DAY_COUNT = 30;

const rangeSchema = z.object({ from: z.iso.date(), to: z.iso.date() });

type DrillDownName = "assignments" | "runs" | "non-conformities" | "failures";

export function openDrillDown(
  name: DrillDownName,
  { from, to }: DateRange,
  params: Record<string, string> = {}
): void {
  router.navigate({ pathname: `/oversight/dashboard/${name}`, params: { from, to, ...params } });
}

/** Returns the route's range, with its one site or else the dashboard's site filter. */
export function useDrillDownScope(): DashboardScope {
  const params = useLocalSearchParams<{ siteId?: string }>();
  const defaultRange = getTrailingRange(useLatestSiteDate(), DEFAULT_DAY_COUNT);
  const [siteIds] = useSiteFilter();
  return buildScope(
    rangeSchema.catch(defaultRange).parse(params),
    params.siteId ? [params.siteId] : siteIds
  );
}
