import type { Report, ReportCorrection, ReportSection, ReportStep } from "./report";

/** A row's position among the consecutive rows that are drawn as one card. */
export interface GroupPosition {
  isFirst: boolean;
  isLast: boolean;
}

export type ReportRow = { key: string } & (
  | { type: "heading"; title: string }
  | { type: "sectionCounts"; section: ReportSection; position: GroupPosition }
  | { type: "nonConformity"; step: ReportStep }
  | { type: "correction"; correction: ReportCorrection }
  | { type: "answer"; step: ReportStep; position: GroupPosition }
);

/** Flattens `report` into the rows of one virtualised list. */
export function listReportRows({ sections, nonConformities, corrections }: Report): ReportRow[] {
  return [
    ...sections.map((section, index): ReportRow => ({
      type: "sectionCounts",
      key: `sectionCounts/${section.id}`,
      section,
      position: getGroupPosition(index, sections.length),
    })),
    ...prependHeading(
      `Non-conformities (${nonConformities.length})`,
      nonConformities.map((step) => ({
        type: "nonConformity",
        key: `nonConformity/${step.step.id}`,
        step,
      }))
    ),
    ...prependHeading(
      `Corrections (${corrections.length})`,
      corrections.map((correction) => ({ type: "correction", key: correction.id, correction }))
    ),
    ...sections.flatMap(({ title, steps }) =>
      prependHeading(
        `Answers · ${title}`,
        steps.map((step, index) => ({
          type: "answer",
          key: `answer/${step.step.id}`,
          step,
          position: getGroupPosition(index, steps.length),
        }))
      )
    ),
  ];
}

/** An empty group gets no heading. */
function prependHeading(title: string, rows: ReportRow[]): ReportRow[] {
  const [firstRow] = rows;
  return firstRow ? [{ type: "heading", key: `heading/${firstRow.key}`, title }, ...rows] : [];
}

function getGroupPosition(index: number, rowCount: number): GroupPosition {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}
