import { XStack, YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import { ProgressBar, Text, useAnnouncement } from "@/components";
import { formatCount } from "@/utils/numbers";

import { useChecklistState } from "../hooks/useChecklist";

export function StepProgress(): ReactNode {
  const { steps, answeredCount } = useChecklistState((state) => state.evaluation);
  const current = useChecklistState((state) => state.current);
  const position = `Step ${steps.indexOf(current) + 1} of ${steps.length}`;
  useAnnouncement(`${position}. ${current.step.prompt}`);
  return (
    <YStack gap="sm" paddingHorizontal="gutter" paddingTop="md" paddingBottom="xs">
      <XStack gap="md">
        <Text variant="label" flex={1} numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {current.section.title}
        </Text>
        <Text variant="small" color="secondary" isFigure maxFontSizeMultiplier={1.3}>
          {position}
        </Text>
      </XStack>
      <ProgressBar
        label={`${answeredCount} of ${formatCount(steps.length, "step")} answered`}
        total={steps.length}
        segments={[{ value: answeredCount, tone: "primary" }]}
      />
    </YStack>
  );
}
