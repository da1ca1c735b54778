import { router } from "expo-router";
import { useMemo } from "react";

import { showStorageError } from "@/components";
import { useWorkspace } from "@/domains/session";
import { saveNotificationReads } from "@/sync";

import { getTargetPath, type PushData } from "../targets";

interface NotificationActions {
  markRead: (notificationIds: string[]) => Promise<void>;
  /** Marks the notification as read and opens its record. */
  openNotification: (data: PushData) => void;
}

export function useNotificationActions(): NotificationActions {
  const workspace = useWorkspace();
  return useMemo(() => {
    async function markRead(notificationIds: string[]): Promise<void> {
      try {
        await saveNotificationReads(workspace, notificationIds);
      } catch {
        showStorageError();
      }
    }

    function openNotification(data: PushData): void {
      if (data.notificationId) void markRead([data.notificationId]);
      const path = getTargetPath(data);
      // Live Status is a tab, which lies under any open screen.
      if (data.kind === "assignment_overdue" && router.canDismiss()) router.dismissTo(path);
      else router.navigate(path);
    }

    return { markRead, openNotification };
  }, [workspace]);
}
