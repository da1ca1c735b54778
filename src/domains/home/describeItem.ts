import type { RunSummary } from "@/api";
import type { ChipProps } from "@/components";
import {
  formatDayAndTime,
  STATUS_CHIPS,
  VERDICT_CHIPS,
  type WorkItem,
} from "@/domains/assignments";
import { formatCount, formatScore } from "@/utils/numbers";
import { joinDetails, preventLineBreaks } from "@/utils/text";

export type RunFigures = Pick<
  RunSummary,
  "stepCount" | "answeredCount" | "scoreTenths" | "verdict"
>;

/** Prefers the server's figures once the run is completed there, or a colleague has got further. */
export function selectFigures(
  { summary }: WorkItem,
  localFigures: RunFigures | undefined
): RunFigures | undefined {
  if (!summary || !localFigures) return summary ?? localFigures;
  const isServerAhead = summary.completedAt || summary.answeredCount > localFigures.answeredCount;
  return isServerAhead ? summary : localFigures;
}

export function getItemChip({ kind, status, localRun }: WorkItem): Required<ChipProps> {
  if (localRun?.rejectionCode) return { label: "Not sent", tone: "danger", icon: "alert-circle" };
  if (kind === "withdrawn") return { label: "Unfinished", tone: "warning", icon: "pause-circle" };
  return STATUS_CHIPS[status];
}

/** Returns "Due 11:00 · 7 of 18" or "07:42 · Score 96.4", with any further details on a second line. */
export function describeItem(
  item: WorkItem,
  figures: RunFigures | undefined,
  nowMs: number
): string {
  const formatInstant = (instant: string): string =>
    formatDayAndTime(instant, item.siteTimeZone, nowMs);
  const { status, dueAt, opensAt, closesAt, completedAt } = item;
  const lines = completedAt
    ? [
        joinDetails([
          capitaliseText(formatInstant(completedAt)),
          figures?.scoreTenths !== undefined &&
            preventLineBreaks(`Score ${formatScore(figures.scoreTenths)}`),
        ]),
        joinDetails([
          figures?.verdict && VERDICT_CHIPS[figures.verdict].label,
          item.isShared && item.summary?.completedAt && `By ${item.summary.performerName}`,
        ]),
      ]
    : [
        joinDetails([
          dueAt ? `Due ${formatInstant(dueAt)}` : "Unscheduled",
          preventLineBreaks(
            figures
              ? `${figures.answeredCount} of ${figures.stepCount}`
              : formatCount(item.stepCount, "step")
          ),
        ]),
        joinDetails([
          status === "not_open" && opensAt && `Opens ${formatInstant(opensAt)}`,
          status === "overdue" && closesAt && `Closes ${formatInstant(closesAt)}`,
          item.isShared && describeSharing(item),
        ]),
      ];
  return lines.filter(Boolean).join("\n");
}

/** Names who has begun a shared assignment, so that two people do not do it side by side. */
function describeSharing({ summary, localRun }: WorkItem): string {
  return summary && !localRun ? `Started by ${summary.performerName}` : "Shared";
}

function capitaliseText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
