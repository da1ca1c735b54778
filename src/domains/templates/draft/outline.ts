import type { DraftContent, DraftSection, DraftStep } from "./content";

/** A position in a section: after the step `afterStepId`, or first without it. */
export interface StepPosition {
  sectionId: string;
  afterStepId?: string;
}

export interface StepEntry {
  kind: "step";
  step: DraftStep;
  position: StepPosition;
  /** The number of steps before this one, in all sections. */
  stepIndex: number;
}

export interface SectionEntry {
  kind: "section";
  section: DraftSection;
  sectionIndex: number;
  /** The number of steps before this section. */
  stepIndex: number;
}

export type OutlineEntry = StepEntry | SectionEntry;

/** An index of a draft's sections and steps. */
export interface Outline {
  /** The ID of each section followed by the IDs of its steps. */
  ids: string[];
  entries: Map<string, OutlineEntry>;
  steps: DraftStep[];
}

const outlineCache = new WeakMap<DraftSection[], Outline>();

/** Returns the outline of `content`. It is built once per edit, however many rows read it. */
export function getOutline({ sections }: DraftContent): Outline {
  const outline = outlineCache.get(sections) ?? buildOutline(sections);
  outlineCache.set(sections, outline);
  return outline;
}

function buildOutline(sections: DraftSection[]): Outline {
  const entries = new Map<string, OutlineEntry>();
  const steps: DraftStep[] = [];
  sections.forEach((section, sectionIndex) => {
    entries.set(section.id, { kind: "section", section, sectionIndex, stepIndex: steps.length });
    section.steps.forEach((step, index) => {
      const position = { sectionId: section.id, afterStepId: section.steps[index - 1]?.id };
      entries.set(step.id, { kind: "step", step, position, stepIndex: steps.length });
      steps.push(step);
    });
  });
  return { ids: [...entries.keys()], entries, steps };
}

export function findStepEntry(content: DraftContent, stepId: string): StepEntry | undefined {
  const entry = getOutline(content).entries.get(stepId);
  return entry?.kind === "step" ? entry : undefined;
}

export function findSectionEntry(
  content: DraftContent,
  sectionId: string
): SectionEntry | undefined {
  const entry = getOutline(content).entries.get(sectionId);
  return entry?.kind === "section" ? entry : undefined;
}

/** Returns the position directly below `entry`. */
export function getPositionAfter(entry: OutlineEntry): StepPosition {
  return entry.kind === "section"
    ? { sectionId: entry.section.id }
    : { sectionId: entry.position.sectionId, afterStepId: entry.step.id };
}
