import { type ReactNode, useMemo, useState } from "react";

import type { ImportChange, ImportResult, ImportRowError } from "@/api";
import { Banner, EmptyState, List, type Option, PillGroup, SelectField } from "@/components";
import { getDeviceTimeZone, listTimeZoneOptions } from "@/domains/sites";
import { formatCount } from "@/utils/numbers";

import { describeMissingColumns } from "../messages";
import type { RosterKind } from "../rosterKinds";
import { ColumnFields, type LayoutFieldProps, TableField } from "./LayoutFields";
import { RosterFigures, RowChangeCard, RowErrorCard } from "./RosterRows";
import { SourceCard } from "./SourceCard";
import { TruncationNote } from "./TruncationNote";

type RosterTab = "changes" | "errors" | "columns";

const TABS: Option<RosterTab>[] = [
  { value: "changes", label: "Changes" },
  { value: "errors", label: "Errors" },
  { value: "columns", label: "Columns" },
];

interface RosterPreviewListProps extends Omit<LayoutFieldProps, "layout"> {
  kind: RosterKind;
  result: ImportResult;
  fileName: string;
  errorMessage: string | undefined;
  onChangeFile: () => void;
}

export function RosterPreviewList(props: RosterPreviewListProps): ReactNode {
  const { kind, result, fileName, errorMessage, choices, onChange, onChangeFile } = props;
  const { layout, changes, errors, createCount, updateCount, errorCount } = result;
  const layoutProps = { layout, choices, onChange };
  const [tab, setTab] = useState(() => getInitialTab(result));
  const needsDefaultTimeZone =
    choices.defaultTimeZone !== undefined ||
    errors.some(({ code, column }) => code === "value_missing" && column === "timeZone");

  const { rows, totalCount, empty } = {
    changes: {
      rows: changes,
      totalCount: createCount + updateCount,
      empty: (
        <EmptyState
          icon="checkmark-done"
          tone="neutral"
          title="Nothing to import"
          message={`No row of this file adds or changes a ${kind.noun}.`}
        />
      ),
    },
    errors: {
      rows: errors,
      totalCount: errorCount,
      empty: (
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title="No errors"
          message="No rows will be left out."
        />
      ),
    },
    columns: { rows: [], totalCount: 0, empty: <ColumnFields {...layoutProps} /> },
  }[tab];

  return (
    <List<ImportChange | ImportRowError>
      items={rows}
      getKey={(row) => String(row.rowNumber)}
      renderItem={(row) =>
        "code" in row ? (
          <RowErrorCard error={row} />
        ) : (
          <RowChangeCard change={row} icon={kind.icon} />
        )
      }
      header={
        <>
          <SourceCard title={fileName} subtitle="Not imported yet" onChange={onChangeFile}>
            <RosterFigures result={result} createdLabel="New" updatedLabel="Changed" />
            <TableField {...layoutProps} />
            {needsDefaultTimeZone && <DefaultTimeZoneField {...layoutProps} />}
          </SourceCard>
          <Banner tone="danger" message={errorMessage ?? describeMissingColumns(layout)} />
          {errorCount > 0 && (
            <Banner
              tone="warning"
              message={`${formatCount(errorCount, "row")} will be left out. You can correct the file and import it again.`}
            />
          )}
          {createCount > 0 && <Banner tone="primary" icon="mail" message={kind.creationNotice} />}
          <PillGroup label="Show" options={TABS} value={tab} onChange={setTab} />
        </>
      }
      empty={empty}
      footer={<TruncationNote shownCount={rows.length} totalCount={totalCount} />}
    />
  );
}

/** Returns the tab that most needs the user's attention. */
function getInitialTab({ layout, errorCount }: ImportResult): RosterTab {
  if (layout.missingMeanings.length > 0) return "columns";
  return errorCount > 0 ? "errors" : "changes";
}

function DefaultTimeZoneField({ choices, onChange }: LayoutFieldProps): ReactNode {
  const options = useMemo(() => listTimeZoneOptions(getDeviceTimeZone()), []);
  return (
    <SelectField
      label="Time zone for sites without one"
      placeholder="Choose a time zone"
      options={options}
      value={choices.defaultTimeZone}
      onChange={(defaultTimeZone) => onChange({ ...choices, defaultTimeZone })}
    />
  );
}
