import type { Assignment, Site } from "@/api";
import type { Reminder } from "@/services/push";
import type { LocalRun } from "@/sync";
import { formatSiteTime } from "@/utils/dates";

import type { PushData } from "./targets";

const LEAD_TIME_MS = 60 * 60_000;
/** iOS refuses a time that has passed by the moment at which it is scheduled. */
const MIN_DELAY_MS = 5000;
/** iOS keeps at most 64 scheduled notifications per app. */
export const MAX_REMINDER_COUNT = 60;

export interface ReminderInput {
  assignments: readonly Pick<
    Assignment,
    "id" | "siteId" | "templateName" | "dueAt" | "completedAt" | "cancelledAt"
  >[];
  sites: readonly Pick<Site, "id" | "name" | "timeZone">[];
  runs: Readonly<Record<string, Pick<LocalRun, "submission">>>;
  /** Server time minus device time. */
  clockOffsetMs: number;
  /** The server's time. */
  nowMs: number;
}

/** Returns a reminder one hour before each of the next unfinished assignments. */
export function planDueReminders(input: ReminderInput): Reminder[] {
  const { assignments, sites, runs, clockOffsetMs, nowMs } = input;
  return assignments
    .filter(
      ({ id, completedAt, cancelledAt }) => !completedAt && !cancelledAt && !runs[id]?.submission
    )
    .filter(({ dueAt }) => Date.parse(dueAt) - LEAD_TIME_MS >= nowMs + MIN_DELAY_MS)
    .sort((left, right) => Date.parse(left.dueAt) - Date.parse(right.dueAt))
    .slice(0, MAX_REMINDER_COUNT)
    .flatMap(({ id, siteId, templateName, dueAt }) => {
      const site = sites.find((candidate) => candidate.id === siteId);
      if (!site) return [];
      return {
        id,
        title: `Due in 1 hour: ${templateName}`,
        body: `${site.name} · due ${formatSiteTime(dueAt, site.timeZone)}`,
        data: { kind: "assignment_due", targetId: id } satisfies PushData,
        deviceTimeMs: Date.parse(dueAt) - LEAD_TIME_MS - clockOffsetMs,
      };
    });
}
