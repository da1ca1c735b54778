import { useQueryClient } from "@tanstack/react-query";
import { type ReactNode, useEffect } from "react";

import { useWorkspace, useWorkspaceState } from "@/domains/session";

import { prefetchOwnedIssues } from "../prefetch";
import { ISSUE_LISTS_KEY, subscribeToSyncedActions } from "../queryCache";

/** Keeps the cached issues in step with sync. Mount it once while a member is signed in. */
export function IssueCacheUpdater(): ReactNode {
  const workspace = useWorkspace();
  const queryClient = useQueryClient();
  const issues = useWorkspaceState((state) => state.workingSet.issues);
  const isOffline = useWorkspaceState((state) => state.syncStatus.failure === "connection");

  useEffect(() => subscribeToSyncedActions(workspace, queryClient), [workspace, queryClient]);
  // The server creates the issue of a failed step, so the phone first learns of it from a pull.
  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: ISSUE_LISTS_KEY });
  }, [queryClient, issues]);

  useEffect(() => {
    if (isOffline) return undefined;
    const controller = new AbortController();
    void prefetchOwnedIssues(workspace, queryClient, issues, controller.signal);
    return () => controller.abort();
  }, [workspace, queryClient, issues, isOffline]);

  return null;
}
