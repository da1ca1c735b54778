import { useQuery } from "@tanstack/react-query";

import { showToast } from "@/components";
import { useServices } from "@/services";
import type { PushPermission } from "@/services/push";

interface PushPermissionState {
  /** Undefined until it has been read. It is read again whenever the app returns to the front. */
  permission: PushPermission | undefined;
  /** Shows the system's prompt if it can still be shown, and otherwise opens system settings. */
  changePermission: () => Promise<void>;
  refreshPermission: () => Promise<unknown>;
}

export function usePushPermission(): PushPermissionState {
  const { push } = useServices();
  const { data: permission, refetch: refreshPermission } = useQuery({
    queryKey: ["pushPermission"],
    queryFn: () => push.getPermission(),
    persister: undefined,
  });

  async function changePermission(): Promise<void> {
    try {
      await (permission === "undetermined" ? push.requestPermission() : push.openSettings());
    } catch {
      showToast("Open your phone's Settings to change notifications.", { isError: true });
    }
    await refreshPermission();
  }

  return { permission, changePermission, refreshPermission };
}
