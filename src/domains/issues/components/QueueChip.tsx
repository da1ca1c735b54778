import type { ReactNode } from "react";

import { Chip } from "@/components";
import type { LocalAction } from "@/sync";

/** Shows that one of `actions` was rejected or is still waiting, and nothing otherwise. */
export function QueueChip({ actions }: { actions: readonly LocalAction[] }): ReactNode {
  if (actions.some(({ rejectionCode }) => rejectionCode)) {
    return <Chip label="Not sent" tone="danger" icon="alert-circle" />;
  }
  if (actions.some(({ pending }) => pending)) {
    return <Chip label="Pending sync" tone="warning" icon="cloud-upload" />;
  }
  return null;
}
