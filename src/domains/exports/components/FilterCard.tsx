import type { ReactNode } from "react";

import { Card, DateRangeField, MultiSelectField, QueryPlaceholder, Text } from "@/components";
import { useSiteOptions } from "@/domains/session";

import type { ExportFilter } from "../filter";
import { useTemplateFilterOptions } from "../queries";

interface FilterCardProps {
  filter: ExportFilter;
  today: string;
  onChange: (changes: Partial<ExportFilter>) => void;
}

export function FilterCard({ filter, today, onChange }: FilterCardProps): ReactNode {
  const siteOptions = useSiteOptions({ includeDeactivated: true });
  const templatesQuery = useTemplateFilterOptions();
  return (
    <Card paddingTop="sm">
      <DateRangeField range={filter} today={today} onChange={onChange} />
      <MultiSelectField
        label="Sites"
        placeholder="All sites"
        options={siteOptions}
        values={filter.sites ?? []}
        onChange={(ids) => onChange({ sites: ids.length > 0 ? ids : undefined })}
      />
      <MultiSelectField
        label="Checklists"
        placeholder="All checklists"
        hint={filter.templates && "Issues that were reported outside a checklist are left out."}
        options={templatesQuery.data ?? []}
        empty={
          templatesQuery.data ? (
            <Text color="secondary">Checklists appear here once they are published.</Text>
          ) : (
            <QueryPlaceholder query={templatesQuery} />
          )
        }
        values={filter.templates ?? []}
        onChange={(ids) => onChange({ templates: ids.length > 0 ? ids : undefined })}
      />
    </Card>
  );
}
