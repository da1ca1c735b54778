import { useQueryClient } from "@tanstack/react-query";
import { type ReactNode, useEffect } from "react";

import { useSession, useSyncLoop } from "@/domains/session";
import { useServices } from "@/services";

import { useDueReminders } from "../hooks/useDueReminders";
import { useNotificationActions } from "../hooks/useNotificationActions";
import { usePushRegistration } from "../hooks/usePushRegistration";
import { pushDataSchema } from "../targets";

/** Connects the push service to the session. Mount it once, beside the root navigator. */
export function PushListener(): ReactNode {
  const { push } = useServices();
  const { member } = useSession();
  useEffect(() => {
    // The next person to use the phone must not see the last member's notifications.
    if (!member) void push.clearNotifications();
  }, [push, member]);
  return member && <MemberPushListener key={member.workspace.memberId} />;
}

function MemberPushListener(): ReactNode {
  const { push } = useServices();
  const syncLoop = useSyncLoop();
  const queryClient = useQueryClient();
  const { openNotification } = useNotificationActions();
  const reminderSource = usePushRegistration();
  useDueReminders(reminderSource);

  useEffect(
    () =>
      push.onReceive(() => {
        void syncLoop.syncNow();
        void queryClient.invalidateQueries();
      }),
    [push, syncLoop, queryClient]
  );

  useEffect(
    () =>
      push.onOpen((data) => {
        void syncLoop.syncNow();
        const pushData = pushDataSchema.safeParse(data).data;
        if (pushData) openNotification(pushData);
      }),
    [push, syncLoop, openNotification]
  );

  return null;
}
