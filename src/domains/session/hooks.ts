import { useEffect, useMemo, useState } from "react";
import { useStore } from "zustand";

import type { Client, Profile, Role } from "@/api";
import type { Option } from "@/components";
import {
  getServerTimeMs,
  listUnreadNotificationIds,
  type SessionState,
  type SyncLoop,
  type Workspace,
  type WorkspaceState,
} from "@/sync";
import { useRequiredContext } from "@/utils/useRequiredContext";

import { SessionContext, type SessionContextValue } from "./SessionProvider";

export function useSession(): SessionContextValue {
  return useRequiredContext(SessionContext, "SessionContext");
}

/** Returns the client to pass to the generated API functions. */
export function useApiClient(): Client {
  return useSession().connection.client;
}

function useMember(): NonNullable<SessionState["member"]> {
  const { member } = useSession();
  if (!member)
    throw new Error("session has no membership; render this component inside a RoleGuard");
  return member;
}

export function useWorkspace(): Workspace {
  return useMember().workspace;
}

export function useSyncLoop(): SyncLoop {
  return useMember().syncLoop;
}

/** Subscribes to the member's local data. `selector` must not build a new object or array. */
export function useWorkspaceState<Value>(selector: (state: WorkspaceState) => Value): Value {
  return useStore(useWorkspace().store, selector);
}

export function useProfile(): Profile {
  return useWorkspaceState((state) => state.workingSet.profile);
}

export function useHasRole(roles: readonly Role[]): boolean {
  return roles.includes(useProfile().role);
}

/** Returns the member's sites for a picker, offline too. */
export function useSiteOptions({ includeDeactivated = false } = {}): Option[] {
  const sites = useWorkspaceState((state) => state.workingSet.sites);
  return useMemo(
    () =>
      sites
        .filter((site) => site.active || includeDeactivated)
        .map((site) => ({ value: site.id, label: site.name, description: site.code })),
    [sites, includeDeactivated]
  );
}

/** Returns the estimated server time, updated every `intervalMs` and after each pull. */
export function useNowMs(intervalMs = 15_000): number {
  const workspace = useWorkspace();
  const [nowMs, setNowMs] = useState(() => getServerTimeMs(workspace));
  const [initialServerTime] = useState(workspace.store.getState().workingSet.serverTime);
  useEffect(() => {
    const updateTime = (): void => setNowMs(getServerTimeMs(workspace));
    // A pull may have arrived between the first render and this effect.
    if (workspace.store.getState().workingSet.serverTime !== initialServerTime) updateTime();
    const timer = setInterval(updateTime, intervalMs);
    const unsubscribe = workspace.store.subscribe((state, previousState) => {
      if (state.workingSet !== previousState.workingSet) updateTime();
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [workspace, intervalMs, initialServerTime]);
  return nowMs;
}

export function useUnreadNotificationCount(): number {
  return useWorkspaceState((state) => listUnreadNotificationIds(state).length);
}
