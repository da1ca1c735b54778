import type { PhotoView, QueueEntry } from "@/sync";

import type { SyncState } from "./report";

/** A run is synced once it and its last photo are stored, whichever phone took that photo. */
export function getSyncState(
  entry: QueueEntry | undefined,
  photos: Pick<PhotoView, "uploadState">[]
): SyncState {
  if (entry?.rejectionCode) return "rejected";
  if (entry) return "pending";
  return photos.some(({ uploadState }) => uploadState === "missing") ? "photo_missing" : "synced";
}
