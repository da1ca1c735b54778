import { buildStep } from "@dev/testing/builders";

import { findTypedValueError, toggleSign } from "./reading";

test.each([
  ["18", "−18"],
  ["+18", "−18"],
  ["", "−"],
  ["−18", "18"],
  ["-18", "18"],
])("the sign key turns %j into %j", (text, expectedText) => {
  expect(toggleSign(text)).toBe(expectedText);
});

test.each(["−", "-", ".", "−,"])("%j is the start of a reading, not an error", (text) => {
  expect(findTypedValueError(buildStep({ type: "number" }), text)).toBeUndefined();
});
