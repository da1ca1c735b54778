import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { useStackOptions } from "@/components";
import { useSession } from "@/domains/session";

/** The screens for a user who is signed out, or signed in without a membership. */
export function AuthLayout(): ReactNode {
  const isSignedIn = useSession().session !== undefined;
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="welcome" />
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="join" />
        <Stack.Screen name="new-organisation" />
      </Stack.Protected>
    </Stack>
  );
}
