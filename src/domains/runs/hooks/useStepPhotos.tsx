import type { ReactNode } from "react";
import { useShallow } from "zustand/react/shallow";

import type { Step } from "@/api";
import { MAX_STEP_PHOTO_COUNT, PhotoStrip, usePhotoCapture } from "@/domains/photos";

import { buildAddPhotoEdit, buildDeletePhotoEdit } from "../photoEdits";
import { listStepPhotos } from "../stepRules";
import { useChecklist, useChecklistState } from "./useChecklist";

interface StepPhotos {
  hasPhotos: boolean;
  openCamera: () => void;
  strip: ReactNode;
  /** Must stay mounted while the camera is open. */
  camera: ReactNode;
}

export function useStepPhotos(step: Step): StepPhotos {
  const { controller, run } = useChecklist();
  const photos = useChecklistState(useShallow(({ record }) => listStepPhotos(record, step)));
  const capture = usePhotoCapture({
    allowGallery: step.type !== "photo",
    remainingCount: Math.max(MAX_STEP_PHOTO_COUNT - photos.length, 0),
    onPhoto: (photo) => controller.savePhotoEdit(step, buildAddPhotoEdit(step, photo)),
  });

  function deletePhoto(photoId: string): Promise<void> {
    const { record } = controller.store.getState();
    return controller.savePhotoEdit(step, buildDeletePhotoEdit(record, step, photoId));
  }

  const strip = (
    <PhotoStrip
      photos={photos}
      maxCount={MAX_STEP_PHOTO_COUNT}
      isDraft={!run}
      onAdd={capture.openCamera}
      onDelete={({ id }) => deletePhoto(id)}
    />
  );
  return {
    hasPhotos: photos.length > 0,
    openCamera: capture.openCamera,
    strip,
    camera: capture.element,
  };
}
