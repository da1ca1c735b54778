import type { ReactNode } from "react";
import { useShallow } from "zustand/react/shallow";

import { Banner, ListCard } from "@/components";
import { describeSyncState, useNowMs, useWorkspaceState } from "@/domains/session";
import { useIsOnline } from "@/services";
import { formatAge } from "@/utils/dates";
import { formatCount } from "@/utils/numbers";

const FAILURE_MESSAGES = {
  connection:
    "Can't reach the server. Your work is safe on this phone and will be sent automatically.",
  server:
    "The last sync didn't finish. Your work is safe on this phone and will be sent automatically.",
};

export function SyncSummary(): ReactNode {
  const { label, icon, tone } = useWorkspaceState(useShallow(describeSyncState));
  const { cursor, serverTime } = useWorkspaceState((state) => state.workingSet);
  const failure = useWorkspaceState((state) => state.syncStatus.failure);
  const unreadableCount = useWorkspaceState((state) => state.unreadableKeys.length);
  const isOnline = useIsOnline();
  const nowMs = useNowMs(1000);
  return (
    <>
      <ListCard
        title={label}
        subtitle={cursor === "" ? "Not synced yet" : `Last synced ${formatAge(serverTime, nowMs)}`}
        icon={icon}
        tone={tone}
      />
      {/* Offline, the screen's own banner says the same. */}
      {isOnline && failure && <Banner tone="warning" message={FAILURE_MESSAGES[failure]} />}
      {unreadableCount > 0 && (
        <Banner
          tone="danger"
          title={`${formatCount(unreadableCount, "saved item")} can't be read.`}
          message="Nothing has been deleted. Keep the app installed and tell your admin."
        />
      )}
    </>
  );
}
