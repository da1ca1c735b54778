import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import type { IssueDetail } from "@/api";
import { Button, Chip, ListRow, RowGroup, SectionLabel } from "@/components";
import { MANAGER_ROLES, useHasRole, useNowMs } from "@/domains/session";
import { formatRecentTime } from "@/utils/dates";
import { formatCount } from "@/utils/numbers";

import { ISSUE_STATUS_CHIPS } from "../labels";
import { isUnresolved } from "../statusRules";

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 20;

interface RepeatsSectionProps {
  detail: IssueDetail;
  onResolveAll: () => void;
}

/** The other unresolved failures of the same step at the same site. */
export function RepeatsSection({ detail, onResolveAll }: RepeatsSectionProps): ReactNode {
  const { issue, repeats } = detail;
  const nowMs = useNowMs();
  const isManager = useHasRole(MANAGER_ROLES);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (repeats.length === 0) return null;
  return (
    <>
      <SectionLabel>{`${formatCount(repeats.length, "other failure")} of this step`}</SectionLabel>
      <RowGroup>
        {repeats.slice(0, rowCount).map(({ id, createdAt, reporterName, status }) => (
          <ListRow
            key={id}
            title={formatRecentTime(createdAt, issue.siteTimeZone, nowMs)}
            subtitle={reporterName}
            trailing={<Chip {...ISSUE_STATUS_CHIPS[status]} />}
            onPress={() => router.push(`/issues/${id}`)}
          />
        ))}
        {repeats.length > rowCount && (
          <Button
            label="Show more"
            variant="link"
            onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          />
        )}
        {isManager && isUnresolved(issue) && (
          <Button
            label={`Resolve all ${repeats.length + 1}`}
            variant="link"
            icon="checkmark-done"
            onPress={onResolveAll}
          />
        )}
      </RowGroup>
    </>
  );
}
