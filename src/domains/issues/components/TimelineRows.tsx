import { XStack, YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import type { IssueActivity, IssueComment } from "@/api";
import { Avatar, IconCircle, Text } from "@/components";
import { useWorkspaceState } from "@/domains/session";

import { describeActivity } from "../timeline";
import { IssuePhotos } from "./IssuePhotos";
import { QueueChip } from "./QueueChip";

export function CommentRow({
  comment,
  timeText,
}: {
  comment: IssueComment;
  timeText: string;
}): ReactNode {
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

export function ActivityRow(props: { activity: IssueActivity; timeText: string }): ReactNode {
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
