import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";

import type { Issue, IssueDetail } from "@/api";
import { useApiClient, useWorkspaceState } from "@/domains/session";
import { getItemIssueId, listActions, type LocalAction } from "@/sync";

import { listLocalIssues, overlayDetail, overlayIssue } from "../overlay";
import { buildDetailQueryOptions } from "../queryCache";

export function useLocalActions(): LocalAction[] {
  const actions = useWorkspaceState((state) => state.actions);
  return useMemo(() => listActions({ actions }), [actions]);
}

export function useIssueActions(issueId: string): LocalAction[] {
  return useLocalActions().filter(({ item }) => getItemIssueId(item) === issueId);
}

/** Returns the unresolved issues that the member owns or reported, offline too. */
export function useOwnIssues(): Issue[] {
  const workingSet = useWorkspaceState((state) => state.workingSet);
  const actions = useLocalActions();
  return useMemo(
    () => listLocalIssues(workingSet, actions).map((issue) => overlayIssue(issue, actions)),
    [workingSet, actions]
  );
}

interface IssueDetailState {
  detail: IssueDetail | undefined;
  query: UseQueryResult<IssueDetail>;
  /** The issue was reported on this phone, and the server does not have it yet. */
  isUnsent: boolean;
}

export function useIssueDetail(issueId: string): IssueDetailState {
  const workingSet = useWorkspaceState((state) => state.workingSet);
  const actions = useLocalActions();
  const isUnsent = actions.some(({ item, pending }) => pending && item.issue?.id === issueId);
  const query = useQuery({
    ...buildDetailQueryOptions(useApiClient(), issueId),
    enabled: !isUnsent,
  });
  const detail = useMemo(
    () => overlayDetail(issueId, query.data, workingSet, actions),
    [issueId, query.data, workingSet, actions]
  );
  return { detail, query, isUnsent };
}
