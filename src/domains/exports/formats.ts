import type { ExportFile, ExportSummary, ExportTable } from "@/api";
import type { IconName } from "@/components";
import { formatByteSize, formatCount } from "@/utils/numbers";
import { joinDetails } from "@/utils/text";

/** About 600 pages, all of which the phone lays out in memory. */
const MAX_LOG_ENTRY_COUNT = 20_000;

/** The formats that the server writes. */
export type DownloadFormat = ExportTable | "evidence";
export type ExportFormat = DownloadFormat | "complianceLog";

export interface FormatOption {
  format: ExportFormat;
  title: string;
  description: string;
  icon: IconName;
}

export const FORMAT_OPTIONS: FormatOption[] = [
  {
    format: "complianceLog",
    title: "Compliance log (PDF)",
    description: "Checks, issues and corrections",
    icon: "document-text-outline",
  },
  {
    format: "runs",
    title: "Checklists (CSV)",
    description: "A row per completed checklist",
    icon: "grid-outline",
  },
  {
    format: "answers",
    title: "Answers (CSV)",
    description: "A row per step, with its note",
    icon: "list-outline",
  },
  {
    format: "issues",
    title: "Issues (CSV)",
    description: "A row per issue",
    icon: "warning-outline",
  },
  {
    format: "evidence",
    title: "Evidence pack (ZIP)",
    description: "The CSV files, photos and audit log",
    icon: "shield-checkmark-outline",
  },
];

export function getExportFile(summary: ExportSummary, format: DownloadFormat): ExportFile {
  return format === "evidence" ? summary.evidenceZip : summary[`${format}Csv`];
}

export function countLogEntries({
  checkCount,
  issueCount,
  correctionCount,
}: ExportSummary): number {
  return checkCount + issueCount + correctionCount;
}

/** Returns "1,200 answers · about 240 KB". */
export function describeContents(summary: ExportSummary, format: ExportFormat): string {
  if (format === "complianceLog") {
    return joinDetails([
      formatCount(summary.checkCount, "check"),
      formatCount(summary.issueCount, "issue"),
    ]);
  }
  const counts = {
    runs: formatCount(summary.runCount, "checklist"),
    answers: formatCount(summary.answerCount, "answer"),
    issues: formatCount(summary.issueCount, "issue"),
    evidence: formatCount(summary.photoCount, "photo"),
  };
  const size = formatByteSize(getExportFile(summary, format).estimatedKilobytes * 1024);
  return joinDetails([counts[format], `about ${size}`]);
}

/** Returns why the selection is too large for `format`, or undefined if it is not. */
export function findLimitMessage(summary: ExportSummary, format: ExportFormat): string | undefined {
  const advice = "Choose fewer sites or a shorter period.";
  if (format !== "complianceLog") {
    return getExportFile(summary, format).withinLimit
      ? undefined
      : `This is too much for one file. ${advice}`;
  }
  if (countLogEntries(summary) <= MAX_LOG_ENTRY_COUNT) return undefined;
  return `A PDF holds at most ${formatCount(MAX_LOG_ENTRY_COUNT, "entry", "entries")}. ${advice}`;
}

/** Returns what a user should know before handing the evidence ZIP to someone else. */
export function describeEvidenceScope({ pendingPhotoCount }: ExportSummary): string {
  const scope =
    "The pack holds each site's whole audit log, with answers and notes from outside these dates and checklists.";
  if (pendingPhotoCount === 0) return scope;
  return `${scope} It lacks ${formatCount(pendingPhotoCount, "photo")} still waiting on a phone.`;
}
