import type {
  ColumnMeaning,
  ErrorMessages,
  ImportLayout,
  ImportRowError,
  ProcedurePreview,
  SkippedText,
  SkipReason,
} from "@/api";
import { formatCount } from "@/utils/numbers";
import { joinDetails } from "@/utils/text";

export const IMPORT_ERROR_MESSAGES = {
  import_file_empty: "There is nothing in this to import. Check that you chose the right file.",
  import_file_corrupt: "This file is damaged and can't be read. Save a new copy and choose that.",
  import_file_password_protected:
    "This file is protected by a password. Save a copy without one and choose that.",
  import_format_outdated:
    "This file is in an old Office format (XLS or DOC). Save it as XLSX or DOCX first.",
  import_format_unsupported: "This kind of file can't be imported. Use one of the listed formats.",
  import_encoding_unsupported:
    "The characters in this file can't be read. Save it as CSV UTF-8 or XLSX first.",
  body_too_large: "This is larger than 10 MB. Remove any pictures, or split it into parts.",
  import_unzipped_too_large:
    "This file holds more than 100 MB once opened. Copy what you need into a new file.",
  import_too_many_rows: "This has more than 20,000 rows. Split it into parts.",
  import_too_many_columns: "This has more than 200 columns. Delete the ones that you don't need.",
  import_too_complex:
    "This has too much text or formatting to read. Copy what you need into a new file.",
  import_columns_invalid: "Two columns have the same meaning. Give each meaning to one column.",
  import_column_missing: "A column that is needed hasn't been chosen. Choose it under Columns.",
  invite_limit_exceeded:
    "An organisation can send 25,000 invites a week. Import fewer people, or try again in a few days.",
  time_zone_unknown: "That time zone isn't recognised. Choose another city in the same zone.",
} satisfies ErrorMessages;

export const DRAFT_ERROR_MESSAGES: ErrorMessages = {
  step_limit_exceeded: "A checklist can have at most 500 steps. Split the procedure into parts.",
  body_too_large: "This checklist would be larger than 8 MB. Split the procedure into parts.",
  draft_conflict: "This draft has already been created. You'll find it under Templates.",
};

export const MEANING_LABELS: Record<ColumnMeaning, string> = {
  ignore: "Don't import",
  prompt: "Step text",
  section: "Section",
  subsection: "Subsection",
  type: "Answer type",
  min: "Minimum",
  max: "Maximum",
  range: "Range",
  unit: "Unit",
  weight: "Weight",
  guidance: "Guidance",
  required: "Required",
  critical: "Critical",
  options: "Options",
  code: "Site code",
  name: "Name",
  timeZone: "Time zone",
  email: "Email address",
  firstName: "First name",
  lastName: "Last name",
  role: "Role",
  sites: "Sites",
};

const SKIP_REASONS: Record<SkipReason, string> = {
  paragraph: "Text between the steps",
  details: "A line for a date, name, total or similar",
  other_table: "Another sheet or table",
  repeated_header: "Repeats the column names",
  no_prompt: "Has no step text",
  empty_section: "A heading with no steps",
  value_invalid: "Not understood, so the step is kept without it",
  value_ambiguous: "Unclear comma, so the step is kept without it",
  value_too_long: "Too long, so it is shortened",
};

/** Returns "Row 7 · Maximum · Not understood, so the step is kept without it". */
export function describeSkippedText({ rowNumber, column, reason }: SkippedText): string {
  return joinDetails([
    rowNumber !== undefined && `Row ${rowNumber}`,
    column && MEANING_LABELS[column],
    SKIP_REASONS[reason],
  ]);
}

/** Returns undefined when every column that the import needs is known. */
export function describeMissingColumns({ missingMeanings }: ImportLayout): string | undefined {
  if (missingMeanings.length === 0) return undefined;
  const names = missingMeanings.map((meaning) => `the ${MEANING_LABELS[meaning].toLowerCase()}`);
  return `Choose which column holds ${names.join(" and which holds ")}.`;
}

/** Returns why no draft can be created from `preview`, or undefined when one can. */
export function describeRefusal({
  refusal,
  stepCount,
  layout,
}: ProcedurePreview): string | undefined {
  if (refusal === undefined) return undefined;
  if (refusal === "step_limit_exceeded") {
    return `This has ${formatCount(stepCount, "step")}, and a checklist can have at most 500. Split it and import each part.`;
  }
  return (
    describeMissingColumns(layout) ??
    "No steps were found. Put each step on its own line or in its own row."
  );
}

export function describeRowError({
  code,
  column,
  value,
  firstRowNumber,
  maxLength,
}: ImportRowError): string {
  const columnName = MEANING_LABELS[column].toLowerCase();
  switch (code) {
    case "value_missing":
      return `The ${columnName} is missing.`;
    case "value_too_long":
      return `The ${columnName} is longer than ${maxLength} characters.`;
    case "extra_cell":
      return `“${value}” is beyond the last column. Put quotes around a value that has a comma in it.`;
    case "duplicate":
      return `“${value}” is already in row ${firstRowNumber}.`;
    case "time_zone_unknown":
      return `“${value}” isn't a time zone. Use a name such as Europe/London.`;
    case "email_invalid":
      return `“${value}” isn't an email address.`;
    case "role_unknown":
      return `“${value}” isn't a role. Use Worker, Auditor, Manager, Executive or Admin.`;
    case "site_unknown":
      return `No site has the code or name “${value}”. Add the site first.`;
    case "site_ambiguous":
      return `Several sites are called “${value}”. Use the site's code instead.`;
    case "member_deactivated":
      return `“${value}” has been deactivated. Reactivate them under Members first.`;
    case "own_role":
      return "An import can't change your own role.";
  }
}
