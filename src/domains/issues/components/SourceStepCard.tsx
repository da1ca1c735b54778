import { router } from "expo-router";
import type { ReactNode } from "react";

import type { IssueDetail } from "@/api";
import { ListCard } from "@/components";

/** The answer behind a non-conformity. It opens the run's report once there is one. */
export function SourceStepCard({ detail }: { detail: IssueDetail }): ReactNode {
  const { issue, sourceAnswer } = detail;
  if (!issue.source || !sourceAnswer) return null;
  const { runId, templateName } = issue.source;
  const { answerText, runCompleted, afterCompletion } = sourceAnswer;
  const runState = runCompleted ? "View the report" : "Not submitted yet";
  return (
    <ListCard
      icon="clipboard-outline"
      title={answerText ? `Answered: ${answerText}` : "The answer was removed"}
      subtitle={
        afterCompletion
          ? `This failure arrived after ${templateName} was submitted with that answer.`
          : `${templateName} · ${runState}`
      }
      onPress={runCompleted ? () => router.push(`/runs/${runId}/report`) : undefined}
    />
  );
}
