/** The options that `useInfiniteQuery` needs for an operation that returns `nextCursor`. */
export const PAGING_OPTIONS = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: <Page extends { nextCursor?: string }>(page: Page): string | undefined =>
    page.nextCursor,
};

const MAX_PAGE_SIZE = 200;

/** Calls `fetchPage` with each page's query parameters in turn, and returns all of the items. */
export async function fetchAllPages<Item>(
  fetchPage: (query: {
    cursor?: string;
    limit: number;
  }) => Promise<{ items: Item[]; nextCursor?: string }>
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
