import { z } from "zod";

import { type CorrectionInput, type Step, zCorrectionInput } from "@/api";
import type { Option } from "@/components";
import { describeAnswer } from "@/scoring";
import { parseDecimal } from "@/utils/numbers";

export type CorrectionValues = Pick<CorrectionInput, "value" | "na" | "reason">;

/** A photo or a signature is evidence, which a typed value cannot replace. */
export function isCorrectable({ type }: Step): boolean {
  return type !== "photo" && type !== "signature";
}

/** Returns the values to choose from, or none for a step whose value is typed. */
export function listValueOptions(step: Step): Option[] {
  return listValues(step).map((value) => ({
    value,
    label: describeAnswer(step, { value, na: false }),
  }));
}

function listValues({ type, options = [] }: Step): string[] {
  if (type === "passfail") return ["pass", "fail"];
  if (type === "yesno") return ["yes", "no"];
  return type === "choice" ? options.map(({ id }) => id) : [];
}

/** Returns the schema of the correction form, whose output has the API's spelling of the value. */
export function buildCorrectionSchema(step: Step): z.ZodType<CorrectionValues, CorrectionValues> {
  return zCorrectionInput
    .pick({ value: true, na: true, reason: true })
    .transform((values, context) => {
      function rejectValue(message: string): never {
        context.addIssue({ code: "custom", path: ["value"], message });
        return z.NEVER;
      }

      if (values.na) return { ...values, value: "" };
      const value = values.value.trim();
      if (step.type !== "number")
        return value ? { ...values, value } : rejectValue("Give the correct answer");
      const reading = parseDecimal(value);
      if (reading.kind === "valid") return { ...values, value: reading.value };
      return rejectValue(
        reading.kind === "invalid" ? reading.message : "Enter the correct reading"
      );
    });
}
