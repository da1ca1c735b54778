import type { Assignment, AssignmentStatus } from "@/api";
import type { ChipProps } from "@/components";

/** `not_open` is unstarted work before its time window, `missed` is overdue work after it. */
export type DisplayStatus = AssignmentStatus | "not_open" | "missed";

export type AssignmentTimes = Partial<
  Pick<Assignment, "dueAt" | "opensAt" | "closesAt" | "startedAt" | "completedAt" | "cancelledAt">
>;

export const STATUS_CHIPS: Record<DisplayStatus, Required<ChipProps>> = {
  not_open: { label: "Not open yet", tone: "neutral", icon: "lock-closed" },
  not_started: { label: "Not started", tone: "neutral", icon: "ellipse-outline" },
  in_progress: { label: "In progress", tone: "primary", icon: "play" },
  completed: { label: "Completed", tone: "success", icon: "checkmark-circle" },
  overdue: { label: "Overdue", tone: "danger", icon: "alert-circle" },
  missed: { label: "Missed", tone: "danger", icon: "close-circle" },
  cancelled: { label: "Cancelled", tone: "neutral", icon: "ban" },
};

/** Derives the status at `nowMs`, in the same order as the server does. */
export function getAssignmentStatus(times: AssignmentTimes, nowMs: number): DisplayStatus {
  const hasPassed = (time: string | undefined): boolean =>
    time !== undefined && nowMs > Date.parse(time);
  if (times.completedAt) return "completed";
  if (times.cancelledAt) return "cancelled";
  if (hasPassed(times.dueAt)) return hasPassed(times.closesAt) ? "missed" : "overdue";
  if (times.startedAt) return "in_progress";
  return times.opensAt && nowMs < Date.parse(times.opensAt) ? "not_open" : "not_started";
}
