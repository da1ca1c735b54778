import { router } from "expo-router";
import type { ReactNode } from "react";

import { EmptyState } from "@/components";
import { MANAGER_ROLES, useHasRole } from "@/domains/session";

export function DashboardEmptyState(): ReactNode {
  const isManager = useHasRole(MANAGER_ROLES);
  return (
    <EmptyState
      icon="bar-chart-outline"
      title="No figures for this period"
      message="They appear once checklists fall due or audits are completed. Try other dates or sites."
      action={
        isManager
          ? {
              label: "Schedule a checklist",
              onPress: () => router.navigate("/manager/schedules/new"),
            }
          : undefined
      }
    />
  );
}
