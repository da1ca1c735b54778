import { XStack, YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import { Card, Chip, FigureStrip, Text } from "@/components";
import { StatusChip, VERDICT_CHIPS, VerdictChip } from "@/domains/assignments";
import { formatScore } from "@/utils/numbers";

import { describePeriod, SYNC_CHIPS } from "../labels";
import type { Report, RunResult, SyncState } from "../report";
import { Comparison } from "./Comparison";
import { SummaryRing } from "./SummaryRing";

interface ReportSummaryProps {
  report: Report;
  syncState: SyncState;
  isVerified: boolean | undefined;
}

export function ReportSummary({ report, syncState, isVerified }: ReportSummaryProps): ReactNode {
  const { completedAt, counts, correctedResult } = report;
  return (
    <Card>
      <XStack alignItems="center" gap="gutter">
        <SummaryRing report={report} />
        <YStack flex={1}>
          <Text variant="title">{report.siteName}</Text>
          <Text variant="small" color="secondary">
            {report.performerName}
          </Text>
          <Text variant="small" color="secondary">
            {describePeriod(report)}
          </Text>
          <XStack flexWrap="wrap" gap={6} marginTop="sm">
            {completedAt ? (
              <VerdictChip verdict={report.verdict} />
            ) : (
              <StatusChip status="in_progress" />
            )}
            {report.isLate && <Chip label="Late" tone="warning" icon="time" />}
            {(completedAt || syncState !== "synced") && <Chip {...SYNC_CHIPS[syncState]} />}
            {isVerified && <Chip label="Record verified" tone="primary" icon="shield-checkmark" />}
          </XStack>
        </YStack>
      </XStack>
      <FigureStrip
        figures={[
          { label: "Passed", value: counts.pass, color: "success" },
          { label: "Failed", value: counts.fail, color: "danger" },
          { label: "N.A.", value: counts.na },
        ]}
      />
      {correctedResult && (
        <Comparison
          subject="score"
          original={describeResult(report)}
          corrected={describeResult(correctedResult)}
        />
      )}
    </Card>
  );
}

function describeResult({ scoreTenths, verdict }: RunResult): string {
  const score = formatScore(scoreTenths);
  return verdict ? `${score}\n${VERDICT_CHIPS[verdict].label}` : score;
}
