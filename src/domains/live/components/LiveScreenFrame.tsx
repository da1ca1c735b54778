import { View } from "@tamagui/core";
import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";

import { Chip } from "@/components";
import { TabScreen, useNowMs } from "@/domains/session";
import { useIsOnline } from "@/services";
import { formatAge } from "@/utils/dates";

const FOCUSED_TICK_MS = 1000;
const UNFOCUSED_TICK_MS = 60_000;
/** Leaves room for "Updated 14 seconds ago" on a screen 320 points wide. */
const HEADER_SIDE_WIDTH = 76;

interface LiveScreenFrameProps {
  generatedAt: string | undefined;
  hasError: boolean;
  children: ReactNode;
}

/** Shows the age of the data in the header. It owns the timer, so `children` are not rebuilt. */
export function LiveScreenFrame({
  generatedAt,
  hasError,
  children,
}: LiveScreenFrameProps): ReactNode {
  const nowMs = useNowMs(useIsFocused() ? FOCUSED_TICK_MS : UNFOCUSED_TICK_MS);
  const isLive = useIsOnline() && !hasError;
  return (
    <TabScreen
      title="Live Status"
      subtitle={generatedAt && `Updated ${formatAge(generatedAt, nowMs)}`}
      needsConnection
      headerSideWidth={HEADER_SIDE_WIDTH}
      headerRight={
        <View paddingRight="md">
          {isLive ? (
            <Chip label="Live" tone="success" icon="ellipse" />
          ) : (
            <Chip label="Not live" tone="warning" icon="cloud-offline" />
          )}
        </View>
      }
    >
      {children}
    </TabScreen>
  );
}
