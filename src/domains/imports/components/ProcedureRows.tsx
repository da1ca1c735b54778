import type { ReactNode } from "react";

import type { ProcedurePreview, SkippedText, Step } from "@/api";
import { ListCard, SectionLabel } from "@/components";
import { describeStep, STEP_TYPES, toDraftStep } from "@/domains/templates";

import { describeSkippedText } from "../messages";

export type ProcedureTab = "steps" | "skipped" | "columns";

type ProcedureRow =
  | { type: "section"; key: string; title: string }
  | { type: "step"; key: string; step: Step }
  | { type: "skipped"; key: string; skipped: SkippedText };

export function listProcedureRows(
  { content, skipped }: ProcedurePreview,
  tab: ProcedureTab
): ProcedureRow[] {
  if (tab === "columns") return [];
  if (tab === "skipped") {
    return skipped.map((text, index) => ({ type: "skipped", key: String(index), skipped: text }));
  }
  return (content?.sections ?? []).flatMap(({ id, title, steps }) => {
    const stepRows = steps.map((step): ProcedureRow => ({ type: "step", key: step.id, step }));
    return title ? [{ type: "section", key: id, title }, ...stepRows] : stepRows;
  });
}

export function ProcedureRowView({ row }: { row: ProcedureRow }): ReactNode {
  switch (row.type) {
    case "section":
      return <SectionLabel>{row.title}</SectionLabel>;
    case "step":
      return (
        <ListCard
          title={row.step.prompt}
          subtitle={describeStep(toDraftStep(row.step))}
          icon={STEP_TYPES[row.step.type].icon}
        />
      );
    case "skipped":
      return (
        <ListCard
          title={row.skipped.text}
          subtitle={describeSkippedText(row.skipped)}
          icon={row.skipped.column ? "warning-outline" : "remove-circle-outline"}
          tone={row.skipped.column ? "warning" : "neutral"}
        />
      );
  }
}
