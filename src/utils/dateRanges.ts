import { shiftDate } from "./dates";

/** Inclusive calendar dates, such as "2027-01-09". */
export interface DateRange {
  from: string;
  to: string;
}

/** Returns the `dayCount` days that end on `lastDate`. */
export function getTrailingRange(lastDate: string, dayCount: number): DateRange {
  return { from: shiftDate(lastDate, 1 - dayCount), to: lastDate };
}
