import type { UseQueryResult } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Banner, StaleDataBanner } from "@/components";
import { describeRejection } from "@/domains/syncStatus";

import { useIssueActions } from "../hooks/useOverlaidIssues";

interface IssueBannersProps {
  issueId: string;
  query: UseQueryResult;
}

/** Says where the issue on screen may differ from the server's. */
export function IssueBanners({ issueId, query }: IssueBannersProps): ReactNode {
  const { rejectionCode } = useIssueActions(issueId).find((action) => action.rejectionCode) ?? {};
  return (
    <>
      <Banner
        tone="danger"
        title="A change wasn't sent."
        message={rejectionCode && describeRejection(rejectionCode)}
        action={{ label: "Review", onPress: () => router.push("/account/sync") }}
      />
      <StaleDataBanner query={query} />
      {query.isLoadingError && (
        <Banner
          tone="neutral"
          message="Earlier photos and comments aren't on this phone yet."
          action={{ label: "Retry", onPress: query.refetch }}
        />
      )}
    </>
  );
}
