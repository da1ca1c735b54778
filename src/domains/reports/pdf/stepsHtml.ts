import {
  html,
  type HtmlContent,
  renderBadge,
  renderLines,
  renderNote,
  renderTable,
} from "@/components/print";
import { describeAnswer } from "@/scoring";
import type { PhotoView } from "@/sync";
import { formatDateTime, formatTimeOnDate } from "@/utils/dates";

import { describeFailure, describeStepDetails, OUTCOME_STYLES } from "../labels";
import type { Report, ReportStep } from "../report";
import type { PhotoUris } from "./inlinePhotos";

export function renderNonConformities(report: Report, photoUris: PhotoUris): HtmlContent {
  const { nonConformities } = report;
  return [
    html`<h2>Non-conformities (${nonConformities.length})</h2>`,
    nonConformities.length === 0 && html`<p>None were found.</p>`,
    nonConformities.map((step) => renderNonConformity(step, report, photoUris)),
  ];
}

export function renderAnswers(report: Report, photoUris: PhotoUris): HtmlContent {
  return [
    html`<h2>All answers</h2>`,
    report.sections.map(({ title, steps }) => [
      html`<h3>${title}</h3>`,
      renderTable(
        { "No.": 6, Step: 52, Answer: 23, Result: 11, Time: 8 },
        steps.map((step) => renderAnswerCells(step, report, photoUris))
      ),
    ]),
  ];
}

function renderNonConformity(
  reportStep: ReportStep,
  report: Report,
  photoUris: PhotoUris
): HtmlContent {
  const { number, section, step, answer, photos } = reportStep;
  return html`<article class="${photos.length === 1 && "two-columns"}">
    <div>
      <h4>
        ${number}. ${step.prompt}
        ${step.critical && renderBadge({ label: "Critical step", tone: "danger" })}
      </h4>
      ${renderNote(section.title)}
      <p class="danger"><b>${describeFailure(reportStep)}</b></p>
      ${renderCorrectedValue(reportStep)}
      <p>${renderLines(answer?.note ?? "")}</p>
    </div>
    ${photos.map((photo) => renderPhoto(photo, report, photoUris))}
  </article>`;
}

function renderAnswerCells(
  reportStep: ReportStep,
  report: Report,
  photoUris: PhotoUris
): HtmlContent[] {
  const { number, step, outcome, answer, photos, signature } = reportStep;
  const { siteTimeZone, startDate } = report;
  const isAnswered = outcome !== "unanswered";
  // A failed step's note and photos are under Non-conformities.
  const evidence = outcome !== "fail" && [
    renderNote(answer?.note && `Note: ${answer.note}`),
    signature && renderPhoto(signature, report, photoUris),
    photos.map((photo) => renderPhoto(photo, report, photoUris)),
  ];
  return [
    number,
    [
      html`<p>${step.prompt}</p>`,
      renderNote(describeStepDetails(reportStep, report.isShared)),
      evidence,
    ],
    [renderLines(describeAnswer(step, answer)), renderCorrectedValue(reportStep)],
    isAnswered && renderBadge(OUTCOME_STYLES[outcome]),
    isAnswered && answer && formatTimeOnDate(answer.answeredAt, siteTimeZone, startDate),
  ];
}

function renderCorrectedValue({ step, correction }: ReportStep): HtmlContent {
  return (
    correction && html`<p class="primary">Corrected to ${describeAnswer(step, correction)}</p>`
  );
}

function renderPhoto(
  photo: PhotoView,
  { siteTimeZone }: Report,
  photoUris: PhotoUris
): HtmlContent {
  const uri = photoUris.get(photo.id);
  const time = formatDateTime(photo.takenAt, siteTimeZone);
  return html`<figure class="${photo.source}">
    ${uri ? html`<img src="${uri}" alt="" />` : html`<div class="missing">Not included</div>`}
    <figcaption>${photo.source === "gallery" ? `From gallery, ${time}` : time}</figcaption>
  </figure>`;
}
