import type { ReactNode } from "react";

import type { Step } from "@/api";

import { type AnswerOption, AnswerOptions } from "./AnswerOptions";

const PASS_FAIL_OPTIONS: AnswerOption[] = [
  { label: "Pass", icon: "checkmark-circle-outline", value: "pass" },
  { label: "Fail", icon: "close-circle-outline", value: "fail" },
];

// Either answer can be the passing one, so neither icon suggests it.
const YES_NO_OPTIONS: AnswerOption[] = [
  { label: "Yes", icon: "ellipse-outline", value: "yes" },
  { label: "No", icon: "ellipse-outline", value: "no" },
];

export function BinaryAnswer({ step }: { step: Step }): ReactNode {
  const options = step.type === "yesno" ? YES_NO_OPTIONS : PASS_FAIL_OPTIONS;
  return <AnswerOptions step={step} options={options} layout="tile" />;
}
