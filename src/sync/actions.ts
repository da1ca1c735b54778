import type { PhotoInput } from "@/api";
import { createId } from "@/utils/ids";

import { createTimestamp } from "./clock";
import { type LocalAction, recordSchemas } from "./records";
import { buildPhoto } from "./runEdits";
import type { WorkspaceState } from "./state";
import { type Workspace, writeRecords } from "./workspace";

type ActionItem = LocalAction["item"];

/**
 * Saves a reported issue, comment, status change or training read on the phone. `buildItem` gets
 * the ID and time to use. The item's photos are results of `storePhotoFile`.
 */
export async function saveAction(
  workspace: Workspace,
  buildItem: (stamp: { id: string; createdAt: string }) => ActionItem
): Promise<void> {
  await writeRecords(workspace, (state) => {
    const earlierTimes = Object.values(state.actions).map((action) => action.createdAt);
    const stamp = { id: createId(), createdAt: createTimestamp(workspace, earlierTimes) };
    const action = recordSchemas.actions.parse({ ...stamp, item: buildItem(stamp), pending: true });
    const photos = listItemPhotos(action.item).map((photo) => buildPhoto(action.id, photo));
    return { save: { actions: [action], photos } };
  });
  workspace.onLocalChange?.("urgent");
}

/** Returns the actions in the order in which they were made. */
export function listActions(state: Pick<WorkspaceState, "actions">): LocalAction[] {
  return Object.values(state.actions).sort(
    (left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt)
  );
}

export function getItemIssueId({ issue, comment, statusChange }: ActionItem): string | undefined {
  return issue?.id ?? comment?.issueId ?? statusChange?.issueId;
}

export function listItemPhotos({ issue, comment, statusChange }: ActionItem): PhotoInput[] {
  return (issue ?? comment ?? statusChange)?.photos ?? [];
}
