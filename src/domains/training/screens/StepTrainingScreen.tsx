import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import {
  Button,
  EmptyState,
  goBack,
  QueryPlaceholder,
  Screen,
  ScrollBody,
  showStorageError,
  showToast,
  Text,
} from "@/components";

import { TrainingItemCard } from "../components/TrainingItemCard";
import { useTrainingReads } from "../hooks/useTrainingReads";
import { useLocalTemplateVersion } from "../queries";
import { listSteps } from "../trainingItems";

export function StepTrainingScreen(): ReactNode {
  const { versionId, stepId } = useLocalSearchParams<{ versionId: string; stepId: string }>();
  const query = useLocalTemplateVersion(versionId);
  const { readTimes, markRead } = useTrainingReads();
  const version = query.data;
  const step = version && listSteps(version.content).find(({ id }) => id === stepId);
  const items = step?.training ?? [];
  const unreadItems = items.filter(({ id }) => !readTimes.has(id));

  async function markAllRead(templateId: string): Promise<void> {
    try {
      await markRead(templateId, unreadItems);
      showToast("Marked as read");
    } catch {
      showStorageError();
    }
  }

  const footer =
    version &&
    items.length > 0 &&
    (unreadItems.length > 0 ? (
      <Button
        label="Mark read"
        icon="checkmark"
        flex={1}
        onPress={() => markAllRead(version.templateId)}
      />
    ) : (
      <Button
        label="Back to step"
        icon="arrow-back"
        variant="secondary"
        flex={1}
        onPress={goBack}
      />
    ));

  return (
    <Screen title="Training" subtitle={version?.content.name} footer={footer}>
      <ScrollBody>
        {!version && <QueryPlaceholder query={query} />}
        {step && (
          <Text role="heading" aria-level={2} variant="title" weight="bold">
            {step.prompt}
          </Text>
        )}
        {items.map((item) => (
          <TrainingItemCard key={item.id} item={item} isRead={readTimes.has(item.id)} />
        ))}
        {version && items.length === 0 && (
          <EmptyState
            icon="school-outline"
            tone="neutral"
            title="No training for this step"
            message="Ask your manager if you're unsure how to do it."
            action={{ label: "Back to step", variant: "secondary", onPress: goBack }}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
