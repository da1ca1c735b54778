import { View } from "@tamagui/core";
import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { ActivityIndicator } from "react-native";

import { FullScreenModal, Icon, Touchable, ZoomableImage } from "@/components";
import { useLocalFile } from "@/domains/photos";
import { useWorkspace } from "@/domains/session";
import { useColors } from "@/theme";

import { loadTrainingFile } from "../trainingFiles";
import { DownloadFailureBanner } from "./DownloadFailureBanner";

/** A taller image would push the text off the screen. */
const MIN_ASPECT_RATIO = 1;
const MAX_ASPECT_RATIO = 3;

export function TrainingImage({
  mediaUrl,
  caption,
}: {
  mediaUrl: string;
  caption: string | undefined;
}): ReactNode {
  const workspace = useWorkspace();
  const colors = useColors();
  const {
    data: file,
    isError,
    refetch,
  } = useLocalFile(["trainingImage", mediaUrl], () => loadTrainingFile(workspace, mediaUrl));
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  const [isEnlarged, setIsEnlarged] = useState(false);
  if (isError) return <DownloadFailureBanner fileKind="image" onRetry={refetch} />;

  return (
    <>
      <Touchable aria-label="Enlarge image" disabled={!file} onPress={() => setIsEnlarged(true)}>
        <View
          style={{
            aspectRatio: Math.min(Math.max(aspectRatio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO),
          }}
          position="relative"
          justifyContent="center"
          overflow="hidden"
          borderRadius="button"
          backgroundColor="nested"
          aria-hidden
        >
          {file ? (
            <Image
              source={{ uri: file.uri }}
              contentFit="contain"
              cachePolicy="memory"
              onLoad={({ source }) => setAspectRatio(source.width / source.height)}
              style={{ flex: 1 }}
            />
          ) : (
            <ActivityIndicator color={colors.secondary} />
          )}
          <View
            position="absolute"
            right="sm"
            bottom="sm"
            padding={6}
            borderRadius="full"
            backgroundColor="scrim"
          >
            <Icon name="expand" size={16} color="on-fill" />
          </View>
        </View>
      </Touchable>
      {isEnlarged && file && (
        <FullScreenModal title="Image" subtitle={caption} onClose={() => setIsEnlarged(false)}>
          <ZoomableImage uri={file.uri} label={caption || "Training image"} />
        </FullScreenModal>
      )}
    </>
  );
}
