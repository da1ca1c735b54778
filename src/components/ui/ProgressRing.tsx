import { View } from "@tamagui/core";
import type { ReactNode } from "react";
import Svg, { Circle } from "react-native-svg";

import { type ColorName, type Tone, useColors } from "@/theme";

interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
  size: number;
  tone?: Tone;
  trackColor?: ColorName;
  /** The text in the centre, which is also the ring's text alternative. */
  children?: ReactNode;
}

export function ProgressRing({
  fraction,
  size,
  tone = "primary",
  trackColor = "border",
  children,
}: ProgressRingProps): ReactNode {
  const colors = useColors();
  const strokeWidth = size / 10;
  const centre = size / 2;
  const circle = { cx: centre, cy: centre, r: centre - strokeWidth / 2, strokeWidth, fill: "none" };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View
      width={size}
      height={size}
      position="relative"
      alignItems="center"
      justifyContent="center"
    >
      <View position="absolute" aria-hidden>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors[trackColor]} />
          {fraction > 0 && (
            <Circle
              {...circle}
              stroke={colors[`${tone}-fill`]}
              strokeLinecap="round"
              strokeDasharray={`${circumference * fraction} ${circumference}`}
              transform={`rotate(-90 ${centre} ${centre})`}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
