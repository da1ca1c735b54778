import type { Category, Role } from "@/api";
import type { WorkspaceState } from "@/sync";

export type RunAvailability = "open" | "completed" | "not_open" | "closed" | "not_assigned";

/** Decides whether the member can work on the run at `nowMs`. */
export function getRunAvailability(
  state: Pick<WorkspaceState, "workingSet" | "runs" | "serverRuns">,
  runId: string,
  nowMs: number
): RunAvailability {
  const localRun = state.runs[runId];
  const assignment = state.workingSet.assignments.find(({ id }) => id === runId);
  const summary = state.workingSet.runs.find(({ id }) => id === runId);
  const records = [localRun?.submission, assignment, summary, state.serverRuns[runId]?.summary];
  if (records.some((record) => record?.completedAt)) return "completed";
  // Work begun on this phone can be finished, whatever has since happened to its assignment.
  if (localRun) return "open";
  if (!assignment) return summary ? "open" : "not_assigned";
  if (assignment.opensAt && nowMs < Date.parse(assignment.opensAt)) return "not_open";
  return assignment.closesAt && nowMs > Date.parse(assignment.closesAt) ? "closed" : "open";
}

export function canStartUnscheduled(role: Role, category: Category): boolean {
  return role === "worker" ? category !== "audit" : role !== "executive";
}
