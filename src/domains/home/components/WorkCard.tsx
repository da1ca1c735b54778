import { XStack } from "@tamagui/stacks";
import { router } from "expo-router";
import { memo, type ReactNode } from "react";

import { Button, Chip, ListCard, ListRow, ProgressBar, RowGroup, Text } from "@/components";
import { CATEGORY_ICONS, formatDayAndTime, StatusChip, type WorkItem } from "@/domains/assignments";
import { useRunProgress } from "@/domains/runs";
import { formatSiteTime } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

import { describeItem, getItemChip, selectFigures } from "../describeItem";

interface WorkCardProps {
  item: WorkItem;
  nowMs: number;
  onDiscard: (item: WorkItem) => void;
}

export const WorkCard = memo(function WorkCard(props: WorkCardProps): ReactNode {
  const { item, nowMs, onDiscard } = props;
  const figures = selectFigures(item, useRunProgress(item.id, item.localRun !== undefined));
  const chip = getItemChip(item);
  const isCompleted = item.status === "completed";
  const rowProps = {
    title: item.templateName,
    subtitle: describeItem(item, figures, nowMs),
    icon: CATEGORY_ICONS[item.category],
    tone: chip.tone,
    trailing: <Chip {...chip} />,
    onPress: () => router.navigate(isCompleted ? `/runs/${item.id}/report` : `/runs/${item.id}`),
    children: figures && !isCompleted && (
      <ProgressBar
        label={`${figures.answeredCount} of ${figures.stepCount} answered`}
        total={figures.stepCount}
        segments={[{ value: figures.answeredCount, tone: "primary" }]}
      />
    ),
  };
  if (isCompleted || item.kind === "assigned") return <ListCard {...rowProps} />;
  return (
    <RowGroup>
      <ListRow {...rowProps} />
      <XStack alignItems="center" gap="sm">
        <Text variant="caption" color="secondary" flex={1} paddingVertical="sm">
          {item.kind === "withdrawn"
            ? "Cancelled, closed or reassigned since you began. You can still submit it."
            : item.startedAt &&
              `Started ${formatDayAndTime(item.startedAt, item.siteTimeZone, nowMs)}`}
        </Text>
        <Button label="Discard" variant="link" onPress={() => onDiscard(item)} />
      </XStack>
    </RowGroup>
  );
});

export function UpcomingCard({ item }: { item: WorkItem }): ReactNode {
  const details = [
    item.dueAt && `Due ${formatSiteTime(item.dueAt, item.siteTimeZone)}`,
    item.isShared && "Shared",
  ];
  return (
    <ListCard
      title={item.templateName}
      subtitle={`${joinDetails(details)}\n${item.siteName}`}
      icon={CATEGORY_ICONS[item.category]}
      tone="neutral"
      trailing={item.status === "not_open" ? <StatusChip status={item.status} /> : undefined}
      onPress={() => router.navigate(`/runs/${item.id}`)}
    />
  );
}
