import type { ReactNode } from "react";

import type { Issue } from "@/api";
import { Chip } from "@/components";

import { useIssueActions } from "../hooks/useOverlaidIssues";
import { IssueCard } from "./IssueCard";
import { QueueChip } from "./QueueChip";

/** An `IssueCard` with its number of repeats and the state of its local actions. */
export function IssueRow({
  issue,
  issueCount = 1,
}: {
  issue: Issue;
  issueCount?: number;
}): ReactNode {
  return (
    <IssueCard issue={issue}>
      {issueCount > 1 && <Chip label={`${issueCount} failures`} tone="warning" icon="repeat" />}
      <QueueChip actions={useIssueActions(issue.id)} />
    </IssueCard>
  );
}
