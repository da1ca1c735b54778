import { formatDay, formatSiteTime, getLocalDate } from "@/utils/dates";

/** Returns "09:00", "tomorrow, 09:00" or "Tue 12 Jan, 09:00", to follow a word such as "Due". */
export function formatDayAndTime(instant: string, timeZone: string, nowMs: number): string {
  const time = formatSiteTime(instant, timeZone);
  const day = formatDay(getLocalDate(instant, timeZone), getLocalDate(nowMs, timeZone));
  if (day === "Today") return time;
  return `${day === "Tomorrow" || day === "Yesterday" ? day.toLowerCase() : day}, ${time}`;
}
