import type { ReactNode } from "react";

import { FilterPill, PillGroup, PillRow } from "@/components";
import { useSiteOptions } from "@/domains/session";

import type { LiveFilter } from "../queries";

const ATTENTION_OPTIONS = [
  { value: false, label: "All sites" },
  { value: true, label: "Needs attention" },
];

interface LiveFiltersProps {
  filter: LiveFilter;
  onChange: (changes: Partial<LiveFilter>) => void;
}

export function LiveFilters({ filter, onChange }: LiveFiltersProps): ReactNode {
  const siteOptions = useSiteOptions();
  const hasSiteFilter = filter.siteIds.length > 0;
  return (
    <PillRow>
      <PillGroup
        label="Sites to show"
        options={ATTENTION_OPTIONS}
        value={hasSiteFilter && !filter.needsAttention ? undefined : filter.needsAttention}
        onChange={(needsAttention) =>
          onChange(needsAttention ? { needsAttention } : { needsAttention, siteIds: [] })
        }
      />
      {(siteOptions.length > 1 || hasSiteFilter) && (
        <FilterPill
          label="Sites"
          options={siteOptions}
          values={filter.siteIds}
          onChange={(siteIds) => onChange({ siteIds })}
        />
      )}
    </PillRow>
  );
}
