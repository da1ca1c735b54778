import type { ReactNode } from "react";

import type { Step } from "@/api";

import { type AnswerOption, AnswerOptions } from "./AnswerOptions";

export function ChoiceAnswer({ step }: { step: Step }): ReactNode {
  const options = (step.options ?? []).map(({ id, label }): AnswerOption => ({
    label,
    icon: "ellipse-outline",
    value: id,
  }));
  return <AnswerOptions step={step} options={options} layout="row" />;
}
