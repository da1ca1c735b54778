import { View } from "@tamagui/core";
import type { ReactNode } from "react";

import type { Step } from "@/api";
import { Button, type IconName } from "@/components";
import { getOutcome, isNaAllowed } from "@/scoring";

import { useChooseAnswer, useStepAnswer } from "../../hooks/useChecklist";
import { AnswerButton } from "./AnswerButton";

export interface AnswerOption {
  label: string;
  icon: IconName;
  value: string;
  na?: boolean;
}

const NA_OPTION: AnswerOption = {
  label: "N.A.",
  icon: "remove-circle-outline",
  value: "",
  na: true,
};

interface AnswerOptionsProps {
  step: Step;
  options: AnswerOption[];
  layout: "tile" | "row";
}

/** One button for each of `options`, and for N.A. if the step allows it. */
export function AnswerOptions({ step, options, layout }: AnswerOptionsProps): ReactNode {
  const answer = useStepAnswer(step);
  const chooseAnswer = useChooseAnswer();
  const allOptions = isNaAllowed(step) ? [...options, NA_OPTION] : options;
  return (
    <>
      <View
        role="radiogroup"
        aria-label="Answer"
        flexDirection={layout === "tile" ? "row" : "column"}
        gap="sm"
      >
        {allOptions.map(({ label, icon, value, na = false }) => (
          <AnswerButton
            key={value}
            label={label}
            icon={icon}
            layout={layout}
            outcome={getOutcome(step, { value, na })}
            isSelected={answer.value === value && answer.na === na}
            onPress={() => chooseAnswer({ value, na })}
          />
        ))}
      </View>
      {!step.required && getOutcome(step, answer) !== "unanswered" && (
        <Button
          label="Clear answer"
          variant="link"
          onPress={() => chooseAnswer({ value: "", na: false })}
        />
      )}
    </>
  );
}
