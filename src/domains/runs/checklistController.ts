import { createStore, type StoreApi } from "zustand/vanilla";

import type { Step } from "@/api";
import { getOutcome, type StepResponse, type StepResult } from "@/scoring";
import type { StepEdit } from "@/sync";

import { AnswerWriter } from "./answerWriter";
import {
  type ChecklistState,
  clearReplacedText,
  INITIAL_STEP_STATE,
  readRun,
} from "./checklistState";
import { findTypedValueError, getTypedValue } from "./reading";
import type { RunSource } from "./runSource";
import { findStepProblem } from "./stepRules";

/** How long a passing answer shows as chosen before the next step opens. */
export const ADVANCE_DELAY_MS = 200;
/** How long a step ignores taps after a tap opened it, so that a double tap acts once. */
export const DOUBLE_TAP_TIMEOUT_MS = 300;
/** A reading such as 15 passes through 1, so its warning waits for a pause in typing. */
const TYPING_PAUSE_MS = 800;

interface ChecklistOptions {
  source: RunSource;
  /** By default, the first unanswered step. */
  initialStepId?: string;
  /** Called for a non-conformity, and when Next or Submit is refused. */
  onWarning: () => void;
}

/** The behaviour of Run Checklist: saving answers, moving between steps and submitting. */
export class ChecklistController {
  readonly store: StoreApi<ChecklistState>;
  private readonly source: RunSource;
  private readonly onWarning: () => void;
  private writer: AnswerWriter;
  private warningTimer: ReturnType<typeof setTimeout> | undefined;

  constructor({ source, initialStepId, onWarning }: ChecklistOptions) {
    this.source = source;
    this.onWarning = onWarning;
    const run = readRun(source, initialStepId);
    this.store = createStore<ChecklistState>(() => ({
      ...run,
      ...INITIAL_STEP_STATE,
      isInputLocked: false,
    }));
    this.writer = this.createWriter(run.current);
  }

  /** Follows the source's changes until the returned function is called. */
  connectSource(): () => void {
    this.refreshRun();
    const unsubscribe = this.source.subscribe(() => this.refreshRun());
    return () => {
      unsubscribe();
      clearTimeout(this.warningTimer);
    };
  }

  /** Saves a tapped answer. With `shouldAdvance`, one that does not fail then opens the next step. */
  async chooseAnswer(response: StepResponse, { shouldAdvance = false } = {}): Promise<void> {
    if (this.state.isInputLocked) return;
    const { step } = this.state.current;
    const outcome = getOutcome(step, response);
    this.store.setState({ typedValue: undefined, refusalCount: 0 });
    const write = this.writer.saveAnswer(response);
    if (outcome === "fail") this.onWarning();
    if (!shouldAdvance || outcome === "fail" || outcome === "unanswered") {
      await write;
      return;
    }
    await this.runLocked(async () => {
      if (!(await write)) return;
      await waitMs(ADVANCE_DELAY_MS);
      if (this.state.current.step.id === step.id) await this.openFollowingStep();
    });
  }

  typeValue(text: string): void {
    this.store.setState({ typedValue: text, refusalCount: 0 });
    void this.writer.saveAnswer({ value: getTypedValue(this.state.current.step, text), na: false });
    clearTimeout(this.warningTimer);
    this.warningTimer = setTimeout(() => {
      if (this.state.current.outcome === "fail") this.onWarning();
    }, TYPING_PAUSE_MS);
  }

  typeNote(text: string): void {
    this.store.setState({ typedNote: text });
    void this.writer.saveAnswer({ note: text });
  }

  /** Rejects if storage fails, which the camera, viewer or signature pad then shows. */
  savePhotoEdit(step: Step, edit: StepEdit): Promise<void> {
    // A photo can finish compressing after its step has been left.
    const isCurrent = step.id === this.state.current.step.id;
    return isCurrent ? this.writer.saveEdit(edit) : this.source.saveEdit(step.id, edit);
  }

  retrySave(): Promise<boolean> {
    return this.writer.flushChanges();
  }

  goToNextStep(): Promise<void> {
    return this.runLocked(() => this.openFollowingStep());
  }

