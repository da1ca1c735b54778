import { createContext, useEffect, useState } from "react";
import { useStore } from "zustand";

import type { Step } from "@/api";
import { usePreferences } from "@/domains/preferences";
import type { StepResponse } from "@/scoring";
import { useServices } from "@/services";
import type { RunHeader } from "@/sync";
import { useRequiredContext } from "@/utils/useRequiredContext";

import { ChecklistController } from "../checklistController";
import type { ChecklistState } from "../checklistState";
import { EMPTY_ANSWER, type RunSource, type StepAnswer } from "../runSource";

export interface ChecklistContextValue {
  controller: ChecklistController;
  /** Undefined in a template's preview. */
  run?: RunHeader & { isShared: boolean };
  onOpenTraining: (step: Step) => void;
}

export const ChecklistContext = createContext<ChecklistContextValue | undefined>(undefined);

/** Returns a controller that lives as long as the component. The arguments are read once. */
export function useChecklistController(
  createSource: () => RunSource,
  initialStepId?: string
): ChecklistController {
  const { haptics } = useServices();
  const [controller] = useState(
    () =>
      new ChecklistController({
        source: createSource(),
        initialStepId,
        onWarning: () => void haptics.playWarning(),
      })
  );
  useEffect(() => controller.connectSource(), [controller]);
  return controller;
}

export function useChecklist(): ChecklistContextValue {
  return useRequiredContext(ChecklistContext, "ChecklistContext");
}

/** `selector` must not build a new object or array. */
export function useChecklistState<Value>(selector: (state: ChecklistState) => Value): Value {
  return useStore(useChecklist().controller.store, selector);
}

export function useStepAnswer(step: Step): StepAnswer {
  return useChecklistState(({ record }) => record.answers[step.id] ?? EMPTY_ANSWER);
}

/** Returns a function that saves a tapped answer, and advances if the phone's setting says so. */
export function useChooseAnswer(): (response: StepResponse) => void {
  const { controller } = useChecklist();
  const { advanceOnPass } = usePreferences();
  return (response) => void controller.chooseAnswer(response, { shouldAdvance: advanceOnPass });
}
