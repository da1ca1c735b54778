// What a draft needs before it is published. The server has the last word; these rules let a
// message appear at its field, and go again, while the user types.
import type { z } from "zod";

import type { FieldError } from "@/api";
import { parseDecimal } from "@/utils/numbers";

import { findConditionChoice } from "./conditions";
import {
  type DraftContent,
  draftContentSchema,
  type DraftSection,
  type DraftStep,
  draftStepSchema,
  parseNumber,
  parsePassMarkTenths,
} from "./content";
import { findStepEntry, getOutline, type OutlineEntry } from "./outline";

export const MIN_OPTION_COUNT = 2;

/** Keyed by the server's error codes. */
const MESSAGES = {
  name_blank: "Give the checklist a name",
  steps_missing: "Add at least one step",
  title_blank: "Give this section a title",
  section_empty: "Add a step to this section, or delete it",
  prompt_blank: "Say what to check in this step",
  min_above_max: "The minimum is above the maximum",
  options_too_few: "Add at least two options",
  label_blank: "Give each option a name",
  label_duplicate: "Two options have the same name",
  training_text_blank: "Write the training text, or remove it",
  training_link_invalid: "A training link needs a full web address",
  training_media_invalid: "A training file is missing. Attach it again",
  condition_step_missing: "This depends on a step that was deleted",
  condition_step_not_earlier: "This depends on a step that comes later",
  condition_impossible: "This depends on an answer that the earlier step no longer has",
};

/** The server's messages, keyed by the object that it refused, so that an edit clears them. */
export type ServerErrors = ReadonlyMap<DraftStep | DraftSection, string>;

interface FormIssue {
  path: (string | number)[];
  message: string;
}

const detailsSchema = draftContentSchema.omit({ sections: true });
export type DraftDetails = z.infer<typeof detailsSchema>;

export const detailsFormSchema = detailsSchema.superRefine(toRefinement(listDetailsIssues));
export const stepFormSchema = draftStepSchema.superRefine(toRefinement(listStepIssues));

function toRefinement<Value>(listIssues: (value: Value) => FormIssue[]) {
  return (value: Value, context: z.RefinementCtx): void =>
    listIssues(value).forEach((issue) => context.addIssue({ code: "custom", ...issue }));
}

export function listDetailsIssues({ name, passMarkText }: DraftDetails): FormIssue[] {
  const issues: FormIssue[] = [];
  if (name.trim() === "") issues.push({ path: ["name"], message: MESSAGES.name_blank });
  if (isInvalidPassMark(passMarkText)) {
    issues.push({ path: ["passMarkText"], message: "Enter a score from 0 to 100, such as 87.5" });
  }
  return issues;
}

function listStepIssues(step: DraftStep): FormIssue[] {
  return [
    ...(step.prompt.trim() === "" ? [{ path: ["prompt"], message: MESSAGES.prompt_blank }] : []),
    ...(step.type === "number" ? listRangeIssues(step) : []),
    ...(step.type === "choice" ? listOptionIssues(step) : []),
  ];
}

function listRangeIssues(step: DraftStep): FormIssue[] {
  const isReversed =
    (parseNumber(step.minText) ?? -Infinity) > (parseNumber(step.maxText) ?? Infinity);
  return isReversed
    ? [{ path: ["minText"], message: MESSAGES.min_above_max }]
    : listBoundIssues(step);
}

function listBoundIssues(step: DraftStep): FormIssue[] {
  return (["minText", "maxText"] as const).flatMap((field) => {
    const result = parseDecimal(step[field]);
    return result.kind === "invalid" ? [{ path: [field], message: result.message }] : [];
  });
}

function listOptionIssues({ options = [] }: DraftStep): FormIssue[] {
  if (options.length < MIN_OPTION_COUNT) {
    return [{ path: ["options"], message: MESSAGES.options_too_few }];
  }
  const labels = options.map(({ label }) => label.trim().toLowerCase());
  return labels.flatMap((label, index) => {
    const path = ["options", index, "label"];
    if (label === "") return [{ path, message: MESSAGES.label_blank }];
    return labels.indexOf(label) < index ? [{ path, message: MESSAGES.label_duplicate }] : [];
  });
}

function isInvalidPassMark(text: string): boolean {
  return text.trim() !== "" && parsePassMarkTenths(text) === undefined;
}

/** Reports whether `content` holds typed text that `toTemplateContent` has to leave out. */
export function hasInvalidNumber(content: DraftContent): boolean {
  return (
    isInvalidPassMark(content.passMarkText) ||
    getOutline(content).steps.some(
      (step) => step.type === "number" && listBoundIssues(step).length > 0
    )
  );
}

/** Returns what is wrong with the condition of the step or section `id`. */
export function findConditionError(content: DraftContent, id: string): string | undefined {
  const entry = getOutline(content).entries.get(id);
  const condition = entry && getSubject(entry).condition;
  if (!condition) return undefined;
  const source = findStepEntry(content, condition.stepId);
  if (!source) return MESSAGES.condition_step_missing;
  if (source.stepIndex >= entry.stepIndex) return MESSAGES.condition_step_not_earlier;
  return findConditionChoice(source.step, condition) ? undefined : MESSAGES.condition_impossible;
}

/** Returns the first reason why the step or section `id` cannot be published. */
export function findEntryError(
  content: DraftContent,
  id: string,
  serverErrors?: ServerErrors
): string | undefined {
  const entry = getOutline(content).entries.get(id);
  if (!entry) return undefined;
  const fieldError =
    entry.kind === "step"
      ? listStepIssues(entry.step)[0]?.message
      : findSectionError(entry.section, content.sections.length);
  return fieldError ?? findConditionError(content, id) ?? serverErrors?.get(getSubject(entry));
}

/** Lists the IDs of the sections and steps that cannot be published, in template order. */
export function listInvalidIds(content: DraftContent, serverErrors?: ServerErrors): string[] {
  return getOutline(content).ids.filter((id) => findEntryError(content, id, serverErrors));
}

/** Attaches the errors of a refused publication to the sections and steps of `content`. */
export function mapServerErrors(content: DraftContent, fieldErrors: FieldError[]): ServerErrors {
  const messages: Record<string, string | undefined> = MESSAGES;
  const serverErrors = new Map<DraftStep | DraftSection, string>();
  for (const { path, code } of fieldErrors) {
    const [, sectionIndex, , stepIndex] = path.split(".");
    const section = content.sections[Number(sectionIndex)];
    const subject = section?.steps[Number(stepIndex)] ?? section;
    if (subject) serverErrors.set(subject, messages[code] ?? "This can't be published as it is");
  }
  return serverErrors;
}

function findSectionError(
  { title, steps }: DraftSection,
  sectionCount: number
): string | undefined {
  if (sectionCount === 1) return steps.length === 0 ? MESSAGES.steps_missing : undefined;
  if (title.trim() === "") return MESSAGES.title_blank;
  return steps.length === 0 ? MESSAGES.section_empty : undefined;
}

function getSubject(entry: OutlineEntry): DraftStep | DraftSection {
  return entry.kind === "step" ? entry.step : entry.section;
}
