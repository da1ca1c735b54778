import type { ErrorMessages } from "@/api";
import type { IconName } from "@/components";
import type { LocalAction, QueueEntry } from "@/sync";
import { formatCount } from "@/utils/numbers";

const REJECTION_MESSAGES: ErrorMessages = {
  answer_invalid: "One answer doesn't fit its step. Open the checklist to check it.",
  assignment_not_open: "This checklist hasn't opened yet. It will be sent once it has.",
  body_too_large: "This is larger than the server accepts. Tell your admin, then retry.",
  comment_required: "This change needs a comment.",
  issue_not_found: "The issue couldn't be found.",
  issue_not_resolved: "Only a resolved issue can be verified.",
  issue_owner_required: "Only the issue's owner or a manager can change its status.",
  issue_verified: "The issue has already been verified.",
  photo_file_missing: "A photo's file is no longer on this phone.",
  photo_limit_exceeded: "A step has too many photos. Open the checklist to delete some.",
  photo_mismatch: "A photo was damaged on its way. Retry to send it again.",
  photo_record_missing: "The server wasn't expecting a photo. Retry to send it again.",
  required_step_missing: "A required step has no answer. Open the checklist to finish it.",
  role_forbidden: "Your role doesn't allow this. Ask your admin, then retry.",
  run_forbidden: "This checklist is assigned to someone else. Ask your manager, then retry.",
  run_mismatch: "The server no longer has this assignment. Tell your manager.",
  site_forbidden: "You don't have access to this site. Ask your admin, then retry.",
};

interface EntryDescription {
  title: string;
  subtitle: string;
  icon: IconName;
}

export function describeRejection(code: string): string {
  return REJECTION_MESSAGES[code] ?? "The server didn't accept this. Retry, or tell your manager.";
}

export function describeQueueEntry({
  run,
  action,
  pendingAnswerCount,
  pendingPhotoCount,
}: QueueEntry): EntryDescription {
  const { title, subtitle, icon }: EntryDescription = run
    ? { title: run.templateName, subtitle: run.siteName, icon: "list-outline" }
    : describeAction(action?.item ?? {});
  const details = [
    subtitle,
    run?.pending
      ? "Submitted"
      : pendingAnswerCount > 0 && formatCount(pendingAnswerCount, "answer"),
    pendingPhotoCount > 0 && formatCount(pendingPhotoCount, "photo"),
  ];
  return { title, icon, subtitle: details.filter(Boolean).join(" · ") };
}

/** Reports whether the server accepted the entry's run or action, and refused only photos. */
export function hasOnlyRejectedPhotos({ run, action, rejectedPhotos }: QueueEntry): boolean {
  return rejectedPhotos.length > 0 && !(run ?? action)?.rejectionCode;
}

/** Returns the question to ask before `deleteRejectedWork`. */
export function describeDeletion(entry: QueueEntry): { title: string; message: string } {
  if (hasOnlyRejectedPhotos(entry)) {
    return {
      title: `Delete ${formatCount(entry.rejectedPhotos.length, "photo")} that couldn't be sent?`,
      message:
        "The rest of your work is kept. The record will show a photo that was never uploaded.",
    };
  }
  return {
    title: `Delete ${entry.run?.templateName ?? "this"} from your phone?`,
    message: entry.run
      ? "The answers and photos that never reached the server will be gone for good."
      : "It never reached the server, so it will be gone for good.",
  };
}

function describeAction({ issue, comment, statusChange }: LocalAction["item"]): EntryDescription {
  if (issue) return { title: issue.title, subtitle: "Reported issue", icon: "warning-outline" };
  if (comment) return { title: "Comment", subtitle: comment.text, icon: "chatbubble-outline" };
  if (statusChange)
    return {
      title: "Issue update",
      subtitle: statusChange.comment,
      icon: "checkmark-done-outline",
    };
  return { title: "Training marked as read", subtitle: "", icon: "school-outline" };
}
