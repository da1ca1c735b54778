import type { Condition } from "@/api";
import { isNaAllowed } from "@/scoring";

import { type DraftStep, toStep } from "./content";

/** A condition that some answer to a step can meet. */
export interface ConditionChoice {
  label: string;
  condition: Condition;
}

const OPTION_OUTCOMES = [
  { optionOutcome: "pass", outcome: "pass", label: "Any passing option" },
  { optionOutcome: "fail", outcome: "fail", label: "Any failing option" },
  { optionOutcome: "neutral", outcome: "na", label: "Any neutral option or N.A." },
] as const;

/** Lists the conditions that can be set on the answer to `source`. */
export function listConditionChoices(source: DraftStep): ConditionChoice[] {
  const step = toStep(source);
  const choices: ConditionChoice[] = [];
  function addChoice(label: string, criterion: Omit<Condition, "stepId">): void {
    choices.push({ label, condition: { stepId: step.id, ...criterion } });
  }

  if (step.type === "passfail") {
    addChoice("Pass", { outcome: "pass" });
    addChoice("Fail", { outcome: "fail" });
  } else if (step.type === "yesno") {
    addChoice("Yes", { value: "yes" });
    addChoice("No", { value: "no" });
  } else if (step.type === "number" && (step.min ?? step.max) !== undefined) {
    addChoice("In range", { outcome: "pass" });
    addChoice("Out of range", { outcome: "fail" });
  } else if (step.type === "choice") {
    const options = step.options ?? [];
    options.forEach(({ id, label }, index) =>
      addChoice(label || `Option ${index + 1}`, { value: id })
    );
    for (const { optionOutcome, outcome, label } of OPTION_OUTCOMES) {
      if (options.some((option) => option.outcome === optionOutcome)) addChoice(label, { outcome });
    }
  }
  if (isNaAllowed(step) && !choices.some(({ condition }) => condition.outcome === "na")) {
    addChoice("N.A.", { outcome: "na" });
  }
  return choices;
}

/** Returns the choice that `condition` stands for, or undefined if `source` cannot meet it. */
export function findConditionChoice(
  source: DraftStep,
  condition: Condition
): ConditionChoice | undefined {
  const key = getConditionKey(normaliseCondition(source, condition));
  return listConditionChoices(source).find((choice) => getConditionKey(choice.condition) === key);
}

/** Identifies a condition among those on one step. */
export function getConditionKey({ value = "", outcome }: Condition): string {
  return `${value}/${outcome ?? ""}`;
}

/** The API accepts a value or an outcome for a two-answer step; the choices use one spelling. */
function normaliseCondition(source: DraftStep, condition: Condition): Condition {
  const { stepId, value, outcome } = condition;
  if (source.type === "passfail" && (value === "pass" || value === "fail")) {
    return { stepId, outcome: value };
  }
  if (source.type === "yesno" && (outcome === "pass" || outcome === "fail")) {
    const isYesPassing = source.expectedAnswer !== "no";
    return { stepId, value: isYesPassing === (outcome === "pass") ? "yes" : "no" };
  }
  return condition;
}
