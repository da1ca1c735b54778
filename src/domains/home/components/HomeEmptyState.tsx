import type { ReactNode } from "react";

import { EmptyState } from "@/components";
import { formatDayAndTime, type WorkItem } from "@/domains/assignments";

interface HomeEmptyStateProps {
  nextItem: WorkItem | undefined;
  nowMs: number;
}

export function HomeEmptyState({ nextItem, nowMs }: HomeEmptyStateProps): ReactNode {
  if (!nextItem?.dueAt) {
    return (
      <EmptyState
        icon="clipboard-outline"
        title="No assignments yet"
        message="Checklists scheduled for you appear here."
      />
    );
  }
  const dueTime = formatDayAndTime(nextItem.dueAt, nextItem.siteTimeZone, nowMs);
  return (
    <EmptyState
      icon="checkmark-done"
      tone="success"
      title="Nothing due today"
      message={`Next is ${nextItem.templateName}, due ${dueTime}.`}
    />
  );
}
