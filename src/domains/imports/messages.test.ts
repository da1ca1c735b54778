import { readFileSync } from "node:fs";

import { IMPORT_ERROR_MESSAGES } from "./messages";

test("every import problem code in the API contract has a message", () => {
  const codes = readFileSync("server/openapi/imports.yaml", "utf8").match(/\bimport_\w+/g);

  expect(codes?.filter((code) => !(code in IMPORT_ERROR_MESSAGES))).toEqual([]);
});
