import { buildStep } from "@dev/testing/builders";

import { buildCorrectionSchema } from "./corrections";

const schema = buildCorrectionSchema(buildStep({ type: "number", allowNa: true }));
const values = { value: "4", na: false, reason: "Typing error" };

test("accepts a reading with a decimal comma and a typographic minus", () => {
  expect(schema.parse({ ...values, value: " −18,5" }).value).toBe("-18.5");
});

test("N.A. has no value", () => {
  expect(schema.parse({ ...values, na: true }).value).toBe("");
});

test.each([
  ["value", ""],
  ["value", "1,000"],
  ["reason", " "],
])("rejects the %s %j at its field", (field, text) => {
  expect(schema.safeParse({ ...values, [field]: text }).error?.issues).toMatchObject([
    { path: [field] },
  ]);
});
