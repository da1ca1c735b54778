import { View } from "@tamagui/core";
import { type ReactNode, useMemo } from "react";

import { Button, FigureStrip, List, Sheet } from "@/components";
import type { StepResult } from "@/scoring";

import { useChecklist, useChecklistState } from "../hooks/useChecklist";
import { listOverviewRows } from "../overviewRows";
import { findNextUnanswered } from "../stepRules";
import { OverviewSectionRow, OverviewStepRow } from "./OverviewRow";

/** How many rows show above the current step when the overview opens. */
const LEADING_ROW_COUNT = 3;

interface OverviewSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function OverviewSheet({ isOpen, onClose }: OverviewSheetProps): ReactNode {
  const { controller } = useChecklist();

  function selectStep(result: StepResult): void {
    onClose();
    void controller.goToStep(result);
  }

  function submitRun(): void {
    onClose();
    void controller.submitRun();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title="Overview"
      isFullHeight
      onClose={onClose}
      footer={<OverviewButtons onSelectStep={selectStep} onSubmit={submitRun} />}
    >
      <OverviewList onSelectStep={selectStep} />
    </Sheet>
  );
}

interface OverviewProps {
  onSelectStep: (result: StepResult) => void;
}

function OverviewList({ onSelectStep }: OverviewProps): ReactNode {
  const { steps, answeredCount } = useChecklistState((state) => state.evaluation);
  const current = useChecklistState((state) => state.current);
  const rows = useMemo(() => listOverviewRows(steps), [steps]);
  const currentRowIndex = rows.findIndex((row) => row.kind === "step" && row.result === current);
  const failedCount = steps.filter(({ outcome }) => outcome === "fail").length;
  return (
    <>
      <View paddingHorizontal="gutter" paddingVertical="xs">
        <FigureStrip
          figures={[
            { label: "Answered", value: answeredCount },
            { label: "Failed", value: failedCount, color: "danger" },
            { label: "To go", value: steps.length - answeredCount },
          ]}
        />
      </View>
      <List
        items={rows}
        rowGap={0}
        initialScrollIndex={
          currentRowIndex > LEADING_ROW_COUNT ? currentRowIndex - LEADING_ROW_COUNT : undefined
        }
        getKey={(row) => (row.kind === "step" ? row.result.step.id : row.section.id)}
        getItemType={(row) => row.kind}
        renderItem={(row) =>
          row.kind === "step" ? (
            <OverviewStepRow
              row={row}
              isCurrent={row.result === current}
              onPress={() => onSelectStep(row.result)}
            />
          ) : (
            <OverviewSectionRow row={row} />
          )
        }
      />
    </>
  );
}

function OverviewButtons({
  onSelectStep,
  onSubmit,
}: OverviewProps & { onSubmit: () => void }): ReactNode {
  const nextStep = useChecklistState(({ evaluation: { steps }, current }) =>
    findNextUnanswered(steps, steps.indexOf(current))
  );
  if (!nextStep) return <Button label="Submit" icon="checkmark" flex={1} onPress={onSubmit} />;
  return (
    <>
      <Button label="Submit" variant="secondary" onPress={onSubmit} />
      <Button label="Next unanswered" flex={1} onPress={() => onSelectStep(nextStep)} />
    </>
  );
}
