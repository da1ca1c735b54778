import type { LiveCounts, LiveRow, LiveSite } from "@/api";
import type { ChipProps } from "@/components";
import { formatDate, formatSiteTime } from "@/utils/dates";
import { formatCount, formatScore } from "@/utils/numbers";
import { joinDetails, preventLineBreaks } from "@/utils/text";

export function countAssignments(counts: LiveCounts): number {
  return counts.notStarted + counts.inProgress + counts.completed + counts.overdue;
}

/** Returns "2 of 4 completed", with the site's date when it differs from `deviceDate`. */
export function describeSiteProgress(site: LiveSite, deviceDate: string): string {
  const assignmentCount = countAssignments(site.counts);
  const unscheduledCount = site.rows.length + site.omittedRowCount - assignmentCount;
  return joinDetails([
    assignmentCount === 0
      ? "Nothing due today"
      : `${site.counts.completed} of ${assignmentCount} completed`,
    unscheduledCount > 0 && `${unscheduledCount} unscheduled`,
    site.date !== deviceDate && `${formatDate(site.date, "EEE d MMM")} there`,
  ]);
}

/** Returns the chip for the most urgent fact about `site`, if it has one. */
export function getSiteChip({ counts, failedRunCount }: LiveSite): ChipProps | undefined {
  if (counts.overdue > 0) {
    return { label: `${counts.overdue} overdue`, tone: "danger", icon: "alert-circle" };
  }
  if (failedRunCount > 0) {
    return { label: `${failedRunCount} failed`, tone: "danger", icon: "close-circle" };
  }
  if (counts.inProgress > 0) {
    return { label: `${counts.inProgress} in progress`, tone: "primary", icon: "play" };
  }
  if (counts.completed > 0 && counts.notStarted === 0) {
    return { label: "All done", tone: "success", icon: "checkmark-circle" };
  }
  return undefined;
}

/** Returns the checklist's name with its key figure, and a second line of details. */
export function describeRow(row: LiveRow, timeZone: string): { title: string; details: string } {
  const { templateName, dueAt, run } = row;
  const dueTime = dueAt && formatSiteTime(dueAt, timeZone);
  if (!run) {
    return { title: joinDetails([templateName, dueTime]), details: row.assigneeName ?? "Shared" };
  }
  const failures = run.nonConformityCount > 0 && formatCount(run.nonConformityCount, "failed step");
  if (!run.completedAt) {
    return {
      title: joinDetails([
        templateName,
        preventLineBreaks(`${run.answeredCount} of ${row.stepCount}`),
      ]),
      details: joinDetails([
        run.performerName,
        dueTime ? `Due ${dueTime}` : "Unscheduled",
        failures,
      ]),
    };
  }
  const isLate = dueAt !== undefined && Date.parse(run.completedAt) > Date.parse(dueAt);
  return {
    title: joinDetails([
      templateName,
      run.scoreTenths !== undefined && formatScore(run.scoreTenths),
    ]),
    details: joinDetails([
      run.performerName,
      formatSiteTime(run.completedAt, timeZone),
      isLate && "Late",
      !dueAt && "Unscheduled",
      failures,
    ]),
  };
}

/** Overdue work opens its assignment even once started, as that is where a manager acts on it. */
export function getRowPath(row: LiveRow): string {
  return row.run && row.status !== "overdue"
    ? `/runs/${row.id}/report`
    : `/oversight/assignments/${row.id}`;
}
