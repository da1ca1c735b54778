// Shows the server's issues as they will be once the actions on this phone have been applied.
// Applying an action that the data reflects already changes nothing.
import type { Issue, IssueComment, IssueDetail, IssueInput, Photo, PhotoInput } from "@/api";
import { getItemIssueId, type LocalAction, type WorkingSet } from "@/sync";

import { listStatusSteps } from "./statusRules";

export type OverlayContext = Pick<WorkingSet, "profile" | "sites" | "issues">;

/** Returns the issues of the working set and those reported on this phone, without any overlay. */
export function listLocalIssues(context: OverlayContext, actions: readonly LocalAction[]): Issue[] {
  const knownIds = new Set(context.issues.map(({ id }) => id));
  const reportedIssues = actions.flatMap(({ item: { issue } }) =>
    issue && !knownIds.has(issue.id) ? [buildReportedIssue(issue, context)] : []
  );
  return [...reportedIssues, ...context.issues];
}

export function overlayIssue(issue: Issue, actions: readonly LocalAction[]): Issue {
  return actions.reduce(applyStatusChange, issue);
}

/**
 * Returns the issue's detail from `serverDetail` and what the phone has, or undefined if there is
 * neither. `actions` are in the order in which they were made.
 */
export function overlayDetail(
  issueId: string,
  serverDetail: IssueDetail | undefined,
  context: OverlayContext,
  actions: readonly LocalAction[]
): IssueDetail | undefined {
  const issueActions = actions.filter(({ item }) => getItemIssueId(item) === issueId);
  const localIssue = listLocalIssues(context, issueActions).find(({ id }) => id === issueId);
  const detail = serverDetail ?? (localIssue && buildBareDetail(localIssue));
  if (!detail) return undefined;

  const pulledIssue = context.issues.find(({ id }) => id === issueId);
  const isPullNewer = pulledIssue && isAfter(pulledIssue.updatedAt, detail.issue.updatedAt);
  return issueActions.reduce(
    (current, action) => applyAction(current, action, context),
    isPullNewer ? { ...detail, issue: pulledIssue } : detail
  );
}

function applyStatusChange(issue: Issue, { item, pending, rejectionCode }: LocalAction): Issue {
  if (item.statusChange?.issueId !== issue.id || rejectionCode) return issue;
  const { status, createdAt } = item.statusChange;
  const isNewer = isAfter(createdAt, issue.updatedAt);
  // An acknowledged change must not undo what someone else has done since.
  if (!pending && !isNewer) return issue;
  if (listStatusSteps(issue.status, status).length === 0) return issue;
  return { ...issue, status, updatedAt: isNewer ? createdAt : issue.updatedAt };
}

function applyAction(
  detail: IssueDetail,
  action: LocalAction,
  { profile }: OverlayContext
): IssueDetail {
  const { item, createdAt } = action;
  if (item.issue) return { ...detail, photos: toPhotos(item.issue.photos, profile.memberId) };

  const issue = applyStatusChange(detail.issue, action);
  const newActivity = listStatusSteps(detail.issue.status, issue.status).map((status) => ({
    kind: "status_changed" as const,
    status,
    actorName: profile.name,
    occurredAt: createdAt,
  }));
  const comment = buildComment(action, profile);
  const otherComments = detail.comments.filter(({ id }) => id !== comment?.id);
  return {
    ...detail,
    issue,
    activity: [...detail.activity, ...newActivity],
    comments: comment ? [...otherComments, comment] : otherComments,
  };
}

function buildComment(
  { item }: LocalAction,
  { memberId, name }: OverlayContext["profile"]
): IssueComment | undefined {
  const input = item.comment ?? item.statusChange;
  const text = (item.comment?.text ?? item.statusChange?.comment)?.trim();
  if (!input || !text) return undefined;
  return {
    id: input.id,
    authorId: memberId,
    authorName: name,
    text,
    createdAt: input.createdAt,
    photos: toPhotos(input.photos, memberId),
  };
}

function buildReportedIssue(input: IssueInput, { profile, sites }: OverlayContext): Issue {
  const { id, siteId, title, description, severity, createdAt } = input;
  // The member may have been moved off the site since reporting.
  const site = sites.find((candidate) => candidate.id === siteId);
  return {
    id,
    siteId,
    siteName: site?.name ?? "Former site",
    siteTimeZone: site?.timeZone ?? "UTC",
    title,
    description,
    severity,
    status: "open",
    reportedBy: profile.memberId,
    reporterName: profile.name,
    createdAt,
    updatedAt: createdAt,
  };
}

function buildBareDetail(issue: Issue): IssueDetail {
  const { reporterName: actorName, createdAt: occurredAt } = issue;
  const activity = [{ kind: "created" as const, actorName, occurredAt }];
  return { issue, activity, photos: [], comments: [], repeats: [] };
}

/** `remoteUrl` is used only once the local file has been uploaded and deleted. */
function toPhotos(inputs: PhotoInput[], authorId: string): Photo[] {
  return inputs.map((input) => ({ ...input, authorId, remoteUrl: `/media/${input.id}` }));
}

function isAfter(time: string, otherTime: string): boolean {
  return Date.parse(time) > Date.parse(otherTime);
}
