import type { HistoryFilterOption, HistoryKind, ListHistoryData } from "@/api";
import type { DateRange } from "@/utils/dateRanges";

export type HistoryQuery = NonNullable<ListHistoryData["query"]>;

export interface HistoryFilters {
  kind?: HistoryKind;
  siteIds: string[];
  template?: HistoryFilterOption;
  member?: HistoryFilterOption;
  range?: DateRange;
}

export const NO_FILTERS: HistoryFilters = { siteIds: [] };

export function buildHistoryQuery(
  { kind, siteIds, template, member, range }: HistoryFilters,
  search: string | undefined
): HistoryQuery {
  return {
    ...range,
    kind,
    search,
    sites: siteIds.length > 0 ? siteIds : undefined,
    templateId: template?.id,
    memberId: member?.id,
  };
}
