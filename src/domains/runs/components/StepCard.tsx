import { View } from "@tamagui/core";
import { XStack } from "@tamagui/stacks";
import type { ComponentType, ReactNode } from "react";
import Animated, { useReducedMotion } from "react-native-reanimated";

import type { Step, StepType } from "@/api";
import { Button, Card, Chip, FieldError, Text } from "@/components";
import { MOTION_DURATION_MS, SPACE } from "@/theme";

import { useChecklist, useChecklistState } from "../hooks/useChecklist";
import { findStepProblem } from "../stepRules";
import { BinaryAnswer } from "./answers/BinaryAnswer";
import { ChoiceAnswer } from "./answers/ChoiceAnswer";
import { NumberAnswer } from "./answers/NumberAnswer";
import { PhotoAnswer } from "./answers/PhotoAnswer";
import { SignatureAnswer } from "./answers/SignatureAnswer";
import { TextAnswer } from "./answers/TextAnswer";
import { PreviousFailureBanner } from "./PreviousFailureBanner";
import { StepEvidence } from "./StepEvidence";

const ANSWER_CONTROLS: Record<StepType, ComponentType<{ step: Step }>> = {
  passfail: BinaryAnswer,
  yesno: BinaryAnswer,
  choice: ChoiceAnswer,
  number: NumberAnswer,
  text: TextAnswer,
  photo: PhotoAnswer,
  signature: SignatureAnswer,
};

const FADE_IN = {
  animationName: { from: { opacity: 0.3 }, to: { opacity: 1 } },
  animationDuration: MOTION_DURATION_MS,
} as const;

export function StepCard({ step }: { step: Step }): ReactNode {
  const { run, onOpenTraining } = useChecklist();
  const isMotionReduced = useReducedMotion();
  const isHighlighted = useChecklistState(
    ({ current, record, isOpenedBySubmit }) =>
      isOpenedBySubmit && findStepProblem(current, record) === "missing_answer"
  );
  const AnswerControl = ANSWER_CONTROLS[step.type];
  return (
    <Animated.View style={isMotionReduced ? undefined : FADE_IN}>
      <Card
        borderColor={isHighlighted ? "danger" : "border"}
        backgroundColor={isHighlighted ? "danger-tint" : "card"}
      >
        <XStack alignItems="center" flexWrap="wrap" gap="sm">
          <Chip label={step.required ? "Required" : "Optional"} />
          {step.critical && <Chip label="Critical" tone="danger" icon="warning" />}
          {step.training?.length ? (
            <View marginLeft="auto" marginRight={-SPACE.sm} marginVertical={-SPACE.md}>
              <Button
                label="Training"
                variant="link"
                icon="school-outline"
                onPress={() => onOpenTraining(step)}
              />
            </View>
          ) : null}
        </XStack>
        <StepPrompt prompt={step.prompt} />
        {run && <PreviousFailureBanner run={run} stepId={step.id} />}
        <FieldError message={isHighlighted ? "Answer this step to submit" : undefined} />
        <AnswerControl step={step} />
        <StepEvidence step={step} />
      </Card>
    </Animated.View>
  );
}

/** A longer prompt is set smaller, so that its answer buttons stay on screen. */
const MAX_LARGE_PROMPT_LENGTH = 100;

function StepPrompt({ prompt }: { prompt: string }): ReactNode {
  const variant = prompt.length > MAX_LARGE_PROMPT_LENGTH ? "title" : "heading";
  return (
    <Text role="heading" aria-level={2} variant={variant} maxFontSizeMultiplier={1.5}>
      {prompt}
    </Text>
  );
}
