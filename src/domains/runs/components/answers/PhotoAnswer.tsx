import type { ReactNode } from "react";

import type { Step } from "@/api";

import { useStepPhotos } from "../../hooks/useStepPhotos";
import { CaptureButton } from "./CaptureButton";
import { NaToggle } from "./NaToggle";

export function PhotoAnswer({ step }: { step: Step }): ReactNode {
  const photos = useStepPhotos(step);
  return (
    <>
      {photos.hasPhotos ? (
        photos.strip
      ) : (
        <CaptureButton label="Add photo" icon="camera-outline" onPress={photos.openCamera} />
      )}
      <NaToggle step={step} />
      {photos.camera}
    </>
  );
}
