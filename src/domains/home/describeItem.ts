import type { RunSummary } from "@/api";
import type { ChipProps } from "@/components";
import {
  formatDayAndTime,
  STATUS_CHIPS,
  VERDICT_CHIPS,
  type WorkItem,
} from "@/domains/assignments";
import { formatCount, formatScore } from "@/utils/numbers";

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

/** Returns "Due 11:00 · 7 of 18" or "07:42 · Score 96.4". */
export function describeItem(
  item: WorkItem,
  figures: RunFigures | undefined,
  nowMs: number
): string {
  const formatInstant = (instant: string): string =>
    formatDayAndTime(instant, item.siteTimeZone, nowMs);
  const { status, dueAt, opensAt, closesAt, completedAt } = item;
  const parts = completedAt
    ? [
        capitaliseText(formatInstant(completedAt)),
        figures?.scoreTenths !== undefined && `Score ${formatScore(figures.scoreTenths)}`,
        figures?.verdict && VERDICT_CHIPS[figures.verdict].label,
        item.isShared && item.summary?.completedAt && item.summary.performerName,
      ]
    : [
        status === "not_open" && opensAt && `Opens ${formatInstant(opensAt)}`,
        dueAt ? `Due ${formatInstant(dueAt)}` : "Unscheduled",
        status === "overdue" && closesAt && `Closes ${formatInstant(closesAt)}`,
        figures
          ? `${figures.answeredCount} of ${figures.stepCount}`
          : formatCount(item.stepCount, "step"),
        item.isShared && "Shared",
      ];
  return parts.filter(Boolean).join(" · ");
}

function capitaliseText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
