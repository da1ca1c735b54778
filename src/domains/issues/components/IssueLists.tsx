import { useFocusEffect } from "expo-router";
import { type ReactNode, useCallback } from "react";

import type { IssueGroup } from "@/api";
import { LastUpdatedCaption, List, PagedList, SectionLabel } from "@/components";
import { FirstSyncPlaceholder } from "@/domains/assignments";
import { useNowMs, useSyncLoop, useWorkspaceState } from "@/domains/session";

import { useLocalActions } from "../hooks/useOverlaidIssues";
import type { IssueFilter } from "../issueLists";
import { overlayIssue } from "../overlay";
import { useIssueGroups } from "../queries";
import { IssueRow } from "./IssueRow";

interface ListSlots {
  header?: ReactNode;
  empty: ReactNode;
}

/** A list of the issues on this phone. A row that is a string is a section heading. */
export function LocalIssueList({
  rows,
  header,
  empty,
}: ListSlots & { rows: readonly (string | IssueGroup)[] }): ReactNode {
  const syncLoop = useSyncLoop();
  const nowMs = useNowMs();
  const { cursor, serverTime } = useWorkspaceState((state) => state.workingSet);
  const isStale = useWorkspaceState((state) => state.syncStatus.failure !== undefined);
  const hasSynced = cursor !== "";
  useFocusEffect(useCallback(() => void syncLoop.requestSync(), [syncLoop]));
  return (
    <List
      items={rows}
      getKey={(row) => (typeof row === "string" ? row : row.issue.id)}
      getItemType={(row) => typeof row}
      renderItem={(row) =>
        typeof row === "string" ? <SectionLabel>{row}</SectionLabel> : <IssueRow {...row} />
      }
      header={header}
      empty={hasSynced ? empty : <FirstSyncPlaceholder />}
      footer={hasSynced && isStale && <LastUpdatedCaption updatedAt={serverTime} nowMs={nowMs} />}
      onRefresh={() => syncLoop.syncNow()}
    />
  );
}

/** The server's paged list, with the status changes of this phone on top. */
export function ServerIssueList({
  filter,
  ...slots
}: ListSlots & { filter: IssueFilter }): ReactNode {
  const actions = useLocalActions();
  return (
    <PagedList
      {...slots}
      query={useIssueGroups(filter)}
      getKey={({ issue }) => issue.id}
      renderItem={({ issue, issueCount }) => (
        <IssueRow issue={overlayIssue(issue, actions)} issueCount={issueCount} />
      )}
    />
  );
}
