import { View } from "@tamagui/core";
import { type ReactNode, useState } from "react";

import { Banner, Button, FullScreenMessage, FullScreenModal, IconButton } from "@/components";
import { useServices } from "@/services";
import { formatCount } from "@/utils/numbers";

import { useCameraPermission } from "../hooks/useCameraPermission";
import { type CaptureOptions, useCaptureSession } from "../hooks/useCaptureSession";
import { FullScreenSpinner } from "./FullScreenSpinner";
import { Viewfinder } from "./Viewfinder";

export function CameraModal(props: CaptureOptions & { onClose: () => void }): ReactNode {
  const { allowGallery, remainingCount, onPhoto, onClose } = props;
  const { camera, gallery } = useServices();
  const permission = useCameraPermission();
  const session = useCaptureSession(onPhoto);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const isCameraShown = permission === "granted" && !hasCameraFailed;

  function pickFromGallery(): void {
    session.addPhotos("gallery", () => gallery.pickImages(remainingCount));
  }

  async function closeWhenSaved(): Promise<void> {
    // Closing would hide the message of a save that fails.
    if (await session.waitUntilSaved()) onClose();
  }

  const torchButton = (
    <IconButton
      icon={isTorchOn ? "flashlight" : "flashlight-outline"}
      label={isTorchOn ? "Turn torch off" : "Turn torch on"}
      color={isTorchOn ? "warning-fill" : "on-fill"}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );
  const galleryButtons = allowGallery && (
    <>
      <Button
        label="Choose from gallery"
        variant="onNavy"
        icon="images-outline"
        isLoading={session.isSaving}
        isDisabled={remainingCount <= 0}
        onPress={pickFromGallery}
      />
      {session.addedPhotos.length > 0 && (
        <Button label="Done" variant="onNavy" icon="checkmark" onPress={closeWhenSaved} />
      )}
    </>
  );

  return (
    <FullScreenModal
      title="Add photos"
      subtitle={describeProgress(session.addedPhotos.length, remainingCount)}
      headerRight={isCameraShown && torchButton}
      onClose={closeWhenSaved}
    >
      {session.errorMessage && (
        <View paddingHorizontal="gutter" paddingBottom="sm">
          <Banner tone="danger" message={session.errorMessage} />
        </View>
      )}
      {permission === "pending" && <FullScreenSpinner />}
      {permission === "denied" && (
        <FullScreenMessage
          icon="camera-outline"
          title="Camera access is off"
          message="Roundmark uses the camera to record photos as evidence. Allow camera access in Settings, then come back here."
        >
          <Button label="Open Settings" icon="settings-outline" onPress={camera.openSettings} />
          {galleryButtons}
        </FullScreenMessage>
      )}
      {permission === "granted" && hasCameraFailed && (
        <FullScreenMessage
          icon="alert-circle-outline"
          title="The camera didn't start"
          message="Close any other app that is using it, then try again."
        >
          <Button label="Try again" icon="refresh" onPress={() => setHasCameraFailed(false)} />
          {galleryButtons}
        </FullScreenMessage>
      )}
      {isCameraShown && (
        <Viewfinder
          session={session}
          isTorchOn={isTorchOn}
          isFull={remainingCount <= 0}
          onPickFromGallery={allowGallery ? pickFromGallery : undefined}
          onDone={closeWhenSaved}
          onCameraError={() => setHasCameraFailed(true)}
        />
      )}
    </FullScreenModal>
  );
}

function describeProgress(addedCount: number, remainingCount: number): string {
  const capacity = remainingCount > 0 ? `Room for ${remainingCount} more` : "Limit reached";
  return addedCount > 0 ? `${formatCount(addedCount, "photo")} added · ${capacity}` : capacity;
}
