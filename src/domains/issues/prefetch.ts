import type { QueryClient } from "@tanstack/react-query";

import { isConnectionError, type Issue } from "@/api";
import { resolvePhotoUri } from "@/domains/photos";
import { toServerPhotoView, type Workspace } from "@/sync";

import { sortByUrgency } from "./issueLists";
import { buildDetailQueryOptions } from "./queryCache";

const MAX_ISSUE_COUNT = 50;
const MAX_PHOTO_COUNT_PER_ISSUE = 3;

/** Downloads the detail and first photos of the member's most urgent owned issues. */
export async function prefetchOwnedIssues(
  workspace: Workspace,
  queryClient: QueryClient,
  issues: readonly Issue[],
  signal: AbortSignal
): Promise<void> {
  const ownedIssues = issues.filter(({ ownerId }) => ownerId === workspace.memberId);
  for (const issue of sortByUrgency(ownedIssues).slice(0, MAX_ISSUE_COUNT)) {
    if (signal.aborted) return;
    try {
      await prefetchIssue(workspace, queryClient, issue);
    } catch (error) {
      // The issue's screen repeats the request and shows its failure.
      if (isConnectionError(error)) return;
    }
  }
}

async function prefetchIssue(
  workspace: Workspace,
  queryClient: QueryClient,
  issue: Issue
): Promise<void> {
  const options = buildDetailQueryOptions(workspace.connection.client, issue.id);
  const cachedDetail = await queryClient.ensureQueryData(options);
  const isCurrent = cachedDetail.issue.updatedAt === issue.updatedAt;
  const { photos } = isCurrent ? cachedDetail : await queryClient.fetchQuery(options);
  for (const photo of photos.slice(0, MAX_PHOTO_COUNT_PER_ISSUE)) {
    await resolvePhotoUri(workspace, toServerPhotoView(photo));
  }
}
