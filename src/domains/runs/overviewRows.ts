import type { Section } from "@/api";
import type { StepResult } from "@/scoring";

export interface SectionRow {
  kind: "section";
  section: Section;
  stepCount: number;
  answeredCount: number;
}

export interface StepRow {
  kind: "step";
  result: StepResult;
  stepNumber: number;
}

/** Returns a row for each of `steps`, with a row for its section before the section's first. */
export function listOverviewRows(steps: StepResult[]): (SectionRow | StepRow)[] {
  const rows: (SectionRow | StepRow)[] = [];
  let sectionRow: SectionRow | undefined;
  for (const [index, result] of steps.entries()) {
    if (sectionRow?.section !== result.section) {
      sectionRow = { kind: "section", section: result.section, stepCount: 0, answeredCount: 0 };
      rows.push(sectionRow);
    }
    sectionRow.stepCount += 1;
    if (result.outcome !== "unanswered") sectionRow.answeredCount += 1;
    rows.push({ kind: "step", result, stepNumber: index + 1 });
  }
  return rows;
}
