import type { ReactNode } from "react";
import { useShallow } from "zustand/react/shallow";

import { Banner, Button, EmptyState, List, Screen } from "@/components";
import { FirstSyncPlaceholder } from "@/domains/assignments";
import { useNowMs, useSyncLoop, useWorkspaceState } from "@/domains/session";
import { listUnreadNotificationIds } from "@/sync";

import { NotificationCard } from "../components/NotificationCard";
import { useNotificationActions } from "../hooks/useNotificationActions";
import { usePushPermission } from "../hooks/usePushPermission";

export function InboxScreen(): ReactNode {
  const syncLoop = useSyncLoop();
  const nowMs = useNowMs();
  const notifications = useWorkspaceState((state) => state.workingSet.notifications);
  const hasSynced = useWorkspaceState((state) => state.workingSet.cursor !== "");
  const unreadIds = useWorkspaceState(useShallow(listUnreadNotificationIds));
  const { markRead, openNotification } = useNotificationActions();
  const { permission = "granted", changePermission } = usePushPermission();
  const hasUnread = unreadIds.length > 0;

  return (
    <Screen
      title="Notifications"
      subtitle={hasUnread ? `${unreadIds.length} unread` : undefined}
      footer={
        hasUnread && (
          <Button
            label="Mark all as read"
            variant="secondary"
            icon="checkmark-done"
            flex={1}
            onPress={() => markRead(unreadIds)}
          />
        )
      }
    >
      <List
        items={notifications}
        getKey={({ id }) => id}
        renderItem={(notification) => (
          <NotificationCard
            notification={notification}
            isUnread={unreadIds.includes(notification.id)}
            nowMs={nowMs}
            onPress={() => openNotification({ ...notification, notificationId: notification.id })}
          />
        )}
        header={
          permission !== "granted" && (
            <Banner
              tone="primary"
              icon="notifications-off"
              message="Notifications are off on this phone, so they only appear here."
              action={{ label: "Turn on", onPress: changePermission }}
            />
          )
        }
        empty={
          hasSynced ? (
            <EmptyState
              icon="notifications-outline"
              title="No notifications yet"
              message="New assignments, reminders and issues that need you will appear here."
            />
          ) : (
            <FirstSyncPlaceholder />
          )
        }
        onRefresh={() => syncLoop.syncNow()}
      />
    </Screen>
  );
}
