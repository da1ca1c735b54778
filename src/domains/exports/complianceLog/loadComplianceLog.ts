import {
  type ComplianceCheck,
  type ComplianceCorrection,
  type ComplianceIssue,
  fetchAllPages,
  listComplianceChecks,
  listComplianceCorrections,
  listComplianceIssues,
} from "@/api";
import type { HtmlContent } from "@/components/print";
import { formatCount } from "@/utils/numbers";

import type { ExportRequest } from "../downloadExport";
import { countLogEntries } from "../formats";
import { renderCheckCells, renderCorrectionCells, renderIssueCells } from "./entriesHtml";

export interface LogRow<Entry> {
  entry: Entry;
  cells: HtmlContent[];
}

export interface ComplianceLog {
  checks: LogRow<ComplianceCheck>[];
  issues: LogRow<ComplianceIssue>[];
  corrections: LogRow<ComplianceCorrection>[];
}

type ListEntries<Entry> = (
  options: Parameters<typeof listComplianceChecks<true>>[0]
) => Promise<{ data: { items: Entry[]; nextCursor?: string } }>;

/** Renders each page's rows as it arrives, so that a long log never blocks the screen. */
export async function loadComplianceLog({
  workspace,
  filter,
  summary,
  task,
}: ExportRequest): Promise<ComplianceLog> {
  const { client } = workspace.connection;
  const timeZones = new Map(summary.sites.map(({ id, timeZone }) => [id, timeZone]));
  let loadedCount = 0;

  function loadRows<Entry extends { siteId: string }>(
    listEntries: ListEntries<Entry>,
    renderCells: (entry: Entry, timeZone: string) => HtmlContent[]
  ): Promise<LogRow<Entry>[]> {
    return fetchAllPages(async (paging) => {
      const { data } = await listEntries({
        client,
        query: { ...filter, ...paging },
        signal: task.signal,
      });
      loadedCount += data.items.length;
      task.reportProgress({
        label: `Loaded ${formatCount(loadedCount, "entry", "entries")}`,
        fraction: loadedCount / Math.max(1, loadedCount, countLogEntries(summary)),
      });
      const items = data.items.flatMap((entry) => {
        // The log covers the sites that the summary names.
        const timeZone = timeZones.get(entry.siteId);
        return timeZone ? { entry, cells: renderCells(entry, timeZone) } : [];
      });
      return { items, nextCursor: data.nextCursor };
    });
  }

  return {
    checks: await loadRows(listComplianceChecks<true>, renderCheckCells),
    issues: await loadRows(listComplianceIssues<true>, renderIssueCells),
    corrections: await loadRows(listComplianceCorrections<true>, renderCorrectionCells),
  };
}
