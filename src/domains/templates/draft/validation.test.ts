import { buildContent, buildStep } from "@dev/testing/builders";
import { buildSectionedContent } from "@dev/testing/templates";

import type { ChoiceOption, Condition, Step } from "@/api";
import { createId } from "@/utils/ids";

import { type DraftStep, toDraftContent, toDraftStep } from "./content";
import { replaceStep, updateSection } from "./edits";
import { findConditionError, findEntryError, listInvalidIds, mapServerErrors } from "./validation";

function buildOptions(...labels: string[]): ChoiceOption[] {
  return labels.map((label) => ({ id: createId(), label, outcome: "pass" }));
}

test.each<[Partial<DraftStep>, string | undefined]>([
  [{ prompt: " " }, "Say what to check in this step"],
  [{ type: "number", minText: "5", maxText: "4,9" }, "The minimum is above the maximum"],
  [{ type: "number", minText: "5", maxText: "5" }, undefined],
  [{ type: "number", maxText: "1,000" }, "Enter 1000 or 1.0, without the comma"],
  [{ type: "text", maxText: "1,000" }, undefined],
  [{ type: "choice", options: buildOptions("Good") }, "Add at least two options"],
  [{ type: "choice", options: buildOptions("Good", "good ") }, "Two options have the same name"],
])("step case %# gives its expected error", (changes, expectedMessage) => {
  const step = buildStep();
  const content = replaceStep(toDraftContent(buildContent([step])), {
    ...toDraftStep(step),
    ...changes,
  });

  expect(findEntryError(content, step.id)).toBe(expectedMessage);
});

test.each<[Partial<Step>, Omit<Condition, "stepId">, boolean]>([
  [{ type: "passfail" }, { value: "fail" }, true],
  [{ type: "passfail" }, { outcome: "na" }, true],
  [{ type: "passfail" }, { value: "yes" }, false],
  [{ type: "yesno" }, { outcome: "fail" }, true],
  [{ type: "yesno" }, { outcome: "na" }, false],
  [{ type: "number", min: 0 }, { outcome: "fail" }, true],
  [{ type: "number" }, { outcome: "fail" }, false],
  [{ type: "text", allowNa: true }, { outcome: "na" }, true],
])("whether a step with %j can meet %j is %s", (settings, criterion, isValid) => {
  const source = buildStep(settings);
  const dependant = buildStep({ condition: { stepId: source.id, ...criterion } });

  const invalidIds = listInvalidIds(toDraftContent(buildContent([source, dependant])));

  expect(invalidIds).toEqual(isValid ? [] : [dependant.id]);
});

test("a section cannot depend on one of its own steps", () => {
  const step = buildStep();
  const content = toDraftContent(buildContent([step]));
  const sectionId = content.sections[0]?.id ?? "";

  const editedContent = updateSection(content, sectionId, () => ({
    condition: { stepId: step.id, outcome: "fail" },
  }));

  expect(findConditionError(editedContent, sectionId)).toBe(
    "This depends on a step that comes later"
  );
});

describe("a server error", () => {
  const step = buildStep();
  const content = toDraftContent(buildSectionedContent({ Front: [buildStep()], Back: [step] }));
  const serverErrors = mapServerErrors(content, [
    { path: "sections.1.steps.0.training.0.mediaUrl", code: "training_link_invalid" },
  ]);

  test("marks the step that its path names", () => {
    expect(listInvalidIds(content, serverErrors)).toEqual([step.id]);
  });

  test("clears when that step is edited", () => {
    expect(listInvalidIds(replaceStep(content, toDraftStep(step)), serverErrors)).toEqual([]);
  });
});
