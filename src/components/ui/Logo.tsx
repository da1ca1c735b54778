import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";

import { useColors } from "@/theme";

import { ProgressRing } from "./ProgressRing";

/** Roundmark's mark: a progress ring around a check. */
export function Logo({ size, isOnNavy }: { size: number; isOnNavy?: boolean }): ReactNode {
  const colors = useColors();
  return (
    <ProgressRing fraction={0.78} size={size} trackColor={isOnNavy ? "navy-border" : "border"}>
      <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
        <Path
          d="M34 51 L45 62 L66 38"
          fill="none"
          stroke={isOnNavy ? colors["on-fill"] : colors.text}
          strokeWidth={7}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </ProgressRing>
  );
}
