import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import {
  createSite,
  deactivateSite,
  listSites,
  reactivateSite,
  type Site,
  type SiteInput,
  updateSite,
} from "@/api";
import { useApiClient } from "@/domains/session";

export function useSites(): UseQueryResult<Site[]> {
  const client = useApiClient();
  return useQuery({ queryKey: ["sites"], queryFn: async () => (await listSites({ client })).data });
}

/** Updates the site with `siteId`, or creates one when it is undefined. */
export function useSaveSite(
  siteId: string | undefined
): UseMutationResult<unknown, Error, SiteInput> {
  const client = useApiClient();
  return useMutation({
    mutationFn: (body) =>
      siteId ? updateSite({ client, path: { id: siteId }, body }) : createSite({ client, body }),
  });
}

export function useDeactivateSite(id: string): UseMutationResult<unknown, Error, void> {
  const client = useApiClient();
  return useMutation({ mutationFn: () => deactivateSite({ client, path: { id } }) });
}

export function useReactivateSite(id: string): UseMutationResult<unknown, Error, void> {
  const client = useApiClient();
  return useMutation({ mutationFn: () => reactivateSite({ client, path: { id } }) });
}
