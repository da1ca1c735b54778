import { View } from "@tamagui/core";
import { XStack, YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import { Icon, IconButton, Text } from "@/components";
import { PhotoStrip, SignatureImage } from "@/domains/photos";
import { describeAnswer } from "@/scoring";
import { SPACE } from "@/theme";

import { isCorrectable } from "../corrections";
import { describeStepDetails, OUTCOME_STYLES } from "../labels";
import type { ReportStep } from "../report";

interface AnswerRowProps {
  reportStep: ReportStep;
  isShared: boolean;
  onCorrect: ((step: ReportStep) => void) | undefined;
}

export function AnswerRow({ reportStep, isShared, onCorrect }: AnswerRowProps): ReactNode {
  const { step, outcome, answer, photos, signature, correction } = reportStep;
  const { label, tone, icon } = OUTCOME_STYLES[outcome];
  const details = describeStepDetails(reportStep, isShared);
  return (
    <XStack gap="md" paddingVertical="md" alignItems="flex-start">
      <View accessible role="img" aria-label={`Result: ${label}`}>
        <Icon name={icon} color={tone} />
      </View>
      <YStack flex={1} gap="sm">
        <YStack>
          <Text variant="small">{step.prompt}</Text>
          <Text
            variant={step.type === "text" ? "body" : "strong"}
            color={outcome === "recorded" ? "text" : tone}
          >
            {describeAnswer(step, answer)}
          </Text>
          {correction && (
            <Text
              variant="label"
              color="primary"
            >{`Corrected to ${describeAnswer(step, correction)}`}</Text>
          )}
          {/* A failed step's note and photos are under Non-conformities. */}
          {outcome !== "fail" && answer?.note ? (
            <Text variant="small" color="secondary">
              {answer.note}
            </Text>
          ) : null}
          {details ? (
            <Text variant="caption" color="secondary">
              {details}
            </Text>
          ) : null}
        </YStack>
        {signature && answer && <SignatureImage photo={signature} signerName={answer.value} />}
        {outcome !== "fail" && <PhotoStrip photos={photos} />}
      </YStack>
      {onCorrect && isCorrectable(step) && (
        <View marginHorizontal={-SPACE.md} marginVertical={-2}>
          <IconButton
            icon="create-outline"
            label={`Correct ${step.prompt}`}
            color="secondary"
            onPress={() => onCorrect(reportStep)}
          />
        </View>
      )}
    </XStack>
  );
}
