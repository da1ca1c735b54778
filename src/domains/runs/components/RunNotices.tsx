import { router } from "expo-router";
import type { ReactNode } from "react";

import { EmptyState, type IconName, ScrollBody, useAnnouncement } from "@/components";
import { useProfile, useWorkspaceState } from "@/domains/session";

interface UnavailableNoticeProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Says why the member cannot work on a run. */
export function UnavailableNotice(props: UnavailableNoticeProps): ReactNode {
  return (
    <ScrollBody>
      <EmptyState
        {...props}
        tone="neutral"
        action={{ label: "Back to Home", onPress: () => router.dismissTo("/") }}
      />
    </ScrollBody>
  );
}

/** Replaces the checklist when another phone completes the run while it is open on this one. */
export function CompletedElsewhereNotice({ runId }: { runId: string }): ReactNode {
  const { memberId } = useProfile();
  const summary = useWorkspaceState(({ workingSet }) =>
    workingSet.runs.find(({ id }) => id === runId)
  );
  const hasLocalWork = useWorkspaceState(({ runs }) => runs[runId] !== undefined);
  const title =
    summary?.completedAt && summary.performerId !== memberId
      ? `${summary.performerName} has submitted this checklist`
      : "Submitted on another phone";
  useAnnouncement(title);
  return (
    <ScrollBody>
      <EmptyState
        icon="people-outline"
        title={title}
        message={
          hasLocalWork
            ? "There's no need to finish it. Your answers, notes and photos are kept in its change log, and anything you failed still raises an issue."
            : "There's no need to do it again."
        }
        action={{ label: "View report", onPress: () => router.replace(`/runs/${runId}/report`) }}
      />
    </ScrollBody>
  );
}
