import { XStack, YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import { describeError, isRefusal, type SchedulePreview } from "@/api";
import { Banner, Card, Divider, Icon, Skeleton, Text } from "@/components";
import { useNowMs } from "@/domains/session";
import { formatRecentTime } from "@/utils/dates";
import { formatCount } from "@/utils/numbers";

import type { FormPreview } from "../hooks/useFormPreview";
import { SCHEDULE_ERROR_MESSAGES } from "../scheduleForm";

/** Shows the next due times of the schedule in the form. */
export function PreviewCard({ input, query }: FormPreview): ReactNode {
  if (!input) {
    return (
      <Banner tone="neutral" message="Choose a checklist and sites to see when it falls due." />
    );
  }
  if (query.error) {
    return (
      <Banner
        tone="warning"
        title="No preview."
        message={describeError(query.error, SCHEDULE_ERROR_MESSAGES)}
        action={isRefusal(query.error) ? undefined : { label: "Retry", onPress: query.refetch }}
      />
    );
  }
  if (!query.data) return <Skeleton rowCount={1} />;
  return <DueTimeList preview={query.data} isRecurring={input.recurrence !== "once"} />;
}

function DueTimeList({
  preview,
  isRecurring,
}: {
  preview: SchedulePreview;
  isRecurring: boolean;
}): ReactNode {
  const nowMs = useNowMs();
  return (
    <Card>
      <YStack role="list" aria-label="Next due times" gap="sm">
        {preview.nextDueTimes.map((dueAt) => (
          <XStack key={dueAt} role="listitem" alignItems="center" gap="sm">
            <Icon name="time-outline" size={18} color="primary" />
            <Text flexShrink={1}>{formatRecentTime(dueAt, preview.timeZone, nowMs)}</Text>
          </XStack>
        ))}
      </YStack>
      <Divider />
      <Text variant="small" color="secondary">
        {`${formatCount(preview.assignmentCount, "assignment")} ${isRecurring ? "in the next 14 days" : "in all"}`}
      </Text>
    </Card>
  );
}
