import { type ReactNode, useState } from "react";

import type { ProcedurePreview } from "@/api";
import { Banner, EmptyState, FigureStrip, List, type Option, PillGroup } from "@/components";

import { describeRefusal } from "../messages";
import { ColumnFields, type LayoutFieldProps, TableField } from "./LayoutFields";
import { listProcedureRows, ProcedureRowView, type ProcedureTab } from "./ProcedureRows";
import { SourceCard } from "./SourceCard";
import { TruncationNote } from "./TruncationNote";

const TABS: Option<ProcedureTab>[] = [
  { value: "steps", label: "Steps" },
  { value: "skipped", label: "Skipped" },
  { value: "columns", label: "Columns" },
];

interface ProcedurePreviewListProps extends Omit<LayoutFieldProps, "layout"> {
  preview: ProcedurePreview;
  sourceName: string;
  errorMessage: string | undefined;
  onChangeSource: () => void;
}

export function ProcedurePreviewList(props: ProcedurePreviewListProps): ReactNode {
  const { preview, sourceName, errorMessage, choices, onChange, onChangeSource } = props;
  const { layout, content, stepCount, skipped, skippedCount } = preview;
  const layoutProps = { layout, choices, onChange };
  const [chosenTab, setChosenTab] = useState<ProcedureTab>(
    layout.missingMeanings.length > 0 ? "columns" : "steps"
  );
  const tabs = TABS.filter(({ value }) => value !== "columns" || layout.columns.length > 0);
  const tab = tabs.some(({ value }) => value === chosenTab) ? chosenTab : "steps";

  return (
    <List
      items={listProcedureRows(preview, tab)}
      getKey={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={(row) => <ProcedureRowView row={row} />}
      header={
        <>
          <SourceCard
            title={content?.name || "Untitled checklist"}
            subtitle={`From ${sourceName}`}
            onChange={onChangeSource}
          >
            <FigureStrip
              figures={[
                { label: "Sections", value: content?.sections.length ?? "—" },
                { label: "Steps", value: stepCount, color: content ? "success" : "danger" },
                { label: "Skipped", value: skippedCount, color: "warning" },
              ]}
            />
            <TableField {...layoutProps} />
          </SourceCard>
          <Banner tone="danger" message={errorMessage ?? describeRefusal(preview)} />
          <PillGroup label="Show" options={tabs} value={tab} onChange={setChosenTab} />
        </>
      }
      empty={
        tab === "skipped" && (
          <EmptyState
            icon="checkmark-done"
            tone="success"
            title="Nothing skipped"
            message="No lines or rows were left out."
          />
        )
      }
      footer={
        <>
          {tab === "skipped" && (
            <TruncationNote shownCount={skipped.length} totalCount={skippedCount} />
          )}
          {tab === "columns" && <ColumnFields {...layoutProps} />}
        </>
      }
    />
  );
}
