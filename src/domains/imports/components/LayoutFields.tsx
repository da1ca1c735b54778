import type { ReactNode } from "react";

import type { ImportLayout } from "@/api";
import { Card, Divider, type Option, SelectField } from "@/components";
import { formatCount } from "@/utils/numbers";
import { joinDetails } from "@/utils/text";

import {
  chooseColumnMeaning,
  chooseHeaderRow,
  chooseTable,
  getColumnLetters,
  type LayoutChoices,
  listColumnMeanings,
} from "../layoutChoices";
import { MEANING_LABELS } from "../messages";

const WHOLE_DOCUMENT = "document";
/** How many rows below the detected header can be chosen instead. */
const HEADER_SEARCH_ROW_COUNT = 30;

export interface LayoutFieldProps {
  layout: ImportLayout;
  choices: LayoutChoices;
  onChange: (choices: LayoutChoices) => void;
}

/** Chooses the sheet or table to read. It is hidden when there is no choice. */
export function TableField({ layout, choices, onChange }: LayoutFieldProps): ReactNode {
  const label = layout.isDocument ? "Table" : "Sheet";
  const options: Option[] = layout.tables.map(({ name, rowCount }, index) => ({
    value: String(index),
    label: name || `${label} ${index + 1}`,
    description: formatCount(rowCount, "row"),
  }));
  if (layout.isDocument) options.unshift({ value: WHOLE_DOCUMENT, label: "The whole document" });
  if (options.length < 2) return null;
  return (
    <SelectField
      label={label}
      options={options}
      value={String(choices.table ?? layout.tableIndex ?? WHOLE_DOCUMENT)}
      onChange={(value) =>
        onChange(chooseTable(choices, value === WHOLE_DOCUMENT ? undefined : Number(value)))
      }
    />
  );
}

/** Chooses the header row and what each column means. */
export function ColumnFields({ layout, choices, onChange }: LayoutFieldProps): ReactNode {
  const headerRow = choices.headerRow ?? layout.headerRow ?? 0;
  const headerOptions = Array.from(
    { length: headerRow + HEADER_SEARCH_ROW_COUNT },
    (_, rowNumber) => ({
      value: String(rowNumber),
      label: rowNumber === 0 ? "None" : `Row ${rowNumber}`,
    })
  );
  const meanings = listColumnMeanings(choices, layout);
  const meaningOptions = layout.availableMeanings.map((value) => ({
    value,
    label: MEANING_LABELS[value],
  }));
  return (
    <Card gap="gutter">
      <SelectField
        label="Row with the column names"
        options={headerOptions}
        value={String(headerRow)}
        onChange={(value) => onChange(chooseHeaderRow(choices, layout, Number(value)))}
      />
      <Divider />
      {layout.columns.map(({ header, samples }, index) => (
        <SelectField
          key={index}
          label={joinDetails([`Column ${getColumnLetters(index)}`, header])}
          hint={samples.length > 0 ? `Holds: ${joinDetails(samples)}` : "This column is empty."}
          options={meaningOptions}
          value={meanings[index]}
          onChange={(meaning) => onChange(chooseColumnMeaning(choices, layout, index, meaning))}
        />
      ))}
    </Card>
  );
}
