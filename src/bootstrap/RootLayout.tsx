import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import type { ReactNode } from "react";

import { useSession } from "@/domains/session";
import { useColors, useThemeName } from "@/theme";

/** The route directories that need a membership. Each one's layout checks the role. */
const MEMBER_ROUTES = ["(tabs)", "runs", "issues", "account", "oversight", "manager", "admin"];

export function RootLayout(): ReactNode {
  const isMember = useSession().member !== undefined;
  const baseTheme = useThemeName() === "dark" ? DarkTheme : DefaultTheme;
  const background = useColors().page;
  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isMember}>
          {MEMBER_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!isMember}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
