import type { Step } from "@/api";
import { formatReading } from "@/utils/numbers";

import { getOutcome, type StepResponse } from "./outcome";

/** Returns the answer as users read it: "Pass", "−18 °C", "Signed by Alex Morgan". */
export function describeAnswer(step: Step, response: StepResponse | undefined): string {
  if (response?.na) return "N.A.";
  if (!response || getOutcome(step, response) === "unanswered") return "Not answered";
  switch (step.type) {
    case "passfail":
      return response.value === "pass" ? "Pass" : "Fail";
    case "yesno":
      return response.value === "yes" ? "Yes" : "No";
    case "number":
      return formatReading(response.value, step.unit);
    case "choice":
      return step.options?.find(({ id }) => id === response.value)?.label ?? "";
    case "photo":
      return "Photo attached";
    case "signature":
      return `Signed by ${response.value}`;
    case "text":
      return response.value;
  }
}

/** Returns a number step's pass range, or undefined when it has no bound. */
export function describeRange({
  min,
  max,
  unit,
}: Pick<Step, "min" | "max" | "unit">): string | undefined {
  if (min !== undefined && max !== undefined) {
    return `${formatReading(min)} to ${formatReading(max, unit)}`;
  }
  if (min !== undefined) return `${formatReading(min, unit)} or above`;
  return max === undefined ? undefined : `${formatReading(max, unit)} or below`;
}
