import { XStack } from "@tamagui/stacks";
import { type ReactNode, useState } from "react";

import type { IssueDetail } from "@/api";
import { Button, Card, Icon, SectionLabel, Text, Touchable } from "@/components";
import { useNowMs } from "@/domains/session";
import { SIZE } from "@/theme";
import { formatRecentTime } from "@/utils/dates";

import { buildTimeline } from "../timeline";
import { ActivityRow, CommentRow } from "./TimelineRows";

const PAGE_SIZE = 20;

interface ActivitySectionProps {
  detail: IssueDetail;
  /** Without it, the section is read-only. */
  onAddComment?: () => void;
}

export function ActivitySection({ detail, onAddComment }: ActivitySectionProps): ReactNode {
  const nowMs = useNowMs();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const entries = buildTimeline(detail);
  return (
    <>
      <SectionLabel>Activity</SectionLabel>
      <Card gap="gutter">
        {onAddComment && <AddCommentButton onPress={onAddComment} />}
        {entries.slice(0, rowCount).map((entry) => {
          const timeText = formatRecentTime(entry.time, detail.issue.siteTimeZone, nowMs);
          return "comment" in entry ? (
            <CommentRow key={entry.key} comment={entry.comment} timeText={timeText} />
          ) : (
            <ActivityRow key={entry.key} activity={entry.activity} timeText={timeText} />
          );
        })}
        {entries.length > rowCount && (
          <Button
            label="Show earlier activity"
            variant="link"
            onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          />
        )}
      </Card>
    </>
  );
}

function AddCommentButton({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <Touchable aria-label="Add a comment" onPress={onPress}>
      <XStack
        alignItems="center"
        minHeight={SIZE.touchTarget}
        paddingHorizontal="md"
        borderRadius="input"
        borderWidth={1}
        borderColor="input-border"
      >
        <Text color="secondary" flex={1}>
          Add a comment
        </Text>
        <Icon name="camera-outline" color="secondary" />
      </XStack>
    </Touchable>
  );
}
