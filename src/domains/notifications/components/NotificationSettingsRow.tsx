import type { ReactNode } from "react";

import { Chip, ListRow } from "@/components";
import type { PushPermission } from "@/services/push";

import { usePushPermission } from "../hooks/usePushPermission";

const SUBTITLES: Record<PushPermission, string> = {
  granted: "Change in your phone's Settings",
  undetermined: "Tap to turn on",
  denied: "Turn on in your phone's Settings",
};

/** A row for a `RowGroup` that shows and changes the notification permission. */
export function NotificationSettingsRow(): ReactNode {
  const { permission, changePermission } = usePushPermission();
  const chip =
    permission === "granted" ? (
      <Chip label="On" tone="success" icon="checkmark-circle" />
    ) : (
      <Chip label="Off" icon="notifications-off" />
    );
  return (
    <ListRow
      title="Notifications"
      subtitle={permission && SUBTITLES[permission]}
      icon="notifications-outline"
      trailing={permission && chip}
      onPress={changePermission}
    />
  );
}
