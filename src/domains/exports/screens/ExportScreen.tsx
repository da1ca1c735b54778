import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { ErrorState, Screen, ScrollBody, SectionLabel } from "@/components";
import { useNowMs } from "@/domains/session";
import { getLocalDate } from "@/utils/dates";

import { ExportActions } from "../components/ExportActions";
import { FilterCard } from "../components/FilterCard";
import { FormatList } from "../components/FormatList";
import { type ExportFilter, parseExportFilter } from "../filter";
import type { ExportFormat } from "../formats";
import { useExportSummary } from "../queries";

export function ExportScreen(): ReactNode {
  const today = getLocalDate(useNowMs());
  const [filterChanges, setFilterChanges] = useState<Partial<ExportFilter>>();
  const filter = { ...parseExportFilter(useLocalSearchParams(), today), ...filterChanges };
  const [format, setFormat] = useState<ExportFormat>("complianceLog");
  const { data: summary, error, refetch } = useExportSummary(filter);
  return (
    <Screen
      title="Export records"
      needsConnection
      footer={<ExportActions format={format} filter={filter} summary={summary} today={today} />}
    >
      <ScrollBody onRefresh={refetch}>
        <SectionLabel>What to include</SectionLabel>
        <FilterCard
          filter={filter}
          today={today}
          onChange={(changes) => setFilterChanges({ ...filterChanges, ...changes })}
        />
        <SectionLabel>Format</SectionLabel>
        {error && !summary ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <FormatList value={format} summary={summary} onChange={setFormat} />
        )}
      </ScrollBody>
    </Screen>
  );
}
