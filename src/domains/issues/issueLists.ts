import { type Issue, type IssueGroup, type IssueStatus, type Severity, zSeverity } from "@/api";

import { isUnresolved } from "./statusRules";

const NO_DUE_DATE = "9999-12-31";

/** An empty array matches everything. */
export interface IssueFilter {
  mine: boolean;
  sites: string[];
  statuses: IssueStatus[];
  severities: Severity[];
}

export function matchesFilter(issue: Issue, filter: IssueFilter): boolean {
  const matchesAny = (values: string[], value: string): boolean =>
    values.length === 0 || values.includes(value);
  return (
    matchesAny(filter.sites, issue.siteId) &&
    matchesAny(filter.statuses, issue.status) &&
    matchesAny(filter.severities, issue.severity)
  );
}

/** Puts critical issues first, then orders by due date, by severity and newest first. */
export function sortByUrgency(issues: readonly Issue[]): Issue[] {
  const getRank = ({ severity }: Issue): number => zSeverity.options.indexOf(severity);
  return [...issues].sort(
    (left, right) =>
      Number(right.severity === "critical") - Number(left.severity === "critical") ||
      Date.parse(left.dueDate ?? NO_DUE_DATE) - Date.parse(right.dueDate ?? NO_DUE_DATE) ||
      getRank(right) - getRank(left) ||
      compareNewestFirst(left, right)
  );
}

/** Groups unresolved failures of one step at one site under the newest, as the server does. */
export function groupRepeats(issues: readonly Issue[]): IssueGroup[] {
  const groups = new Map<string, IssueGroup>();
  for (const issue of [...issues].sort(compareNewestFirst)) {
    const key =
      issue.source && isUnresolved(issue) ? `${issue.siteId}/${issue.source.stepId}` : issue.id;
    const group = groups.get(key) ?? { issue, issueCount: 0 };
    groups.set(key, { ...group, issueCount: group.issueCount + 1 });
  }
  return [...groups.values()];
}

/** Returns the rows of the Actions tab. A string is a section heading. Repeats are not grouped. */
export function listActionRows(
  issues: readonly Issue[],
  memberId: string
): (string | IssueGroup)[] {
  const sortedIssues = sortByUrgency(issues);
  const sections = {
    "Assigned to you": sortedIssues.filter(({ ownerId }) => ownerId === memberId),
    "Reported by you": sortedIssues.filter(({ ownerId }) => ownerId !== memberId),
  };
  return Object.entries(sections).flatMap(([heading, sectionIssues]) =>
    sectionIssues.length === 0
      ? []
      : [heading, ...sectionIssues.map((issue) => ({ issue, issueCount: 1 }))]
  );
}

function compareNewestFirst(left: Issue, right: Issue): number {
  return Date.parse(right.createdAt) - Date.parse(left.createdAt);
}
