import { router } from "expo-router";
import { memo, type ReactNode, useMemo } from "react";

import { goBack, UnsavedChangesGuard } from "@/components";
import { useWorkspace } from "@/domains/session";

import { hasUnsavedInput } from "../checklistState";
import {
  ChecklistContext,
  type ChecklistContextValue,
  useChecklistController,
  useChecklistState,
} from "../hooks/useChecklist";
import { useProgressRecorder } from "../progress";
import type { LoadedRun } from "../queries";
import { createWorkspaceSource } from "../workspaceSource";
import { Checklist } from "./Checklist";

interface ActiveRunProps {
  run: LoadedRun;
  subtitle: string;
  isShared: boolean;
  requestedStepId: string | undefined;
}

/** The checklist of a run that the member can work on. */
export const ActiveRun = memo(function ActiveRun(props: ActiveRunProps): ReactNode {
  const { run, subtitle, isShared, requestedStepId } = props;
  const { header, content, lastStepId } = run;
  const workspace = useWorkspace();
  const controller = useChecklistController(
    () => createWorkspaceSource(workspace, header.id, content),
    requestedStepId ?? lastStepId
  );
  useProgressRecorder(header.id, controller);
  const context = useMemo<ChecklistContextValue>(
    () => ({
      controller,
      run: { ...header, isShared },
      onOpenTraining: (step) =>
        router.navigate(`/runs/training?versionId=${header.templateVersionId}&stepId=${step.id}`),
    }),
    [controller, header, isShared]
  );
  return (
    <ChecklistContext value={context}>
      <Checklist
        title={header.templateName}
        subtitle={subtitle}
        closeLabel="Close checklist"
        onClose={goBack}
      />
      <UnsavedInputGuard />
    </ChecklistContext>
  );
});

function UnsavedInputGuard(): ReactNode {
  return <UnsavedChangesGuard isDirty={useChecklistState(hasUnsavedInput)} />;
}
