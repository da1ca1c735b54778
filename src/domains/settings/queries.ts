import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { type ProfileInput, updateProfile } from "@/api";
import { useApiClient } from "@/domains/session";

export function useUpdateProfile(): UseMutationResult<unknown, Error, ProfileInput> {
  const client = useApiClient();
  return useMutation({ mutationFn: (body) => updateProfile({ client, body }) });
}
