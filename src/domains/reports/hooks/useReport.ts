import type { UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";

import { useWorkspaceState } from "@/domains/session";
import { buildRunView, findQueueEntry, type QueueEntry } from "@/sync";

import { describeOtherCompletion } from "../labels";
import { useReportTemplate, useRunRefresh } from "../queries";
import { buildReport, type Report, type SyncState } from "../report";

export interface ReportState {
  report?: Report;
  /** Set when this phone worked on the run and another one completed it. */
  otherCompletion?: string;
  syncState: SyncState;
  /** The query that is loading or refreshing the report. */
  query: UseQueryResult<unknown>;
}

export function useReport(runId: string): ReportState {
  const templateQuery = useReportTemplate(runId);
  const version = templateQuery.data;
  const refreshQuery = useRunRefresh(runId, version !== undefined);
  const syncState = useWorkspaceState((state) => getSyncState(findQueueEntry(state, runId)));
  const viewState = useWorkspaceState(
    useShallow(({ workingSet, runs, answers, photos, serverRuns }) => ({
      workingSet,
      runs,
      answers,
      photos,
      serverRuns,
    }))
  );
  const content = useMemo(() => {
    const view = buildRunView(viewState, runId);
    if (!view || !version) return {};
    const { profile } = viewState.workingSet;
    return {
      report: buildReport(view, version, profile),
      otherCompletion: describeOtherCompletion(view, profile.memberId),
    };
  }, [viewState, runId, version]);
  return { ...content, syncState, query: version ? refreshQuery : templateQuery };
}

function getSyncState(entry: QueueEntry | undefined): SyncState {
  if (!entry) return "synced";
  return entry.rejectionCode ? "rejected" : "pending";
}
