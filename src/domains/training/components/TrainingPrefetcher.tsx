import { useQuery, useQueryClient } from "@tanstack/react-query";
import { type ReactNode, useSyncExternalStore } from "react";

import { useSession, useWorkspace, useWorkspaceState } from "@/domains/session";
import { useServices } from "@/services";

import { CACHED_FILE_QUERY_NAME } from "../hooks/useTrainingDownload";
import { prefetchTraining } from "../prefetch";
import { listUpcomingVersionIds } from "../prefetchPlan";

const MAX_RETRY_COUNT = 3;

/** Keeps the training of the member's upcoming assignments on the phone. Videos wait for Wi-Fi. */
export function TrainingPrefetcher(): ReactNode {
  const { member } = useSession();
  return member && <MemberPrefetcher key={member.workspace.memberId} />;
}

function MemberPrefetcher(): ReactNode {
  const workspace = useWorkspace();
  const queryClient = useQueryClient();
  const { network } = useServices();
  const includeVideos = useSyncExternalStore(network.subscribe, network.isOnWifi);
  const versionIds = listUpcomingVersionIds(
    useWorkspaceState((state) => state.workingSet.assignments)
  );
  useQuery({
    queryKey: ["trainingPrefetch", versionIds, includeVideos],
    queryFn: async ({ signal }) => {
      await prefetchTraining(workspace, versionIds, { includeVideos, signal });
      await queryClient.invalidateQueries({ queryKey: [CACHED_FILE_QUERY_NAME] });
      return null;
    },
    persister: undefined,
    // A failed attempt also starts again on reconnecting or returning to the app.
    staleTime: (query) => (query.state.status === "success" ? "static" : 0),
    gcTime: 0,
    retry: MAX_RETRY_COUNT,
  });
  return null;
}
