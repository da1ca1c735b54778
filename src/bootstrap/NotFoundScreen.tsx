import { router } from "expo-router";
import type { ReactNode } from "react";

import { EmptyState, Screen } from "@/components";

export function NotFoundScreen(): ReactNode {
  return (
    <Screen title="Not found">
      <EmptyState
        icon="compass-outline"
        title="This link doesn't lead anywhere"
        message="It may be incomplete or out of date."
        action={{ label: "Go to the start", onPress: () => router.replace("/") }}
      />
    </Screen>
  );
}
