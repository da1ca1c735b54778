import { View } from "@tamagui/core";
import { XStack } from "@tamagui/stacks";
import { type ReactNode, useState } from "react";

import type { PhotoSource } from "@/api";
import {
  Button,
  Chip,
  FullScreenMessage,
  FullScreenModal,
  IconButton,
  ZoomableImage,
} from "@/components";
import { useNowMs } from "@/domains/session";
import type { PhotoView } from "@/sync";
import { COLUMN_STYLE, SIZE } from "@/theme";
import { formatAge } from "@/utils/dates";

import { usePhotoUri } from "../hooks/usePhotoUri";
import { UPLOAD_STATE_CHIPS } from "../uploadStates";
import { DeletePhotoSheet } from "./DeletePhotoSheet";
import { FullScreenSpinner } from "./FullScreenSpinner";

const SOURCE_PREFIXES: Record<PhotoSource, string> = {
  camera: "Taken",
  gallery: "From gallery,",
  signature: "Signed",
};

export interface PhotoViewerOptions {
  photos: readonly PhotoView[];
  /** The photos belong to a form that has not been sent, so they have no upload state. */
  isDraft?: boolean;
  /** Called once the user has confirmed. A rejection is shown to the user. */
  onDelete?: (photo: PhotoView) => unknown;
  /** By default, the photos taken on this phone can be deleted. */
  canDelete?: (photo: PhotoView) => boolean;
}

interface PhotoViewerProps extends PhotoViewerOptions {
  initialPhotoId: string;
  onClose: () => void;
}

export function PhotoViewer(props: PhotoViewerProps): ReactNode {
  const { photos, initialPhotoId, isDraft, onDelete, canDelete = isLocalPhoto, onClose } = props;
  const nowMs = useNowMs();
  const [requestedIndex, setRequestedIndex] = useState(() =>
    photos.findIndex(({ id }) => id === initialPhotoId)
  );
  const [photoIdToDelete, setPhotoIdToDelete] = useState<string>();
  const index = Math.max(0, Math.min(requestedIndex, photos.length - 1));
  const photo = photos[index];
  if (!photo) return null;

  async function deletePhoto(deletedPhoto: PhotoView): Promise<void> {
    await onDelete?.(deletedPhoto);
    if (photos.length === 1) onClose();
  }

  const title =
    photo.source === "signature" ? "Signature" : `Photo ${index + 1} of ${photos.length}`;
  const hasMultiplePhotos = photos.length > 1;
  return (
    <FullScreenModal
      title={title}
      subtitle={`${SOURCE_PREFIXES[photo.source]} ${formatAge(photo.takenAt, nowMs)}`}
      headerRight={
        onDelete &&
        canDelete(photo) && (
          <IconButton
            icon="trash-outline"
            label="Delete photo"
            color="on-fill"
            onPress={() => setPhotoIdToDelete(photo.id)}
          />
        )
      }
      onClose={onClose}
    >
      <ViewerImage
        key={photo.id}
        photo={photo}
        label={title}
        onSwipe={(offset) => setRequestedIndex(index + offset)}
      />
      <XStack
        style={COLUMN_STYLE}
        minHeight={SIZE.answerButton}
        alignItems="center"
        paddingHorizontal="sm"
      >
        {hasMultiplePhotos && (
          <IconButton
            icon="chevron-back"
            label="Previous photo"
            color="on-fill"
            isDisabled={index === 0}
            onPress={() => setRequestedIndex(index - 1)}
          />
        )}
        <View flex={1} alignItems="center">
          {!isDraft && <Chip {...UPLOAD_STATE_CHIPS[photo.uploadState]} />}
        </View>
        {hasMultiplePhotos && (
          <IconButton
            icon="chevron-forward"
            label="Next photo"
            color="on-fill"
            isDisabled={index === photos.length - 1}
            onPress={() => setRequestedIndex(index + 1)}
          />
        )}
      </XStack>
      {photoIdToDelete === photo.id && (
        <DeletePhotoSheet
          onConfirm={() => deletePhoto(photo)}
          onClose={() => setPhotoIdToDelete(undefined)}
        />
      )}
    </FullScreenModal>
  );
}

function isLocalPhoto(photo: PhotoView): boolean {
  return photo.localPath !== undefined;
}

interface ViewerImageProps {
  photo: PhotoView;
  label: string;
  onSwipe: (indexOffset: number) => void;
}

function ViewerImage({ photo, ...imageProps }: ViewerImageProps): ReactNode {
  const { data: uri, isPending, isError, refetch } = usePhotoUri(photo);
  if (uri) return <ZoomableImage uri={uri} {...imageProps} />;
  if (isPending) return <FullScreenSpinner />;
  if (isError) {
    return (
      <FullScreenMessage
        icon="cloud-offline-outline"
        title="Couldn't load this photo"
        message="It isn't on your phone yet. Check your connection and try again."
      >
        <Button label="Retry" variant="onNavy" icon="refresh" onPress={refetch} />
      </FullScreenMessage>
    );
  }
  return (
    <FullScreenMessage
      icon="cloud-upload-outline"
      title="Not uploaded yet"
      message="It will appear once the phone that took it has synced."
    />
  );
}
