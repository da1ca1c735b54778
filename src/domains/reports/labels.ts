import type { RunFlag } from "@/api";
import type { ChipProps, IconName } from "@/components";
import { describeAnswer, describeRange, type Outcome } from "@/scoring";
import type { RunView } from "@/sync";
import type { Tone } from "@/theme";
import {
  formatDate,
  formatDateTime,
  formatSiteTime,
  formatTime,
  getLocalDate,
} from "@/utils/dates";
import { formatReading } from "@/utils/numbers";
import { joinDetails } from "@/utils/text";

import type { OutcomeCounts, Report, ReportCorrection, ReportStep, SyncState } from "./report";

export const RUN_FLAG_LABELS: Record<RunFlag, string> = {
  assignment_cancelled: "The assignment had been cancelled when this work arrived.",
  assignment_reassigned: "The assignment had been given to someone else when this work arrived.",
  outside_window: "This work was done outside its time window.",
  template_archived: "The checklist had been archived when this work arrived.",
  site_deactivated: "The site had been deactivated when this work arrived.",
  member_left_site: "This work arrived from someone who was no longer at this site.",
  clock_changed: "The phone's clock had changed, so the times were adjusted.",
};

export const SYNC_CHIPS: Record<SyncState, ChipProps> = {
  synced: { label: "Synced", tone: "success", icon: "cloud-done" },
  pending: { label: "Pending sync", tone: "warning", icon: "cloud-upload" },
  rejected: { label: "Not sent", tone: "danger", icon: "alert-circle" },
  photo_missing: { label: "Photo not sent", tone: "warning", icon: "cloud-offline" },
};

export const OUTCOME_STYLES: Record<Outcome, { label: string; tone: Tone; icon: IconName }> = {
  pass: { label: "Pass", tone: "success", icon: "checkmark-circle" },
  fail: { label: "Fail", tone: "danger", icon: "close-circle" },
  na: { label: "N.A.", tone: "neutral", icon: "remove-circle-outline" },
  recorded: { label: "Recorded", tone: "primary", icon: "document-text-outline" },
  unanswered: { label: "Not answered", tone: "neutral", icon: "ellipse-outline" },
};

/** Returns "8 passed · 2 failed", leaving out the outcomes that did not occur. */
export function describeCounts({ pass, fail, na, recorded, unanswered }: OutcomeCounts): string {
  return joinDetails([
    pass > 0 && `${pass} passed`,
    fail > 0 && `${fail} failed`,
    na > 0 && `${na} N.A.`,
    recorded > 0 && `${recorded} recorded`,
    unanswered > 0 && `${unanswered} not answered`,
  ]);
}

/** Returns "9 Jan 2027, 10:31 to 10:44", or "Started 9 Jan 2027, 10:31". */
export function describePeriod(
  report: Pick<Report, "startedAt" | "completedAt" | "siteTimeZone">
): string {
  const { startedAt, completedAt, siteTimeZone } = report;
  const startDate = formatDate(getLocalDate(startedAt, siteTimeZone));
  if (!completedAt) return `Started ${startDate}, ${formatSiteTime(startedAt, siteTimeZone)}`;
  const endDate = formatDate(getLocalDate(completedAt, siteTimeZone));
  const endTime = formatSiteTime(completedAt, siteTimeZone);
  const end = endDate === startDate ? endTime : `${endDate}, ${endTime}`;
  const startTime = formatTime(startedAt, siteTimeZone);
  return `${startDate}, ${end.startsWith(startTime) ? end : `${startTime} to ${end}`}`;
}

/** Returns why a step failed: "7.5 °C, above the 5 °C limit" or "Answered: No". */
export function describeFailure({ step, answer }: Pick<ReportStep, "step" | "answer">): string {
  const value = describeAnswer(step, answer);
  if (step.type !== "number") return `Answered: ${value}`;
  const { min = -Infinity, max = Infinity, unit } = step;
  return Number(answer?.value) > max
    ? `${value}, above the ${formatReading(max, unit)} limit`
    : `${value}, below the ${formatReading(min, unit)} limit`;
}

/** Returns a step's pass range, whether it is critical and, on a shared run, who answered it. */
export function describeStepDetails(
  { step, answer, outcome }: ReportStep,
  isShared: boolean
): string {
  const range = step.type === "number" && describeRange(step);
  return joinDetails([
    step.critical && "Critical step",
    range && `Range: ${range}`,
    isShared && answer && outcome !== "unanswered" && `By ${answer.authorName}`,
  ]);
}

/** Returns "Sam Reid · 9 Jan 2027, 14:02". */
export function describeCorrectionAuthor(correction: ReportCorrection, timeZone: string): string {
  const { authorName, createdAt, isSuperseded } = correction;
  return joinDetails([
    authorName,
    formatDateTime(createdAt, timeZone),
    isSuperseded && "Replaced by a later correction",
  ]);
}

/** Names who completed a run that this phone also worked on, unless this phone completed it. */
export function describeOtherCompletion(
  { localRun, serverRun }: RunView,
  memberId: string
): string | undefined {
  const summary = serverRun?.summary;
  if (!localRun || !summary?.completedAt || summary.submissionId === localRun.submission?.id) {
    return undefined;
  }
  if (summary.performerId === memberId) return "You completed this checklist on another phone.";
  return `${summary.performerName} completed this checklist${localRun.submission ? " first" : ""}.`;
}
