import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { type ExportSummary, fetchAllPages, getExportSummary, listHistoryTemplates } from "@/api";
import type { Option } from "@/components";
import { useApiClient } from "@/domains/session";

import type { ExportFilter } from "./filter";

export function useExportSummary(filter: ExportFilter): UseQueryResult<ExportSummary> {
  const client = useApiClient();
  return useQuery({
    queryKey: ["exportSummary", filter],
    queryFn: async ({ signal }) => (await getExportSummary({ client, query: filter, signal })).data,
    persister: undefined,
  });
}

/** Returns every template that was ever published, for a filter. */
export function useTemplateFilterOptions(): UseQueryResult<Option[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: ["templateFilterOptions"],
    queryFn: async () => {
      const templates = await fetchAllPages(
        async (query) => (await listHistoryTemplates({ client, query })).data
      );
      return templates.map(({ id, name, active }) => ({
        value: id,
        label: name,
        description: active ? undefined : "Archived",
      }));
    },
  });
}
