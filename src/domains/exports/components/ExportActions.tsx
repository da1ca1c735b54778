import { View } from "@tamagui/core";
import type { ReactNode } from "react";

import type { ExportSummary } from "@/api";
import { Banner } from "@/components";
import { useProfile, useWorkspace } from "@/domains/session";
import { ExportButton, savePdf } from "@/domains/sharing";
import { useServices } from "@/services";
import type { FileReference } from "@/services/files";

import { loadComplianceLog } from "../complianceLog/loadComplianceLog";
import { listFileNameParts, renderLogHtml } from "../complianceLog/logHtml";
import { downloadExport, type ExportRequest } from "../downloadExport";
import type { ExportFilter } from "../filter";
import { describeEvidenceScope, type ExportFormat, findLimitMessage } from "../formats";
import { useTemplateFilterOptions } from "../queries";

interface ExportActionsProps {
  format: ExportFormat;
  filter: ExportFilter;
  summary: ExportSummary | undefined;
  today: string;
}

/** The footer of the export screen. */
export function ExportActions({ format, filter, summary, today }: ExportActionsProps): ReactNode {
  const workspace = useWorkspace();
  const profile = useProfile();
  const { print } = useServices();
  const templatesQuery = useTemplateFilterOptions();

  async function fetchTemplateNames(templateIds: string[]): Promise<string[]> {
    const { data: options = [] } = await templatesQuery.refetch({ throwOnError: true });
    return options.filter(({ value }) => templateIds.includes(value)).map(({ label }) => label);
  }

  async function createFile(request: ExportRequest): Promise<FileReference> {
    if (format !== "complianceLog") return downloadExport(request, format);
    const { sites } = request.summary;
    const templateNames = filter.templates && (await fetchTemplateNames(filter.templates));
    const scope = { profile, range: filter, sites, templateNames, exportDate: today };
    const html = renderLogHtml(await loadComplianceLog(request), scope);
    return savePdf({ ...request, print, html, nameParts: listFileNameParts(scope) });
  }

  const limitMessage = summary && findLimitMessage(summary, format);
  const notice =
    limitMessage ?? (format === "evidence" && summary && describeEvidenceScope(summary));
  return (
    <>
      {notice && (
        <View width="100%">
          <Banner tone={limitMessage ? "danger" : "primary"} message={notice} />
        </View>
      )}
      <ExportButton
        createFile={
          summary && !limitMessage
            ? (task) => createFile({ workspace, filter, summary, task })
            : undefined
        }
      />
    </>
  );
}
