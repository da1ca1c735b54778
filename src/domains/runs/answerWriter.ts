import type { StepEdit } from "@/sync";

import type { RunSource } from "./runSource";

export type AnswerChanges = NonNullable<StepEdit["answer"]>;

/** Saves the edits of one step. Changes that storage refused are sent again with the next write. */
export class AnswerWriter {
  private unsavedChanges: AnswerChanges | undefined;
  private lastWrite = Promise.resolve(true);

  constructor(
    private readonly source: RunSource,
    private readonly stepId: string,
    private readonly onSettled: (isSaved: boolean) => void
  ) {}

  get hasUnsavedChanges(): boolean {
    return this.unsavedChanges !== undefined;
  }

  /** Resolves with whether `changes` were saved. */
  saveAnswer(changes: AnswerChanges): Promise<boolean> {
    this.unsavedChanges = { ...this.unsavedChanges, ...changes };
    this.lastWrite = this.saveEdit({}).then(
      () => true,
      () => {
        this.onSettled(false);
        return false;
      }
    );
    return this.lastWrite;
  }

  /** Rejects if storage fails, and does not send `edit` again. */
  async saveEdit(edit: StepEdit): Promise<void> {
    const changes = this.unsavedChanges;
    const answer = changes ? { ...changes, ...edit.answer } : edit.answer;
    await this.source.saveEdit(this.stepId, { ...edit, answer });
    if (this.unsavedChanges !== changes) return;
    this.unsavedChanges = undefined;
    this.onSettled(true);
  }

  /** Waits for the writes in progress, repeats a failed one, and resolves with whether all is saved. */
  async flushChanges(): Promise<boolean> {
    while (this.unsavedChanges) {
      const isSaved = (await this.lastWrite) || (await this.saveAnswer({}));
      if (!isSaved) return false;
    }
    return true;
  }
}
