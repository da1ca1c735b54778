import { zStep, zTemplateContent } from "@/api";

import cases from "../../server/internal/scoring/testdata/cases.json";
import { calculateScoreTenths, evaluateRun, type Responses } from "./evaluateRun";
import { getOutcome } from "./outcome";

test.each(cases.outcomes)("$name", ({ step, response, expectedOutcome }) => {
  expect(getOutcome(zStep.parse(step), response)).toBe(expectedOutcome);
});

test.each(cases.scores)(
  "scores a passing weight of $passingWeight out of $totalWeight",
  ({ passingWeight, totalWeight, expectedScoreTenths }) => {
    expect(calculateScoreTenths(passingWeight, totalWeight) ?? null).toBe(expectedScoreTenths);
  }
);

test.each(cases.runs)("$name", ({ content, responses, expected }) => {
  const evaluation = evaluateRun(
    zTemplateContent.parse(content),
    responses as unknown as Responses
  );

  expect({
    visibleStepIds: evaluation.steps.map(({ step }) => step.id),
    scoreTenths: evaluation.scoreTenths ?? null,
    verdict: evaluation.verdict ?? null,
  }).toEqual(expected);
});
