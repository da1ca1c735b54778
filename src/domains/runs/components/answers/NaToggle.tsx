import type { ReactNode } from "react";

import type { Step } from "@/api";
import { isNaAllowed } from "@/scoring";

import { useChooseAnswer, useStepAnswer } from "../../hooks/useChecklist";
import { AnswerButton } from "./AnswerButton";

/** N.A. for a step without answer buttons. It is disabled while it would replace a value. */
export function NaToggle({ step }: { step: Step }): ReactNode {
  const { value, na } = useStepAnswer(step);
  const chooseAnswer = useChooseAnswer();
  if (!isNaAllowed(step)) return null;
  return (
    <AnswerButton
      role="checkbox"
      label="N.A."
      icon="remove-circle-outline"
      outcome="na"
      layout="row"
      isSelected={na}
      isDisabled={value.trim() !== ""}
      onPress={() => chooseAnswer({ value: "", na: !na })}
    />
  );
}
