import type { ReactNode } from "react";

import { type ColorName, SIZE } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isDisabled,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={{
        width: SIZE.touchTarget,
        height: SIZE.touchTarget,
        alignItems: "center",
        justifyContent: "center",
        opacity: isDisabled ? 0.4 : 1,
      }}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}
