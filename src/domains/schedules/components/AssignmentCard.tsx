import { XStack } from "@tamagui/stacks";
import { router } from "expo-router";
import type { ReactNode } from "react";

import type { AssignmentDetail } from "@/api";
import { Chip, ListCard } from "@/components";
import { CATEGORY_ICONS, StatusChip } from "@/domains/assignments";
import { formatRecentTime } from "@/utils/dates";

interface AssignmentCardProps {
  detail: AssignmentDetail;
  nowMs: number;
}

export function AssignmentCard({ detail, nowMs }: AssignmentCardProps): ReactNode {
  const { assignment, assigneeName, status } = detail;
  return (
    <ListCard
      title={assignment.templateName}
      subtitle={formatRecentTime(assignment.dueAt, detail.siteTimeZone, nowMs)}
      icon={CATEGORY_ICONS[assignment.category]}
      onPress={() => router.navigate(`/oversight/assignments/${assignment.id}`)}
    >
      <XStack flexWrap="wrap" gap="sm">
        {status !== "not_started" && <StatusChip status={status} />}
        <Chip label={detail.siteName} icon="storefront-outline" />
        <Chip
          label={assigneeName ?? "Shared"}
          icon={assigneeName ? "person-outline" : "people-outline"}
        />
      </XStack>
    </ListCard>
  );
}
