// The server has the same rules in server/internal/scoring, and its result is authoritative.
export { describeAnswer, describeRange } from "./describeAnswer";
export { evaluateRun, type Evaluation, type StepResult } from "./evaluateRun";
export {
  getOutcome,
  isNaAllowed,
  PHOTO_ATTACHED_VALUE,
  type Outcome,
  type StepResponse,
} from "./outcome";
