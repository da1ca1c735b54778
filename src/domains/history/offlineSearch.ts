import Fuse from "fuse.js/basic";

import type { HistoryItem, RunSummary } from "@/api";
import type { WorkingSet } from "@/sync";
import { getLocalDate } from "@/utils/dates";
import { normaliseSearchText } from "@/utils/text";

import type { HistoryQuery } from "./filters";

/** Allows about one wrong letter in five. */
const FUZZY_THRESHOLD = 0.2;

/** Returns the history records on the phone, newest first. */
export function listCachedItems(
  loadedItems: HistoryItem[],
  { runs, issues }: Pick<WorkingSet, "runs" | "issues">
): HistoryItem[] {
  const issueItems = issues.map((issue): HistoryItem => ({
    id: issue.id,
    kind: "issue",
    occurredAt: issue.createdAt,
    issue,
  }));
  const items = [...runs.flatMap(toRunItem), ...loadedItems, ...issueItems];
  return [...new Map(items.map((item) => [item.id, item])).values()].sort(
    (left, right) => Date.parse(right.occurredAt) - Date.parse(left.occurredAt)
  );
}

/** Applies the filters of `query`, then keeps the items that match every word of its search. */
export function searchCachedItems(items: HistoryItem[], query: HistoryQuery): HistoryItem[] {
  const candidates = items.filter((item) => matchesFilters(item, query));
  const words = normaliseSearchText(query.search ?? "")
    .split(/\s+/)
    .filter(Boolean);
  const fuse = new Fuse(candidates.map(getSearchText), {
    threshold: FUZZY_THRESHOLD,
    ignoreLocation: true,
  });
  const indexesByWord = words.map(
    (word) => new Set(fuse.search(word).map(({ refIndex }) => refIndex))
  );
  return candidates.filter((_item, index) => indexesByWord.every((indexes) => indexes.has(index)));
}

function toRunItem(run: RunSummary): HistoryItem[] {
  const { id, completedAt, dueAt, performerId: memberId, performerName: memberName } = run;
  if (!completedAt) return [];
  const late = dueAt !== undefined && Date.parse(completedAt) > Date.parse(dueAt);
  return [
    {
      id,
      kind: "run",
      occurredAt: completedAt,
      work: { ...run, status: "completed", late, corrected: false, memberId, memberName },
    },
  ];
}

function matchesFilters(
  { kind, occurredAt, work, issue }: HistoryItem,
  query: HistoryQuery
): boolean {
  const record = work ?? issue;
  if (!record) return false;
  const date = getLocalDate(occurredAt, record.siteTimeZone);
  return (
    (!query.kind || kind === query.kind) &&
    (!query.sites || query.sites.includes(record.siteId)) &&
    (!query.templateId || work?.templateId === query.templateId) &&
    (!query.memberId ||
      [work?.memberId, issue?.reportedBy, issue?.ownerId].includes(query.memberId)) &&
    date >= (query.from ?? date) &&
    date <= (query.to ?? date)
  );
}

function getSearchText({ work, issue }: HistoryItem): string {
  const fields = work
    ? [work.templateName, work.siteName, work.memberName]
    : [issue?.title, issue?.description, issue?.siteName, issue?.reporterName, issue?.ownerName];
  return normaliseSearchText(fields.join(" "));
}
