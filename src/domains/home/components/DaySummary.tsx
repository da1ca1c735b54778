import { YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import { Card, ProgressRing, Text } from "@/components";
import { formatDayAndTime, type WorkItem, type WorkList } from "@/domains/assignments";
import { formatCount } from "@/utils/numbers";

interface DaySummaryProps {
  workList: WorkList;
  nowMs: number;
}

export function DaySummary({ workList, nowMs }: DaySummaryProps): ReactNode {
  const items = workList.today.filter(({ kind }) => kind !== "withdrawn");
  if (items.length === 0) return null;
  const openItems = items.filter(({ status }) => status !== "completed");
  const completedCount = items.length - openItems.length;
  const isDone = openItems.length === 0;
  return (
    <Card flexDirection="row" alignItems="center">
      <ProgressRing
        fraction={completedCount / items.length}
        size={60}
        tone={isDone ? "success" : "primary"}
      >
        <Text
          variant={items.length < 10 ? "label" : "caption"}
          weight="bold"
          maxFontSizeMultiplier={1}
        >
          {`${completedCount}/${items.length}`}
        </Text>
      </ProgressRing>
      <YStack flex={1}>
        <Text variant="strong">
          {isDone ? "All done for today" : `${formatCount(openItems.length, "checklist")} to go`}
        </Text>
        <Text variant="small" color="secondary">
          {describeOpenItems([...openItems, ...workList.upcoming], nowMs)}
        </Text>
      </YStack>
    </Card>
  );
}

/** Returns "1 overdue · next due 11:00". The assignments among `items` are in order of due time. */
function describeOpenItems(items: WorkItem[], nowMs: number): string {
  const overdueCount = items.filter(({ status }) => status === "overdue").length;
  const next = items.find(({ dueAt }) => dueAt && Date.parse(dueAt) >= nowMs);
  const nextTime = next?.dueAt && formatDayAndTime(next.dueAt, next.siteTimeZone, nowMs);
  if (overdueCount === 0) return nextTime ? `Next due ${nextTime}` : "Nothing else is scheduled";
  return nextTime ? `${overdueCount} overdue · next due ${nextTime}` : `${overdueCount} overdue`;
}
