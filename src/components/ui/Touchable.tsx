import type { ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

const PRESSED_SCALE = 0.98;

interface TouchableProps extends PressableProps {
  style?: Exclude<PressableProps["style"], (...args: never[]) => unknown>;
}

/** The base of everything that can be tapped: a button that shows when it is pressed. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  const scale = useReducedMotion() ? 1 : PRESSED_SCALE;
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && { opacity: 0.75, transform: [{ scale }] }]}
      {...props}
    />
  );
}
