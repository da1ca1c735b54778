import type { ScheduleSummary } from "@/api";
import { formatDate } from "@/utils/dates";
import { formatCount } from "@/utils/numbers";

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 1440;

/** `value` is the API's weekday number. */
export const WEEKDAYS = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"].map((label, index) => ({
  value: index + 1,
  label,
}));

type Timing = Pick<
  ScheduleSummary,
  "recurrence" | "weekdays" | "monthDay" | "dueTimes" | "startDate"
>;

/** Returns "Every Mon and Thu at 09:00". */
export function describeTiming(timing: Timing): string {
  return `${describeRecurrence(timing)} at ${formatList(timing.dueTimes)}`;
}

function describeRecurrence({ recurrence, weekdays, monthDay = 1, startDate }: Timing): string {
  switch (recurrence) {
    case "once":
      return `Once on ${formatDate(startDate, "EEE d MMM yyyy")}`;
    case "daily":
      return "Every day";
    case "weekly":
      return describeWeekdays(weekdays);
    case "monthly":
      return `Monthly on the ${monthDay === 31 ? "last day" : formatMonthDay(monthDay)}`;
  }
}

function describeWeekdays(weekdays: readonly number[]): string {
  if (weekdays.length === WEEKDAYS.length) return "Every day";
  if (weekdays.join() === "1,2,3,4,5") return "Every weekday";
  const chosenDays = WEEKDAYS.filter(({ value }) => weekdays.includes(value));
  return `Every ${formatList(chosenDays.map(({ label }) => label))}`;
}

/** Returns "22nd". */
export function formatMonthDay(monthDay: number): string {
  return formatDate(`2000-01-${String(monthDay).padStart(2, "0")}`, "do");
}

export function describeSites({ siteCount, firstSite }: ScheduleSummary): string {
  return siteCount === 1 ? firstSite.name : formatCount(siteCount, "site");
}

export function describeAssignees(
  summary: Pick<ScheduleSummary, "assigneeCount" | "firstAssigneeName" | "shared">
): string {
  const { assigneeCount, firstAssigneeName, shared } = summary;
  if (shared && assigneeCount === 0) return "Anyone at the site";
  if (assigneeCount === 1 && firstAssigneeName) return firstAssigneeName;
  const people = formatCount(assigneeCount, "person", "people");
  return shared ? `Any one of ${people}` : people;
}

export function describeWindowStart(minutes: number | undefined): string {
  if (minutes === undefined) return "On the day it's due";
  return minutes === 0 ? "At the due time" : `${formatMinutes(minutes)} before it's due`;
}

export function describeWindowEnd(minutes: number | undefined): string {
  if (minutes === undefined) return "Never";
  return minutes === 0 ? "At the due time" : `${formatMinutes(minutes)} after it's due`;
}

/** Formats `minutes` in the largest unit that divides it. */
function formatMinutes(minutes: number): string {
  if (minutes % MINUTES_PER_DAY === 0) return formatCount(minutes / MINUTES_PER_DAY, "day");
  if (minutes % MINUTES_PER_HOUR === 0) return formatCount(minutes / MINUTES_PER_HOUR, "hour");
  return formatCount(minutes, "minute");
}

/** Returns "A, B and C", or "A, B and 5 more" when `items` is longer than `maxItemCount`. */
export function formatList(items: readonly string[], maxItemCount = items.length): string {
  const parts = items.slice(0, maxItemCount);
  if (items.length > maxItemCount) {
    parts.push(formatCount(items.length - maxItemCount, "more", "more"));
  }
  return parts.length > 1 ? `${parts.slice(0, -1).join(", ")} and ${parts.at(-1)}` : parts.join("");
}
