import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { listDashboardNonConformities, zAgeBucket } from "@/api";
import { PillGroup } from "@/components";
import { IssueCard } from "@/domains/issues";
import { formatDate } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

import { DrillDownScreen } from "../components/DrillDownScreen";
import { useDrillDownScope } from "../drillDown";
import { AGE_BUCKETS } from "../figures";
import { useDrillDownPages } from "../queries";

const AGE_OPTIONS = [
  { value: "any", label: "Any age" },
  ...zAgeBucket.options.map((age) => ({ value: age, label: AGE_BUCKETS[age].label })),
];

export function NonConformitiesDrillDownScreen(): ReactNode {
  const age = zAgeBucket.safeParse(useLocalSearchParams().age).data;
  const scope = useDrillDownScope();
  const query = useDrillDownPages("nonConformities", listDashboardNonConformities<true>, {
    ...scope,
    age,
  });
  return (
    <DrillDownScreen
      title="Open non-conformities"
      subtitle={joinDetails([
        age && AGE_BUCKETS[age].label,
        `Raised up to ${formatDate(scope.to)}`,
      ])}
      query={query}
      filters={
        <PillGroup
          label="Age"
          options={AGE_OPTIONS}
          value={age ?? "any"}
          onChange={(value) => router.setParams({ age: value })}
        />
      }
      getKey={(issue) => issue.id}
      renderItem={(issue) => <IssueCard issue={issue} />}
    />
  );
}
