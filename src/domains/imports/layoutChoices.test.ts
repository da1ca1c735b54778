import type { ColumnMeaning, ImportLayout } from "@/api";

import {
  chooseColumnMeaning,
  chooseHeaderRow,
  chooseTable,
  getColumnLetters,
} from "./layoutChoices";

function buildLayout(meanings: ColumnMeaning[]): ImportLayout {
  return {
    tables: [],
    tableIndex: 2,
    isDocument: false,
    columns: meanings.map((meaning) => ({ header: "", samples: [], meaning })),
    availableMeanings: [],
    missingMeanings: [],
  };
}

test("a meaning moves from the column that had it", () => {
  const choices = chooseColumnMeaning(
    {},
    buildLayout(["prompt", "guidance", "weight"]),
    1,
    "prompt"
  );

  expect(choices.columns).toEqual(["ignore", "prompt", "weight"]);
});

test("a column choice builds on one whose preview has not arrived", () => {
  const layout = buildLayout(["ignore", "ignore"]);
  const firstChoices = chooseColumnMeaning({}, layout, 0, "code");

  expect(chooseColumnMeaning(firstChoices, layout, 1, "name").columns).toEqual(["code", "name"]);
});

test("another table resets the header row and columns but not the time zone", () => {
  const choices = chooseTable(
    { table: 0, headerRow: 3, columns: ["code"], defaultTimeZone: "Europe/Paris" },
    1
  );

  expect(choices).toEqual({ table: 1, defaultTimeZone: "Europe/Paris" });
});

test("another header row resets the columns of the table that is shown", () => {
  expect(chooseHeaderRow({ columns: ["code"] }, buildLayout(["code"]), 4)).toEqual({
    table: 2,
    headerRow: 4,
  });
});

test.each([
  [0, "A"],
  [25, "Z"],
  [26, "AA"],
  [199, "GR"],
])("column index %i is shown as %s", (columnIndex, expected) => {
  expect(getColumnLetters(columnIndex)).toBe(expected);
});
