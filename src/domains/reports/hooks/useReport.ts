import type { UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";

import { useWorkspaceState } from "@/domains/session";
import { buildRunView, findQueueEntry } from "@/sync";

import { describeOtherCompletion } from "../labels";
import { useReportTemplate, useRunRefresh } from "../queries";
import { buildReport, type Report, type SyncState } from "../report";
import { getSyncState } from "../syncState";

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
  const viewState = useWorkspaceState(
    useShallow(({ workingSet, runs, answers, photos, serverRuns }) => ({
      workingSet,
      runs,
      answers,
      photos,
      serverRuns,
    }))
  );
  const view = useMemo(() => buildRunView(viewState, runId), [viewState, runId]);
  const syncState = useWorkspaceState((state) =>
    getSyncState(findQueueEntry(state, runId), view?.photos ?? [])
  );
  const { profile } = viewState.workingSet;
  const content = useMemo(() => {
    if (!view || !version) return {};
    return {
      report: buildReport(view, version, profile),
      otherCompletion: describeOtherCompletion(view, profile.memberId),
    };
  }, [view, version, profile]);
  return { ...content, syncState, query: version ? refreshQuery : templateQuery };
}
