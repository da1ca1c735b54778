import {
  type InfiniteData,
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import {
  BULK_TIMEOUT_MS,
  createSchedule,
  getSchedule,
  listMemberOptions,
  listSchedules,
  type ListSchedulesData,
  type MemberOption,
  PAGING_OPTIONS,
  previewSchedule,
  type Schedule,
  type ScheduleInput,
  type SchedulePage,
  type SchedulePreview,
  type ScheduleStatus,
  setScheduleStatus,
  updateSchedule,
} from "@/api";
import { SEARCH_OPTIONS, useApiClient } from "@/domains/session";

export function useSchedules(
  filter: ListSchedulesData["query"]
): UseInfiniteQueryResult<InfiniteData<SchedulePage>> {
  const client = useApiClient();
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    ...(filter?.search && SEARCH_OPTIONS),
    queryKey: ["schedules", filter],
    queryFn: async ({ pageParam }) =>
      (await listSchedules({ client, query: { ...filter, cursor: pageParam } })).data,
  });
}

export function useSchedule(id: string): UseQueryResult<Schedule> {
  const client = useApiClient();
  return useQuery({
    queryKey: ["schedule", id],
    queryFn: async () => (await getSchedule({ client, path: { id } })).data,
  });
}

/** Loads the schedule once, so that an edit's revision changes only through `refetch`. */
export function useScheduleToEdit(id: string): UseQueryResult<Schedule> {
  const client = useApiClient();
  return useQuery({
    queryKey: ["scheduleToEdit", id],
    queryFn: async () => (await getSchedule({ client, path: { id } })).data,
    persister: undefined,
    staleTime: "static",
    gcTime: 0,
  });
}

/** Requests nothing while `input` is undefined. */
export function useSchedulePreview(
  input: ScheduleInput | undefined
): UseQueryResult<SchedulePreview> {
  const client = useApiClient();
  return useQuery({
    queryKey: ["schedulePreview", input],
    queryFn: input ? async () => (await previewSchedule({ client, body: input })).data : skipToken,
    placeholderData: keepPreviousData,
    persister: undefined,
    gcTime: 0,
  });
}

export function useAssignableMembers(): UseQueryResult<MemberOption[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: ["assignableMembers"],
    queryFn: async () => (await listMemberOptions({ client })).data,
    persister: undefined,
  });
}

/** Updates `schedule`, or creates one when it is undefined. */
export function useSaveSchedule(
  schedule: Schedule | undefined
): UseMutationResult<unknown, Error, ScheduleInput> {
  const options = { client: useApiClient(), timeout: BULK_TIMEOUT_MS };
  return useMutation({
    mutationFn: (body) =>
      schedule
        ? updateSchedule({
            ...options,
            path: { id: schedule.summary.id },
            query: { revision: schedule.revision },
            body,
          })
        : createSchedule({ ...options, body }),
  });
}

export function useSetScheduleStatus(
  id: string
): UseMutationResult<unknown, Error, ScheduleStatus> {
  const options = { client: useApiClient(), timeout: BULK_TIMEOUT_MS };
  return useMutation({
    mutationFn: (status) => setScheduleStatus({ ...options, path: { id }, body: { status } }),
  });
}
