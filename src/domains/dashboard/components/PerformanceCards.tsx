import { XStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import type { DashboardMetrics } from "@/api";
import { Button, Card, Text, TrendChart } from "@/components";
import { formatDateRange } from "@/utils/dateRanges";
import { formatCount, formatInteger, formatScore } from "@/utils/numbers";

import { openDrillDown } from "../drillDown";
import { describeChange, formatRate, listTrendPoints } from "../figures";
import { Metric, MetricCard } from "./MetricCard";

export function PerformanceCards({ metrics }: { metrics: DashboardMetrics }): ReactNode {
  const { current, previous } = metrics;
  const completionPoints = listTrendPoints(metrics, "completionRateTenths");
  return (
    <>
      <XStack gap="md" flexWrap="wrap">
        <MetricCard
          label="Completion"
          value={formatRate(current.completionRateTenths)}
          counts={`${formatInteger(current.completedCount)} of ${formatInteger(current.dueCount)} due`}
          change={describeChange(current.completionRateTenths, previous.completionRateTenths)}
          onPress={() => openDrillDown("assignments", current, { filter: "due" })}
        />
        <MetricCard
          label="On time"
          value={formatRate(current.onTimeRateTenths)}
          counts={`${formatInteger(current.onTimeCount)} of ${formatInteger(current.completedCount)} done`}
          change={describeChange(current.onTimeRateTenths, previous.onTimeRateTenths)}
          onPress={() => openDrillDown("assignments", current, { filter: "completed" })}
        />
      </XStack>
      <Card>
        <Metric
          label="Average audit score"
          value={formatScore(current.averageScoreTenths)}
          counts={`From ${formatCount(current.scoredCount, "audit or safety check", "audits and safety checks")}`}
          change={describeChange(current.averageScoreTenths, previous.averageScoreTenths)}
          onPress={() => openDrillDown("runs", current, { filter: "scored" })}
        />
        <TrendChart
          label="Average audit score"
          points={listTrendPoints(metrics, "averageScoreTenths")}
        />
      </Card>
      {completionPoints.length > 1 && (
        <Card>
          <Text role="heading" aria-level={2} variant="strong">
            Completion trend
          </Text>
          <TrendChart label="Completion rate in per cent" points={completionPoints} />
        </Card>
      )}
      {previous.dueCount + previous.scoredCount > 0 && (
        <Text variant="caption" color="secondary" textAlign="center">
          {`Changes are compared with ${formatDateRange(previous)}.`}
        </Text>
      )}
      {current.passedCount + current.failedCount > 0 && (
        <Card>
          <Text role="heading" aria-level={2} variant="strong">
            Checklists with a pass or fail result
          </Text>
          <XStack gap="md" flexWrap="wrap">
            <Button
              label={`${formatInteger(current.passedCount)} passed`}
              icon="checkmark-circle-outline"
              variant="secondary"
              isCompact
              flex={1}
              onPress={() => openDrillDown("runs", current, { filter: "passed" })}
            />
            <Button
              label={`${formatInteger(current.failedCount)} failed`}
              icon="close-circle-outline"
              variant="secondary"
              isCompact
              flex={1}
              onPress={() => openDrillDown("runs", current, { filter: "failed" })}
            />
          </XStack>
        </Card>
      )}
    </>
  );
}
