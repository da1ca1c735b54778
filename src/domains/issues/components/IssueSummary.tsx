import { XStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import type { IssueDetail } from "@/api";
import { Card, Chip, Text } from "@/components";
import { useNowMs } from "@/domains/session";

import { useIssueActions } from "../hooks/useOverlaidIssues";
import { ANSWER_CHANGED_CHIP, NEW_OWNER_CHIP, PAST_DUE_CHIP, SEVERITY_CHIPS } from "../labels";
import { isPastDue, isUnresolved } from "../statusRules";
import { IssuePhotos } from "./IssuePhotos";
import { QueueChip } from "./QueueChip";
import { StatusSteps } from "./StatusSteps";

export function IssueSummary({ detail }: { detail: IssueDetail }): ReactNode {
  const { issue, sourceAnswer, photos } = detail;
  const nowMs = useNowMs();
  const actions = useIssueActions(issue.id);
  const currentNote = sourceAnswer?.afterCompletion ? undefined : sourceAnswer?.note;
  const description = currentNote || issue.description;
  return (
    <Card>
      <XStack flexWrap="wrap" gap="sm">
        <Chip {...SEVERITY_CHIPS[issue.severity]} />
        {isPastDue(issue, nowMs) && <Chip {...PAST_DUE_CHIP} />}
        {issue.needsNewOwner && isUnresolved(issue) && <Chip {...NEW_OWNER_CHIP} />}
        {issue.source && <Chip label={`From ${issue.source.templateName}`} icon="list" />}
        {issue.source?.answerChanged && <Chip {...ANSWER_CHANGED_CHIP} />}
        <QueueChip actions={actions} />
      </XStack>
      <Text role="heading" aria-level={2} variant="title">
        {issue.title}
      </Text>
      {description ? <Text color="secondary">{description}</Text> : null}
      <IssuePhotos photos={photos} />
      <StatusSteps status={issue.status} />
    </Card>
  );
}
