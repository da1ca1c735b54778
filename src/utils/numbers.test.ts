import { formatScore, parseDecimal } from "./numbers";

test.each([
  ["5,9", "5.9"],
  ["-17.9", "-17.9"],
  ["\u221220", "-20"],
  ["\u2013 3", "-3"],
  [" 04.10 ", "4.10"],
  [",5", "0.5"],
  ["5.", "5"],
  ["0,125", "0.125"],
  ["1.000", "1.000"],
])("parses %j as %s", (text, expectedValue) => {
  expect(parseDecimal(text)).toEqual({ kind: "valid", value: expectedValue });
});

test.each(["1,.2", "NaN", "1e3", "-", "1 000"])("rejects %j", (text) => {
  expect(parseDecimal(text).kind).toBe("invalid");
});

test("treats blank text as blank, not as zero", () => {
  expect(parseDecimal("  ")).toEqual({ kind: "blank" });
});

test("offers both readings of an ambiguous comma", () => {
  expect(parseDecimal("1,000")).toEqual({
    kind: "invalid",
    message: "Enter 1000 or 1.0, without the comma",
  });
});

test.each([
  [700, "70.0"],
  [63, "6.3"],
  [undefined, "—"],
])("formats a score of %s tenths as %s", (scoreTenths, expectedText) => {
  expect(formatScore(scoreTenths)).toBe(expectedText);
});
