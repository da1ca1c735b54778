import { buildContent, buildStep } from "@dev/testing/builders";

import {
  createStep,
  parsePassMarkTenths,
  toDraftContent,
  toStep,
  toTemplateContent,
} from "./content";

test("converting to a draft and back changes nothing", () => {
  const source = buildStep({ type: "number", min: 0, max: 4.1, unit: "°C" });
  const dependant = buildStep({ condition: { stepId: source.id, outcome: "fail" } });
  const content = buildContent([source, dependant], { passMarkTenths: 875 });

  expect(toTemplateContent(toDraftContent(content))).toEqual(content);
});

test.each([
  ["5,9", 5.9],
  ["−18", -18],
  ["0", 0],
  ["", undefined],
  ["1,000", undefined],
])("converts the typed maximum %j to %s", (maxText, expectedMax) => {
  expect(toStep({ ...createStep("number"), maxText }).max).toBe(expectedMax);
});

test.each([
  ["87,5", 875],
  ["0", 0],
  ["100", 1000],
  ["100.1", undefined],
  ["87.55", undefined],
  ["-1", undefined],
])("parses the pass mark %j as %s tenths", (text, expectedTenths) => {
  expect(parsePassMarkTenths(text)).toBe(expectedTenths);
});
