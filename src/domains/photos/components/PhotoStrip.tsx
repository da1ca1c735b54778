import { View } from "@tamagui/core";
import { XStack, YStack } from "@tamagui/stacks";
import { type ReactNode, useState } from "react";

import { Icon, Text, Touchable } from "@/components";
import type { PhotoView } from "@/sync";

import { PhotoTile, TILE_SIZE } from "./PhotoTile";
import { PhotoViewer, type PhotoViewerOptions } from "./PhotoViewer";

interface PhotoStripProps extends PhotoViewerOptions {
  label?: string;
  /** Shown as "2 of 10". The add tile goes once it is reached. */
  maxCount?: number;
  onAdd?: () => void;
}

/** Thumbnails that open the viewer, and a tile to add more. */
export function PhotoStrip({
  label,
  maxCount,
  onAdd,
  ...viewerOptions
}: PhotoStripProps): ReactNode {
  const { photos, isDraft } = viewerOptions;
  const [openPhotoId, setOpenPhotoId] = useState<string>();
  if (photos.length === 0 && !onAdd) return null;

  // "Uploaded" says nothing about a photo that came from the server.
  const hasUploadBadge = (photo: PhotoView): boolean =>
    !isDraft && (photo.uploadState !== "uploaded" || photo.localPath !== undefined);

  return (
    <YStack gap="sm">
      {(label !== undefined || maxCount !== undefined) && (
        <XStack justifyContent="space-between" gap="sm">
          <Text variant="label" flexShrink={1}>
            {label ?? "Photos"}
          </Text>
          {maxCount !== undefined && (
            <Text
              variant="small"
              color="secondary"
              isFigure
            >{`${photos.length} of ${maxCount}`}</Text>
          )}
        </XStack>
      )}
      <XStack flexWrap="wrap" gap="sm">
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            label={`Photo ${index + 1} of ${photos.length}`}
            hasUploadBadge={hasUploadBadge(photo)}
            onPress={() => setOpenPhotoId(photo.id)}
          />
        ))}
        {onAdd && photos.length < (maxCount ?? Infinity) && <AddPhotoTile onPress={onAdd} />}
      </XStack>
      {openPhotoId && (
        <PhotoViewer
          {...viewerOptions}
          initialPhotoId={openPhotoId}
          onClose={() => setOpenPhotoId(undefined)}
        />
      )}
    </YStack>
  );
}

function AddPhotoTile({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <Touchable aria-label="Add photo" onPress={onPress}>
      <View
        width={TILE_SIZE}
        height={TILE_SIZE}
        alignItems="center"
        justifyContent="center"
        borderRadius="button"
        borderWidth={1}
        borderStyle="dashed"
        borderColor="primary"
        backgroundColor="primary-tint"
      >
        <Icon name="camera-outline" size={26} color="primary" />
      </View>
    </Touchable>
  );
}
