import { XStack } from "@tamagui/stacks";
import { router } from "expo-router";
import type { ReactNode } from "react";

import type { WorkRecord } from "@/api";
import { Chip, type ChipProps, ListCard, Text } from "@/components";
import { CATEGORY_ICONS, getScoreTone, StatusChip, VERDICT_CHIPS } from "@/domains/assignments";
import { OVERSIGHT_ROLES, useHasRole, useNowMs } from "@/domains/session";
import { formatRecentTime } from "@/utils/dates";
import { formatCount, formatScore } from "@/utils/numbers";
import { joinDetails } from "@/utils/text";

const CLOCK_INTERVAL_MS = 60_000;

/** A completed run, which opens its report, or overdue work, which opens its details. */
export function WorkCard({
  work,
  children,
}: {
  work: WorkRecord;
  children?: ReactNode;
}): ReactNode {
  const nowMs = useNowMs(CLOCK_INTERVAL_MS);
  const isCompleted = work.status === "completed";
  const tone = isCompleted ? getScoreTone(work.scoreTenths, work.verdict) : "danger";
  const time = formatRecentTime(work.completedAt ?? work.dueAt ?? nowMs, work.siteTimeZone, nowMs);
  const chips = listChips(work);
  const overduePath = useHasRole(OVERSIGHT_ROLES)
    ? `/oversight/assignments/${work.id}`
    : `/runs/${work.id}/changes`;
  return (
    <ListCard
      title={work.templateName}
      subtitle={`${joinDetails([work.siteName, work.memberName])}\n${time}`}
      icon={CATEGORY_ICONS[work.category]}
      tone={tone}
      trailing={
        isCompleted ? (
          <Text variant="title" weight="bold" color={tone} isFigure>
            {formatScore(work.scoreTenths)}
          </Text>
        ) : (
          <StatusChip status={work.status} />
        )
      }
      onPress={() => router.navigate(isCompleted ? `/runs/${work.id}/report` : overduePath)}
    >
      {children}
      {chips.length > 0 && (
        <XStack flexWrap="wrap" gap="sm">
          {chips.map((chip) => (
            <Chip key={chip.label} {...chip} />
          ))}
        </XStack>
      )}
    </ListCard>
  );
}

function listChips({
  verdict,
  nonConformityCount,
  late,
  dueAt,
  corrected,
}: WorkRecord): ChipProps[] {
  const chips: ChipProps[] = verdict ? [VERDICT_CHIPS[verdict]] : [];
  if (nonConformityCount > 0) {
    chips.push({
      label: formatCount(nonConformityCount, "failed step"),
      tone: "danger",
      icon: "flag",
    });
  }
  if (late) chips.push({ label: "Late", tone: "warning", icon: "time" });
  if (!dueAt) chips.push({ label: "Unscheduled", icon: "flash" });
  if (corrected) chips.push({ label: "Corrected", tone: "primary", icon: "create" });
  return chips;
}
