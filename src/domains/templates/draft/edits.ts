// Each edit returns new content that shares every step it did not change.
import { createId } from "@/utils/ids";

import {
  type DraftContent,
  type DraftSection,
  type DraftStep,
  isBlankSection,
  isBlankStep,
} from "./content";
import { findStepEntry, getOutline, getPositionAfter, type StepPosition } from "./outline";

export function updateSection(
  content: DraftContent,
  sectionId: string,
  getChanges: (section: DraftSection) => Partial<DraftSection>
): DraftContent {
  const sections = content.sections.map((section) =>
    section.id === sectionId ? { ...section, ...getChanges(section) } : section
  );
  return { ...content, sections };
}

export function insertSection(
  content: DraftContent,
  section: DraftSection,
  index: number
): DraftContent {
  return { ...content, sections: insertItem(content.sections, section, index) };
}

export function removeSection(content: DraftContent, sectionId: string): DraftContent {
  return { ...content, sections: content.sections.filter(({ id }) => id !== sectionId) };
}

export function moveSection(
  content: DraftContent,
  section: DraftSection,
  index: number
): DraftContent {
  return insertSection(removeSection(content, section.id), section, index);
}

export function insertStep(
  content: DraftContent,
  step: DraftStep,
  { sectionId, afterStepId }: StepPosition
): DraftContent {
  return updateSection(content, sectionId, ({ steps }) => ({
    steps: insertItem(steps, step, steps.findIndex(({ id }) => id === afterStepId) + 1),
  }));
}

export function replaceStep(content: DraftContent, step: DraftStep): DraftContent {
  return updateSiblingSteps(content, step.id, (steps) =>
    steps.map((candidate) => (candidate.id === step.id ? step : candidate))
  );
}

export function removeStep(content: DraftContent, stepId: string): DraftContent {
  return updateSiblingSteps(content, stepId, (steps) => steps.filter(({ id }) => id !== stepId));
}

/** Removes the step or section `id` if nothing was entered in it. */
export function removeIfBlank(content: DraftContent, id: string): DraftContent {
  const entry = getOutline(content).entries.get(id);
  if (entry?.kind === "step" && isBlankStep(entry.step)) return removeStep(content, id);
  if (entry?.kind === "section" && isBlankSection(entry.section)) return removeSection(content, id);
  return content;
}

/** Moves a step directly below `targetId`, which is another step or a section's heading. */
export function moveStepAfter(
  content: DraftContent,
  stepId: string,
  targetId: string
): DraftContent {
  const step = findStepEntry(content, stepId)?.step;
  const target = getOutline(content).entries.get(targetId);
  if (!step || !target || targetId === stepId) return content;
  return insertStep(removeStep(content, stepId), step, getPositionAfter(target));
}

/** Moves a step by `rowOffset` rows of the outline, where a section's heading counts as a row. */
export function moveStepBy(content: DraftContent, stepId: string, rowOffset: number): DraftContent {
  const { ids } = getOutline(content);
  const targetId = ids[ids.indexOf(stepId) + (rowOffset < 0 ? rowOffset - 1 : rowOffset)];
  return targetId ? moveStepAfter(content, stepId, targetId) : content;
}

/** Option IDs are kept, since they need only be unique within a step. */
export function copyStep(step: DraftStep): DraftStep {
  const training = step.training?.map((item) => ({ ...item, id: createId() }));
  return { ...step, id: createId(), training };
}

/** A condition on a step of `section` refers to that step's copy in the result. */
export function copySection(section: DraftSection): DraftSection {
  const copies = new Map(section.steps.map((step) => [step.id, copyStep(step)]));
  const steps = [...copies.values()].map((step) => {
    const source = step.condition && copies.get(step.condition.stepId);
    return source ? { ...step, condition: { ...step.condition, stepId: source.id } } : step;
  });
  return { ...section, id: createId(), steps };
}

function updateSiblingSteps(
  content: DraftContent,
  stepId: string,
  updateSteps: (steps: DraftStep[]) => DraftStep[]
): DraftContent {
  const entry = findStepEntry(content, stepId);
  if (!entry) return content;
  return updateSection(content, entry.position.sectionId, ({ steps }) => ({
    steps: updateSteps(steps),
  }));
}

function insertItem<Item>(items: Item[], item: Item, index: number): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}
