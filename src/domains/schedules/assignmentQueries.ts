import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import {
  type AssignmentDetail,
  type AssignmentDetailPage,
  type AssignmentRange,
  BULK_TIMEOUT_MS,
  cancelAssignment,
  cancelAssignmentRange,
  getAssignment,
  listUpcomingAssignments,
  type ListUpcomingAssignmentsData,
  PAGING_OPTIONS,
  reassignAssignment,
  reassignAssignmentRange,
} from "@/api";
import { useApiClient } from "@/domains/session";

import type { AssignmentChange, ChangeKind } from "./assignmentChange";

const RANGE_PREVIEW_LIMIT = 200;

export function useUpcomingAssignments(
  filter: ListUpcomingAssignmentsData["query"]
): UseInfiniteQueryResult<InfiniteData<AssignmentDetailPage>> {
  const client = useApiClient();
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: ["upcomingAssignments", filter],
    queryFn: async ({ pageParam }) =>
      (await listUpcomingAssignments({ client, query: { ...filter, cursor: pageParam } })).data,
  });
}

/** Returns the first page of the issued assignments that a change to `range` would affect. */
export function useRangePreview(range: AssignmentRange): UseQueryResult<AssignmentDetailPage> {
  const client = useApiClient();
  const { siteId, ...filter } = range;
  const query = { ...filter, sites: siteId ? [siteId] : undefined, limit: RANGE_PREVIEW_LIMIT };
  return useQuery({
    queryKey: ["assignmentRangePreview", query],
    queryFn: async () => (await listUpcomingAssignments({ client, query })).data,
    persister: undefined,
    gcTime: 0,
  });
}

export function useAssignment(id: string): UseQueryResult<AssignmentDetail> {
  const client = useApiClient();
  return useQuery({
    queryKey: ["assignmentDetail", id],
    queryFn: async () => (await getAssignment({ client, path: { id } })).data,
  });
}

/** The mutation's result is the replacement, or the cancelled assignment. */
export function useChangeAssignment(
  kind: ChangeKind,
  id: string
): UseMutationResult<AssignmentDetail, Error, AssignmentChange> {
  const options = { client: useApiClient(), path: { id } };
  return useMutation({
    mutationFn: async ({ assigneeId, reason }) => {
      const { data } =
        kind === "reassign"
          ? await reassignAssignment({ ...options, body: { assigneeId, reason } })
          : await cancelAssignment({ ...options, body: { reason } });
      return data;
    },
  });
}

/** The mutation's result is the number of assignments changed. */
export function useChangeAssignmentRange(
  kind: ChangeKind,
  range: AssignmentRange
): UseMutationResult<number, Error, AssignmentChange> {
  const options = { client: useApiClient(), timeout: BULK_TIMEOUT_MS };
  return useMutation({
    mutationFn: async ({ assigneeId, reason }) => {
      const { data } =
        kind === "reassign"
          ? await reassignAssignmentRange({ ...options, body: { range, assigneeId, reason } })
          : await cancelAssignmentRange({ ...options, body: { range, reason } });
      return data.assignmentCount;
    },
  });
}
