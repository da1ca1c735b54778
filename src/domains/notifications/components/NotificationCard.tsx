import { XStack, YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import type { Notification, NotificationKind } from "@/api";
import { Card, Chip, IconCircle, type IconName, Text, Touchable } from "@/components";
import type { Tone } from "@/theme";
import { formatAge } from "@/utils/dates";

const KIND_ICONS: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  assignment_new: { icon: "list-outline", tone: "primary" },
  assignment_due: { icon: "time-outline", tone: "warning" },
  assignment_overdue: { icon: "alarm-outline", tone: "danger" },
  issue_new: { icon: "flag-outline", tone: "danger" },
  issue_assigned: { icon: "person-add-outline", tone: "primary" },
  run_already_completed: { icon: "checkmark-done-outline", tone: "success" },
};

interface NotificationCardProps {
  notification: Notification;
  isUnread: boolean;
  nowMs: number;
  onPress: () => void;
}

export function NotificationCard(props: NotificationCardProps): ReactNode {
  const { notification, isUnread, nowMs, onPress } = props;
  const { icon, tone } = KIND_ICONS[notification.kind];
  return (
    <Touchable onPress={onPress}>
      <Card flexDirection="row">
        <IconCircle icon={icon} tone={isUnread ? tone : "neutral"} />
        <YStack flex={1} gap={2}>
          <Text weight={isUnread ? "semibold" : "regular"} numberOfLines={3}>
            {notification.title}
          </Text>
          <Text variant="small" color="secondary" numberOfLines={4}>
            {notification.body}
          </Text>
          <XStack alignItems="center" justifyContent="space-between" gap="sm" minHeight={24}>
            <Text variant="caption" color="secondary" flexShrink={1}>
              {formatAge(notification.createdAt, nowMs)}
            </Text>
            {isUnread && <Chip label="Unread" tone="primary" />}
          </XStack>
        </YStack>
      </Card>
    </Touchable>
  );
}
