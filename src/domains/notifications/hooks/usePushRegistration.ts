import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { getPushSettings, registerPushToken } from "@/api";
import { useApiClient, useWorkspaceState } from "@/domains/session";
import { useServices } from "@/services";

import { chooseReminderSource, type ReminderSource } from "../reminderSource";
import { usePushPermission } from "./usePushPermission";

const TOKEN_QUERY_KEY = ["pushToken"];

/** Keeps this device's push token on the server, and returns the source of due reminders. */
export function usePushRegistration(): ReminderSource {
  const { push } = useServices();
  const client = useApiClient();
  const queryClient = useQueryClient();
  const { permission } = usePushPermission();
  const isServerReachable = useWorkspaceState((state) => !state.syncStatus.failure);
  const { data: settings } = useQuery({
    queryKey: ["pushSettings"],
    queryFn: async () => (await getPushSettings({ client })).data,
  });
  const { data: token, errorUpdateCount: tokenFailureCount } = useQuery({
    queryKey: TOKEN_QUERY_KEY,
    queryFn: () => push.register(),
    enabled: permission === "granted" && settings?.gatewayConfigured === true,
    persister: undefined,
  });

  useEffect(
    () => push.onTokenChange((newToken) => queryClient.setQueryData(TOKEN_QUERY_KEY, newToken)),
    [push, queryClient]
  );
  useEffect(() => {
    // A failed request is repeated when the server is reachable again, and at the next launch.
    if (token && isServerReachable) {
      void registerPushToken({ client, body: token, throwOnError: false });
    }
  }, [client, token, isServerReachable]);

  return chooseReminderSource({
    permission,
    hasGateway: settings?.gatewayConfigured,
    hasToken: token !== undefined,
    hasTokenFailed: tokenFailureCount > 0,
  });
}
