import type { ColumnMeaning, ImportLayout, PreviewSiteImportData } from "@/api";

/** What the user has chosen about how a file is read. The server detects the rest. */
export type LayoutChoices = NonNullable<PreviewSiteImportData["query"]>;

const ALPHABET_LENGTH = 26;

/** Selects a table, or the whole document for undefined. Its header and columns are detected anew. */
export function chooseTable(choices: LayoutChoices, table: number | undefined): LayoutChoices {
  return { ...choices, table, headerRow: undefined, columns: undefined };
}

/** Selects the header row, or none for 0. The columns are detected anew. */
export function chooseHeaderRow(
  choices: LayoutChoices,
  layout: ImportLayout,
  headerRow: number
): LayoutChoices {
  return { ...choices, table: layout.tableIndex, headerRow, columns: undefined };
}

/** Gives `meaning` to the column at `columnIndex`, and takes it from the column that had it. */
export function chooseColumnMeaning(
  choices: LayoutChoices,
  layout: ImportLayout,
  columnIndex: number,
  meaning: ColumnMeaning
): LayoutChoices {
  const columns = listColumnMeanings(choices, layout).map((current) =>
    current === meaning ? "ignore" : current
  );
  columns[columnIndex] = meaning;
  return { ...choices, table: layout.tableIndex, columns };
}

/** Prefers the user's choices, which `layout` reflects only once the next preview has arrived. */
export function listColumnMeanings(choices: LayoutChoices, layout: ImportLayout): ColumnMeaning[] {
  return choices.columns ?? layout.columns.map((column) => column.meaning);
}

/** Returns the letters that a spreadsheet shows: "A" for index 0, "AA" for 26. */
export function getColumnLetters(columnIndex: number): string {
  const letter = String.fromCharCode("A".charCodeAt(0) + (columnIndex % ALPHABET_LENGTH));
  if (columnIndex < ALPHABET_LENGTH) return letter;
  return getColumnLetters(Math.floor(columnIndex / ALPHABET_LENGTH) - 1) + letter;
}
