import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import {
  createInvite,
  deactivateMember,
  getMember,
  type InviteInput,
  type InvitePage,
  listInvites,
  listMembers,
  listUpcomingAssignments,
  type Member,
  type MemberInput,
  type MemberPage,
  PAGING_OPTIONS,
  reactivateMember,
  resendInvite,
  revokeInvite,
  type Role,
  signOutMember,
  updateInvite,
  updateMember,
} from "@/api";
import { SEARCH_OPTIONS, useApiClient } from "@/domains/session";

export type Mutation<Input = void> = UseMutationResult<unknown, Error, Input>;

export function useMembers(filter: {
  search: string | undefined;
  role?: Role;
  active?: boolean;
}): UseInfiniteQueryResult<InfiniteData<MemberPage>> {
  const client = useApiClient();
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    ...(filter.search && SEARCH_OPTIONS),
    queryKey: ["members", filter],
    queryFn: async ({ pageParam: cursor }) =>
      (await listMembers({ client, query: { ...filter, cursor } })).data,
    placeholderData: keepPreviousData,
  });
}

export function useInvites(
  search: string | undefined
): UseInfiniteQueryResult<InfiniteData<InvitePage>> {
  const client = useApiClient();
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    ...(search && SEARCH_OPTIONS),
    queryKey: ["invites", search],
    queryFn: async ({ pageParam: cursor }) =>
      (await listInvites({ client, query: { search, cursor } })).data,
    placeholderData: keepPreviousData,
  });
}

export function useMember(id: string): UseQueryResult<Member> {
  const client = useApiClient();
  return useQuery({
    queryKey: ["member", id],
    queryFn: async () => (await getMember({ client, path: { id } })).data,
  });
}

export function useHasUpcomingWork(memberId: string): UseQueryResult<boolean> {
  const client = useApiClient();
  return useQuery({
    queryKey: ["member", memberId, "hasUpcomingWork"],
    queryFn: async () => {
      const { data } = await listUpcomingAssignments({ client, query: { memberId, limit: 1 } });
      return data.items.length > 0;
    },
    // An outdated `false` would hide the offer to reassign.
    persister: undefined,
    gcTime: 0,
  });
}

export function useUpdateMember(id: string): Mutation<MemberInput> {
  const client = useApiClient();
  return useMutation({ mutationFn: (body) => updateMember({ client, path: { id }, body }) });
}

export function useDeactivateMember(id: string): Mutation {
  const client = useApiClient();
  return useMutation({ mutationFn: () => deactivateMember({ client, path: { id } }) });
}

export function useReactivateMember(id: string): Mutation {
  const client = useApiClient();
  return useMutation({ mutationFn: () => reactivateMember({ client, path: { id } }) });
}

export function useSignOutMember(id: string): Mutation {
  const client = useApiClient();
  return useMutation({ mutationFn: () => signOutMember({ client, path: { id } }) });
}

export function useCreateInvite(): Mutation<InviteInput> {
  const client = useApiClient();
  return useMutation({ mutationFn: (body) => createInvite({ client, body }) });
}

export function useUpdateInvite(id: string): Mutation<MemberInput> {
  const client = useApiClient();
  return useMutation({ mutationFn: (body) => updateInvite({ client, path: { id }, body }) });
}

export function useResendInvite(id: string): Mutation {
  const client = useApiClient();
  return useMutation({ mutationFn: () => resendInvite({ client, path: { id } }) });
}

export function useRevokeInvite(id: string): Mutation {
  const client = useApiClient();
  return useMutation({ mutationFn: () => revokeInvite({ client, path: { id } }) });
}
