import type { ChangeField, ChangeKind, ChangeLogEntry, FieldChange } from "@/api";
import type { IconName } from "@/components";
import type { Tone } from "@/theme";
import { formatDateTime } from "@/utils/dates";

/** Sync takes a few seconds even online, which is not worth mentioning. */
const MIN_REPORTED_DELAY_MS = 60_000;

interface KindStyle {
  /** Follows the actor's name, and precedes the step's prompt if the entry has one. */
  action: string;
  icon: IconName;
  tone?: Tone;
  explanation?: string;
}

const AFTER_COMPLETION = {
  icon: "time-outline",
  tone: "warning",
  explanation: "It arrived after the checklist was completed, so the report is unchanged.",
} as const;

export const CHANGE_KINDS: Record<ChangeKind, KindStyle> = {
  assignment_created: { action: "issued the assignment", icon: "calendar-outline" },
  assignment_reassigned: { action: "reassigned the work", icon: "swap-horizontal" },
  assignment_cancelled: { action: "cancelled the assignment", icon: "ban", tone: "neutral" },
  assignment_overdue: {
    action: "marked the assignment overdue",
    icon: "alert-circle-outline",
    tone: "danger",
  },
  run_created: { action: "started the checklist", icon: "play-outline" },
  run_updated: { action: "continued the checklist", icon: "play-outline" },
  run_completed: { action: "submitted the checklist", icon: "checkmark-done", tone: "success" },
  run_after_completion: { ...AFTER_COMPLETION, action: "also submitted the checklist" },
  answer_created: { action: "answered", icon: "checkmark" },
  answer_updated: { action: "changed the answer for", icon: "create-outline" },
  answer_superseded: {
    action: "answered",
    icon: "git-compare-outline",
    tone: "warning",
    explanation: "A later answer was kept instead.",
  },
  answer_corrected: { action: "corrected the answer for", icon: "create-outline", tone: "warning" },
  answer_after_completion: { ...AFTER_COMPLETION, action: "answered" },
  photo_created: { action: "added a photo to", icon: "camera-outline" },
  photo_deleted: { action: "deleted a photo from", icon: "trash-outline", tone: "neutral" },
  photo_after_completion: { ...AFTER_COMPLETION, action: "added a photo to" },
  issue_created: { action: "raised the issue", icon: "flag-outline", tone: "danger" },
  issue_updated: { action: "updated the issue", icon: "create-outline" },
  comment_created: { action: "commented", icon: "chatbubble-outline" },
  other: { action: "made a change", icon: "ellipsis-horizontal", tone: "neutral" },
};

const FIELD_LABELS: Record<ChangeField, string> = {
  answer: "Answer",
  note: "Note",
  assignee: "Assignee",
  due_at: "Due",
  started_at: "Start",
  score: "Score",
  verdict: "Result",
  non_conformity_count: "Non-conformities",
  title: "Title",
  description: "Description",
  severity: "Severity",
  status: "Status",
  owner: "Owner",
  due_date: "Due date",
  source_answer: "Checklist answer",
  comment: "Comment",
  reason: "Reason",
};

/** Returns "Alex Morgan answered “Door seals are intact”". */
export function describeEntry({
  kind,
  actorName = "Roundmark",
  stepPrompt,
}: Pick<ChangeLogEntry, "kind" | "actorName" | "stepPrompt">): string {
  const sentence = `${actorName} ${CHANGE_KINDS[kind].action}`;
  if (stepPrompt) return `${sentence} “${stepPrompt}”`;
  return kind.startsWith("photo_") ? `${sentence} the issue` : sentence;
}

export function describeFieldChange({ field, from, to }: FieldChange): string {
  const label = FIELD_LABELS[field];
  if (!from) return `${label}: ${to}`;
  return to ? `${label} changed from “${from}” to “${to}”` : `${label} “${from}” was removed`;
}

export function describeEntryTime(
  { occurredAt, receivedAt }: Pick<ChangeLogEntry, "occurredAt" | "receivedAt">,
  timeZone: string
): string {
  const time = formatDateTime(occurredAt, timeZone);
  const isDelayed = Date.parse(receivedAt) - Date.parse(occurredAt) >= MIN_REPORTED_DELAY_MS;
  return isDelayed ? `${time} · received ${formatDateTime(receivedAt, timeZone)}` : time;
}
