import { z } from "zod";

import type { GetExportSummaryData } from "@/api";
import { getTrailingRange } from "@/utils/dateRanges";

const DEFAULT_DAY_COUNT = 30;

/** The query of every export. Absent `sites` or `templates` means all of them. */
export type ExportFilter = GetExportSummaryData["query"];

const dateParameter = z.iso.date().optional().catch(undefined);
const idsParameter = z
  .string()
  .transform((text) => text.split(","))
  .pipe(z.array(z.uuid()))
  .optional()
  .catch(undefined);

/** Reads the route's `sites`, `templateId`, `from` and `to`, ignoring malformed values. */
export function parseExportFilter(
  parameters: Record<string, unknown>,
  today: string
): ExportFilter {
  const to = dateParameter.parse(parameters.to) ?? today;
  const from = dateParameter.parse(parameters.from) ?? getTrailingRange(to, DEFAULT_DAY_COUNT).from;
  return {
    from,
    to: to < from ? from : to,
    sites: idsParameter.parse(parameters.sites),
    templates: idsParameter.parse(parameters.templateId),
  };
}
