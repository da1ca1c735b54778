import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { useColors } from "@/theme";

/** The loading state of a `FullScreenModal`. */
export function FullScreenSpinner(): ReactNode {
  const colors = useColors();
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={colors["on-fill"]}
      style={{ flex: 1 }}
    />
  );
}
