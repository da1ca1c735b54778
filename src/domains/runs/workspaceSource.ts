import type { TemplateContent } from "@/api";
import { buildRunView, saveStepEdit, submitRun, type Workspace } from "@/sync";

import { EMPTY_RECORD, type RunSource } from "./runSource";

/** Returns the source of a real run, which `loadRun` must have loaded. */
export function createWorkspaceSource(
  workspace: Workspace,
  runId: string,
  content: TemplateContent
): RunSource {
  const { store } = workspace;
  return {
    content,
    getRecord: () => buildRunView(store.getState(), runId) ?? EMPTY_RECORD,
    subscribe: (listener) =>
      store.subscribe((state, previous) => {
        const hasChanged =
          state.answers[runId] !== previous.answers[runId] ||
          state.serverRuns[runId] !== previous.serverRuns[runId] ||
          state.photos !== previous.photos;
        if (hasChanged) listener();
      }),
    saveEdit: (stepId, edit) => saveStepEdit(workspace, runId, stepId, edit),
    submitRun: () => submitRun(workspace, runId),
  };
}
