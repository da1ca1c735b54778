import { YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import { Card, Text } from "@/components";
import { describeAnswer } from "@/scoring";

import { describeCorrectionAuthor } from "../labels";
import type { ReportCorrection } from "../report";
import { Comparison } from "./Comparison";

interface CorrectionCardProps {
  correction: ReportCorrection;
  timeZone: string;
}

export function CorrectionCard({ correction, timeZone }: CorrectionCardProps): ReactNode {
  const { step, original, reason } = correction;
  return (
    <Card marginBottom="md">
      <Text variant="strong">{step.prompt}</Text>
      <Comparison
        subject="answer"
        original={describeAnswer(step, original)}
        corrected={describeAnswer(step, correction)}
      />
      <YStack gap={2}>
        <Text variant="small">{reason}</Text>
        <Text variant="caption" color="secondary">
          {describeCorrectionAuthor(correction, timeZone)}
        </Text>
      </YStack>
    </Card>
  );
}
