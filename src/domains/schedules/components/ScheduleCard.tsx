import { XStack } from "@tamagui/stacks";
import { router } from "expo-router";
import type { ReactNode } from "react";

import type { ScheduleSummary } from "@/api";
import { Chip, ListCard } from "@/components";
import { CATEGORY_ICONS } from "@/domains/assignments";

import { describeAssignees, describeSites, describeTiming } from "../descriptions";
import { ScheduleStatusChip } from "./ScheduleStatusChip";

export function ScheduleCard({ summary }: { summary: ScheduleSummary }): ReactNode {
  const isIssuing = summary.status === "active" && !summary.templateArchived;
  return (
    <ListCard
      title={summary.templateName}
      subtitle={describeTiming(summary)}
      icon={CATEGORY_ICONS[summary.category]}
      tone={isIssuing ? "primary" : "neutral"}
      onPress={() => router.navigate(`/manager/schedules/${summary.id}`)}
    >
      <XStack flexWrap="wrap" gap="sm">
        {!isIssuing && <ScheduleStatusChip summary={summary} />}
        <Chip label={describeSites(summary)} icon="storefront-outline" />
        <Chip
          label={describeAssignees(summary)}
          icon={summary.shared ? "people-outline" : "person-outline"}
        />
      </XStack>
    </ListCard>
  );
}
