import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import {
  type IssueDetail,
  type IssueGroupPage,
  type IssueUpdate,
  listIssues,
  listMemberOptions,
  type MemberOption,
  PAGING_OPTIONS,
  type RepeatResolutionInput,
  resolveIssueRepeats,
  updateIssue,
} from "@/api";
import { useApiClient } from "@/domains/session";

import type { IssueFilter } from "./issueLists";
import { buildDetailQueryOptions, ISSUE_LISTS_KEY } from "./queryCache";

/** A low or medium failure sends no notification, so only a poll brings it into an open list. */
const POLL_INTERVAL_MS = 30_000;

export function useIssueGroups(
  filter: IssueFilter
): UseInfiniteQueryResult<InfiniteData<IssueGroupPage>> {
  const client = useApiClient();
  const { sites, severities } = filter;
  const query = {
    ...filter,
    sites: sites.length > 0 ? sites : undefined,
    severities: severities.length > 0 ? severities : undefined,
  };
  return useInfiniteQuery({
    queryKey: [...ISSUE_LISTS_KEY, query],
    queryFn: async ({ pageParam }) =>
      (await listIssues({ client, query: { ...query, cursor: pageParam } })).data,
    ...PAGING_OPTIONS,
    // A tab stays mounted, so this makes each return to it refresh the list.
    enabled: useIsFocused(),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useOwnerOptions(siteId: string): UseQueryResult<MemberOption[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: ["issueOwnerOptions", siteId],
    queryFn: async () => (await listMemberOptions({ client, query: { sites: [siteId] } })).data,
  });
}

export function useUpdateIssue(id: string): UseMutationResult<unknown, Error, IssueUpdate> {
  const client = useApiClient();
  return useDetailMutation(id, (body) => updateIssue({ client, path: { id }, body }));
}

export function useResolveRepeats(
  id: string
): UseMutationResult<unknown, Error, RepeatResolutionInput> {
  const client = useApiClient();
  return useDetailMutation(id, (body) => resolveIssueRepeats({ client, path: { id }, body }));
}

/** Sends the changes of one issue in order, and shows each response at once. */
function useDetailMutation<Body>(
  issueId: string,
  mutationFn: (body: Body) => Promise<{ data: IssueDetail }>
): UseMutationResult<unknown, Error, Body> {
  const queryClient = useQueryClient();
  const { queryKey } = buildDetailQueryOptions(useApiClient(), issueId);
  return useMutation({
    mutationFn,
    scope: { id: issueId },
    onSuccess: ({ data }) => queryClient.setQueryData(queryKey, data),
  });
}
