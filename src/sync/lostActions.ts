import { listMissingRecords, type TrainingRead } from "@/api";

import { type ArchiveEntry, readArchive, updateArchive } from "./actionArchive";
import { listActions } from "./actions";
import { getServerTimeMs } from "./clock";
import { deletePhotoFile } from "./photoFiles";
import { buildPhoto } from "./runEdits";
import { listOwnerPhotos, type WorkingSet } from "./state";
import { type Workspace, writeRecords } from "./workspace";

const ARCHIVE_RETENTION_MS = 7 * 24 * 60 * 60_000;
const MAX_PULL_GAP_MS = 60 * 60_000;
const MAX_REQUEST_ID_COUNT = 1000;

type SentAction = Pick<ArchiveEntry, "action" | "photos">;

/** Reports whether two consecutive pulls are a reason to look for actions that the server lost. */
export function shouldCheckActions(previous: WorkingSet, current: WorkingSet): boolean {
  return (
    current.issues !== previous.issues ||
    current.trainingReads !== previous.trainingReads ||
    Date.parse(current.serverTime) - Date.parse(previous.serverTime) > MAX_PULL_GAP_MS
  );
}

/**
 * Queues the actions and photos again that the server acknowledged and no longer has, as after it
 * is restored from a backup. An old copy is deleted only here, once the server has confirmed it.
 */
export async function requeueLostActions(workspace: Workspace): Promise<void> {
  const state = workspace.store.getState();
  const entries = (await readArchive(workspace)).filter(({ action }) => !state.actions[action.id]);
  const unarchivedActions = listActions(state)
    .filter((action) => !action.pending)
    .map((action) => ({ action, photos: listOwnerPhotos(state, action.id) }));
  const sentActions = [...entries, ...unarchivedActions];
  const missingIds = await findMissingIds(workspace, sentActions);
  const lostActions = sentActions.filter((sent) =>
    listSentIds(sent).some((id) => missingIds.has(id))
  );
  await writeRecords(workspace, () => ({
    save: {
      actions: lostActions.map(({ action }) => ({ ...action, pending: true })),
      photos: lostActions
        .flatMap(({ photos }) => photos)
        .map((photo) =>
          missingIds.has(photo.id) ? buildPhoto(photo.ownerId, photo.input) : photo
        ),
    },
  }));

  const cutoffMs = getServerTimeMs(workspace) - ARCHIVE_RETENTION_MS;
  const expiredEntries = entries.filter(({ archivedAtMs }) => archivedAtMs < cutoffMs);
  await updateArchive(workspace, { remove: [...lostActions, ...expiredEntries] });
  for (const { input } of expiredEntries.flatMap(({ photos }) => photos))
    await deletePhotoFile(workspace, input);
}

/** Returns the IDs of all that the server has acknowledged. */
function listSentIds({ action, photos }: SentAction): string[] {
  const uploadedPhotos = photos.filter(({ uploadState }) => uploadState === "uploaded");
  return [action, ...uploadedPhotos].map(({ id }) => id);
}

async function findMissingIds(
  { store, connection }: Workspace,
  sentActions: SentAction[]
): Promise<Set<string>> {
  // A training read has no ID on the server, but the working set holds all of the member's.
  const storedReadKeys = new Set(store.getState().workingSet.trainingReads.map(getReadKey));
  const missingIds = sentActions.flatMap(({ action: { id, item } }) =>
    item.trainingRead && !storedReadKeys.has(getReadKey(item.trainingRead)) ? [id] : []
  );
  const ids = sentActions.filter(({ action }) => !action.item.trainingRead).flatMap(listSentIds);
  for (let index = 0; index < ids.length; index += MAX_REQUEST_ID_COUNT) {
    const body = { ids: ids.slice(index, index + MAX_REQUEST_ID_COUNT) };
    const { data } = await listMissingRecords({ client: connection.client, body });
    missingIds.push(...data.ids);
  }
  return new Set(missingIds);
}

function getReadKey({ templateId, trainingItemId }: TrainingRead): string {
  return `${templateId}/${trainingItemId}`;
}
