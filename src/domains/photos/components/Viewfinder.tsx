import { View } from "@tamagui/core";
import { XStack } from "@tamagui/stacks";
import { CameraView } from "expo-camera";
import { type ReactNode, useRef, useState } from "react";
import { ActivityIndicator } from "react-native";

import { Button, Chip, IconButton, Touchable, useAnnouncement } from "@/components";
import { useWorkspace } from "@/domains/session";
import { toLocalPhotoView } from "@/sync";
import { COLUMN_STYLE, SIZE, useColors } from "@/theme";
import { formatCount } from "@/utils/numbers";

import type { CaptureSession } from "../hooks/useCaptureSession";
import { PhotoImage } from "./PhotoImage";

const PREVIEW_COUNT = 4;
const PREVIEW_SIZE = 56;

interface ViewfinderProps {
  session: CaptureSession;
  isTorchOn: boolean;
  /** No further photo may be added. */
  isFull: boolean;
  onPickFromGallery: (() => void) | undefined;
  onDone: () => Promise<void>;
  onCameraError: () => void;
}

export function Viewfinder(props: ViewfinderProps): ReactNode {
  const { session, isTorchOn, isFull, onPickFromGallery, onDone, onCameraError } = props;
  const { addedPhotos, isSaving } = session;
  const { memberId } = useWorkspace();
  const cameraView = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  useAnnouncement(
    addedPhotos.length > 0 ? `${formatCount(addedPhotos.length, "photo")} added` : undefined
  );

  async function takePicture(): Promise<string[]> {
    const picture = await cameraView.current?.takePictureAsync();
    return picture ? [picture.uri] : [];
  }

  return (
    <>
      <View flex={1} position="relative">
        <CameraView
          ref={cameraView}
          facing="back"
          // Without a ratio, Android crops the preview and shows less than the photo will.
          ratio="4:3"
          enableTorch={isTorchOn}
          responsiveOrientationWhenOrientationLocked
          onCameraReady={() => setIsReady(true)}
          onMountError={onCameraError}
          style={{ flex: 1 }}
        />
        {isFull && (
          <XStack position="absolute" top="gutter" width="100%" justifyContent="center">
            <Chip tone="warning" icon="information-circle" label="No more photos can be added" />
          </XStack>
        )}
        <XStack position="absolute" left="gutter" bottom="gutter" gap="sm" aria-hidden>
          {addedPhotos.slice(-PREVIEW_COUNT).map((input) => (
            <View
              key={input.id}
              width={PREVIEW_SIZE}
              height={PREVIEW_SIZE}
              overflow="hidden"
              borderRadius="input"
              borderWidth={2}
              borderColor="on-fill"
            >
              <PhotoImage photo={toLocalPhotoView(memberId, { input, uploadState: "pending" })} />
            </View>
          ))}
        </XStack>
      </View>
      <XStack style={COLUMN_STYLE} alignItems="center" gap="sm" padding="gutter">
        <XStack flex={1}>
          {onPickFromGallery && (
            <IconButton
              icon="images-outline"
              label="Choose from gallery"
              color="on-fill"
              isDisabled={isFull || isSaving}
              onPress={onPickFromGallery}
            />
          )}
        </XStack>
        <ShutterButton
          isDisabled={!isReady || isFull}
          isSaving={isSaving}
          onPress={() => session.addPhotos("camera", takePicture)}
        />
        <XStack flex={1} justifyContent="flex-end">
          <Button
            label="Done"
            variant={addedPhotos.length > 0 ? "primary" : "onNavy"}
            isCompact
            onPress={onDone}
          />
        </XStack>
      </XStack>
    </>
  );
}

interface ShutterButtonProps {
  isDisabled: boolean;
  isSaving: boolean;
  onPress: () => void;
}

function ShutterButton({ isDisabled, isSaving, onPress }: ShutterButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      aria-label="Take photo"
      aria-busy={isSaving}
      disabled={isDisabled || isSaving}
      onPress={onPress}
    >
      <View
        width={SIZE.answerButton}
        height={SIZE.answerButton}
        padding="xs"
        borderRadius="full"
        borderWidth={4}
        borderColor="on-fill"
        opacity={isDisabled ? 0.4 : 1}
      >
        <View flex={1} justifyContent="center" borderRadius="full" backgroundColor="on-fill">
          {isSaving && <ActivityIndicator color={colors.navy} aria-hidden />}
        </View>
      </View>
    </Touchable>
  );
}
