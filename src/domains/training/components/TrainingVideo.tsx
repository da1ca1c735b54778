import { View } from "@tamagui/core";
import { YStack } from "@tamagui/stacks";
import { type ReactNode, useState } from "react";

import { Banner, Icon, Text, Touchable } from "@/components";
import { useServices } from "@/services";
import { SPACE } from "@/theme";

import { useTrainingDownload } from "../hooks/useTrainingDownload";
import { DownloadFailureBanner } from "./DownloadFailureBanner";
import { TransferProgress } from "./TransferProgress";

const PLAY_BUTTON_SIZE = 60;

export function TrainingVideo({
  mediaUrl,
  caption,
}: {
  mediaUrl: string;
  caption: string | undefined;
}): ReactNode {
  const { VideoPlayer } = useServices();
  const { isOnPhone, progress, hasFailed, loadFile } = useTrainingDownload(mediaUrl);
  const [playback, setPlayback] = useState<{ uri?: string; hasFailed?: boolean }>({});
  const playVideo = (): void => loadFile(({ uri }) => setPlayback({ uri }));
  return (
    <YStack gap="md">
      <View
        style={{ aspectRatio: 16 / 9 }}
        overflow="hidden"
        borderRadius="button"
        backgroundColor="navy-bottom"
      >
        {playback.uri ? (
          <VideoPlayer
            uri={playback.uri}
            label={caption || "Training video"}
            onError={() => setPlayback({ hasFailed: true })}
          />
        ) : (
          <Touchable
            aria-label="Play video"
            disabled={progress !== undefined}
            onPress={playVideo}
            style={{ flex: 1, alignItems: "center", justifyContent: "center", gap: SPACE.sm }}
          >
            <View
              width={PLAY_BUTTON_SIZE}
              height={PLAY_BUTTON_SIZE}
              alignItems="center"
              justifyContent="center"
              borderRadius="full"
              backgroundColor="primary-fill"
            >
              <Icon name="play" size={28} color="on-fill" />
            </View>
            <Text variant="caption" color="navy-secondary" maxFontSizeMultiplier={1.3}>
              {isOnPhone ? "Saved on this phone" : "Downloads, then plays offline too"}
            </Text>
          </Touchable>
        )}
      </View>
      {progress !== undefined && <TransferProgress label="Downloading video" fraction={progress} />}
      {hasFailed && <DownloadFailureBanner fileKind="video" onRetry={playVideo} />}
      {playback.hasFailed && <Banner tone="danger" message="This phone can't play this video." />}
    </YStack>
  );
}
