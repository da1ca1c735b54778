import { XStack, YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import { Icon, type IconName, SectionLabel, Text, Touchable } from "@/components";
import { describeAnswer, type Outcome } from "@/scoring";
import type { ColorName } from "@/theme";
import { joinDetails } from "@/utils/text";

import { useChecklist, useChecklistState } from "../hooks/useChecklist";
import type { SectionRow, StepRow } from "../overviewRows";
import { findStepProblem } from "../stepRules";

const OUTCOME_ICONS: Record<Outcome, { name: IconName; color: ColorName }> = {
  unanswered: { name: "ellipse-outline", color: "input-border" },
  pass: { name: "checkmark-circle", color: "success" },
  fail: { name: "close-circle", color: "danger" },
  na: { name: "remove-circle", color: "neutral" },
  recorded: { name: "checkmark-circle", color: "primary" },
};

export function OverviewSectionRow({ row }: { row: SectionRow }): ReactNode {
  return (
    <XStack alignItems="flex-end" justifyContent="space-between" gap="md" padding="sm">
      <SectionLabel>{row.section.title}</SectionLabel>
      <Text variant="caption" color="secondary" isFigure>
        {`${row.answeredCount} of ${row.stepCount}`}
      </Text>
    </XStack>
  );
}

interface OverviewStepRowProps {
  row: StepRow;
  isCurrent: boolean;
  onPress: () => void;
}

export function OverviewStepRow({ row, isCurrent, onPress }: OverviewStepRowProps): ReactNode {
  const { run } = useChecklist();
  const record = useChecklistState((state) => state.record);
  const { step, outcome } = row.result;
  const answer = record.answers[step.id];
  const isAnswered = outcome !== "unanswered";
  const details = [
    describeAnswer(step, answer),
    !isAnswered && !step.required && "Optional",
    findStepProblem(row.result, record) === "missing_evidence" && "Needs a note or photo",
    isAnswered && run?.isShared && step.type !== "signature" && answer?.authorName,
    isCurrent && "You are here",
  ];
  return (
    <Touchable onPress={onPress}>
      <XStack
        alignItems="center"
        gap="md"
        padding="sm"
        borderRadius="button"
        backgroundColor={isCurrent ? "primary-tint" : "card"}
      >
        <Icon {...OUTCOME_ICONS[outcome]} size={24} />
        <YStack flex={1}>
          <Text weight="semibold" numberOfLines={2}>{`${row.stepNumber}. ${step.prompt}`}</Text>
          <Text
            variant="small"
            color={outcome === "fail" ? "danger" : "secondary"}
            numberOfLines={2}
          >
            {joinDetails(details)}
          </Text>
        </YStack>
      </XStack>
    </Touchable>
  );
}
