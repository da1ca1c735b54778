import { XStack } from "@tamagui/stacks";
import { router } from "expo-router";
import type { ReactNode } from "react";

import type { Issue } from "@/api";
import { Chip, ListCard } from "@/components";
import { useNowMs } from "@/domains/session";
import { formatDay, getLocalDate } from "@/utils/dates";
import { joinDetails, preventLineBreaks } from "@/utils/text";

import {
  ANSWER_CHANGED_CHIP,
  ISSUE_STATUS_CHIPS,
  NEW_OWNER_CHIP,
  PAST_DUE_CHIP,
  SEVERITY_CHIPS,
} from "../labels";
import { isPastDue, isUnresolved } from "../statusRules";

const CLOCK_INTERVAL_MS = 60_000;

interface IssueCardProps {
  issue: Issue;
  /** Further chips, shown after the issue's own. */
  children?: ReactNode;
}

/** A list row that opens the issue. */
export function IssueCard({ issue, children }: IssueCardProps): ReactNode {
  const nowMs = useNowMs(CLOCK_INTERVAL_MS);
  const today = getLocalDate(nowMs, issue.siteTimeZone);
  const createdDay = formatDay(getLocalDate(issue.createdAt, issue.siteTimeZone), today);
  const ownerText = joinDetails([
    issue.ownerName ?? "No owner",
    issue.dueDate &&
      isUnresolved(issue) &&
      `Due: ${preventLineBreaks(formatDay(issue.dueDate, today))}`,
  ]);
  return (
    <ListCard
      title={issue.title}
      subtitle={`${issue.siteName} · ${preventLineBreaks(createdDay)}\n${ownerText}`}
      icon={issue.source ? "clipboard-outline" : "megaphone-outline"}
      tone={isUnresolved(issue) ? SEVERITY_CHIPS[issue.severity].tone : "success"}
      onPress={() => router.navigate(`/issues/${issue.id}`)}
    >
      <XStack flexWrap="wrap" gap="sm">
        <Chip {...SEVERITY_CHIPS[issue.severity]} />
        <Chip {...ISSUE_STATUS_CHIPS[issue.status]} />
        {isPastDue(issue, nowMs) && <Chip {...PAST_DUE_CHIP} />}
        {issue.needsNewOwner && isUnresolved(issue) && <Chip {...NEW_OWNER_CHIP} />}
        {issue.source?.answerChanged && <Chip {...ANSWER_CHANGED_CHIP} />}
        {children}
      </XStack>
    </ListCard>
  );
}
