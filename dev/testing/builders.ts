import type { Step, TemplateContent } from "@/api";
import { createId } from "@/utils/ids";

/** Returns a required pass/fail step of weight 1. */
export function buildStep(overrides: Partial<Step> = {}): Step {
  return {
    id: createId(),
    prompt: "Door seals are intact",
    type: "passfail",
    required: true,
    weight: 1,
    ...overrides,
  };
}

/** Returns an SOP checklist with `steps` in one section. */
export function buildContent(
  steps: Step[],
  overrides: Partial<TemplateContent> = {}
): TemplateContent {
  return {
    name: "Chiller checks",
    category: "sop",
    sections: [{ id: createId(), title: "Dairy aisle", steps }],
    ...overrides,
  };
}
