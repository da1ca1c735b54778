import type { Condition, Section, Step, TemplateContent, Verdict } from "@/api";

import { getOutcome, type Outcome, type StepResponse } from "./outcome";

/** Responses keyed by step ID. */
export type Responses = Readonly<Record<string, StepResponse>>;

export interface StepResult {
  section: Section;
  step: Step;
  outcome: Outcome;
}

/** The state of a run. Steps hidden by a condition are not part of it. */
export interface Evaluation {
  /** The visible steps, in template order. */
  steps: StepResult[];
  answeredCount: number;
  /** Undefined when no answered step carries weight. */
  scoreTenths: number | undefined;
  /** Undefined unless the template has a pass mark or a critical step. */
  verdict: Verdict | undefined;
}

export function evaluateRun(content: TemplateContent, responses: Responses): Evaluation {
  const steps = listVisibleSteps(content, responses);
  const passingWeight = sumWeights(steps, "pass");
  const scoreTenths = calculateScoreTenths(
    passingWeight,
    passingWeight + sumWeights(steps, "fail")
  );
  return {
    steps,
    answeredCount: steps.filter(({ outcome }) => outcome !== "unanswered").length,
    scoreTenths,
    verdict: decideVerdict(content, steps, scoreTenths),
  };
}

/** Returns the percentage in tenths, rounded half up, or undefined when `totalWeight` is 0. */
export function calculateScoreTenths(
  passingWeight: number,
  totalWeight: number
): number | undefined {
  if (totalWeight === 0) return undefined;
  return Math.floor((2000 * passingWeight + totalWeight) / (2 * totalWeight));
}

function listVisibleSteps(content: TemplateContent, responses: Responses): StepResult[] {
  const visibleSteps = new Map<string, StepResult>();

  // A condition on a hidden step is not met, whatever answer that step still holds.
  function isConditionMet(condition: Condition | undefined): boolean {
    if (!condition) return true;
    const source = visibleSteps.get(condition.stepId);
    if (!source) return false;
    if (condition.outcome) return source.outcome === condition.outcome;
    return (responses[condition.stepId]?.value ?? "") === condition.value;
  }

  for (const section of content.sections) {
    if (!isConditionMet(section.condition)) continue;
    for (const step of section.steps) {
      if (!isConditionMet(step.condition)) continue;
      visibleSteps.set(step.id, { section, step, outcome: getOutcome(step, responses[step.id]) });
    }
  }
  return [...visibleSteps.values()];
}

function sumWeights(steps: StepResult[], outcome: Outcome): number {
  return steps.reduce(
    (sum, result) => sum + (result.outcome === outcome ? result.step.weight : 0),
    0
  );
}

function decideVerdict(
  { sections, passMarkTenths }: TemplateContent,
  steps: StepResult[],
  scoreTenths: number | undefined
): Verdict | undefined {
  const hasCriticalStep = sections.some((section) => section.steps.some((step) => step.critical));
  if (passMarkTenths === undefined && !hasCriticalStep) return undefined;
  const hasCriticalFailure = steps.some(({ step, outcome }) => step.critical && outcome === "fail");
  const isBelowPassMark = scoreTenths !== undefined && scoreTenths < (passMarkTenths ?? 0);
  return hasCriticalFailure || isBelowPassMark ? "failed" : "passed";
}
