import { View } from "@tamagui/core";
import type { ReactNode } from "react";

import type { Step } from "@/api";
import { Button, type IconName } from "@/components";
import { getOutcome, isNaAllowed } from "@/scoring";

import { useChecklistState, useChooseAnswer, useStepAnswer } from "../../hooks/useChecklist";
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
  const allOptions = isNaAllowed(step) ? [...options, NA_OPTION] : options;
  return (
    <>
      <View
        role="radiogroup"
        aria-label="Answer"
        flexDirection={layout === "tile" ? "row" : "column"}
        gap="sm"
      >
        {allOptions.map((option) => (
          <OptionButton key={option.value} step={step} option={option} layout={layout} />
        ))}
      </View>
      {!step.required && <ClearButton step={step} />}
    </>
  );
}

interface OptionButtonProps extends Omit<AnswerOptionsProps, "options"> {
  option: AnswerOption;
}

/** Reads only whether it is selected, so that a tap does not render the other options. */
function OptionButton({ step, option, layout }: OptionButtonProps): ReactNode {
  const { label, icon, value, na = false } = option;
  const chooseAnswer = useChooseAnswer();
  const isSelected = useChecklistState(({ record }) => {
    const answer = record.answers[step.id];
    return answer?.value === value && answer.na === na;
  });
  return (
    <AnswerButton
      label={label}
      icon={icon}
      layout={layout}
      outcome={getOutcome(step, { value, na })}
      isSelected={isSelected}
      onPress={() => chooseAnswer({ value, na })}
    />
  );
}

function ClearButton({ step }: { step: Step }): ReactNode {
  const answer = useStepAnswer(step);
  const chooseAnswer = useChooseAnswer();
  if (getOutcome(step, answer) === "unanswered") return null;
  return (
    <Button
      label="Clear answer"
      variant="link"
      onPress={() => chooseAnswer({ value: "", na: false })}
    />
  );
}
