import { type PhotoInput, type PhotoSource, zPhotoInput } from "@/api";
import { createId } from "@/utils/ids";

import { createTimestamp } from "./clock";
import type { Workspace } from "./workspace";

/** A finished image in a temporary file: a PNG for a signature, otherwise a JPEG. */
export interface CapturedImage {
  uri: string;
  width: number;
  height: number;
  source: PhotoSource;
}

export function getPhotoPath(
  memberId: string,
  { id, source }: Pick<PhotoInput, "id" | "source">
): string {
  return `${memberId}/photos/${id}.${source === "signature" ? "png" : "jpg"}`;
}

/** Moves `image` out of the cache, which the system may empty, and returns its record. */
export async function storePhotoFile(
  workspace: Workspace,
  { uri, ...image }: CapturedImage
): Promise<PhotoInput> {
  const photo = { ...image, id: createId(), takenAt: createTimestamp(workspace) };
  const digest = await workspace.files.storeFile(uri, getPhotoPath(workspace.memberId, photo));
  return zPhotoInput.parse({ ...photo, ...digest });
}

/** Deletes the photo's file, unless a saved record refers to it. */
export async function deletePhotoFile(
  { store, files, memberId }: Workspace,
  photo: Pick<PhotoInput, "id" | "source">
): Promise<void> {
  if (!store.getState().photos[photo.id]) await files.deleteFile(getPhotoPath(memberId, photo));
}
