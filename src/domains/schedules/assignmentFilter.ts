import type { AssignmentRange, ListUpcomingAssignmentsData } from "@/api";
import { shiftDate } from "@/utils/dates";

/** The offsets are in days from today. */
export const PERIODS = [
  { value: "today", label: "Today", fromOffset: 0, toOffset: 0 },
  { value: "tomorrow", label: "Tomorrow", fromOffset: 1, toOffset: 1 },
  { value: "week", label: "Next 7 days", fromOffset: 0, toOffset: 6 },
] as const;

export interface AssignmentFilter {
  /** Empty means all of the member's sites. */
  siteIds: string[];
  memberId?: string;
  scheduleId?: string;
  period?: (typeof PERIODS)[number]["value"];
}

export function hasActiveFilter({
  siteIds,
  memberId,
  scheduleId,
  period,
}: AssignmentFilter): boolean {
  return siteIds.length > 0 || Boolean(memberId ?? scheduleId ?? period);
}

export function buildListQuery(
  filter: AssignmentFilter,
  today: string
): ListUpcomingAssignmentsData["query"] {
  const { siteIds, memberId, scheduleId } = filter;
  const sites = siteIds.length > 0 ? siteIds : undefined;
  return { sites, memberId, scheduleId, ...getPeriodDates(filter, today) };
}

/** Returns the range that matches `filter` most closely, by default for today only. */
export function buildDefaultRange(filter: AssignmentFilter, today: string): AssignmentRange {
  const { siteIds, memberId } = filter;
  const siteId = siteIds.length === 1 ? siteIds[0] : undefined;
  return { memberId, siteId, from: today, to: today, ...getPeriodDates(filter, today) };
}

function getPeriodDates(
  filter: AssignmentFilter,
  today: string
): { from: string; to: string } | undefined {
  const period = PERIODS.find(({ value }) => value === filter.period);
  return (
    period && { from: shiftDate(today, period.fromOffset), to: shiftDate(today, period.toOffset) }
  );
}
