import { router } from "expo-router";
import type { ReactNode } from "react";

import type { AssignmentDetail } from "@/api";
import { ListRow, RowGroup } from "@/components";
import { MANAGER_ROLES, useHasRole } from "@/domains/session";

export function AssignmentLinks({ detail }: { detail: AssignmentDetail }): ReactNode {
  const { id, scheduleId, startedAt, completedAt } = detail.assignment;
  const isManager = useHasRole(MANAGER_ROLES);
  return (
    <RowGroup>
      {detail.replacedById && (
        <ListRow
          title="Replacement assignment"
          icon="swap-horizontal-outline"
          onPress={() => router.push(`/oversight/assignments/${detail.replacedById}`)}
        />
      )}
      {startedAt && (
        <ListRow
          title={completedAt ? "Report" : "Answers so far"}
          icon="document-text-outline"
          onPress={() => router.navigate(`/runs/${id}/report`)}
        />
      )}
      <ListRow
        title="Change log"
        icon="git-commit-outline"
        onPress={() => router.navigate(`/runs/${id}/changes`)}
      />
      {isManager && scheduleId && (
        <ListRow
          title="Schedule"
          icon="calendar-outline"
          onPress={() => router.navigate(`/manager/schedules/${scheduleId}`)}
        />
      )}
    </RowGroup>
  );
}
