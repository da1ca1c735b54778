import type { ReactNode } from "react";

import { SERVER_FAILURE_MESSAGE } from "@/api";
import { EmptyState, Skeleton } from "@/components";
import { useSyncLoop, useWorkspaceState } from "@/domains/session";

/** What a list of the member's work shows until the first pull has arrived. */
export function FirstSyncPlaceholder(): ReactNode {
  const syncLoop = useSyncLoop();
  const failure = useWorkspaceState((state) => state.syncStatus.failure);
  if (!failure) return <Skeleton />;
  const isOffline = failure === "connection";
  return (
    <EmptyState
      icon={isOffline ? "cloud-offline-outline" : "alert-circle-outline"}
      tone={isOffline ? "warning" : "danger"}
      title={isOffline ? "Can't connect" : "Couldn't load your work"}
      message={
        isOffline
          ? "Connect once to download your checklists. After that they work offline."
          : SERVER_FAILURE_MESSAGE
      }
      action={{
        label: "Retry",
        icon: "refresh",
        variant: "secondary",
        onPress: () => syncLoop.syncNow(),
      }}
    />
  );
}
