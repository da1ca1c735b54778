import type { WorkItem } from "@/domains/assignments";
import { groupBy } from "@/utils/collections";
import { formatDay } from "@/utils/dates";

const NAME_COLLATOR = new Intl.Collator("en-GB");

export type HomeRow =
  { kind: "heading"; key: string; title: string } | { kind: "item"; key: string; item: WorkItem };

/** Groups `items` by site. Within a site, a backlog of earlier days follows today's open work. */
export function listTodayRows(items: WorkItem[]): HomeRow[] {
  const sortedItems = [...items].sort(
    (left, right) =>
      NAME_COLLATOR.compare(left.siteName, right.siteName) ||
      getRank(left) - getRank(right) ||
      getSortTimeMs(left) - getSortTimeMs(right)
  );
  return insertHeadings(
    sortedItems,
    (item) => item.siteId,
    (item) => item.siteName
  );
}

/** Groups `items` by due date. */
export function listUpcomingRows(items: WorkItem[], today: string): HomeRow[] {
  const getDueDate = (item: WorkItem): string => item.dueDate ?? today;
  const sortedItems = [...items].sort(
    (left, right) =>
      Date.parse(getDueDate(left)) - Date.parse(getDueDate(right)) ||
      getSortTimeMs(left) - getSortTimeMs(right)
  );
  return insertHeadings(sortedItems, getDueDate, (item) => formatDay(getDueDate(item), today));
}

function getRank({ status, isBacklog }: WorkItem): number {
  if (status === "completed") return 2;
  return isBacklog ? 1 : 0;
}

/** Orders work by due time, and the backlog from its newest. */
function getSortTimeMs({ dueAt, startedAt, isBacklog }: WorkItem): number {
  const timeMs = Date.parse(dueAt ?? startedAt ?? "");
  return isBacklog ? -timeMs : timeMs;
}

function insertHeadings(
  sortedItems: WorkItem[],
  getGroupKey: (item: WorkItem) => string,
  getTitle: (item: WorkItem) => string
): HomeRow[] {
  return [...groupBy(sortedItems, getGroupKey)].flatMap(([key, items]) =>
    items.flatMap((item, index): HomeRow[] => {
      const row: HomeRow = { kind: "item", key: item.id, item };
      return index === 0 ? [{ kind: "heading", key, title: getTitle(item) }, row] : [row];
    })
  );
}
