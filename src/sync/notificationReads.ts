import { markNotificationsRead } from "@/api";

import type { WorkspaceState } from "./state";
import type { Workspace } from "./workspace";

/** Leaves out the notifications that were read on this phone, whether or not the server knows. */
export function listUnreadNotificationIds(state: WorkspaceState): string[] {
  return listServerUnreadIds(state).filter((id) => !state.readNotificationIds.includes(id));
}

/** Marks notifications as read on the phone. The next cycle tells the server. */
export async function saveNotificationReads(
  workspace: Workspace,
  notificationIds: readonly string[]
): Promise<void> {
  await workspace.enqueueTask(async () => {
    const pendingIds = listPendingReadIds(workspace.store.getState());
    const readNotificationIds = [...new Set([...pendingIds, ...notificationIds])];
    await workspace.documents.writeDocument("readNotificationIds", readNotificationIds);
    workspace.store.setState({ readNotificationIds });
  });
  workspace.onLocalChange?.("edit");
}

export async function pushNotificationReads({ store, connection }: Workspace): Promise<void> {
  const ids = listPendingReadIds(store.getState());
  if (ids.length > 0) await markNotificationsRead({ client: connection.client, body: { ids } });
}

function listPendingReadIds(state: WorkspaceState): string[] {
  return listServerUnreadIds(state).filter((id) => state.readNotificationIds.includes(id));
}

function listServerUnreadIds({ workingSet }: WorkspaceState): string[] {
  return workingSet.notifications.filter(({ readAt }) => !readAt).map(({ id }) => id);
}
