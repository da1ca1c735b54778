import { formatDate, shiftDate } from "./dates";

/** Inclusive calendar dates, such as "2027-01-09". */
export interface DateRange {
  from: string;
  to: string;
}

/** Returns the `dayCount` days that end on `lastDate`. */
export function getTrailingRange(lastDate: string, dayCount: number): DateRange {
  return { from: shiftDate(lastDate, 1 - dayCount), to: lastDate };
}

/** Returns "3 Jan – 9 Jan 2027", or one date when the range is a single day. */
export function formatDateRange({ from, to }: DateRange): string {
  if (from === to) return formatDate(to);
  const isSameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatDate(from, isSameYear ? "d MMM" : undefined)} – ${formatDate(to)}`;
}
