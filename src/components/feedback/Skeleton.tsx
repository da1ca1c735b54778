import { View } from "@tamagui/core";
import { YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";
import Animated, { useReducedMotion } from "react-native-reanimated";

import { SPACE } from "@/theme";

import { Card } from "../ui/Card";

const PULSE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: 800,
  animationDirection: "alternate",
  animationIterationCount: "infinite",
} as const;

/** Placeholder cards for content that is loading. */
export function Skeleton({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[{ gap: SPACE.md }, !isMotionReduced && PULSE]}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} flexDirection="row" alignItems="center">
          <View width={40} height={40} borderRadius="full" backgroundColor="nested" />
          <YStack flex={1} gap="sm">
            <View width="65%" height={14} borderRadius="full" backgroundColor="border" />
            <View width="40%" height={12} borderRadius="full" backgroundColor="nested" />
          </YStack>
        </Card>
      ))}
    </Animated.View>
  );
}
