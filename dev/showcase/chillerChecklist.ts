import { buildStep } from "@dev/testing/builders";
import { buildTextItem } from "@dev/testing/training";

import type { Step, StepType, TemplateContent } from "@/api";
import { createId } from "@/utils/ids";

export interface ChillerChecklist {
  content: TemplateContent;
  /** One step of each type. */
  steps: Record<StepType, Step>;
}

export function buildChillerChecklist(): ChillerChecklist {
  const steps: ChillerChecklist["steps"] = {
    passfail: buildStep({
      prompt: "Door seals are clean and intact",
      weight: 2,
      training: [
        buildTextItem("Run a finger along the whole seal. A gap lets warm air in overnight."),
        {
          id: createId(),
          kind: "link",
          body: "Chiller manual",
          mediaUrl: "https://example.com/manual",
        },
      ],
    }),
    yesno: buildStep({
      prompt: "Any sign of pests?",
      type: "yesno",
      expectedAnswer: "no",
      critical: true,
      weight: 5,
    }),
    choice: buildStep({
      prompt: "How full are the shelves?",
      type: "choice",
      options: [
        { id: createId(), label: "Below the load line", outcome: "pass" },
        { id: createId(), label: "Above the load line", outcome: "fail" },
        { id: createId(), label: "Chiller not in use", outcome: "neutral" },
      ],
    }),
    number: buildStep({
      prompt: "Freezer 2 temperature",
      type: "number",
      max: -18,
      unit: "°C",
      weight: 5,
      allowNa: true,
    }),
    text: buildStep({ prompt: "Anything for the next shift?", type: "text", required: false }),
    photo: buildStep({ prompt: "Photograph the thermometer", type: "photo", required: false }),
    signature: buildStep({ prompt: "Shift lead sign-off", type: "signature", required: false }),
  };
  const sections = [
    { id: createId(), title: "Dairy aisle", steps: [steps.passfail, steps.yesno, steps.choice] },
    {
      id: createId(),
      title: "Back room",
      steps: [steps.number, steps.text, steps.photo, steps.signature],
    },
  ];
  return {
    steps,
    content: { name: "Chiller checks", category: "safety", passMarkTenths: 800, sections },
  };
}
