import type { Step } from "@/api";

/** `recorded` is an answer that cannot pass or fail, such as a text. */
export type Outcome = "unanswered" | "pass" | "fail" | "na" | "recorded";

/** The part of an answer that the rules read. */
export interface StepResponse {
  value: string;
  na: boolean;
}

/** The value of a photo step that has at least one photo. */
export const PHOTO_ATTACHED_VALUE = "attached";

const DECIMAL = /^-?\d{1,15}(\.\d{1,15})?$/;
const BLANK = /^[ \t\r\n]*$/;

export function isNaAllowed(step: Step): boolean {
  return step.type === "passfail" || step.allowNa === true;
}

/** Classifies `response`. A value that does not fit `step` counts as unanswered. */
export function getOutcome(step: Step, response: StepResponse | undefined): Outcome {
  if (response?.na) return "na";
  if (!response || BLANK.test(response.value)) return "unanswered";
  switch (step.type) {
    case "passfail":
      return getBinaryOutcome(response.value, "pass", "fail");
    case "yesno":
      return step.expectedAnswer === "no"
        ? getBinaryOutcome(response.value, "no", "yes")
        : getBinaryOutcome(response.value, "yes", "no");
    case "number":
      return getNumberOutcome(step, response.value);
    case "choice":
      return getChoiceOutcome(step, response.value);
    case "photo":
      return response.value === PHOTO_ATTACHED_VALUE ? "recorded" : "unanswered";
    case "text":
    case "signature":
      return "recorded";
  }
}

function getBinaryOutcome(value: string, passingValue: string, failingValue: string): Outcome {
  if (value === passingValue) return "pass";
  return value === failingValue ? "fail" : "unanswered";
}

function getNumberOutcome({ min, max }: Step, value: string): Outcome {
  if (!DECIMAL.test(value)) return "unanswered";
  if (min === undefined && max === undefined) return "recorded";
  const reading = Number(value);
  return reading >= (min ?? -Infinity) && reading <= (max ?? Infinity) ? "pass" : "fail";
}

function getChoiceOutcome(step: Step, value: string): Outcome {
  const option = step.options?.find(({ id }) => id === value);
  if (!option) return "unanswered";
  return option.outcome === "neutral" ? "na" : option.outcome;
}
