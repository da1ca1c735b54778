import {
  DarkTheme,
  DefaultTheme,
  Stack,
  ThemeProvider,
  useNavigationContainerRef,
} from "expo-router";
import { type ReactNode, useEffect, useRef } from "react";

import { hideToast, useStackOptions } from "@/components";
import { IssueCacheUpdater } from "@/domains/issues";
import { PushListener } from "@/domains/notifications";
import { useSession } from "@/domains/session";
import { SyncAnnouncer } from "@/domains/syncStatus";
import { TrainingPrefetcher } from "@/domains/training";
import { useColors, useThemeName } from "@/theme";

/** The route directories that need a membership. Each one's layout checks the role. */
const MEMBER_ROUTES = ["(tabs)", "runs", "issues", "account", "oversight", "manager", "admin"];

export function RootLayout(): ReactNode {
  const memberId = useSession().member?.workspace.memberId;
  const isMember = memberId !== undefined;
  useResetOnMemberSwitch(memberId);
  // A toast may name, or link to, a record of the previous member.
  useEffect(hideToast, [memberId]);
  const baseTheme = useThemeName() === "dark" ? DarkTheme : DefaultTheme;
  const background = useColors().page;
  const stackOptions = useStackOptions();
  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
      <Stack screenOptions={stackOptions}>
        <Stack.Protected guard={isMember}>
          {MEMBER_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!isMember}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
      <PushListener />
      {isMember && <IssueCacheUpdater />}
      {isMember && <SyncAnnouncer key={memberId} />}
      <TrainingPrefetcher />
    </ThemeProvider>
  );
}

/** Empties the back stack when one member replaces another. The guards do so at sign-out. */
function useResetOnMemberSwitch(memberId: string | undefined): void {
  const navigation = useNavigationContainerRef();
  const previousMemberId = useRef(memberId);
  useEffect(() => {
    const isSwitch = memberId && previousMemberId.current && memberId !== previousMemberId.current;
    previousMemberId.current = memberId;
    if (isSwitch) navigation.reset({ routes: [{ name: "(tabs)" }] });
  }, [memberId, navigation]);
}
