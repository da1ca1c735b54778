import type { ReactNode } from "react";

import type { IssueStatus } from "@/api";
import { Button, type IconName } from "@/components";

const STATUS_BUTTONS: Record<IssueStatus, { label: string; icon?: IconName }> = {
  open: { label: "Reopen" },
  in_progress: { label: "Start" },
  resolved: { label: "Mark resolved", icon: "checkmark-done" },
  verified: { label: "Verify", icon: "shield-checkmark-outline" },
};

interface StatusButtonsProps {
  /** The last one is the main action. */
  statuses: IssueStatus[];
  onPress: (status: IssueStatus) => unknown;
}

export function StatusButtons({ statuses, onPress }: StatusButtonsProps): ReactNode {
  return statuses.map((status) => {
    const isMain = status === statuses.at(-1);
    return (
      <Button
        key={status}
        {...STATUS_BUTTONS[status]}
        variant={isMain ? "primary" : "secondary"}
        flex={isMain ? 2 : 1}
        onPress={() => onPress(status)}
      />
    );
  });
}
