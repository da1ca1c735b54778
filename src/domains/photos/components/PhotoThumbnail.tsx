import { type ReactNode, useState } from "react";

import type { PhotoView } from "@/sync";

import { PhotoTile } from "./PhotoTile";
import { PhotoViewer } from "./PhotoViewer";

interface PhotoThumbnailProps {
  photo: PhotoView;
  /** The photos that the viewer pages through, `photo` among them. */
  photos?: readonly PhotoView[];
  size?: number;
}

/** One photo, which opens the viewer. */
export function PhotoThumbnail({ photo, photos = [photo], size }: PhotoThumbnailProps): ReactNode {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <>
      <PhotoTile
        photo={photo}
        label={photo.source === "signature" ? "Signature" : "Photo"}
        size={size}
        hasUploadBadge={photo.uploadState !== "uploaded"}
        onPress={() => setIsViewerOpen(true)}
      />
      {isViewerOpen && (
        <PhotoViewer
          photos={photos}
          initialPhotoId={photo.id}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}
