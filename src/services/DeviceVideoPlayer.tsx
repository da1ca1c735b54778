import { useEventListener } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { type ReactNode, useEffect } from "react";

export interface VideoPlayerProps {
  uri: string;
  label: string;
  onError: () => void;
}

/** Plays the video at `uri` with the system's controls, filling its parent. */
export function DeviceVideoPlayer({ uri, label, onError }: VideoPlayerProps): ReactNode {
  const player = useVideoPlayer(uri);
  useEffect(() => {
    player.play();
  }, [player]);
  useEventListener(player, "statusChange", ({ status }) => {
    if (status === "error") onError();
  });
  return (
    <VideoView
      player={player}
      aria-label={label}
      nativeControls
      contentFit="contain"
      style={{ width: "100%", height: "100%" }}
    />
  );
}
