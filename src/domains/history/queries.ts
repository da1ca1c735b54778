import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import {
  type ChangeLogPage,
  type HistoryFilterOptionPage,
  type HistoryPage,
  listHistory,
  listHistoryMembers,
  listHistoryTemplates,
  listIssueChanges,
  listRunChanges,
  PAGING_OPTIONS,
} from "@/api";
import { SEARCH_OPTIONS, useApiClient } from "@/domains/session";

import type { HistoryQuery } from "./filters";

type Pages<Page> = UseInfiniteQueryResult<InfiniteData<Page>>;
export type FilterSubject = "template" | "member";
export type ChangeSubject = "run" | "issue";

export function useHistory(query: HistoryQuery): Pages<HistoryPage> {
  const client = useApiClient();
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    ...(query.search && SEARCH_OPTIONS),
    queryKey: ["history", query],
    queryFn: async ({ pageParam, signal }) =>
      (await listHistory({ client, signal, query: { ...query, cursor: pageParam } })).data,
    // A tab stays mounted, so this makes each return to it refresh the list.
    enabled: useIsFocused(),
  });
}

export function useFilterOptions(
  subject: FilterSubject,
  search: string | undefined
): Pages<HistoryFilterOptionPage> {
  const client = useApiClient();
  const listOptions = subject === "template" ? listHistoryTemplates : listHistoryMembers;
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    ...(search && SEARCH_OPTIONS),
    queryKey: ["historyOptions", subject, search],
    queryFn: async ({ pageParam }) =>
      (await listOptions({ client, query: { search, cursor: pageParam } })).data,
  });
}

export function useChangeLog(subject: ChangeSubject, id: string): Pages<ChangeLogPage> {
  const client = useApiClient();
  const listChanges = subject === "run" ? listRunChanges : listIssueChanges;
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: ["changeLog", subject, id],
    queryFn: async ({ pageParam }) =>
      (await listChanges({ client, path: { id }, query: { cursor: pageParam } })).data,
  });
}
