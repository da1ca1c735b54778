import { render, screen, waitFor } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";

import type { Session } from "@/api";
import { AppProviders } from "@/bootstrap/AppProviders";
import type { Services } from "@/services";
import { SessionManager } from "@/sync";

import { routeContext } from "./routeContext";

const sessionManagers: SessionManager[] = [];

afterEach(() => {
  for (const sessionManager of sessionManagers.splice(0))
    sessionManager.store.getState().member?.syncLoop.stopLoop();
});

/** Renders the whole app at `path`, as on a phone. With `session` it has synced once already. */
export async function renderApp(
  services: Services,
  path: string,
  session?: Session
): Promise<SessionManager> {
  const sessionManager = new SessionManager(services);
  sessionManagers.push(sessionManager);
  if (session) await sessionManager.startSession(session);
  await sessionManager.syncInBackground();

  render(
    <AppProviders services={services} sessionManager={sessionManager}>
      <ExpoRoot context={routeContext} location={path} />
    </AppProviders>
  );
  await sessionManager.syncInBackground();
  await waitFor(() => expect(screen.queryAllByRole("heading")).not.toHaveLength(0));
  return sessionManager;
}
