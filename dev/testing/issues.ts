import * as api from "@/api";
import { createId } from "@/utils/ids";

import type { TestMember } from "./testOrganisation";

type ItemBuilder = (stamp: { id: string; createdAt: string }) => api.PushItem;

/** Returns an open issue of medium severity without an owner. */
export function buildIssue(overrides: Partial<api.Issue> = {}): api.Issue {
  return {
    id: createId(),
    siteId: "site-1",
    siteName: "Site A",
    siteTimeZone: "Europe/London",
    title: "Fire exit is chained",
    description: "",
    severity: "medium",
    status: "open",
    reportedBy: "reporter-1",
    reporterName: "Alex Morgan",
    createdAt: "2027-01-11T08:00:00Z",
    updatedAt: "2027-01-11T08:00:00Z",
    ...overrides,
  };
}

/** Reports an issue as `member` at the server's time, and returns its ID. */
export function reportIssue(
  member: TestMember,
  siteId: string,
  overrides: Partial<Pick<api.IssueInput, "title" | "description" | "severity">> = {}
): Promise<string> {
  const { title, description, severity } = buildIssue(overrides);
  return pushItem(member, (stamp) => ({
    issue: { ...stamp, siteId, title, description, severity, photos: [] },
  }));
}

export async function changeIssueStatus(
  member: TestMember,
  issueId: string,
  status: api.IssueStatus,
  comment = ""
): Promise<void> {
  await pushItem(member, (stamp) => ({
    statusChange: { ...stamp, issueId, status, comment, photos: [] },
  }));
}

export async function updateIssue(
  { client }: TestMember,
  issueId: string,
  body: api.IssueUpdate
): Promise<void> {
  await api.updateIssue({ client, path: { id: issueId }, body });
}

export async function fetchIssue(
  { client }: TestMember,
  issueId: string
): Promise<api.IssueDetail> {
  return (await api.getIssue({ client, path: { id: issueId } })).data;
}

async function pushItem({ client }: TestMember, buildItem: ItemBuilder): Promise<string> {
  const { serverTime } = (await api.pullWorkingSet({ client })).data;
  const id = createId();
  const items = [buildItem({ id, createdAt: serverTime })];
  const body = { deviceTime: serverTime, clockOffsetMs: 0, items };
  const [result] = (await api.pushItems({ client, body })).data.results;
  if (result?.status !== "applied") {
    throw new Error(`push of item ${id} returned ${JSON.stringify(result)}`);
  }
  return id;
}
