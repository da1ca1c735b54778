import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { listDashboardFailures } from "@/api";
import { Text } from "@/components";
import { WorkCard } from "@/domains/history";
import { joinDetails } from "@/utils/text";

import { DrillDownScreen } from "../components/DrillDownScreen";
import { useDrillDownScope } from "../drillDown";
import { useDrillDownPages } from "../queries";

export function FailuresDrillDownScreen(): ReactNode {
  const { templateId, stepId } = useLocalSearchParams<{ templateId: string; stepId: string }>();
  const query = useDrillDownPages("failures", listDashboardFailures<true>, {
    ...useDrillDownScope(),
    templateId,
    stepId,
  });
  return (
    <DrillDownScreen
      title="Failed step"
      query={query}
      getKey={({ run }) => run.id}
      renderItem={({ run, displayValue, note }) => (
        <WorkCard work={run}>
          <Text variant="small" color="danger" numberOfLines={3}>
            {joinDetails([displayValue, note])}
          </Text>
        </WorkCard>
      )}
    />
  );
}
