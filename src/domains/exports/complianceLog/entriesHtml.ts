import type {
  ComplianceCheck,
  ComplianceCorrection,
  ComplianceIssue,
  ComplianceStatus,
} from "@/api";
import { html, type HtmlContent, renderBadge, renderLines, renderNote } from "@/components/print";
import { STATUS_CHIPS, VERDICT_CHIPS } from "@/domains/assignments";
import { ISSUE_STATUS_CHIPS, SEVERITY_CHIPS } from "@/domains/issues";
import { RUN_FLAG_LABELS } from "@/domains/reports";
import type { Tone } from "@/theme";
import { formatDate, formatDateTime, formatTime, formatTimeOnDate } from "@/utils/dates";
import { formatCount, formatScore } from "@/utils/numbers";
import { joinDetails } from "@/utils/text";

/** A submission that took longer than this to arrive shows both times. */
const MAX_UNSTATED_SYNC_DELAY_MS = 5 * 60_000;

const STATUS_BADGES: Record<ComplianceStatus, { label: string; tone: Tone }> = {
  on_time: { label: "On time", tone: "success" },
  late: { label: "Late", tone: "warning" },
  overdue: STATUS_CHIPS.overdue,
  missed: STATUS_CHIPS.missed,
  unscheduled: { label: "Unscheduled", tone: "primary" },
};

export const CHECK_COLUMNS = {
  Date: 12,
  Due: 7,
  Checklist: 27,
  Who: 18,
  Done: 9,
  Status: 14,
  Score: 13,
};
export const ISSUE_COLUMNS = {
  Raised: 17,
  Issue: 30,
  Severity: 10,
  Status: 14,
  "Action taken": 29,
};
export const CORRECTION_COLUMNS = { Step: 36, Original: 14, Corrected: 14, Reason: 36 };

export function renderCheckCells(check: ComplianceCheck, timeZone: string): HtmlContent[] {
  const { date, dueAt, completedAt, assigneeName } = check;
  return [
    formatDate(date, "EEE d MMM"),
    dueAt && formatTime(dueAt, timeZone),
    [
      html`${check.templateName} <span class="note">v${check.templateVersion}</span>`,
      renderNote(describeSyncDelay(check, timeZone)),
      check.flags.map((flag) => renderNote(RUN_FLAG_LABELS[flag])),
    ],
    check.performerName ?? renderNote(`Assigned to ${assigneeName ?? "the team"}`),
    completedAt && formatTimeOnDate(completedAt, timeZone, date),
    renderBadge(STATUS_BADGES[check.status]),
    completedAt && renderResult(check),
  ];
}

function describeSyncDelay(
  { completedAt, receivedAt, date }: ComplianceCheck,
  timeZone: string
): string | undefined {
  if (!completedAt || !receivedAt) return undefined;
  const isDelayed = Date.parse(receivedAt) - Date.parse(completedAt) > MAX_UNSTATED_SYNC_DELAY_MS;
  return isDelayed ? `Received ${formatTimeOnDate(receivedAt, timeZone, date)}` : undefined;
}

function renderResult({ scoreTenths, verdict, nonConformityCount }: ComplianceCheck): HtmlContent {
  const result = joinDetails([formatScore(scoreTenths), verdict && VERDICT_CHIPS[verdict].label]);
  return [
    verdict === "failed" ? html`<b class="danger">${result}</b>` : result,
    nonConformityCount > 0 && renderNote(formatCount(nonConformityCount, "failed step")),
  ];
}

export function renderIssueCells(issue: ComplianceIssue, timeZone: string): HtmlContent[] {
  const { ownerName, dueDate, comments } = issue;
  return [
    [formatDateTime(issue.createdAt, timeZone), renderNote(issue.reporterName)],
    [
      html`<b>${issue.title}</b>`,
      html`<p>${renderLines(issue.description)}</p>`,
      renderNote(issue.templateName),
    ],
    renderBadge(SEVERITY_CHIPS[issue.severity]),
    [
      renderBadge(ISSUE_STATUS_CHIPS[issue.status]),
      renderNote(ownerName && `Owner: ${ownerName}`),
      renderNote(dueDate && `Due ${formatDate(dueDate)}`),
    ],
    comments.length === 0
      ? renderNote("None recorded")
      : comments.map((comment) => renderAuthoredText(comment.text, comment, timeZone)),
  ];
}

export function renderCorrectionCells(
  correction: ComplianceCorrection,
  timeZone: string
): HtmlContent[] {
  const { templateName, runCompletedAt } = correction;
  return [
    [
      correction.prompt,
      renderNote(joinDetails([templateName, formatDateTime(runCompletedAt, timeZone)])),
    ],
    renderLines(correction.originalValue || "Not answered"),
    html`<b>${renderLines(correction.correctedValue)}</b>`,
    renderAuthoredText(correction.reason, correction, timeZone),
  ];
}

function renderAuthoredText(
  text: string,
  { authorName, createdAt }: { authorName: string; createdAt: string },
  timeZone: string
): HtmlContent {
  return [
    renderLines(text),
    renderNote(joinDetails([authorName, formatDateTime(createdAt, timeZone)])),
  ];
}
