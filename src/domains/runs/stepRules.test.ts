import { buildStep } from "@dev/testing/builders";

import { EMPTY_RECORD } from "./runSource";
import { findStepProblem } from "./stepRules";

test("N.A. satisfies a required step", () => {
  const step = buildStep({ required: true });
  const section = { id: "section", title: "Dairy", steps: [step] };

  expect(findStepProblem({ section, step, outcome: "na" }, EMPTY_RECORD)).toBeUndefined();
});
