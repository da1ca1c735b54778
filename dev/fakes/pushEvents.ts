import type { NotificationKind } from "@/api";
import type { WorkingSet } from "@/sync";

export interface ScriptedPushEvent {
  title: string;
  kind: NotificationKind;
  /** Chooses one of the member's own records, so that a tap has something to open. */
  findTargetId: (workingSet: WorkingSet) => string | undefined;
}

export const SCRIPTED_PUSH_EVENTS: ScriptedPushEvent[] = [
  { title: "New assignment", kind: "assignment_new", findTargetId: findUpcomingAssignmentId },
  { title: "Due in 1 hour", kind: "assignment_due", findTargetId: findUpcomingAssignmentId },
  { title: "Overdue", kind: "assignment_overdue", findTargetId: ({ sites }) => sites[0]?.id },
  { title: "High or critical issue", kind: "issue_new", findTargetId: findIssueId },
];

function findUpcomingAssignmentId({ assignments, serverTime }: WorkingSet): string | undefined {
  return assignments.find(
    ({ dueAt, completedAt, cancelledAt }) =>
      !completedAt && !cancelledAt && Date.parse(dueAt) > Date.parse(serverTime)
  )?.id;
}

function findIssueId({ notifications, issues }: WorkingSet): string | undefined {
  return notifications.find(({ kind }) => kind === "issue_new")?.targetId ?? issues[0]?.id;
}
