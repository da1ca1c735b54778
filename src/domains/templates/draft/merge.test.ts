import { buildStep } from "@dev/testing/builders";
import { buildSectionedContent, listPrompts } from "@dev/testing/templates";
import fc from "fast-check";

import {
  createStep,
  type DraftContent,
  type DraftStep,
  toDraftContent,
  toDraftStep,
} from "./content";
import { insertStep, moveStepBy, removeSection, removeStep, replaceStep } from "./edits";
import { mergeContent } from "./merge";
import { getOutline } from "./outline";

const stepA = buildStep({ prompt: "A" });
const stepB = buildStep({ prompt: "B" });
const stepC = buildStep({ prompt: "C" });
const base = toDraftContent(buildSectionedContent({ Front: [stepA, stepB], Back: [stepC] }));
const backId = base.sections[1]?.id ?? "";

function changeStepA(changes: Partial<DraftStep>) {
  return replaceStep(base, { ...toDraftStep(stepA), ...changes });
}

function appendStep(prompt: string) {
  return insertStep(
    base,
    { ...createStep(), prompt },
    { sectionId: backId, afterStepId: stepC.id }
  );
}

function mergePrompts(local: DraftContent, remote: DraftContent) {
  return listPrompts(mergeContent({ base, local, remote }));
}

test("keeps changes to different fields of one step", () => {
  const merged = mergeContent({
    base,
    local: changeStepA({ weight: 5 }),
    remote: changeStepA({ critical: true }),
  });

  expect(getOutline(merged).steps[0]).toMatchObject({ weight: 5, critical: true });
});

test("keeps changes to different details", () => {
  const merged = mergeContent({
    base,
    local: { ...base, name: "Yard walk" },
    remote: { ...base, category: "safety" },
  });

  expect(merged).toMatchObject({ name: "Yard walk", category: "safety" });
});

test("uses the local value of a field that both changed", () => {
  expect(mergePrompts(changeStepA({ prompt: "Local" }), changeStepA({ prompt: "Remote" }))).toEqual(
    [["Local", "B"], ["C"]]
  );
});

test("keeps the steps that each editor added", () => {
  expect(mergePrompts(appendStep("Local"), appendStep("Remote"))).toEqual([
    ["A", "B"],
    ["C", "Local", "Remote"],
  ]);
});

test("applies each editor's deletions", () => {
  expect(mergePrompts(removeStep(base, stepA.id), removeSection(base, backId))).toEqual([["B"]]);
});

test("keeps a step that one editor deleted and the other changed", () => {
  expect(mergePrompts(removeStep(base, stepA.id), changeStepA({ prompt: "Remote" }))).toEqual([
    ["Remote", "B"],
    ["C"],
  ]);
});

test("keeps a deleted section for the step that the other editor added to it", () => {
  expect(mergePrompts(appendStep("Local"), removeSection(base, backId))).toEqual([
    ["A", "B"],
    ["Local"],
  ]);
});

test("moves a step that the other editor changed", () => {
  expect(mergePrompts(moveStepBy(base, stepA.id, 3), changeStepA({ prompt: "Remote" }))).toEqual([
    ["B"],
    ["C", "Remote"],
  ]);
});

test("keeps every step exactly once, however both editors move them", () => {
  const movedContent = fc
    .array(fc.tuple(fc.constantFrom(stepA, stepB, stepC), fc.integer({ min: -3, max: 3 })))
    .map((moves) =>
      moves.reduce((content, [step, rowOffset]) => moveStepBy(content, step.id, rowOffset), base)
    );

  fc.assert(
    fc.property(movedContent, movedContent, (local, remote) => {
      expect(mergePrompts(local, remote).flat().sort()).toEqual(["A", "B", "C"]);
    }),
    { seed: 1 }
  );
});
