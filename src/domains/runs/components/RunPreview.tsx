import { YStack } from "@tamagui/stacks";
import { usePreventRemove } from "expo-router/react-navigation";
import { type ReactNode, useEffect, useMemo, useState } from "react";

import type { PhotoInput, Step, TemplateContent } from "@/api";
import { Button, EmptyState, IconButton, ProgressRing, Screen, Sheet, Text } from "@/components";
import { getScoreTone, VerdictChip } from "@/domains/assignments";
import { useWorkspace } from "@/domains/session";
import { TrainingItemCard } from "@/domains/training";
import { evaluateRun, type Evaluation } from "@/scoring";
import { deletePhotoFile } from "@/sync";
import { formatCount, formatScore } from "@/utils/numbers";

import { ChecklistContext, useChecklistController } from "../hooks/useChecklist";
import { createMemorySource } from "../memorySource";
import { Checklist } from "./Checklist";

interface RunPreviewProps {
  /** Read once, when the preview mounts. */
  content: TemplateContent;
  onClose: () => void;
}

/** A whole screen that runs `content` as a worker would see it, with the answers kept in memory. */
export function RunPreview({ content, onClose }: RunPreviewProps): ReactNode {
  // The back button and gesture close the preview, not the screen that shows it.
  usePreventRemove(true, onClose);
  if (evaluateRun(content, {}).steps.length > 0) {
    return <PreviewChecklist content={content} onClose={onClose} />;
  }
  return (
    <Screen
      title="Preview"
      headerLeft={<IconButton icon="close" label="Close preview" onPress={onClose} />}
    >
      <EmptyState
        icon="eye-outline"
        title="Nothing to preview yet"
        message="Add a step, then try the checklist as your team will see it."
        action={{ label: "Back to the checklist", onPress: onClose }}
      />
    </Screen>
  );
}

function PreviewChecklist({ content, onClose }: RunPreviewProps): ReactNode {
  const workspace = useWorkspace();
  const [result, setResult] = useState<Evaluation>();
  const [trainingStep, setTrainingStep] = useState<Step>();
  const [capturedPhotos] = useState(() => new Set<PhotoInput>());
  const controller = useChecklistController(() =>
    createMemorySource({
      content,
      memberId: workspace.memberId,
      onAddPhoto: (photo) => capturedPhotos.add(photo),
      onSubmit: ({ answers }) => setResult(evaluateRun(content, answers)),
    })
  );
  useEffect(
    () => () => capturedPhotos.forEach((photo) => void deletePhotoFile(workspace, photo)),
    [capturedPhotos, workspace]
  );
  const context = useMemo(() => ({ controller, onOpenTraining: setTrainingStep }), [controller]);
  return (
    <ChecklistContext value={context}>
      <Checklist
        title={content.name || "Untitled checklist"}
        subtitle="Preview"
        closeLabel="Close preview"
        onClose={onClose}
      />
      <Sheet
        isOpen={trainingStep !== undefined}
        title="Training"
        onClose={() => setTrainingStep(undefined)}
      >
        {trainingStep?.training?.map((item) => (
          <TrainingItemCard key={item.id} item={item} />
        ))}
      </Sheet>
      <Sheet
        isOpen={result !== undefined}
        title="Preview result"
        onClose={() => setResult(undefined)}
        footer={<Button label="Done" flex={1} onPress={onClose} />}
      >
        {result && <PreviewResult result={result} />}
      </Sheet>
    </ChecklistContext>
  );
}

function PreviewResult({ result }: { result: Evaluation }): ReactNode {
  const { steps, scoreTenths, verdict } = result;
  const failedCount = steps.filter(({ outcome }) => outcome === "fail").length;
  const issues = failedCount > 0 ? formatCount(failedCount, "issue") : "no issues";
  return (
    <YStack alignItems="center" gap="md">
      <ProgressRing
        fraction={(scoreTenths ?? 0) / 1000}
        size={120}
        tone={getScoreTone(scoreTenths, verdict)}
      >
        <Text variant="heading" isFigure maxFontSizeMultiplier={1.2}>
          {formatScore(scoreTenths)}
        </Text>
        <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.2}>
          Score
        </Text>
      </ProgressRing>
      <VerdictChip verdict={verdict} />
      <Text color="secondary" textAlign="center">
        {`These answers would raise ${issues}.\nNothing was saved.`}
      </Text>
    </YStack>
  );
}
