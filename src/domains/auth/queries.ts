import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import {
  acceptInvite,
  type AcceptInviteInput,
  type Account,
  type Client,
  createOrganisation,
  getAccount,
  type NewOrganisationInput,
  requestSignInCode,
  type Session,
  type SignInCodeInput,
  switchMembership,
  type SwitchMembershipInput,
  type VerifyCodeInput,
  verifySignInCode,
} from "@/api";
import { useApiClient, useSession } from "@/domains/session";

export function useAccount(): UseQueryResult<Account> {
  const client = useApiClient();
  // Users without a membership share one cache, so the key holds the email.
  const email = useSession().session?.email;
  return useQuery({
    queryKey: ["account", email],
    queryFn: async () => (await getAccount({ client })).data,
  });
}

export function useRequestSignInCode(): UseMutationResult<unknown, Error, SignInCodeInput> {
  const client = useApiClient();
  return useMutation({
    mutationFn: (body) => requestSignInCode({ client, body }),
    meta: { skipRefresh: true },
  });
}

export function useVerifySignInCode(): UseMutationResult<void, Error, VerifyCodeInput> {
  return useSessionMutation((client, body) => verifySignInCode({ client, body }));
}

/** Calls `onAccepted` even if the new session has unmounted the calling component. */
export function useAcceptInvite(
  onAccepted?: () => void
): UseMutationResult<void, Error, AcceptInviteInput> {
  return useSessionMutation((client, body) => acceptInvite({ client, body }), onAccepted);
}

export function useCreateOrganisation(): UseMutationResult<void, Error, NewOrganisationInput> {
  return useSessionMutation((client, body) => createOrganisation({ client, body }));
}

export function useSwitchMembership(): UseMutationResult<void, Error, SwitchMembershipInput> {
  return useSessionMutation((client, body) => switchMembership({ client, body }));
}

/** Returns a mutation that starts the session with which `requestSession` responds. */
function useSessionMutation<Body>(
  requestSession: (client: Client, body: Body) => Promise<{ data: Session }>,
  onSuccess?: () => void
): UseMutationResult<void, Error, Body> {
  const { connection, sessionManager } = useSession();
  return useMutation({
    mutationFn: async (body) => {
      const { data: session } = await requestSession(connection.client, body);
      await sessionManager.startSession(session);
    },
    onSuccess,
    meta: { skipRefresh: true },
  });
}
