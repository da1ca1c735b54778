import type { ReactNode } from "react";

import { type Step, zAnswerValue } from "@/api";
import { TextField } from "@/components";

import { useChecklist, useChecklistState, useStepAnswer } from "../../hooks/useChecklist";
import { NaToggle } from "./NaToggle";

export function TextAnswer({ step }: { step: Step }): ReactNode {
  const { controller } = useChecklist();
  const { value, na } = useStepAnswer(step);
  const typedValue = useChecklistState((state) => state.typedValue);
  return (
    <>
      <TextField
        label="Answer"
        multiline
        autoFocus={step.required && value === "" && !na}
        maxLength={zAnswerValue.maxLength ?? undefined}
        value={typedValue ?? value}
        onChangeText={(text) => controller.typeValue(text)}
      />
      <NaToggle step={step} />
    </>
  );
}
