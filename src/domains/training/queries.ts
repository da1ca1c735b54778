import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import {
  getTrainingCoverage,
  listTrainingMembers,
  PAGING_OPTIONS,
  type TemplateVersion,
  type TrainingCoverage,
  type TrainingMemberPage,
} from "@/api";
import { SEARCH_OPTIONS, useApiClient, useWorkspace } from "@/domains/session";
import { loadTemplateVersion } from "@/sync";

/** Reads the version from the phone, so it works offline. */
export function useLocalTemplateVersion(versionId: string): UseQueryResult<TemplateVersion> {
  const workspace = useWorkspace();
  return useQuery({
    queryKey: ["trainingTemplateVersion", versionId],
    queryFn: () => loadTemplateVersion(workspace, versionId),
    persister: undefined,
    staleTime: Infinity,
  });
}

export interface CoverageScope {
  templateId: string;
  /** Undefined means all of the member's sites. */
  sites: string[] | undefined;
}

export function useTrainingCoverage({
  templateId,
  sites,
}: CoverageScope): UseQueryResult<TrainingCoverage> {
  const client = useApiClient();
  return useQuery({
    queryKey: ["trainingCoverage", templateId, sites],
    queryFn: async () =>
      (await getTrainingCoverage({ client, path: { id: templateId }, query: { sites } })).data,
    placeholderData: keepPreviousData,
  });
}

export function useTrainingMembers(
  { templateId, sites }: CoverageScope,
  trainingItemId: string,
  filter: { hasRead: boolean; search: string | undefined }
): UseInfiniteQueryResult<InfiniteData<TrainingMemberPage>> {
  const client = useApiClient();
  const path = { id: templateId, trainingItemId };
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    ...(filter.search && SEARCH_OPTIONS),
    queryKey: ["trainingMembers", path, sites, filter],
    queryFn: async ({ pageParam: cursor }) =>
      (await listTrainingMembers({ client, path, query: { ...filter, sites, cursor } })).data,
  });
}
