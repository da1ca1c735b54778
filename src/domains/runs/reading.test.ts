import { buildStep } from "@dev/testing/builders";

import { findTypedValueError } from "./reading";

test.each(["−", "-", ".", "−,"])("%j is the start of a reading, not an error", (text) => {
  expect(findTypedValueError(buildStep({ type: "number" }), text)).toBeUndefined();
});
