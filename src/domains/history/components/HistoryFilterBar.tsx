import { type ReactNode, useState } from "react";

import type { HistoryKind } from "@/api";
import { DateRangeSheet, FilterPill, Pill, PillRow } from "@/components";
import { useSiteOptions } from "@/domains/session";
import { formatDateRange, getTrailingRange } from "@/utils/dateRanges";

import type { HistoryFilters } from "../filters";
import { useLatestSiteDate } from "../hooks/useLatestSiteDate";
import { SearchFilterPill } from "./SearchFilterPill";

const KIND_OPTIONS: { kind?: HistoryKind; label: string }[] = [
  { label: "All" },
  { kind: "run", label: "Completed" },
  { kind: "issue", label: "Issues" },
  { kind: "overdue", label: "Not done" },
];

interface HistoryFilterBarProps {
  filters: HistoryFilters;
  onChange: (filters: HistoryFilters) => void;
}

export function HistoryFilterBar({ filters, onChange }: HistoryFilterBarProps): ReactNode {
  const siteOptions = useSiteOptions({ includeDeactivated: true });
  const today = useLatestSiteDate();
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  const updateFilters = (changes: Partial<HistoryFilters>): void =>
    onChange({ ...filters, ...changes });
  return (
    <>
      <PillRow>
        {KIND_OPTIONS.map(({ kind, label }) => (
          <Pill
            key={label}
            label={label}
            isSelected={filters.kind === kind}
            onPress={() => updateFilters({ kind })}
          />
        ))}
      </PillRow>
      <PillRow>
        {siteOptions.length > 1 && (
          <FilterPill
            label="Site"
            options={siteOptions}
            values={filters.siteIds}
            onChange={(siteIds) => updateFilters({ siteIds })}
          />
        )}
        <SearchFilterPill
          subject="template"
          value={filters.template}
          onChange={(template) => updateFilters({ template })}
        />
        <SearchFilterPill
          subject="member"
          value={filters.member}
          onChange={(member) => updateFilters({ member })}
        />
        <Pill
          role="button"
          label={filters.range ? formatDateRange(filters.range) : "Dates"}
          isSelected={filters.range !== undefined}
          trailingIcon="chevron-down"
          onPress={() => setIsDateSheetOpen(true)}
        />
      </PillRow>
      {isDateSheetOpen && (
        <DateRangeSheet
          initialRange={filters.range ?? getTrailingRange(today, 7)}
          today={today}
          onChange={(range) => updateFilters({ range })}
          onClear={() => updateFilters({ range: undefined })}
          onClose={() => setIsDateSheetOpen(false)}
        />
      )}
    </>
  );
}
