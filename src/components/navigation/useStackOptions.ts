import { useReducedMotion } from "react-native-reanimated";

interface StackOptions {
  headerShown: false;
  animation: "none" | "default";
}

/** Returns the `screenOptions` of every stack. Each `Screen` draws its own header. */
export function useStackOptions(): StackOptions {
  return { headerShown: false, animation: useReducedMotion() ? "none" : "default" };
}
