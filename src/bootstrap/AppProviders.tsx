import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactNode, useEffect, useState } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { ToastHost } from "@/components";
import { createPreferencesStore, PreferencesContext } from "@/domains/preferences";
import { SessionProvider } from "@/domains/session";
import { type Services, ServicesContext } from "@/services";
import type { SessionManager } from "@/sync";
import { ThemeProvider, useColors, useThemeName } from "@/theme";
import { installValidationMessages } from "@/utils/validationMessages";

import { StartupGate } from "./StartupGate";

installValidationMessages();

interface AppProvidersProps {
  services: Services;
  sessionManager: SessionManager;
  children: ReactNode;
}

export function AppProviders({ services, sessionManager, children }: AppProvidersProps): ReactNode {
  const [preferences] = useState(() => createPreferencesStore(services.storage));
  const theme = useStore(preferences, (state) => state.theme);
  const systemTheme = useColorScheme() === "dark" ? "dark" : "light";
  useEffect(() => services.appearance.setTheme(theme), [services, theme]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <PreferencesContext value={preferences}>
              <SessionProvider sessionManager={sessionManager}>
                <ThemeProvider name={theme === "system" ? systemTheme : theme}>
                  <SystemAppearance />
                  <StartupGate>{children}</StartupGate>
                  <ToastHost />
                </ThemeProvider>
              </SessionProvider>
            </PreferencesContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Applies the theme to the status bar and to the window behind the screens. */
function SystemAppearance(): ReactNode {
  const { page } = useColors();
  useEffect(() => {
    void setBackgroundColorAsync(page);
  }, [page]);
  return <StatusBar style={useThemeName() === "dark" ? "light" : "dark"} />;
}
