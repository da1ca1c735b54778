import type { Assignment, RunSummary } from "@/api";
import type { LocalRun, RunHeader, WorkspaceState } from "@/sync";
import { getLocalDate } from "@/utils/dates";

import { type AssignmentTimes, type DisplayStatus, getAssignmentStatus } from "./status";

/** No site's day is longer than this, even when its clocks go back. */
const MAX_DAY_LENGTH_MS = 26 * 60 * 60_000;

/** An assignment or run of the member, with what this phone has done to it taken into account. */
export interface WorkItem extends RunHeader, AssignmentTimes {
  /** `withdrawn` is an unfinished run whose assignment was cancelled, reassigned or closed. */
  kind: "assigned" | "unscheduled" | "withdrawn";
  status: DisplayStatus;
  dueDate?: Assignment["dueDate"];
  /** It was due before the site's today. */
  isBacklog?: boolean;
  isShared: boolean;
  localRun: LocalRun | undefined;
  summary: RunSummary | undefined;
}

export interface WorkList {
  /** Due, begun or completed today in the site's zone, or overdue. */
  today: WorkItem[];
  /** Due on a later day and not begun. */
  upcoming: WorkItem[];
}

type WorkState = Pick<WorkspaceState, "workingSet" | "runs">;

/** Reads only summaries, so its cost does not depend on the number of answers. */
export function buildWorkList(state: WorkState, nowMs: number): WorkList {
  const todayByZone = new Map<string, string>();
  const workList: WorkList = { today: [], upcoming: [] };
  for (const item of [...listAssignedItems(state, nowMs), ...listUnassignedItems(state)]) {
    const today = todayByZone.get(item.siteTimeZone) ?? getLocalDate(nowMs, item.siteTimeZone);
    todayByZone.set(item.siteTimeZone, today);
    const listName = selectList(item, today, nowMs);
    const isBacklog = item.dueDate !== undefined && item.dueDate < today;
    if (listName) workList[listName].push({ ...item, isBacklog });
  }
  return workList;
}

function selectList(item: WorkItem, today: string, nowMs: number): keyof WorkList | undefined {
  const { completedAt, dueDate, localRun, status } = item;
  if (completedAt) {
    const isCompletedToday =
      nowMs - Date.parse(completedAt) < MAX_DAY_LENGTH_MS &&
      getLocalDate(completedAt, item.siteTimeZone) >= today;
    return isCompletedToday || dueDate === today ? "today" : undefined;
  }
  if (item.kind === "withdrawn" && !localRun) return undefined;
  if (item.kind !== "assigned") return localRun?.discarded ? undefined : "today";
  // A window that spans midnight opens on the day before its due date.
  const isAvailableEarly = status === "in_progress" || (item.opensAt && status === "not_started");
  return dueDate && dueDate > today && !isAvailableEarly ? "upcoming" : "today";
}

function listAssignedItems({ workingSet, runs }: WorkState, nowMs: number): WorkItem[] {
  const sitesById = new Map(workingSet.sites.map((site) => [site.id, site]));
  const summariesById = new Map(workingSet.runs.map((summary) => [summary.id, summary]));
  return workingSet.assignments.flatMap((assignment): WorkItem[] => {
    const site = sitesById.get(assignment.siteId);
    if (!site) return [];
    const localRun = runs[assignment.id];
    const merged = {
      ...assignment,
      startedAt: assignment.startedAt ?? localRun?.startedAt,
      completedAt: assignment.completedAt ?? localRun?.submission?.completedAt,
    };
    const status = getAssignmentStatus(merged, nowMs);
    return [
      {
        ...merged,
        kind: status === "missed" || status === "cancelled" ? "withdrawn" : "assigned",
        status,
        siteName: site.name,
        siteTimeZone: site.timeZone,
        isShared: !assignment.assigneeId,
        localRun,
        summary: summariesById.get(assignment.id),
      },
    ];
  });
}

/** Lists the runs that are unscheduled, or whose assignment has left the working set. */
function listUnassignedItems({ workingSet, runs }: WorkState): WorkItem[] {
  const summariesById = new Map(workingSet.runs.map((summary) => [summary.id, summary]));
  const runsById = new Map<string, LocalRun | RunSummary>([
    ...Object.entries(runs),
    ...summariesById,
  ]);
  for (const { id } of workingSet.assignments) runsById.delete(id);
  return [...runsById.values()].map((run) => {
    const localRun = runs[run.id];
    const summary = summariesById.get(run.id);
    const completedAt = summary?.completedAt ?? localRun?.submission?.completedAt;
    const assignedKind = completedAt ? "assigned" : "withdrawn";
    return {
      ...run,
      kind: run.assignmentId ? assignedKind : "unscheduled",
      status: completedAt ? "completed" : "in_progress",
      completedAt,
      isShared: false,
      localRun,
      summary,
    };
  });
}
