import { router } from "expo-router";
import type { ReactNode } from "react";

import { Banner } from "@/components";
import { useWorkspaceState } from "@/domains/session";
import type { RunHeader } from "@/sync";

interface PreviousFailureBannerProps {
  run: RunHeader;
  stepId: string;
}

/** Shown when the step failed in the last completed run at this site. */
export function PreviousFailureBanner({ run, stepId }: PreviousFailureBannerProps): ReactNode {
  const failure = useWorkspaceState(({ workingSet }) =>
    workingSet.previousFailures.find((row) => row.siteId === run.siteId && row.stepId === stepId)
  );
  if (!failure) return null;
  const { openIssueId } = failure;
  return (
    <Banner
      tone="warning"
      icon="repeat"
      message="Failed last time"
      action={
        openIssueId
          ? { label: "View issue", onPress: () => router.navigate(`/issues/${openIssueId}`) }
          : undefined
      }
    />
  );
}
