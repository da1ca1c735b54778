// The editor's form of a template. It holds numbers as they were typed, so that text which is not
// yet a valid number survives a restart and blocks publishing instead of being dropped.
import { z } from "zod";

import {
  type ChoiceOption,
  type Step,
  type StepType,
  type TemplateContent,
  type TemplateDetail,
  zCondition,
  zSection,
  zStep,
  zTemplateContent,
} from "@/api";
import { createId } from "@/utils/ids";
import { parseDecimal } from "@/utils/numbers";

export const MAX_STEP_COUNT = 500;
export const MAX_SECTION_COUNT = 500;
export const MAX_OPTION_COUNT = 20;
export const MAX_WEIGHT = 10;

const COPY_SUFFIX = " (copy)";

// react-hook-form restores the default of a field set to undefined, so "no condition" is null.
const draftConditionSchema = zCondition.nullable();

export const draftStepSchema = zStep
  .omit({ min: true, max: true })
  .extend({ minText: z.string(), maxText: z.string(), condition: draftConditionSchema });

export const draftSectionSchema = zSection.extend({
  condition: draftConditionSchema,
  steps: z.array(draftStepSchema),
});

export const draftContentSchema = zTemplateContent
  .omit({ passMarkTenths: true })
  .extend({ passMarkText: z.string(), sections: z.array(draftSectionSchema) });

export type DraftStep = z.infer<typeof draftStepSchema>;
export type DraftSection = z.infer<typeof draftSectionSchema>;
export type DraftContent = z.infer<typeof draftContentSchema>;

/** Returns the length limit that the API declares in `schema`. */
export function getMaxLength(schema: z.ZodString): number | undefined {
  return schema.maxLength ?? undefined;
}

export function createStep(type: StepType = "passfail"): DraftStep {
  return toDraftStep({ id: createId(), prompt: "", type, required: true, weight: 1 });
}

export function createOption(outcome: ChoiceOption["outcome"]): ChoiceOption {
  return { id: createId(), label: "", outcome };
}

export function createSection(): DraftSection {
  return { id: createId(), title: "", condition: null, steps: [] };
}

export function createBlankContent(): DraftContent {
  return toDraftContent({ name: "", category: "sop", sections: [] });
}

/** Returns `content` under a name that marks it as a copy. */
export function copyContent(content: DraftContent): DraftContent {
  const name = `${content.name}${COPY_SUFFIX}`.trim();
  return zTemplateContent.shape.name.safeParse(name).success ? { ...content, name } : content;
}

/** Reports whether nothing was typed into `step` or attached to it. */
export function isBlankStep(step: DraftStep): boolean {
  const labels = step.options?.map((option) => option.label) ?? [];
  const text = [step.prompt, step.minText, step.maxText, step.unit, ...labels].join("");
  return text.trim() === "" && !step.training?.length && !step.condition;
}

export function isBlankSection({ title, condition, steps }: DraftSection): boolean {
  return title.trim() === "" && !condition && steps.every(isBlankStep);
}

export function isBlankContent({ name, passMarkText, sections }: DraftContent): boolean {
  return `${name}${passMarkText}`.trim() === "" && sections.every(isBlankSection);
}

/** Returns the template's draft, or else its published version. */
export function getNewestContent({ draft, published }: TemplateDetail): DraftContent {
  const content = draft?.content ?? published?.content;
  return content ? toDraftContent(content) : createBlankContent();
}

export function toDraftContent({ passMarkTenths, ...content }: TemplateContent): DraftContent {
  const sections = content.sections.map((section) => ({
    ...section,
    condition: section.condition ?? null,
    steps: section.steps.map(toDraftStep),
  }));
  return {
    ...content,
    passMarkText: passMarkTenths === undefined ? "" : String(passMarkTenths / 10),
    sections: sections.length > 0 ? sections : [createSection()],
  };
}

export function toDraftStep({ min, max, condition, ...step }: Step): DraftStep {
  return {
    ...step,
    minText: String(min ?? ""),
    maxText: String(max ?? ""),
    condition: condition ?? null,
  };
}

/** Converts a draft for the API. A number that is not valid is left out. */
export function toTemplateContent({ passMarkText, ...content }: DraftContent): TemplateContent {
  return {
    ...content,
    passMarkTenths: parsePassMarkTenths(passMarkText),
    sections: content.sections.map((section) => ({
      ...section,
      condition: section.condition ?? undefined,
      steps: section.steps.map(toStep),
    })),
  };
}

export function toStep({ minText, maxText, condition, ...step }: DraftStep): Step {
  return {
    ...step,
    min: parseNumber(minText),
    max: parseNumber(maxText),
    condition: condition ?? undefined,
  };
}

/** Returns undefined unless `text` is a valid number. */
export function parseNumber(text: string): number | undefined {
  const result = parseDecimal(text);
  return result.kind === "valid" ? Number(result.value) : undefined;
}

/** Returns undefined unless `text` is a score from 0 to 100 with at most one decimal place. */
export function parsePassMarkTenths(text: string): number | undefined {
  const score = parseNumber(text);
  if (score === undefined || score < 0 || score > 100) return undefined;
  const scoreTenths = Math.round(score * 10);
  return scoreTenths / 10 === score ? scoreTenths : undefined;
}
