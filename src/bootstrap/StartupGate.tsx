import Ionicons from "@expo/vector-icons/Ionicons";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { useFonts } from "expo-font";
import { hideAsync } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";

import { Button, EmptyState, Screen, ScrollBody } from "@/components";
import { useSession } from "@/domains/session";
import { useServices } from "@/services";

const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

/** Keeps the splash screen up until the fonts and the stored session have loaded. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const { apiUrl } = useServices();
  const { status, sessionManager } = useSession();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isLoading = (!areFontsLoaded && !fontError) || status === "restoring";
  useEffect(() => {
    void sessionManager.restoreSession();
  }, [sessionManager]);
  useEffect(() => {
    if (!isLoading) void hideAsync();
  }, [isLoading]);

  if (isLoading) return null;
  if (apiUrl === "") return <NotConfiguredScreen />;
  if (status === "ready") return children;
  return <UnreadableStorageScreen onRetry={() => sessionManager.restoreSession()} />;
}

function NotConfiguredScreen(): ReactNode {
  return (
    <Screen title="Roundmark" headerLeft={null} needsConnection>
      <ScrollBody>
        <EmptyState
          icon="construct-outline"
          tone="warning"
          title="Roundmark is not configured"
          message="This copy of the app has no server address. Ask your IT team for a new one."
        />
      </ScrollBody>
    </Screen>
  );
}

function UnreadableStorageScreen({ onRetry }: { onRetry: () => Promise<void> }): ReactNode {
  return (
    <Screen
      title="Roundmark"
      headerLeft={null}
      footer={<Button label="Retry" icon="refresh" flex={1} onPress={onRetry} />}
    >
      <ScrollBody>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title="Can't open your saved work"
          message="Nothing has been deleted. Check that your phone has free storage, then try again."
        />
      </ScrollBody>
    </Screen>
  );
}
