import { evaluateRun, type Evaluation, type StepResult } from "@/scoring";

import { findTypedValueError } from "./reading";
import type { RunRecord, RunSource } from "./runSource";
import { findNextUnanswered, getNearestVisibleStep } from "./stepRules";

export interface ChecklistState {
  record: RunRecord;
  evaluation: Evaluation;
  /** The step on screen, an element of `evaluation.steps`. */
  current: StepResult;
  /** The text typed into the current step, which is ahead of `record` while it is being saved. */
  typedValue: string | undefined;
  typedNote: string | undefined;
  /** How many times Next or Submit has been refused because of the current step. */
  refusalCount: number;
  /** Submit opened the current step, and is offered again on it. */
  isOpenedBySubmit: boolean;
  failedWrite: "answer" | "submission" | undefined;
  isInputLocked: boolean;
}

export const INITIAL_STEP_STATE = {
  typedValue: undefined,
  typedNote: undefined,
  refusalCount: 0,
  isOpenedBySubmit: false,
  failedWrite: undefined,
} satisfies Partial<ChecklistState>;

/** Reads and evaluates the source. Without `stepId`, the first unanswered step is the current one. */
export function readRun(
  { content, getRecord }: RunSource,
  stepId: string | undefined
): Pick<ChecklistState, "record" | "evaluation" | "current"> {
  const record = getRecord();
  const evaluation = evaluateRun(content, record.answers);
  const currentId = stepId ?? findNextUnanswered(evaluation.steps, -1)?.step.id;
  const current = getNearestVisibleStep(content, evaluation.steps, currentId);
  return { record, evaluation, current };
}

/** Clears typed text whose saved copy differs in `newRecord`, as another phone has replaced it. */
export function clearReplacedText(
  { current, record, typedValue, typedNote }: ChecklistState,
  newRecord: RunRecord
): Pick<ChecklistState, "typedValue" | "typedNote"> {
  const answer = record.answers[current.step.id];
  const newAnswer = newRecord.answers[current.step.id];
  return {
    typedValue: answer?.value === newAnswer?.value ? typedValue : undefined,
    typedNote: answer?.note === newAnswer?.note ? typedNote : undefined,
  };
}

/** Reports whether the screen shows something that leaving it would lose. */
export function hasUnsavedInput({ current, typedValue, failedWrite }: ChecklistState): boolean {
  return failedWrite === "answer" || findTypedValueError(current.step, typedValue) !== undefined;
}
