import { View } from "@tamagui/core";
import { Image } from "expo-image";
import type { ReactNode } from "react";

import { Icon } from "@/components";
import type { PhotoView } from "@/sync";

import { usePhotoUri } from "../hooks/usePhotoUri";

/** Fills its parent with the photo, or with a placeholder while the phone lacks its file. */
export function PhotoImage({ photo }: { photo: PhotoView }): ReactNode {
  const { data: uri, isError } = usePhotoUri(photo);
  if (!uri) {
    return (
      <View flex={1} alignItems="center" justifyContent="center" backgroundColor="nested">
        <Icon name={isError ? "cloud-offline-outline" : "image-outline"} color="secondary" />
      </View>
    );
  }
  const isSignature = photo.source === "signature";
  return (
    <View flex={1} backgroundColor={isSignature ? "on-fill" : "nested"} aria-hidden>
      <Image
        source={{ uri }}
        recyclingKey={photo.id}
        contentFit={isSignature ? "contain" : "cover"}
        cachePolicy="memory"
        style={{ flex: 1 }}
      />
    </View>
  );
}
