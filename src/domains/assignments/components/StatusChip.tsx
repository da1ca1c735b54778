import type { ReactNode } from "react";

import { Chip } from "@/components";

import { type DisplayStatus, STATUS_CHIPS } from "../status";

interface StatusChipProps {
  status: DisplayStatus;
  /** The API's `missed` flag, which accompanies the status `overdue`. */
  isMissed?: boolean;
}

export function StatusChip({ status, isMissed }: StatusChipProps): ReactNode {
  return <Chip {...STATUS_CHIPS[isMissed ? "missed" : status]} />;
}
