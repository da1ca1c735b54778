import { XStack, YStack } from "@tamagui/stacks";
import { type ReactNode, useState } from "react";

import type { IssueActivity, IssueComment, IssueDetail } from "@/api";
import {
  Avatar,
  Button,
  Card,
  Icon,
  IconCircle,
  SectionLabel,
  Text,
  Touchable,
} from "@/components";
import { useNowMs, useWorkspaceState } from "@/domains/session";
import { SIZE } from "@/theme";
import { formatRecentTime } from "@/utils/dates";

import { buildTimeline, describeActivity } from "../timeline";
import { IssuePhotos } from "./IssuePhotos";
import { QueueChip } from "./QueueChip";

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

function CommentRow({ comment, timeText }: { comment: IssueComment; timeText: string }): ReactNode {
  const action = useWorkspaceState((state) => state.actions[comment.id]);
  return (
    <XStack gap="md">
      <Avatar name={comment.authorName} />
      <YStack flex={1} gap="sm" justifyContent="center">
        <EntryText text={comment.text} caption={`${comment.authorName} · ${timeText}`} />
        <IssuePhotos photos={comment.photos} />
        {action?.pending && (
          <XStack>
            <QueueChip actions={[action]} />
          </XStack>
        )}
      </YStack>
    </XStack>
  );
}

function ActivityRow(props: { activity: IssueActivity; timeText: string }): ReactNode {
  const { text, icon } = describeActivity(props.activity);
  return (
    <XStack gap="md" alignItems="center">
      <IconCircle icon={icon} tone="neutral" />
      <YStack flex={1}>
        <EntryText text={`${props.activity.actorName} ${text}`} caption={props.timeText} />
      </YStack>
    </XStack>
  );
}

function EntryText({ text, caption }: { text: string; caption: string }): ReactNode {
  return (
    <YStack accessible>
      <Text variant="small">{text}</Text>
      <Text variant="caption" color="secondary">
        {caption}
      </Text>
    </YStack>
  );
}
