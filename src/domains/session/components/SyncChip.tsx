import { router } from "expo-router";
import type { ReactNode } from "react";
import { useShallow } from "zustand/react/shallow";

import { Chip, type ChipProps, Touchable } from "@/components";
import { listQueueEntries, type WorkspaceState } from "@/sync";
import { SIZE, SPACE } from "@/theme";

import { useWorkspaceState } from "../hooks";

/** Shows whether the phone's work has reached the server, and opens the sync screen. */
export function SyncChip(): ReactNode {
  const chip = useWorkspaceState(useShallow(describeSyncState));
  return (
    <Touchable
      aria-label={`Sync status: ${chip.label}`}
      onPress={() => router.navigate("/account/sync")}
      style={{ minHeight: SIZE.touchTarget, justifyContent: "center", paddingRight: SPACE.md }}
    >
      <Chip {...chip} />
    </Touchable>
  );
}

export function describeSyncState(state: WorkspaceState): Required<ChipProps> {
  const entries = listQueueEntries(state);
  const rejectedCount =
    entries.filter((entry) => entry.rejectionCode).length + state.unreadableKeys.length;
  const { failure } = state.syncStatus;
  if (rejectedCount > 0)
    return { label: `${rejectedCount} not sent`, tone: "danger", icon: "alert-circle" };
  if (!failure && (entries.length > 0 || !state.areDocumentsDownloaded)) {
    return { label: "Syncing", tone: "primary", icon: "sync" };
  }
  if (entries.length > 0)
    return { label: `${entries.length} waiting`, tone: "warning", icon: "cloud-upload" };
  if (failure === "connection") return { label: "Offline", tone: "warning", icon: "cloud-offline" };
  if (failure) return { label: "Retrying", tone: "warning", icon: "time" };
  return { label: "Synced", tone: "success", icon: "cloud-done" };
}
