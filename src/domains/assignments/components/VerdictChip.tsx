import type { ReactNode } from "react";

import type { Verdict } from "@/api";
import { Chip, type ChipProps } from "@/components";

export const VERDICT_CHIPS: Record<Verdict, Required<ChipProps>> = {
  passed: { label: "Passed", tone: "success", icon: "checkmark-circle" },
  failed: { label: "Failed", tone: "danger", icon: "close-circle" },
};

/** Shows nothing for a run without a verdict. */
export function VerdictChip({ verdict }: { verdict: Verdict | undefined }): ReactNode {
  return verdict && <Chip {...VERDICT_CHIPS[verdict]} />;
}
