import type { IssueStatus } from "@/api";
import { saveAction, type Workspace } from "@/sync";

import type { CommentForm } from "./drafts";

export function saveComment(
  workspace: Workspace,
  issueId: string,
  comment: CommentForm
): Promise<void> {
  return saveAction(workspace, (stamp) => ({ comment: { ...stamp, ...comment, issueId } }));
}

export function saveStatusChange(
  workspace: Workspace,
  issueId: string,
  status: IssueStatus,
  { text, photos }: CommentForm = { text: "", photos: [] }
): Promise<void> {
  return saveAction(workspace, (stamp) => ({
    statusChange: { ...stamp, issueId, status, comment: text, photos },
  }));
}
