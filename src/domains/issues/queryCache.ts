import type { InfiniteData, QueryClient } from "@tanstack/react-query";

import { type Client, getIssue, type IssueDetail, type IssueGroupPage } from "@/api";
import { getItemIssueId, listActions, type LocalAction, type Workspace } from "@/sync";

import { type OverlayContext, overlayDetail, overlayIssue } from "./overlay";

export const ISSUE_LISTS_KEY = ["issueLists"];

interface DetailQueryOptions {
  queryKey: string[];
  queryFn: () => Promise<IssueDetail>;
}

export function buildDetailQueryOptions(client: Client, issueId: string): DetailQueryOptions {
  return {
    queryKey: ["issueDetail", issueId],
    queryFn: async () => (await getIssue({ client, path: { id: issueId } })).data,
  };
}

/**
 * Writes each action into the cached results when the server acknowledges it, and again when it is
 * pruned after its photos have uploaded, then refetches. A screen would otherwise show the old
 * state from the pruning until the refetch. Returns the function that unsubscribes.
 */
export function subscribeToSyncedActions(
  { store, connection }: Workspace,
  queryClient: QueryClient
): () => void {
  return store.subscribe((state, previousState) => {
    if (state.actions === previousState.actions) return;
    const syncedActions = listActions(previousState).filter((action) =>
      hasSynced(action, state.actions[action.id])
    );
    const issueIds = new Set(syncedActions.flatMap(({ item }) => getItemIssueId(item) ?? []));
    for (const issueId of issueIds) {
      updateDetail(queryClient, connection.client, issueId, state.workingSet, syncedActions);
    }
    if (issueIds.size > 0) updateLists(queryClient, syncedActions);
  });
}

function hasSynced(previous: LocalAction, current: LocalAction | undefined): boolean {
  const isAcknowledged = previous.pending && current?.pending === false;
  const isPruned = !previous.pending && current === undefined;
  return isAcknowledged || isPruned;
}

function updateDetail(
  queryClient: QueryClient,
  client: Client,
  issueId: string,
  context: OverlayContext,
  actions: LocalAction[]
): void {
  const options = buildDetailQueryOptions(client, issueId);
  // A response that is on its way may predate the actions.
  void queryClient.cancelQueries({ queryKey: options.queryKey });
  queryClient.setQueryData<IssueDetail>(options.queryKey, (detail) =>
    overlayDetail(issueId, detail, context, actions)
  );
  void queryClient.prefetchQuery(options);
}

function updateLists(queryClient: QueryClient, actions: LocalAction[]): void {
  const overlayPage = (page: IssueGroupPage): IssueGroupPage => ({
    ...page,
    items: page.items.map((group) => ({ ...group, issue: overlayIssue(group.issue, actions) })),
  });
  queryClient.setQueriesData<InfiniteData<IssueGroupPage>>(
    { queryKey: ISSUE_LISTS_KEY },
    (data) => data && { ...data, pages: data.pages.map(overlayPage) }
  );
  void queryClient.invalidateQueries({ queryKey: ISSUE_LISTS_KEY });
}
