import { buildStep } from "@dev/testing/builders";
import { buildSectionedContent, listPrompts } from "@dev/testing/templates";

import { createId } from "@/utils/ids";

import { createSection, toDraftContent, toDraftStep } from "./content";
import { copySection, copyStep, moveStepBy, removeIfBlank, replaceStep } from "./edits";
import { getOutline } from "./outline";

const steps = {
  A: buildStep({ prompt: "A" }),
  B: buildStep({ prompt: "B" }),
  C: buildStep({ prompt: "C" }),
};
const content = toDraftContent(
  buildSectionedContent({ Front: [steps.A, steps.B], Back: [steps.C] })
);

test.each([
  ["A", 1, [["B", "A"], ["C"]]],
  ["B", -1, [["B", "A"], ["C"]]],
  ["B", 1, [["A"], ["B", "C"]]],
  ["C", -1, [["A", "B", "C"], []]],
  ["A", 3, [["B"], ["C", "A"]]],
  ["A", -1, [["A", "B"], ["C"]]],
  ["C", 1, [["A", "B"], ["C"]]],
] as const)("moving step %s by %d rows gives %j", (prompt, rowOffset, expectedPrompts) => {
  expect(listPrompts(moveStepBy(content, steps[prompt].id, rowOffset))).toEqual(expectedPrompts);
});

test("editing one step keeps the identity of the others, so their rows do not render", () => {
  const editedContent = replaceStep(content, toDraftStep({ ...steps.A, prompt: "Changed" }));

  const originalSteps = getOutline(content).steps;
  expect(getOutline(editedContent).steps.map((step) => originalSteps.includes(step))).toEqual([
    false,
    true,
    true,
  ]);
});

test("a step with nothing entered is removed", () => {
  const editedContent = replaceStep(content, toDraftStep({ ...steps.A, prompt: " " }));

  expect(listPrompts(removeIfBlank(editedContent, steps.A.id))).toEqual([["B"], ["C"]]);
});

test("a step with a range but no prompt is not removed", () => {
  const editedContent = replaceStep(content, toDraftStep({ ...steps.A, prompt: "", max: 5 }));

  expect(removeIfBlank(editedContent, steps.A.id)).toBe(editedContent);
});

test("a copied step's training items have new IDs", () => {
  const item = { id: createId(), kind: "text", body: "Look along the seal" } as const;

  const copy = copyStep(toDraftStep(buildStep({ training: [item] })));

  expect(copy.training).toEqual([{ ...item, id: expect.not.stringMatching(item.id) }]);
});

test("a copied section's conditions refer to its own steps", () => {
  const dependant = buildStep({ condition: { stepId: steps.A.id, outcome: "fail" } });

  const copy = copySection({ ...createSection(), steps: [steps.A, dependant].map(toDraftStep) });

  expect(copy.steps[1]?.condition).toEqual({ stepId: copy.steps[0]?.id, outcome: "fail" });
});
