import { type ReactNode, useState } from "react";

import type { PhotoView } from "@/sync";

import { PhotoTile } from "./PhotoTile";
import { PhotoViewer } from "./PhotoViewer";

/** One photo, which opens the viewer. */
export function PhotoThumbnail({ photo }: { photo: PhotoView }): ReactNode {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <>
      <PhotoTile
        photo={photo}
        label={photo.source === "signature" ? "Signature" : "Photo"}
        hasUploadBadge={photo.uploadState !== "uploaded"}
        onPress={() => setIsViewerOpen(true)}
      />
      {isViewerOpen && (
        <PhotoViewer
          photos={[photo]}
          initialPhotoId={photo.id}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}
