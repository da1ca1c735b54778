import { z } from "zod";

import { type PublishedTemplate, type Schedule, type Site, zScheduleInput } from "@/api";
import { formatDate, formatTime, getLocalDate } from "@/utils/dates";
import { createId } from "@/utils/ids";

const DEFAULT_DUE_HOUR = 17;
const MIN_HOURS_UNTIL_DUE = 2;

/** The `maxItems` of `ScheduleInput.dueTimes`. */
export const MAX_DUE_TIME_COUNT = 24;

// react-hook-form replaces undefined with the default value, so a cleared field holds null.
function convertNullToUndefined<Value>(value: Value | null): Value | undefined {
  return value ?? undefined;
}

const { endDate, windowBeforeMinutes, windowAfterMinutes } = zScheduleInput.shape;

export const scheduleFormSchema = zScheduleInput
  .required({ weekdays: true, monthDay: true })
  .extend({
    endDate: endDate.unwrap().nullable().transform(convertNullToUndefined),
    windowBeforeMinutes: windowBeforeMinutes.unwrap().nullable().transform(convertNullToUndefined),
    windowAfterMinutes: windowAfterMinutes.unwrap().nullable().transform(convertNullToUndefined),
  });

export type ScheduleFormValues = z.input<typeof scheduleFormSchema>;

export const SCHEDULE_ERROR_MESSAGES = {
  template_not_published: "Publish this checklist before you schedule it",
  template_archived: "This checklist is archived, so it can't be scheduled",
  weekdays_required: "Choose at least one day",
  date_out_of_range: "Choose a date between 2000 and 2100",
  end_before_start: "The end date can't be before the start date",
  no_occurrences: "Nothing would fall due before the end date",
  assignees_required: "Choose at least one person",
  assignee_not_assignable: "Executives can't be given checklists. Remove them from the list",
  assignees_without_sites: "None of these people works at the chosen sites",
  sites_deactivated: "Choose at least one active site",
  assignment_limit_exceeded:
    "This would issue over 150,000 assignments in 14 days. Split it into smaller schedules",
  window_empty: "Leave some time between opening and closing",
  schedule_conflict:
    "Someone else has changed this schedule. It now shows their changes, except where you made your own. Check it and save again.",
  schedule_ended: "This schedule has been ended, so it can't be changed.",
  site_forbidden: "This schedule covers a site that you don't manage.",
};

interface NewScheduleContext {
  templateId: string | undefined;
  templates: readonly Pick<PublishedTemplate, "id">[];
  activeSites: readonly Pick<Site, "id" | "timeZone">[];
  nowMs: number;
}

/** Returns a daily schedule that starts today. A sole template or site is preselected. */
export function buildDefaultValues(context: NewScheduleContext): ScheduleFormValues {
  const { templateId, templates, activeSites, nowMs } = context;
  const timeZones = [...new Set(activeSites.map((site) => site.timeZone))];
  // With sites in several zones, the defaults follow the phone's.
  const timeZone = timeZones.length === 1 ? timeZones[0] : undefined;
  const currentHour = timeZone
    ? Number(formatTime(nowMs, timeZone).slice(0, 2))
    : new Date(nowMs).getHours();
  const startDate = getLocalDate(nowMs, timeZone);
  const soleTemplate = templates.length === 1 ? templates[0] : undefined;
  return {
    id: createId(),
    templateId: templateId ?? soleTemplate?.id ?? "",
    siteIds: activeSites.length === 1 ? activeSites.map(({ id }) => id) : [],
    assigneeIds: [],
    shared: false,
    recurrence: "daily",
    weekdays: [getWeekday(startDate)],
    monthDay: getMonthDay(startDate),
    dueTimes: [getDefaultDueTime(currentHour)],
    startDate,
    endDate: null,
    windowBeforeMinutes: null,
    windowAfterMinutes: null,
  };
}

export function toFormValues({ summary, sites, assignees }: Schedule): ScheduleFormValues {
  return {
    templateId: summary.templateId,
    siteIds: sites.map(({ id }) => id),
    assigneeIds: assignees.map(({ id }) => id),
    shared: summary.shared,
    recurrence: summary.recurrence,
    weekdays: summary.weekdays.length > 0 ? summary.weekdays : [getWeekday(summary.startDate)],
    monthDay: summary.monthDay ?? getMonthDay(summary.startDate),
    dueTimes: summary.dueTimes,
    startDate: summary.startDate,
    endDate: summary.endDate ?? null,
    windowBeforeMinutes: summary.windowBeforeMinutes ?? null,
    windowAfterMinutes: summary.windowAfterMinutes ?? null,
  };
}

/** Reports whether `values` uses any setting under "More options". */
export function hasAdvancedOptions(values: ScheduleFormValues): boolean {
  return (
    values.shared ||
    values.dueTimes.length > 1 ||
    values.windowBeforeMinutes !== null ||
    values.windowAfterMinutes !== null
  );
}

/** Returns 17:00, or a later time on the same day when `currentHour` is close to it or past it. */
function getDefaultDueTime(currentHour: number): string {
  const hour = Math.max(DEFAULT_DUE_HOUR, currentHour + MIN_HOURS_UNTIL_DUE);
  return hour < 24 ? `${hour}:00` : "23:59";
}

function getWeekday(isoDate: string): number {
  return Number(formatDate(isoDate, "i"));
}

function getMonthDay(isoDate: string): number {
  return Number(formatDate(isoDate, "d"));
}
