import { View } from "@tamagui/core";
import { XStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import type { Step } from "@/api";
import { Chip, FieldError, Input, Text, Touchable } from "@/components";
import { describeRange, getOutcome } from "@/scoring";
import { FONT_FAMILY, FONT_SIZE, RADIUS, SIZE, useColors } from "@/theme";
import { formatReading, toggleSign } from "@/utils/numbers";

import { useChecklist, useChecklistState, useStepAnswer } from "../../hooks/useChecklist";
import { findTypedValueError } from "../../reading";
import { NaToggle } from "./NaToggle";

const MAX_READING_LENGTH = 40;

export function NumberAnswer({ step }: { step: Step }): ReactNode {
  const { controller } = useChecklist();
  const answer = useStepAnswer(step);
  const typedValue = useChecklistState((state) => state.typedValue);
  const text = typedValue ?? formatReading(answer.value);
  const errorMessage = findTypedValueError(step, typedValue);
  const outcome = getOutcome(step, answer);
  const range = describeRange(step);
  return (
    <>
      <XStack gap="sm">
        <LargeSignKey onPress={() => controller.typeValue(formatReading(toggleSign(text)))} />
        <View flex={1}>
          <Input
            aria-label={step.unit ? `Reading in ${step.unit}` : "Reading"}
            inputMode="decimal"
            autoFocus={outcome === "unanswered"}
            autoCorrect={false}
            maxLength={MAX_READING_LENGTH}
            value={text}
            hasError={Boolean(errorMessage)}
            onChangeText={(newText) => controller.typeValue(newText)}
            onSubmitEditing={() => void controller.goToNextStep()}
            style={{
              minHeight: SIZE.answerButton,
              fontFamily: FONT_FAMILY.bold,
              fontSize: FONT_SIZE.display,
            }}
            trailing={
              step.unit ? (
                <Text
                  variant="title"
                  color="secondary"
                  maxWidth="40%"
                  paddingRight="md"
                  numberOfLines={2}
                >
                  {step.unit}
                </Text>
              ) : undefined
            }
          />
        </View>
      </XStack>
      <FieldError message={errorMessage} />
      {range ? (
        <XStack
          alignItems="center"
          justifyContent="space-between"
          flexWrap="wrap"
          gap="sm"
          minHeight={24}
        >
          <Text variant="small" color="secondary" flexShrink={1}>{`Pass range: ${range}`}</Text>
          {outcome === "pass" && <Chip label="In range" tone="success" icon="checkmark-circle" />}
          {outcome === "fail" && <Chip label="Out of range" tone="danger" icon="close-circle" />}
        </XStack>
      ) : null}
      <NaToggle step={step} />
    </>
  );
}

/** The decimal keypad of an iPhone has no minus key. */
function LargeSignKey({ onPress }: { onPress: () => void }): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      aria-label="Change sign"
      onPress={onPress}
      style={{
        width: SIZE.mainButton,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: RADIUS.input,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.card,
      }}
    >
      <Text variant="title" maxFontSizeMultiplier={1.3}>
        +/−
      </Text>
    </Touchable>
  );
}
