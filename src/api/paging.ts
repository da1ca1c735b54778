/** The options that `useInfiniteQuery` needs for an operation that returns `nextCursor`. */
export const PAGING_OPTIONS = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: <Page extends { nextCursor?: string }>(page: Page): string | undefined =>
    page.nextCursor,
};
