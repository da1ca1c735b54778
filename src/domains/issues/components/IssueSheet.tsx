import { type ReactNode, useState } from "react";

import { describeError, type IssueDetail } from "@/api";
import { ConfirmSheet, SectionLabel, showToast, STORAGE_ERROR_MESSAGE } from "@/components";
import { MAX_ISSUE_PHOTO_COUNT } from "@/domains/photos";
import { useNowMs, useWorkspace } from "@/domains/session";
import { formatRecentTime } from "@/utils/dates";

import { saveComment, saveStatusChange } from "../issueActions";
import { useResolveRepeats } from "../queries";
import { buildTimeline } from "../timeline";
import { CommentSheet, type CommentSheetText } from "./CommentSheet";
import { CommentRow } from "./TimelineRows";

/** A status names the sheet that moves the issue to that status. */
export type IssueSheetKind = "comment" | "open" | "resolved" | "verified" | "repeats";

const COMMENT_SHEET_TEXT = {
  comment: {
    title: "Add a comment",
    placeholder: "Share an update or ask a question",
    requiredMessage: "Write a comment first",
    submitLabel: "Send comment",
  },
  open: {
    title: "Reopen issue",
    placeholder: "What still needs doing?",
    requiredMessage: "Add a comment to say what still needs doing",
    submitLabel: "Reopen issue",
  },
  resolved: {
    title: "Resolve issue",
    placeholder: "What was done to fix it?",
    requiredMessage: "Add a comment to say how it was fixed",
    submitLabel: "Resolve issue",
  },
} satisfies Record<string, CommentSheetText>;

interface SheetProps {
  detail: IssueDetail;
  onClose: () => void;
}

/** The sheet that collects and saves one change of an issue. */
export function IssueSheet({ kind, ...props }: SheetProps & { kind: IssueSheetKind }): ReactNode {
  const workspace = useWorkspace();
  if (kind === "verified") return <VerifySheet {...props} />;
  if (kind === "repeats") return <ResolveRepeatsSheet {...props} />;

  const { issue, photos, comments } = props.detail;
  const photoCount = photos.length + comments.flatMap((comment) => comment.photos).length;
  return (
    <CommentSheet
      {...COMMENT_SHEET_TEXT[kind]}
      draftName={`issueDrafts/${issue.id}-${kind}`}
      maxPhotoCount={Math.max(0, MAX_ISSUE_PHOTO_COUNT - photoCount)}
      onSubmit={(comment) =>
        kind === "comment"
          ? saveComment(workspace, issue.id, comment)
          : saveStatusChange(workspace, issue.id, kind, comment)
      }
      describeFailure={() => STORAGE_ERROR_MESSAGE}
      onClose={props.onClose}
    />
  );
}

function VerifySheet({ detail, onClose }: SheetProps): ReactNode {
  const workspace = useWorkspace();
  const nowMs = useNowMs();
  const lastComment = buildTimeline(detail).find((entry) => "comment" in entry)?.comment;
  const [errorMessage, setErrorMessage] = useState<string>();

  async function verifyIssue(): Promise<void> {
    try {
      await saveStatusChange(workspace, detail.issue.id, "verified");
      onClose();
    } catch {
      setErrorMessage(STORAGE_ERROR_MESSAGE);
    }
  }

  return (
    <ConfirmSheet
      isOpen
      title="Verify the fix?"
      message="This closes the issue for good. It can't be reopened afterwards."
      confirmLabel="Verify fix"
      errorMessage={errorMessage}
      onConfirm={verifyIssue}
      onClose={onClose}
    >
      {lastComment && (
        <>
          <SectionLabel>Latest comment</SectionLabel>
          <CommentRow
            comment={lastComment}
            timeText={formatRecentTime(lastComment.createdAt, detail.issue.siteTimeZone, nowMs)}
          />
        </>
      )}
    </ConfirmSheet>
  );
}

function ResolveRepeatsSheet({ detail, onClose }: SheetProps): ReactNode {
  const resolveRepeats = useResolveRepeats(detail.issue.id);
  // A failure that arrives while the manager is typing stays open.
  const [repeatIds] = useState(() => detail.repeats.map(({ id }) => id));
  const issueCount = repeatIds.length + 1;
  return (
    <CommentSheet
      {...COMMENT_SHEET_TEXT.resolved}
      title={`Resolve ${issueCount} issues`}
      message="Your comment is added to this issue and to each of its repeats."
      submitLabel={`Resolve ${issueCount} issues`}
      draftName={`issueDrafts/${detail.issue.id}-repeats`}
      onSubmit={async ({ text }) => {
        await resolveRepeats.mutateAsync({ comment: text, repeatIds });
        showToast(`${issueCount} issues resolved`);
      }}
      describeFailure={describeError}
      onClose={onClose}
    />
  );
}
