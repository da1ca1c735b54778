import { View } from "@tamagui/core";
import type { ReactNode } from "react";

import { Icon, Touchable } from "@/components";
import type { PhotoView } from "@/sync";

import { UPLOAD_STATE_CHIPS } from "../uploadStates";
import { PhotoImage } from "./PhotoImage";

export const TILE_SIZE = 72;

interface PhotoTileProps {
  photo: PhotoView;
  label: string;
  hasUploadBadge: boolean;
  onPress: () => void;
}

export function PhotoTile(props: PhotoTileProps): ReactNode {
  const { photo, label, hasUploadBadge, onPress } = props;
  const uploadChip = UPLOAD_STATE_CHIPS[photo.uploadState];
  return (
    <Touchable
      aria-label={hasUploadBadge ? `${label}, ${uploadChip.label}` : label}
      onPress={onPress}
    >
      <View
        width={TILE_SIZE}
        height={TILE_SIZE}
        position="relative"
        overflow="hidden"
        borderRadius="button"
      >
        <PhotoImage photo={photo} />
        {hasUploadBadge && (
          <View
            position="absolute"
            right="xs"
            bottom="xs"
            padding="xs"
            borderRadius="full"
            backgroundColor={`${uploadChip.tone}-tint`}
          >
            <Icon name={uploadChip.icon} size={14} color={uploadChip.tone} />
          </View>
        )}
      </View>
    </Touchable>
  );
}
