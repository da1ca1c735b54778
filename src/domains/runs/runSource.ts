import type { Answer, TemplateContent } from "@/api";
import type { PhotoView, StepEdit } from "@/sync";

export type StepAnswer = Pick<Answer, "value" | "na" | "note"> & Partial<Answer>;

/** What has been saved of a run so far. */
export interface RunRecord {
  /** By step ID. */
  answers: Readonly<Record<string, StepAnswer>>;
  photos: readonly PhotoView[];
}

/** Where a checklist reads and saves its answers. The writes reject when storage fails. */
export interface RunSource {
  content: TemplateContent;
  getRecord: () => RunRecord;
  /** Calls `listener` after each change of the record, until the returned function is called. */
  subscribe: (listener: () => void) => () => void;
  saveEdit: (stepId: string, edit: StepEdit) => Promise<void>;
  submitRun: () => Promise<void>;
}

export const EMPTY_ANSWER: StepAnswer = { value: "", na: false, note: "" };
export const EMPTY_RECORD: RunRecord = { answers: {}, photos: [] };
