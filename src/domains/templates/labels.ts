import type { ErrorMessages, StepType, TemplateChange, TemplateField, TemplateStatus } from "@/api";
import type { ChipProps, IconName } from "@/components";
import { describeRange } from "@/scoring";
import { joinDetails } from "@/utils/text";

import { type DraftStep, MAX_STEP_COUNT, toStep } from "./draft/content";
import type { SectionEntry, StepEntry } from "./draft/outline";

export const SAVE_ERROR_MESSAGES: ErrorMessages = {
  draft_conflict: "Someone else has changed this draft.",
  template_archived: "This template has been archived.",
  not_found: "This template has been deleted.",
  step_limit_exceeded: `This template has more than ${MAX_STEP_COUNT} steps.`,
  body_too_large: "This template is over 8 MB. Shorten its training text.",
};

export const STATUS_CHIPS: Record<TemplateStatus, ChipProps> = {
  draft: { label: "Draft", tone: "warning", icon: "create" },
  published: { label: "Published", tone: "success", icon: "checkmark-circle" },
  archived: { label: "Archived", tone: "neutral", icon: "archive" },
};

export const STEP_TYPES: Record<StepType, { label: string; icon: IconName; canFail: boolean }> = {
  passfail: { label: "Pass / fail", icon: "checkmark-circle-outline", canFail: true },
  yesno: { label: "Yes / no", icon: "help-circle-outline", canFail: true },
  number: { label: "Number", icon: "thermometer-outline", canFail: true },
  text: { label: "Text", icon: "text-outline", canFail: false },
  photo: { label: "Photo", icon: "camera-outline", canFail: false },
  signature: { label: "Signature", icon: "pencil-outline", canFail: false },
  choice: { label: "Choice", icon: "list-outline", canFail: true },
};

const FIELD_LABELS: Record<TemplateField, string> = {
  name: "name",
  category: "category",
  passMark: "pass mark",
  title: "title",
  position: "position",
  condition: "condition",
  prompt: "prompt",
  type: "answer type",
  required: "required",
  weight: "weight",
  range: "pass range",
  unit: "unit",
  allowNa: "N.A.",
  critical: "critical",
  expectedAnswer: "expected answer",
  failureSeverity: "failure severity",
  options: "options",
  training: "training",
};

const TARGET_LABELS: Record<TemplateChange["target"], string> = {
  template: "Checklist",
  section: "Section",
  step: "Step",
};

export function getTemplateTitle({ name }: { name: string }): string {
  return name.trim() || "Untitled checklist";
}

export function getSectionTitle({ section, sectionIndex }: SectionEntry): string {
  return section.title.trim() || `Section ${sectionIndex + 1}`;
}

export function getStepTitle({ prompt }: DraftStep): string {
  return prompt.trim() || "Untitled step";
}

export function getNumberedStepTitle(entry: Pick<StepEntry, "step" | "stepIndex">): string {
  return `${entry.stepIndex + 1}. ${getStepTitle(entry.step)}`;
}

/** Returns "Number · −18 °C or below · Critical". Default settings are left out. */
export function describeStep(step: DraftStep): string {
  const { label, canFail } = STEP_TYPES[step.type];
  return joinDetails([
    label,
    step.type === "number" && describeRange(toStep(step)),
    step.type === "yesno" && step.expectedAnswer === "no" && "Expects No",
    canFail && step.weight !== 1 && `Weight ${step.weight}`,
    canFail && step.critical && "Critical",
    !step.required && "Optional",
    step.condition !== null && "Conditional",
    Boolean(step.training?.length) && "Training",
  ]);
}

/** Returns "Step added" or "Step changed: weight, pass range". */
export function describeChange({ target, kind, fields }: TemplateChange): string {
  const summary = `${TARGET_LABELS[target]} ${kind}`;
  const fieldLabels = fields.map((field) => FIELD_LABELS[field]).join(", ");
  return fieldLabels ? `${summary}: ${fieldLabels}` : summary;
}
