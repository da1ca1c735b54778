import { XStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import type { Assignment, AssignmentDetail, CancelCause } from "@/api";
import { Banner, type IconName, ListCard, PropertyRow, RowGroup } from "@/components";
import { CATEGORY_ICONS, CATEGORY_LABELS, StatusChip } from "@/domains/assignments";
import { useNowMs } from "@/domains/session";
import { formatAge, formatRecentTime } from "@/utils/dates";
import { formatCount } from "@/utils/numbers";

const CANCEL_CAUSE_MESSAGES: Record<CancelCause, string> = {
  manual: "A manager cancelled this.",
  reassigned: "This was reassigned to someone else.",
  reissued: "This was reissued on a newer version of the checklist.",
  schedule_changed: "This was cancelled by a change to its schedule, checklist, site or assignee.",
  original_completed: "The assignment that this one replaced was completed after all.",
};

const TIME_ROWS = [
  { key: "opensAt", label: "Opens", icon: "lock-open-outline" },
  { key: "dueAt", label: "Due", icon: "time-outline" },
  { key: "closesAt", label: "Closes", icon: "lock-closed-outline" },
  { key: "startedAt", label: "Started", icon: "play-outline" },
  { key: "completedAt", label: "Completed", icon: "checkmark-circle-outline" },
  { key: "cancelledAt", label: "Cancelled", icon: "ban-outline" },
] as const satisfies { key: keyof Assignment; label: string; icon: IconName }[];

export function AssignmentDetails({ detail }: { detail: AssignmentDetail }): ReactNode {
  const { assignment, templateVersion } = detail;
  const { category, stepCount } = assignment;
  const nowMs = useNowMs();
  return (
    <>
      <ListCard
        title={assignment.templateName}
        subtitle={`${CATEGORY_LABELS[category]} · ${formatCount(stepCount, "step")} · Version ${templateVersion}`}
        icon={CATEGORY_ICONS[category]}
      >
        <XStack>
          <StatusChip status={detail.status} isMissed={detail.missed} />
        </XStack>
      </ListCard>
      <Banner
        tone={detail.status === "overdue" ? "warning" : "neutral"}
        message={describeStatus(detail, nowMs)}
      />
      <RowGroup>
        <PropertyRow icon="storefront-outline" label="Site" value={detail.siteName} />
        <PropertyRow
          icon="person-outline"
          label="Assignee"
          value={detail.assigneeName ?? "Shared"}
        />
        {TIME_ROWS.map(({ key, label, icon }) => {
          const time = assignment[key];
          return (
            time && (
              <PropertyRow
                key={key}
                icon={icon}
                label={label}
                value={formatRecentTime(time, detail.siteTimeZone, nowMs)}
              />
            )
          );
        })}
      </RowGroup>
    </>
  );
}

function describeStatus(detail: AssignmentDetail, nowMs: number): string | undefined {
  const { status, cancelCause, cancelReason } = detail;
  if (detail.missed) return "Its time window closed before it was completed. It counts as overdue.";
  if (status === "overdue") return `This was due ${formatAge(detail.assignment.dueAt, nowMs)}.`;
  if (status !== "cancelled" || !cancelCause) return undefined;
  const message = CANCEL_CAUSE_MESSAGES[cancelCause];
  return cancelReason ? `${message} Reason: ${cancelReason}` : message;
}
