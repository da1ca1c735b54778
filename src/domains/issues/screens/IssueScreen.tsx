import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import type { IssueStatus } from "@/api";
import { ListCard, QueryPlaceholder, Screen, ScrollBody, showStorageError } from "@/components";
import {
  FIELD_ROLES,
  MANAGER_ROLES,
  useHasRole,
  useSyncLoop,
  useWorkspace,
} from "@/domains/session";

import { ActivitySection } from "../components/ActivitySection";
import { IssueBanners } from "../components/IssueBanners";
import { IssueProperties } from "../components/IssueProperties";
import { IssueSheet, type IssueSheetKind } from "../components/IssueSheet";
import { IssueSummary } from "../components/IssueSummary";
import { RepeatsSection } from "../components/RepeatsSection";
import { SourceStepCard } from "../components/SourceStepCard";
import { StatusButtons } from "../components/StatusButtons";
import { useIssueDetail } from "../hooks/useOverlaidIssues";
import { saveStatusChange } from "../issueActions";
import { listAllowedStatuses } from "../statusRules";

export function IssueScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  // A tapped notification can change the ID while a sheet of the previous issue is open.
  return <IssueView key={id} issueId={id} />;
}

function IssueView({ issueId }: { issueId: string }): ReactNode {
  const workspace = useWorkspace();
  const syncLoop = useSyncLoop();
  const canEdit = useHasRole(FIELD_ROLES);
  const member = { id: workspace.memberId, isManager: useHasRole(MANAGER_ROLES) };
  const { detail, query, isUnsent } = useIssueDetail(issueId);
  const [sheetKind, setSheetKind] = useState<IssueSheetKind>();
  if (!detail) {
    return (
      <Screen title="Issue" needsConnection>
        <ScrollBody>
          <QueryPlaceholder query={query} />
        </ScrollBody>
      </Screen>
    );
  }

  async function requestStatus(status: IssueStatus): Promise<void> {
    if (status !== "in_progress") return setSheetKind(status);
    try {
      await saveStatusChange(workspace, issueId, status);
    } catch {
      showStorageError();
    }
  }

  const statuses = canEdit ? listAllowedStatuses(detail.issue, member) : [];
  return (
    <Screen
      title="Issue"
      subtitle={detail.issue.siteName}
      needsConnection={!canEdit}
      footer={statuses.length > 0 && <StatusButtons statuses={statuses} onPress={requestStatus} />}
    >
      <ScrollBody onRefresh={isUnsent ? () => syncLoop.syncNow() : query.refetch}>
        <IssueBanners issueId={issueId} query={query} />
        <IssueSummary detail={detail} />
        <IssueProperties issue={detail.issue} isUnsent={isUnsent} />
        <SourceStepCard detail={detail} />
        <RepeatsSection detail={detail} onResolveAll={() => setSheetKind("repeats")} />
        <ActivitySection
          detail={detail}
          onAddComment={canEdit ? () => setSheetKind("comment") : undefined}
        />
        {!isUnsent && (
          <ListCard
            title="Change log"
            icon="time-outline"
            tone="neutral"
            onPress={() => router.navigate(`/issues/${issueId}/changes`)}
          />
        )}
      </ScrollBody>
      {sheetKind && (
        <IssueSheet kind={sheetKind} detail={detail} onClose={() => setSheetKind(undefined)} />
      )}
    </Screen>
  );
}
