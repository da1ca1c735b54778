import type { DownloadCsvData, DownloadEvidenceData, ExportSummary } from "@/api";
import { type ExportTask, saveExportFile } from "@/domains/sharing";
import type { FileReference } from "@/services/files";
import type { Workspace } from "@/sync";
import { formatByteSize } from "@/utils/numbers";

import type { ExportFilter } from "./filter";
import { type DownloadFormat, getExportFile } from "./formats";

/** The size is an estimate, so the bar must not fill before the download ends. */
const MAX_PROGRESS_FRACTION = 0.95;

export interface ExportRequest {
  workspace: Workspace;
  filter: ExportFilter;
  summary: ExportSummary;
  task: ExportTask;
}

/** Streams the file to disk, since it may be far larger than the phone's memory. */
export async function downloadExport(
  request: ExportRequest,
  format: DownloadFormat
): Promise<FileReference> {
  const { workspace, summary, task } = request;
  const { fileName, estimatedKilobytes } = getExportFile(summary, format);
  const estimatedByteCount = Math.max(1, estimatedKilobytes) * 1024;
  const url = buildDownloadUrl(request, format);
  const headers = await workspace.connection.getAuthHeaders();

  function onProgress(byteCount: number): void {
    if (task.signal.aborted) return;
    task.reportProgress({
      label: `Downloaded ${formatByteSize(byteCount)}`,
      fraction: Math.min(MAX_PROGRESS_FRACTION, byteCount / estimatedByteCount),
    });
  }

  const mimeType = format === "evidence" ? "application/zip" : "text/csv";
  return saveExportFile(workspace, { name: fileName, mimeType }, (path) =>
    workspace.files.downloadFile({ url, headers, path, onProgress, signal: task.signal })
  );
}

function buildDownloadUrl({ workspace, filter }: ExportRequest, format: DownloadFormat): string {
  const { client } = workspace.connection;
  const options = { query: filter, querySerializer: { array: { explode: false } } };
  return format === "evidence"
    ? client.buildUrl<DownloadEvidenceData>({ ...options, url: "/exports/evidence" })
    : client.buildUrl<DownloadCsvData>({
        ...options,
        url: "/exports/csv/{table}",
        path: { table: format },
      });
}
