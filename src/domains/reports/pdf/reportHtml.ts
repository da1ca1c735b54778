import {
  type Figure,
  html,
  type HtmlContent,
  renderDetails,
  renderDocument,
  renderFigures,
  renderLines,
  renderNote,
  renderNotice,
  renderTable,
} from "@/components/print";
import { describeAnswer } from "@/scoring";
import { formatDateTime, formatTime, getLocalDate } from "@/utils/dates";
import { formatCount, formatScore } from "@/utils/numbers";
import { joinDetails } from "@/utils/text";

import { describeCorrectionAuthor, RUN_FLAG_LABELS } from "../labels";
import type { Report, RunResult } from "../report";
import { listReportDetails } from "../reportDetails";
import type { PhotoUris } from "./inlinePhotos";
import { renderAnswers, renderNonConformities } from "./stepsHtml";

export function renderReportHtml(report: Report, photoUris: PhotoUris, nowMs: number): string {
  const details = [
    { label: "Site", value: report.siteName },
    { label: "Completed by", value: report.performerName },
    ...listReportDetails(report),
  ];
  return renderDocument({
    organisationName: report.organisationName,
    title: report.templateName,
    subtitle: `Checklist report · Version ${report.templateVersion} · Exported ${formatDateTime(nowMs, report.siteTimeZone)}`,
    footer: joinDetails([
      report.templateName,
      report.siteName,
      formatDateTime(report.completedAt ?? report.startedAt, report.siteTimeZone),
    ]),
    body: [
      renderDetails(details),
      renderFigures(listFigures(report)),
      renderNote(report.digest && `Digest of the answers and photos (SHA-256): ${report.digest}`),
      listNotices(report, photoUris).map(renderNotice),
      renderSectionCounts(report),
      renderNonConformities(report, photoUris),
      renderCorrections(report),
      renderAnswers(report, photoUris),
    ],
  });
}

/** Returns the checklist, site, date and time, which tell one run's file from another's. */
export function listFileNameParts(report: Report): string[] {
  const { templateName, siteName, siteTimeZone, startedAt, completedAt = startedAt } = report;
  const time = formatTime(completedAt, siteTimeZone).replace(":", "");
  return [templateName, siteName, getLocalDate(completedAt, siteTimeZone), time];
}

export function describeMissingImages(photoUris: PhotoUris): string | undefined {
  const missingCount = [...photoUris.values()].filter((uri) => !uri).length;
  if (missingCount === 0) return undefined;
  return `This PDF lacks ${formatCount(missingCount, "photo")} that couldn't be loaded on the phone.`;
}

function listFigures(report: Report): Figure[] {
  const { counts, correctedResult } = report;
  const scores = correctedResult
    ? [
        buildScoreFigure("Original score", report),
        buildScoreFigure("Corrected score", correctedResult),
      ]
    : [buildScoreFigure("Score", report)];
  return [
    ...scores,
    { label: "Steps passed", value: counts.pass, tone: "success" },
    { label: "Steps failed", value: counts.fail, tone: counts.fail > 0 ? "danger" : undefined },
    { label: "N.A.", value: counts.na },
  ];
}

function buildScoreFigure(label: string, { scoreTenths, verdict }: RunResult): Figure {
  const value = formatScore(scoreTenths);
  if (!verdict) return { label, value };
  return {
    label,
    value,
    badge:
      verdict === "passed"
        ? { label: "Passed", tone: "success" }
        : { label: "Failed", tone: "danger" },
  };
}

function listNotices(report: Report, photoUris: PhotoUris): string[] {
  return [
    report.digest
      ? undefined
      : "Pending sync: the server had not confirmed this report when it was exported.",
    report.isLate ? "Late: this checklist was submitted after its due time." : undefined,
    ...report.flags.map((flag) => RUN_FLAG_LABELS[flag]),
    describeMissingImages(photoUris),
  ].filter((notice) => notice !== undefined);
}

function renderSectionCounts({ sections }: Report): HtmlContent {
  return [
    html`<h2>Results by section</h2>`,
    renderTable(
      { Section: 40, Passed: 11, Failed: 11, "N.A.": 11, Recorded: 12, "Not answered": 15 },
      sections.map(({ title, counts }) => [
        title,
        counts.pass,
        counts.fail,
        counts.na,
        counts.recorded,
        counts.unanswered,
      ])
    ),
  ];
}

function renderCorrections({ corrections, siteTimeZone }: Report): HtmlContent {
  if (corrections.length === 0) return undefined;
  return [
    html`<h2>Corrections (${corrections.length})</h2>`,
    renderTable(
      { Step: 30, Original: 16, Corrected: 16, Reason: 38 },
      corrections.map((correction) => [
        correction.step.prompt,
        renderLines(describeAnswer(correction.step, correction.original)),
        html`<b>${renderLines(describeAnswer(correction.step, correction))}</b>`,
        [
          renderLines(correction.reason),
          renderNote(describeCorrectionAuthor(correction, siteTimeZone)),
        ],
      ])
    ),
  ];
}
