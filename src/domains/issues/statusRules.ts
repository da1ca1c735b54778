import { type Issue, type IssueStatus, zIssueStatus } from "@/api";
import { getLocalDate } from "@/utils/dates";

/** The path of an issue. Reopening, from resolved to open, is the only way back. */
export const STATUS_ORDER: readonly IssueStatus[] = zIssueStatus.options;
export const UNRESOLVED_STATUSES: IssueStatus[] = ["open", "in_progress"];

export function isUnresolved({ status }: Pick<Issue, "status">): boolean {
  return UNRESOLVED_STATUSES.includes(status);
}

/** Reports whether the issue is still unresolved after its due date has ended at its site. */
export function isPastDue(issue: Issue, nowMs: number): boolean {
  if (!issue.dueDate || !isUnresolved(issue)) return false;
  return issue.dueDate < getLocalDate(nowMs, issue.siteTimeZone);
}

/** Returns the statuses that a change to `target` passes through, or none if it has no effect. */
export function listStatusSteps(current: IssueStatus, target: IssueStatus): IssueStatus[] {
  if (target === "open" || target === "verified") return current === "resolved" ? [target] : [];
  return STATUS_ORDER.slice(STATUS_ORDER.indexOf(current) + 1, STATUS_ORDER.indexOf(target) + 1);
}

/** Returns the statuses to which `member` may move the issue. The main one comes last. */
export function listAllowedStatuses(
  { status, ownerId }: Pick<Issue, "status" | "ownerId">,
  member: { id: string; isManager: boolean }
): IssueStatus[] {
  if (status === "resolved") return member.isManager ? ["open", "verified"] : [];
  return member.isManager || member.id === ownerId ? listStatusSteps(status, "resolved") : [];
}
