import type { ReactNode } from "react";

import type { DashboardMetrics } from "@/api";
import { Card, ColumnChart, ListRow, Text } from "@/components";
import { formatCount, formatInteger } from "@/utils/numbers";

import { openDrillDown } from "../drillDown";
import { AGE_BUCKETS } from "../figures";
import { RankedRow } from "./RankedRow";

export function BottleneckCards({ metrics }: { metrics: DashboardMetrics }): ReactNode {
  const { current, openNonConformities, mostFailedSteps } = metrics;
  const openCount = openNonConformities.reduce((sum, { count }) => sum + count, 0);
  return (
    <>
      <Card paddingTop="xs" gap={0}>
        <ListRow
          title="Open non-conformities by age"
          subtitle={`${formatInteger(openCount)} open`}
          onPress={() => openDrillDown("non-conformities", current)}
        />
        <ColumnChart
          columns={openNonConformities.map(({ age, count }) => ({
            ...AGE_BUCKETS[age],
            value: count,
            onPress: () => openDrillDown("non-conformities", current, { age }),
          }))}
        />
      </Card>
      <Card gap="gutter">
        <Text role="heading" aria-level={2} variant="strong">
          Most-failed steps
        </Text>
        {mostFailedSteps.map(({ templateId, templateName, stepId, prompt, failureCount }) => (
          <RankedRow
            key={stepId}
            title={prompt}
            subtitle={templateName}
            count={failureCount}
            countLabel={formatCount(failureCount, "failure")}
            maxCount={mostFailedSteps[0]?.failureCount ?? failureCount}
            onPress={() =>
              openDrillDown("failures", current, { templateId, stepId, title: prompt })
            }
          />
        ))}
        {mostFailedSteps.length === 0 && (
          <Text variant="small" color="secondary">
            No step failed in this period.
          </Text>
        )}
      </Card>
    </>
  );
}