  async goToPreviousStep(): Promise<void> {
    const { evaluation, current } = this.state;
    const previousStep = evaluation.steps[evaluation.steps.indexOf(current) - 1];
    if (previousStep) await this.goToStep(previousStep);
  }

  async goToStep(target: StepResult): Promise<void> {
    const { evaluation, current } = this.state;
    if (target.step.id === current.step.id) return;
    const isForward = evaluation.steps.indexOf(target) > evaluation.steps.indexOf(current);
    if (await this.prepareToLeaveStep({ isForward })) this.openStep(target);
  }

  /** Submits the run, or opens the first step that keeps it from being submitted. */
  submitRun(): Promise<void> {
    return this.runLocked(async () => {
      if (!(await this.prepareToLeaveStep({ isForward: true }))) return;
      const incompleteStep = this.findIncompleteStep();
      if (incompleteStep) {
        this.openIncompleteStep(incompleteStep);
        this.onWarning();
        return;
      }
      await this.source.submitRun().catch(() => this.store.setState({ failedWrite: "submission" }));
    });
  }

  private get state(): ChecklistState {
    return this.store.getState();
  }

  private refreshRun(): void {
    const stepId = this.state.current.step.id;
    const run = readRun(this.source, stepId);
    // A colleague's answer to an earlier step can hide the current one.
    if (run.current.step.id !== stepId) this.openStep(run.current);
    else if (this.writer.hasUnsavedChanges) this.store.setState(run);
    else this.store.setState({ ...run, ...clearReplacedText(this.state, run.record) });
  }

  /** Ignores taps while `action` runs and, if it opens another step, for a moment afterwards. */
  private async runLocked(action: () => Promise<void>): Promise<void> {
    if (this.state.isInputLocked) return;
    const stepId = this.state.current.step.id;
    this.store.setState({ isInputLocked: true });
    await action();
    if (this.state.current.step.id !== stepId) await waitMs(DOUBLE_TAP_TIMEOUT_MS);
    this.store.setState({ isInputLocked: false });
  }

  /** Finishes saving the current step, and resolves with whether it may be left. */
  private async prepareToLeaveStep({ isForward }: { isForward: boolean }): Promise<boolean> {
    if (!(await this.writer.flushChanges())) return false;
    const { current, record, typedValue, refusalCount } = this.state;
    const lacksEvidence = isForward && findStepProblem(current, record) === "missing_evidence";
    if (!lacksEvidence && !findTypedValueError(current.step, typedValue)) return true;
    clearTimeout(this.warningTimer);
    this.store.setState({ refusalCount: refusalCount + 1 });
    this.onWarning();
    return false;
  }

  private async openFollowingStep(): Promise<void> {
    if (!(await this.prepareToLeaveStep({ isForward: true }))) return;
    const { evaluation, current, isOpenedBySubmit } = this.state;
    if (isOpenedBySubmit) {
      const incompleteStep = this.findIncompleteStep();
      if (incompleteStep) this.openIncompleteStep(incompleteStep);
      return;
    }
    const nextStep = evaluation.steps[evaluation.steps.indexOf(current) + 1];
    if (nextStep) this.openStep(nextStep);
  }

  private findIncompleteStep(): StepResult | undefined {
    const { evaluation, record } = this.state;
    return evaluation.steps.find((result) => findStepProblem(result, record));
  }

  private openIncompleteStep(target: StepResult): void {
    this.openStep(target, { refusalCount: 1, isOpenedBySubmit: true });
  }

  private openStep(target: StepResult, stepState?: Partial<ChecklistState>): void {
    clearTimeout(this.warningTimer);
    const run = readRun(this.source, target.step.id);
    this.writer = this.createWriter(run.current);
    this.store.setState({ ...run, ...INITIAL_STEP_STATE, ...stepState });
  }

  private createWriter({ step }: StepResult): AnswerWriter {
    return new AnswerWriter(this.source, step.id, (isSaved) =>
      this.store.setState({ failedWrite: isSaved ? undefined : "answer" })
    );
  }
}

function waitMs(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}
