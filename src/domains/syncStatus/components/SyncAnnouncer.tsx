import { type ReactNode, useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";

import { describeSyncState, useWorkspaceState } from "@/domains/session";
import type { Tone } from "@/theme";

/** "Syncing" has no entry, so the sync that follows each answer is not announced. */
const ANNOUNCEMENTS: Partial<Record<Tone, string>> = {
  success: "Your work is synced.",
  warning: "Can't sync at the moment. Your work is saved on this phone.",
  danger: "Some of your work wasn't sent. Open Sync status to see why.",
};

/** Tells a screen reader's user when sync stops working, and when it works again. Mount it once. */
export function SyncAnnouncer(): ReactNode {
  const message = useWorkspaceState((state) => ANNOUNCEMENTS[describeSyncState(state).tone]);
  const lastMessage = useRef(ANNOUNCEMENTS.success);
  useEffect(() => {
    if (!message || message === lastMessage.current) return;
    lastMessage.current = message;
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return null;
}
