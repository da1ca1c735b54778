import type { ReactNode } from "react";

import { Banner } from "@/components";
import { useWorkspaceState } from "@/domains/session";
import { listQueueEntries } from "@/sync";
import { formatCount } from "@/utils/numbers";

/** Says that the member's pending work, if any, stays on the phone until `condition` is met. */
export function PendingWorkBanner({ condition }: { condition: string }): ReactNode {
  const entryCount = useWorkspaceState((state) => listQueueEntries(state).length);
  if (entryCount === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-upload"
      title={`${formatCount(entryCount, "item is", "items are")} waiting to sync.`}
      message={`Your work stays on this phone, and syncs when ${condition}.`}
    />
  );
}
