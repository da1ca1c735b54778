import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import {
  archiveTemplate,
  BULK_TIMEOUT_MS,
  type Client,
  deleteTemplate,
  discardTemplateDraft,
  getTemplate,
  isRefusal,
  listStarterTemplates,
  listTemplates,
  PAGING_OPTIONS,
  reissueAssignments,
  restoreTemplate,
  type StarterTemplate,
  type TemplateDetail,
  type TemplatePage,
  type TemplateStatus,
  type TemplateSummary,
} from "@/api";
import { SEARCH_OPTIONS, useApiClient, useWorkspace } from "@/domains/session";

import { type DraftSession, hasLocalChanges } from "./draft/draftSession";
import { discardLocalDraft, openDraftSession } from "./draft/sessionRegistry";
import { listStoredDrafts, type StoredDraft } from "./draft/storedDrafts";

/** The prefix of the queries whose results change when a draft is saved. */
export const TEMPLATES_QUERY_KEY = ["templates"];

export type TemplateAction = "reissue" | "discardDraft" | "archive" | "restore" | "delete";

export function useTemplates(
  search: string | undefined,
  status: TemplateStatus | undefined
): UseInfiniteQueryResult<InfiniteData<TemplatePage>> {
  const client = useApiClient();
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    ...(search && SEARCH_OPTIONS),
    queryKey: [...TEMPLATES_QUERY_KEY, "list", { search, status }],
    queryFn: async ({ pageParam: cursor }) =>
      (await listTemplates({ client, query: { search, status, cursor } })).data,
    placeholderData: keepPreviousData,
  });
}

function getTemplateQuery(
  client: Client,
  id: string
): { queryKey: string[]; queryFn: () => Promise<TemplateDetail> } {
  return {
    queryKey: [...TEMPLATES_QUERY_KEY, "detail", id],
    queryFn: async () => (await getTemplate({ client, path: { id } })).data,
  };
}

export function useTemplate(templateId: string): UseQueryResult<TemplateDetail> {
  // A template can exceed the size of a persisted value.
  return useQuery({ ...getTemplateQuery(useApiClient(), templateId), persister: undefined });
}

export function useStarterTemplates(): UseQueryResult<StarterTemplate[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: ["starterTemplates"],
    queryFn: async () => (await listStarterTemplates({ client })).data,
  });
}

/** Returns the drafts with changes that only this phone holds. */
export function useStoredDrafts(): UseQueryResult<StoredDraft[]> {
  const workspace = useWorkspace();
  return useQuery({
    queryKey: [...TEMPLATES_QUERY_KEY, "storedDrafts"],
    queryFn: async () => (await listStoredDrafts(workspace)).filter(hasLocalChanges),
    persister: undefined,
  });
}

/** Opens the template's draft once for the calling screen. */
export function useDraftSession(templateId: string): UseQueryResult<DraftSession> {
  const workspace = useWorkspace();
  const queryClient = useQueryClient();
  const templateQuery = getTemplateQuery(useApiClient(), templateId);

  // A cached copy may be behind the server, so it serves only when the server cannot be reached.
  async function fetchDetail(): Promise<TemplateDetail> {
    try {
      return await templateQuery.queryFn();
    } catch (error) {
      const cachedDetail = queryClient.getQueryData<TemplateDetail>(templateQuery.queryKey);
      if (!cachedDetail || isRefusal(error)) throw error;
      return cachedDetail;
    }
  }

  return useQuery({
    queryKey: ["draftSession", templateId],
    queryFn: () => openDraftSession(workspace, templateId, fetchDetail),
    persister: undefined,
    staleTime: "static",
    gcTime: 0,
  });
}

export function usePublishTemplate(
  session: DraftSession
): UseMutationResult<TemplateDetail, Error, void> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => session.publishDraft(),
    onSuccess: (detail) =>
      queryClient.setQueryData(getTemplateQuery(client, detail.summary.id).queryKey, detail),
  });
}

export function useTemplateAction({
  id,
  revision,
}: TemplateSummary): UseMutationResult<void, Error, TemplateAction> {
  const workspace = useWorkspace();
  const options = { client: useApiClient(), path: { id }, timeout: BULK_TIMEOUT_MS };
  const requests: Record<TemplateAction, () => Promise<unknown>> = {
    reissue: () => reissueAssignments(options),
    discardDraft: () => discardTemplateDraft({ ...options, query: { revision } }),
    archive: () => archiveTemplate(options),
    restore: () => restoreTemplate(options),
    delete: () => deleteTemplate(options),
  };
  return useMutation({
    mutationFn: async (action) => {
      await requests[action]();
      if (action === "discardDraft" || action === "delete") await discardLocalDraft(workspace, id);
    },
  });
}
