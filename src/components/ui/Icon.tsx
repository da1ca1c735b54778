import Ionicons from "@expo/vector-icons/Ionicons";
import { memo, type ReactNode } from "react";

import { type ColorName, useColors } from "@/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control or text beside it carries the meaning. */
export const Icon = memo(function Icon({ name, size = 22, color = "text" }: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
});
