import type { ReactNode } from "react";

import type { ScheduleStatus, ScheduleSummary } from "@/api";
import { Chip, type ChipProps } from "@/components";

export const SCHEDULE_STATUS_CHIPS: Record<ScheduleStatus, ChipProps> = {
  active: { label: "Active", tone: "success", icon: "repeat" },
  paused: { label: "Paused", tone: "warning", icon: "pause-circle" },
  ended: { label: "Ended", tone: "neutral", icon: "stop-circle" },
};

export function ScheduleStatusChip({ summary }: { summary: ScheduleSummary }): ReactNode {
  if (summary.templateArchived && summary.status !== "ended") {
    return <Chip label="Checklist archived" tone="warning" icon="archive" />;
  }
  return <Chip {...SCHEDULE_STATUS_CHIPS[summary.status]} />;
}
