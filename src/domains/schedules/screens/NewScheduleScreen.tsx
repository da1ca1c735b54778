import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import type { PublishedTemplate, Site } from "@/api";
import { EmptyState, Screen, ScrollBody, Skeleton } from "@/components";
import { FirstSyncPlaceholder } from "@/domains/assignments";
import {
  ADMIN_ROLES,
  useHasRole,
  useNowMs,
  useSyncLoop,
  useWorkspaceState,
} from "@/domains/session";

import { ScheduleForm } from "../components/ScheduleForm";
import { buildDefaultValues } from "../scheduleForm";

export function NewScheduleScreen(): ReactNode {
  const syncLoop = useSyncLoop();
  const templates = useWorkspaceState((state) => state.workingSet.templates);
  const sites = useWorkspaceState((state) => state.workingSet.sites);
  const activeSites = sites.filter((site) => site.active);
  if (templates.length > 0 && activeSites.length > 0) {
    return <NewScheduleForm templates={templates} activeSites={activeSites} />;
  }
  return (
    <Screen title="New schedule" needsConnection>
      <ScrollBody onRefresh={() => syncLoop.syncNow()}>
        <MissingPrerequisite hasSites={activeSites.length > 0} />
      </ScrollBody>
    </Screen>
  );
}

function NewScheduleForm(props: {
  templates: PublishedTemplate[];
  activeSites: Site[];
}): ReactNode {
  const { templateId } = useLocalSearchParams<{ templateId?: string }>();
  const nowMs = useNowMs();
  const [initialValues] = useState(() => buildDefaultValues({ ...props, templateId, nowMs }));
  return <ScheduleForm initialValues={initialValues} />;
}

function MissingPrerequisite({ hasSites }: { hasSites: boolean }): ReactNode {
  const isAdmin = useHasRole(ADMIN_ROLES);
  const hasPulled = useWorkspaceState((state) => state.workingSet.cursor !== "");
  const isSyncing = useWorkspaceState((state) => state.syncStatus.isRunning);
  const { templateId } = useLocalSearchParams<{ templateId?: string }>();
  if (!hasPulled) return <FirstSyncPlaceholder />;
  // A template that was published a moment ago arrives with the running sync.
  if (templateId && hasSites && isSyncing) return <Skeleton />;
  if (hasSites) {
    return (
      <EmptyState
        icon="document-text-outline"
        title="Publish a checklist first"
        message="Only a published checklist can be scheduled."
        action={{ label: "Go to Templates", onPress: () => router.replace("/manager/templates") }}
      />
    );
  }
  return isAdmin ? (
    <EmptyState
      icon="storefront-outline"
      title="Add a site first"
      message="A schedule needs at least one active site."
      action={{
        label: "Add site",
        icon: "add",
        onPress: () => router.navigate("/admin/sites/new"),
      }}
    />
  ) : (
    <EmptyState
      icon="storefront-outline"
      title="You have no sites yet"
      message="Ask your organisation's admin to add you to a site."
    />
  );
}
