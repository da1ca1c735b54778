import { useState } from "react";
import type { RefreshControlProps } from "react-native";

import { useColors } from "@/theme";

/** Returns the props of a pull-to-refresh control, which spins only for the user's own refresh. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined
): RefreshControlProps | undefined {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  return {
    refreshing: isRefreshing,
    tintColor: colors.secondary,
    colors: [colors.primary],
    progressBackgroundColor: colors.card,
    onRefresh: () => {
      setIsRefreshing(true);
      void onRefresh().finally(() => setIsRefreshing(false));
    },
  };
}
