import { router } from "expo-router";
import type { ReactNode } from "react";

import { EmptyState, Screen } from "@/components";
import { useStartPath } from "@/domains/auth";

export function NotFoundScreen(): ReactNode {
  const startPath = useStartPath();
  return (
    <Screen title="Not found">
      <EmptyState
        icon="compass-outline"
        title="This link doesn't lead anywhere"
        message="It may be incomplete or out of date."
        action={{ label: "Go to the start", onPress: () => router.replace(startPath) }}
      />
    </Screen>
  );
}
