import type { Step, TemplateContent } from "@/api";
import type { StepResult } from "@/scoring";
import type { PhotoView } from "@/sync";

import type { RunRecord } from "./runSource";

/** Why a step keeps its run from being submitted. */
export type StepProblem = "missing_answer" | "missing_evidence";

export function findStepProblem(
  { step, outcome }: StepResult,
  record: RunRecord
): StepProblem | undefined {
  if (outcome === "unanswered" && step.required) return "missing_answer";
  if (outcome !== "fail") return undefined;
  const hasNote = Boolean(record.answers[step.id]?.note.trim());
  return hasNote || listStepPhotos(record, step).length > 0 ? undefined : "missing_evidence";
}

/** Returns the step's photos, without its signatures. */
export function listStepPhotos({ photos }: RunRecord, step: Step): PhotoView[] {
  return photos.filter(({ stepId, source }) => stepId === step.id && source !== "signature");
}

export function listStepSignatures({ photos }: RunRecord, step: Step): PhotoView[] {
  return photos.filter(({ stepId, source }) => stepId === step.id && source === "signature");
}

/** Returns the first unanswered step after `index`, continuing from the start if there is none. */
export function findNextUnanswered(steps: StepResult[], index: number): StepResult | undefined {
  return [...steps.slice(index + 1), ...steps.slice(0, index + 1)].find(
    ({ outcome }) => outcome === "unanswered"
  );
}

/** Returns the step with `stepId` or, if a condition hides it, the nearest of `visibleSteps`. */
export function getNearestVisibleStep(
  content: TemplateContent,
  visibleSteps: StepResult[],
  stepId: string | undefined
): StepResult {
  const exactMatch = visibleSteps.find(({ step }) => step.id === stepId);
  if (exactMatch) return exactMatch;

  const stepIds = content.sections.flatMap((section) => section.steps.map(({ id }) => id));
  const laterIds = new Set(stepIds.slice(stepIds.findIndex((id) => id === stepId) + 1));
  const nearest = visibleSteps.find(({ step }) => laterIds.has(step.id)) ?? visibleSteps.at(-1);
  if (!nearest) throw new Error("visibleSteps is empty");
  return nearest;
}
