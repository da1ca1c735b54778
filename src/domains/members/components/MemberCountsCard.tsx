import type { ReactNode } from "react";

import type { MemberCounts } from "@/api";
import { Card, FigureStrip } from "@/components";

export function MemberCountsCard({ counts }: { counts: MemberCounts | undefined }): ReactNode {
  return (
    <Card>
      <FigureStrip
        figures={[
          { label: "Active", value: counts?.activeCount ?? "—", color: "success" },
          { label: "Invited", value: counts?.pendingInviteCount ?? "—", color: "warning" },
          { label: "Deactivated", value: counts?.deactivatedCount ?? "—" },
        ]}
      />
    </Card>
  );
}
