import { parseCodeInput } from "./signInCode";

test.each([
  ["appends a typed digit", "04", "048", "048"],
  ["ignores a typed letter", "04", "04a", "04"],
  ["removes a deleted digit", "048213", "04821", "04821"],
  ["reads a pasted code with a space", "", " 048 213 ", "048213"],
  ["finds the code in a pasted sentence", "", "Valid for 10 minutes: 048213", "048213"],
  ["replaces typed digits with a pasted code", "99", "99048213", "048213"],
  ["replaces a complete code with an autofilled one", "999999", "048213", "048213"],
  ["starts a new code after a complete one", "999999", "9999990", "0"],
])("%s", (_name, previousCode, text, expected) => {
  expect(parseCodeInput(previousCode, text)).toBe(expected);
});
