import { Redirect, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { isRefusal } from "@/api";
import { QueryPlaceholder, Screen, ScrollBody } from "@/components";
import { formatDayAndTime } from "@/domains/assignments";
import { useNowMs, useWorkspaceState } from "@/domains/session";

import { getRunAvailability } from "../availability";
import { ActiveRun } from "../components/ActiveRun";
import { CompletedElsewhereNotice, UnavailableNotice } from "../components/RunNotices";
import { useLoadedRun } from "../queries";

export function RunScreen(): ReactNode {
  const { id: runId, stepId } = useLocalSearchParams<{ id: string; stepId?: string }>();
  const nowMs = useNowMs();
  const availability = useWorkspaceState((state) => getRunAvailability(state, runId, nowMs));
  const assignment = useWorkspaceState(({ workingSet }) =>
    workingSet.assignments.find(({ id }) => id === runId)
  );
  const query = useLoadedRun(runId, availability !== "not_assigned");
  const isSubmittedHere = useWorkspaceState(({ runs }) => runs[runId]?.submission !== undefined);
  const [wasOpen, setWasOpen] = useState(false);
  if (availability === "open" && query.data && !wasOpen) setWasOpen(true);

  if (availability === "completed") {
    if (isSubmittedHere || !wasOpen) return <Redirect href={`/runs/${runId}/report`} />;
    return (
      <Screen title={query.data?.header.templateName ?? "Checklist"}>
        <CompletedElsewhereNotice runId={runId} />
      </Screen>
    );
  }
  if (availability === "not_assigned" && (query.data || isRefusal(query.error))) {
    return (
      <Screen title="Checklist">
        <UnavailableNotice
          icon="person-remove-outline"
          title="This isn't on your list"
          message="It may have been cancelled, closed or given to someone else."
        />
      </Screen>
    );
  }
  if (!query.data) {
    return (
      <Screen title={assignment?.templateName ?? "Checklist"}>
        <ScrollBody>
          <QueryPlaceholder query={query} />
        </ScrollBody>
      </Screen>
    );
  }

  const { templateName, siteName, siteTimeZone, dueAt } = query.data.header;
  const formatInstant = (instant: string): string => formatDayAndTime(instant, siteTimeZone, nowMs);
  const subtitle = dueAt ? `${siteName} · Due ${formatInstant(dueAt)}` : siteName;
  if (availability === "open") {
    return (
      <ActiveRun
        key={`${runId}/${stepId}`}
        run={query.data}
        subtitle={subtitle}
        isShared={assignment !== undefined && !assignment.assigneeId}
        requestedStepId={stepId}
      />
    );
  }
  return (
    <Screen title={templateName} subtitle={subtitle}>
      {availability === "not_open" && assignment?.opensAt ? (
        <UnavailableNotice
          icon="lock-closed-outline"
          title={`Opens ${formatInstant(assignment.opensAt)}`}
          message="This checklist has to be done close to its due time, so it can't be started yet."
        />
      ) : (
        <UnavailableNotice
          icon="time-outline"
          title="This checklist has closed"
          message="Its time has passed, and it is recorded as missed."
        />
      )}
    </Screen>
  );
}
