import type { IssueActivity, IssueComment, IssueDetail, IssueStatus } from "@/api";
import type { IconName } from "@/components";
import { formatDate } from "@/utils/dates";

import { SEVERITY_CHIPS } from "./labels";

export type TimelineEntry = { key: string; time: string } & (
  { comment: IssueComment } | { activity: IssueActivity }
);

interface ActivityDescription {
  /** Follows the actor's name. */
  text: string;
  icon: IconName;
}

const STATUS_ACTIVITY: Record<IssueStatus, ActivityDescription> = {
  open: { text: "reopened this", icon: "arrow-undo-outline" },
  in_progress: { text: "started work", icon: "play-outline" },
  resolved: { text: "marked this resolved", icon: "checkmark-done-outline" },
  verified: { text: "verified the fix", icon: "shield-checkmark-outline" },
};

/** Merges comments and activity, newest first. */
export function buildTimeline({ comments, activity }: IssueDetail): TimelineEntry[] {
  const entries: TimelineEntry[] = [
    ...comments.map((comment) => ({ key: comment.id, time: comment.createdAt, comment })),
    ...activity.map((item, index) => ({ key: `${index}`, time: item.occurredAt, activity: item })),
  ];
  return entries.sort((left, right) => Date.parse(left.time) - Date.parse(right.time)).reverse();
}

export function describeActivity(activity: IssueActivity): ActivityDescription {
  const { kind, ownerName, dueDate, status = "open", severity = "medium" } = activity;
  switch (kind) {
    case "created":
      return { text: "reported this", icon: "megaphone-outline" };
    case "status_changed":
      return STATUS_ACTIVITY[status];
    case "owner_changed":
      return ownerName
        ? { text: `assigned ${ownerName}`, icon: "person-add-outline" }
        : { text: "removed the owner", icon: "person-remove-outline" };
    case "due_date_changed":
      return {
        text: dueDate ? `set the due date to ${formatDate(dueDate)}` : "removed the due date",
        icon: "calendar-outline",
      };
    case "severity_changed":
      return {
        text: `changed the severity to ${SEVERITY_CHIPS[severity].label}`,
        icon: "flag-outline",
      };
    case "answer_changed":
      return { text: "changed the answer, so the step no longer fails", icon: "swap-horizontal" };
    case "answer_failed_again":
      return { text: "failed the step again", icon: "close-circle-outline" };
  }
}
