import { View } from "@tamagui/core";
import { XStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import type { Step } from "@/api";
import { Banner, Icon, type IconName, STORAGE_ERROR_MESSAGE, Text } from "@/components";
import { useWorkspace } from "@/domains/session";
import { formatSiteTime } from "@/utils/dates";

import { hasUnsavedInput } from "../checklistState";
import { useChecklist, useChecklistState, useStepAnswer } from "../hooks/useChecklist";

/** Says that the step's answer is saved and, on a shared run, whose it is. */
export function SaveStatus({ step }: { step: Step }): ReactNode {
  const { run } = useChecklist();
  const { memberId } = useWorkspace();
  const { value, na, note, authorId, authorName, answeredAt } = useStepAnswer(step);
  const isUnsaved = useChecklistState(hasUnsavedInput);
  if (!run) return <StatusLine icon="eye-outline" text="Preview. Nothing is saved." />;
  if (isUnsaved || !answeredAt || !(value || na || note)) return null;
  if (authorId !== memberId) {
    const time = formatSiteTime(answeredAt, run.siteTimeZone);
    return <StatusLine icon="person-outline" text={`Answered by ${authorName} at ${time}`} />;
  }
  const text = run.isShared ? "Answered by you. Saved on this phone" : "Saved on this phone";
  return <StatusLine icon="checkmark" text={text} />;
}

function StatusLine({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <XStack alignItems="center" gap="sm">
      <Icon name={icon} size={14} color="secondary" />
      <Text variant="caption" color="secondary" flexShrink={1}>
        {text}
      </Text>
    </XStack>
  );
}

export function SaveFailureBanner(): ReactNode {
  const { controller } = useChecklist();
  const failedWrite = useChecklistState((state) => state.failedWrite);
  if (!failedWrite) return null;
  const isAnswer = failedWrite === "answer";
  return (
    <View paddingHorizontal="gutter" paddingTop="md">
      <Banner
        tone="danger"
        title={isAnswer ? "Not saved." : "Not submitted."}
        message={STORAGE_ERROR_MESSAGE}
        action={{
          label: "Retry",
          onPress: () => (isAnswer ? controller.retrySave() : controller.submitRun()),
        }}
      />
    </View>
  );
}
