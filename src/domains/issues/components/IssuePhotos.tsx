import type { ReactNode } from "react";

import type { Photo } from "@/api";
import { PhotoStrip } from "@/domains/photos";
import { useWorkspace, useWorkspaceState } from "@/domains/session";
import { toLocalPhotoView, toServerPhotoView } from "@/sync";

/** Shows `photos`, from this phone's own files for as long as it has them. */
export function IssuePhotos({ photos }: { photos: Photo[] }): ReactNode {
  const { memberId } = useWorkspace();
  const localPhotos = useWorkspaceState((state) => state.photos);
  const photoViews = photos.map((photo) => {
    const localPhoto = localPhotos[photo.id];
    return localPhoto ? toLocalPhotoView(memberId, localPhoto) : toServerPhotoView(photo);
  });
  return <PhotoStrip photos={photoViews} />;
}
