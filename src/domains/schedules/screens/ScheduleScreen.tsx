import { XStack } from "@tamagui/stacks";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import type { Schedule, ScheduleSummary } from "@/api";
import {
  Banner,
  Button,
  Chip,
  ListCard,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  ScrollBody,
} from "@/components";
import { CATEGORY_ICONS, CATEGORY_LABELS } from "@/domains/assignments";

import { ScheduleDetails } from "../components/ScheduleDetails";
import { ScheduleStatusChip } from "../components/ScheduleStatusChip";
import { ScheduleStatusRow } from "../components/ScheduleStatusRow";
import { describeTiming } from "../descriptions";
import { useSchedule } from "../queries";

export function ScheduleScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSchedule(id);
  const footer = query.data?.summary.canEdit && (
    <Button
      label="Edit schedule"
      icon="create-outline"
      flex={1}
      onPress={() => router.navigate(`/manager/schedules/${id}/edit`)}
    />
  );
  return (
    <Screen title="Schedule" needsConnection footer={footer}>
      <ScrollBody onRefresh={query.refetch}>
        <QueryView query={query}>{(schedule) => <ScheduleContent schedule={schedule} />}</QueryView>
      </ScrollBody>
    </Screen>
  );
}

function ScheduleContent({ schedule }: { schedule: Schedule }): ReactNode {
  const { summary } = schedule;
  const { id, status } = summary;
  const canChangeStatus = summary.canEdit && status !== "ended";
  return (
    <>
      <ListCard
        title={summary.templateName}
        subtitle={describeTiming(summary)}
        icon={CATEGORY_ICONS[summary.category]}
      >
        <XStack flexWrap="wrap" gap="sm">
          <ScheduleStatusChip summary={summary} />
          <Chip label={CATEGORY_LABELS[summary.category]} />
        </XStack>
      </ListCard>
      <Banner tone="neutral" message={describeRestriction(summary)} />
      <ScheduleDetails schedule={schedule} />
      <RowGroup>
        {status === "active" && (
          <ListRow
            title="Upcoming assignments"
            icon="swap-horizontal-outline"
            onPress={() => router.navigate(`/manager/assignments?scheduleId=${id}`)}
          />
        )}
        <ListRow
          title="View checklist"
          icon="document-text-outline"
          onPress={() => router.navigate(`/manager/templates/${summary.templateId}`)}
        />
        {canChangeStatus && (
          <ScheduleStatusRow
            scheduleId={id}
            targetStatus={status === "paused" ? "active" : "paused"}
          />
        )}
        {canChangeStatus && <ScheduleStatusRow scheduleId={id} targetStatus="ended" />}
      </RowGroup>
    </>
  );
}

function describeRestriction({
  status,
  templateArchived,
  canEdit,
}: ScheduleSummary): string | undefined {
  if (status === "ended") return "This schedule has ended and issues no more assignments.";
  if (templateArchived) return "Nothing is issued while its checklist is archived.";
  return canEdit
    ? undefined
    : "It also covers sites that you don't manage, so you can't change it.";
}
