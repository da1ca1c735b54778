import Ionicons from "@expo/vector-icons/Ionicons";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { YStack } from "@tamagui/stacks";
import { useFonts } from "expo-font";
import { hideAsync } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";

import { EmptyState } from "@/components";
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
  if (apiUrl !== "" && status === "ready") return children;
  return (
    <YStack role="main" flex={1} justifyContent="center" backgroundColor="page">
      {apiUrl === "" ? (
        <EmptyState
          icon="construct-outline"
          tone="warning"
          title="Roundmark is not configured"
          message="This copy of the app has no server address. Ask your IT team for a new one."
        />
      ) : (
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title="Can't open your saved work"
          message="Nothing has been deleted. Check that your phone has free storage, then try again."
          action={{
            label: "Retry",
            icon: "refresh",
            onPress: () => sessionManager.restoreSession(),
          }}
        />
      )}
    </YStack>
  );
}
