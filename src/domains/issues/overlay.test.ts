import { buildIssue } from "@dev/testing/issues";

import type { IssueDetail, IssueStatus } from "@/api";
import type { LocalAction } from "@/sync";

import { listLocalIssues, type OverlayContext, overlayDetail, overlayIssue } from "./overlay";

const issue = buildIssue({ updatedAt: "2027-01-11T08:00:00Z" });
const serverDetail: IssueDetail = { issue, photos: [], comments: [], activity: [], repeats: [] };
const stamp = { id: "action-1", createdAt: "2027-01-11T09:00:00Z" };
const context: OverlayContext = {
  profile: {
    memberId: "member-1",
    name: "Jo Patel",
    role: "worker",
    organisationId: "organisation-1",
    organisationName: "Fernhill Foods",
  },
  sites: [{ id: "site-1", name: "Site A", code: "A", timeZone: "Europe/London", active: true }],
  issues: [],
};
const report: LocalAction = { ...stamp, pending: true, item: { issue: { ...issue, photos: [] } } };

function buildStatusChange(status: IssueStatus, overrides: Partial<LocalAction> = {}): LocalAction {
  const statusChange = { ...stamp, issueId: issue.id, status, comment: "Chain cut", photos: [] };
  return { ...stamp, pending: true, item: { statusChange }, ...overrides };
}

test("a pending status change moves the issue", () => {
  expect(overlayIssue(issue, [buildStatusChange("resolved")]).status).toBe("resolved");
});

test("a status change leaves other issues alone", () => {
  const otherIssue = buildIssue();

  expect(overlayIssue(otherIssue, [buildStatusChange("resolved")])).toBe(otherIssue);
});

test("an acknowledged change still applies to a copy that predates it", () => {
  const action = buildStatusChange("resolved", { pending: false });

  expect(overlayIssue(issue, [action]).status).toBe("resolved");
});

test("an acknowledged change does not undo a later reopening", () => {
  const reopenedIssue = { ...issue, updatedAt: "2027-01-11T10:00:00Z" };
  const action = buildStatusChange("resolved", { pending: false });

  expect(overlayIssue(reopenedIssue, [action]).status).toBe("open");
});

test("a pending start does not move a resolved issue back", () => {
  const resolvedIssue = { ...issue, status: "resolved" as const };

  expect(overlayIssue(resolvedIssue, [buildStatusChange("in_progress")]).status).toBe("resolved");
});

test("a rejected change keeps its comment and moves nothing", () => {
  const action = buildStatusChange("resolved", { rejectionCode: "issue_owner_required" });

  expect(overlayDetail(issue.id, serverDetail, context, [action])).toMatchObject({
    issue: { status: "open" },
    comments: [{ text: "Chain cut", authorName: "Jo Patel" }],
    activity: [],
  });
});

test("resolving an open issue shows both moves", () => {
  const detail = overlayDetail(issue.id, serverDetail, context, [buildStatusChange("resolved")]);

  expect(detail?.activity.map(({ status }) => status)).toEqual(["in_progress", "resolved"]);
});

test("an action that the detail reflects already changes nothing", () => {
  const actions = [buildStatusChange("resolved")];
  const detail = overlayDetail(issue.id, serverDetail, context, actions);

  expect(overlayDetail(issue.id, detail, context, actions)).toEqual(detail);
});

test("an unsent report has a detail", () => {
  expect(overlayDetail(issue.id, undefined, context, [report])?.issue).toMatchObject({
    status: "open",
    siteName: "Site A",
    reporterName: "Jo Patel",
  });
});

test("a report that has been pulled is listed once", () => {
  expect(listLocalIssues({ ...context, issues: [issue] }, [report])).toEqual([issue]);
});

test("a pulled issue replaces the older one of a cached detail", () => {
  const pulledIssue = { ...issue, ownerName: "Jo Patel", updatedAt: "2027-01-11T10:00:00Z" };

  const detail = overlayDetail(issue.id, serverDetail, { ...context, issues: [pulledIssue] }, []);

  expect(detail?.issue).toBe(pulledIssue);
});
