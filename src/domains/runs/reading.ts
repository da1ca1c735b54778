import type { Step } from "@/api";
import { type DecimalResult, parseDecimal } from "@/utils/numbers";

/** What the field holds before its first digit: a sign, a decimal separator or both. */
const NUMBER_PREFIX = /^\s*[-−+]?[.,]?\s*$/;

/** Parses the text of a number field while it is being typed. */
function parseReading(text: string): DecimalResult {
  return NUMBER_PREFIX.test(text) ? { kind: "blank" } : parseDecimal(text);
}

/** Returns the answer value for `text`. An invalid number leaves `step` unanswered. */
export function getTypedValue(step: Step, text: string): string {
  if (step.type !== "number") return text;
  const reading = parseReading(text);
  return reading.kind === "valid" ? reading.value : "";
}

export function findTypedValueError(step: Step, text: string | undefined): string | undefined {
  if (step.type !== "number" || text === undefined) return undefined;
  const reading = parseReading(text);
  return reading.kind === "invalid" ? reading.message : undefined;
}
