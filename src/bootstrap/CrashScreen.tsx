import type { ErrorBoundaryProps } from "expo-router";
import { type ReactNode, useEffect } from "react";

import { Button, EmptyState, Screen, ScrollBody } from "@/components";
import { useServices } from "@/services";

/** Replaces the screens after one of them throws. The session and its sync keep running. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { crashReports } = useServices();
  useEffect(() => {
    crashReports.reportError(error);
  }, [crashReports, error]);
  return (
    <Screen
      title="Roundmark"
      headerLeft={null}
      footer={<Button label="Reopen Roundmark" icon="refresh" flex={1} onPress={retry} />}
    >
      <ScrollBody>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title="Something went wrong"
          message="That screen had to close. Your saved answers and photos are safe on this phone."
        />
      </ScrollBody>
    </Screen>
  );
}
