import "./polyfills";

import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ComponentType, ReactNode } from "react";

import type { Services } from "@/services";
import { SessionManager } from "@/sync";

import { AppProviders } from "./AppProviders";

const routes = require.context("../../app");

/** Returns the root component. `overlay` is rendered above every screen. */
export function createApp(services: Services, overlay?: ReactNode): ComponentType {
  void preventAutoHideAsync();
  const sessionManager = new SessionManager(services);
  void services.backgroundTask.registerTask(() => sessionManager.syncInBackground());

  return function RoundmarkApp(): ReactNode {
    return (
      <AppProviders services={services} sessionManager={sessionManager}>
        <ExpoRoot context={routes} />
        {overlay}
      </AppProviders>
    );
  };
}
