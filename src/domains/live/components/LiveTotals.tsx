import type { ReactNode } from "react";

import type { LiveCounts } from "@/api";
import { Card, FigureStrip } from "@/components";

export function LiveTotals({ totals }: { totals: LiveCounts }): ReactNode {
  return (
    <Card padding="md">
      <FigureStrip
        figures={[
          { label: "Not started", value: totals.notStarted },
          { label: "In progress", value: totals.inProgress, color: "primary" },
          { label: "Completed", value: totals.completed, color: "success" },
          { label: "Overdue", value: totals.overdue, color: "danger" },
        ]}
      />
    </Card>
  );
}
