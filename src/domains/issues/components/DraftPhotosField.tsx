import type { ReactNode } from "react";

import type { PhotoInput } from "@/api";
import { Banner } from "@/components";
import { MAX_ISSUE_PHOTO_COUNT, PhotoStrip, usePhotoCapture } from "@/domains/photos";
import { useWorkspace } from "@/domains/session";
import { deletePhotoFile, toLocalPhotoView } from "@/sync";

interface DraftPhotosFieldProps {
  photos: PhotoInput[];
  maxCount?: number;
  /** Takes a function, because several photos can arrive between two renders. */
  onUpdate: (updatePhotos: (photos: PhotoInput[]) => PhotoInput[]) => void;
}

/** The photos of a form that has not been sent. */
export function DraftPhotosField(props: DraftPhotosFieldProps): ReactNode {
  const { photos, maxCount = MAX_ISSUE_PHOTO_COUNT, onUpdate } = props;
  const workspace = useWorkspace();
  const capture = usePhotoCapture({
    allowGallery: true,
    remainingCount: maxCount - photos.length,
    onPhoto: (photo) => onUpdate((current) => [...current, photo]),
  });
  if (maxCount === 0 && photos.length === 0) {
    return (
      <Banner
        tone="neutral"
        message={`This issue has reached its limit of ${MAX_ISSUE_PHOTO_COUNT} photos.`}
      />
    );
  }
  return (
    <>
      <PhotoStrip
        isDraft
        label="Photos"
        maxCount={maxCount}
        photos={photos.map((input) =>
          toLocalPhotoView(workspace.memberId, { input, uploadState: "pending" })
        )}
        onAdd={capture.openCamera}
        onDelete={(photo) => {
          onUpdate((current) => current.filter(({ id }) => id !== photo.id));
          return deletePhotoFile(workspace, photo);
        }}
      />
      {capture.element}
    </>
  );
}
