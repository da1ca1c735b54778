// Instants are shown in their site's zone. If the phone does not know that zone, they are shown in
// the phone's, and each time names its offset so that it is not taken for the site's.
import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { parseISO } from "date-fns/parseISO";

import { findWallClock } from "./timeZones";

/** An ISO 8601 timestamp, or milliseconds since the epoch. */
export type Instant = string | number;

const ISO_DATE_PATTERN = "yyyy-MM-dd";

/** Returns "09:00", or "12:00 GMT+3" if the phone does not know `timeZone`. */
export function formatTime(instant: Instant, timeZone: string): string {
  return findWallClock(new Date(instant), timeZone)?.time ?? format(instant, "HH:mm O");
}

/** Like `formatTime`, but returns "09:00 Berlin time" when `timeZone` differs from the phone's. */
export function formatSiteTime(instant: Instant, timeZone: string): string {
  const time = formatTime(instant, timeZone);
  const isPhoneTime = time.startsWith(format(instant, "HH:mm"));
  return isPhoneTime ? time : `${time} ${getZoneCity(timeZone)} time`;
}

/** Returns "9 Jan 2027, 10:31". */
export function formatDateTime(instant: Instant, timeZone: string): string {
  return `${formatDate(getLocalDate(instant, timeZone))}, ${formatTime(instant, timeZone)}`;
}

/** Returns "10:31", with the date too if `instant` is not on `isoDate` in `timeZone`. */
export function formatTimeOnDate(instant: Instant, timeZone: string, isoDate: string): string {
  const isOnDate = getLocalDate(instant, timeZone) === isoDate;
  return isOnDate ? formatTime(instant, timeZone) : formatDateTime(instant, timeZone);
}

/** Returns "Today, 10:31" or "Tue 5 Jan, 10:31 Berlin time". */
export function formatRecentTime(instant: Instant, timeZone: string, nowMs: number): string {
  const day = formatDay(getLocalDate(instant, timeZone), getLocalDate(nowMs, timeZone));
  return `${day}, ${formatSiteTime(instant, timeZone)}`;
}

/** Returns "Today", "Tomorrow", "Yesterday" or "Tue 12 Jan", with the year if it is not today's. */
export function formatDay(isoDate: string, todayIsoDate: string): string {
  if (isoDate === todayIsoDate) return "Today";
  if (isoDate === shiftDate(todayIsoDate, 1)) return "Tomorrow";
  if (isoDate === shiftDate(todayIsoDate, -1)) return "Yesterday";
  const isSameYear = isoDate.slice(0, 4) === todayIsoDate.slice(0, 4);
  return formatDate(isoDate, isSameYear ? "EEE d MMM" : undefined);
}

/** Formats a calendar date ("2027-01-09") with a date-fns `pattern`. */
export function formatDate(isoDate: string, pattern = "d MMM yyyy"): string {
  return format(parseISO(isoDate), pattern);
}

/** Returns "just now" or "4 minutes ago". */
export function formatAge(instant: Instant, nowMs: number): string {
  if (nowMs - new Date(instant).getTime() < 2000) return "just now";
  return formatDistanceStrict(instant, nowMs, { addSuffix: true });
}

/** Returns the calendar date of `instant` in `timeZone`, or in the phone's zone. */
export function getLocalDate(instant: Instant, timeZone?: string): string {
  const wallClock = timeZone ? findWallClock(new Date(instant), timeZone) : undefined;
  return wallClock?.date ?? format(instant, ISO_DATE_PATTERN);
}

export function shiftDate(isoDate: string, dayCount: number): string {
  return format(addDays(parseISO(isoDate), dayCount), ISO_DATE_PATTERN);
}

/** Returns "New York" for "America/New_York". */
export function getZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf("/") + 1).replaceAll("_", " ");
}
