import type { Issue } from "@/api";
import { getLocalDate } from "@/utils/dates";

export function isUnresolved({ status }: Pick<Issue, "status">): boolean {
  return status === "open" || status === "in_progress";
}

/** Reports whether the issue is still unresolved after its due date has ended at its site. */
export function isPastDue(issue: Issue, nowMs: number): boolean {
  if (!issue.dueDate || !isUnresolved(issue)) return false;
  return issue.dueDate < getLocalDate(nowMs, issue.siteTimeZone);
}
