import { XStack, YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import { Card, Chip, Text } from "@/components";
import { PhotoStrip, PhotoThumbnail } from "@/domains/photos";

import { describeFailure } from "../labels";
import type { ReportStep } from "../report";

export function NonConformityCard({ reportStep }: { reportStep: ReportStep }): ReactNode {
  const { step, answer, photos, correction } = reportStep;
  const onlyPhoto = photos.length === 1 ? photos[0] : undefined;
  return (
    <Card marginBottom="md">
      <XStack alignItems="center" gap="md">
        <YStack flex={1} gap={2}>
          <Text variant="strong">{step.prompt}</Text>
          {step.type !== "passfail" && (
            <Text variant="small" color="danger">
              {describeFailure(reportStep)}
            </Text>
          )}
          {answer?.note ? (
            <Text variant="small" color="secondary">
              {answer.note}
            </Text>
          ) : null}
          {(step.critical || correction) && (
            <XStack flexWrap="wrap" gap={6} marginTop="xs">
              {step.critical && <Chip label="Critical step" tone="danger" icon="alert-circle" />}
              {correction && <Chip label="Corrected" tone="primary" icon="create" />}
            </XStack>
          )}
        </YStack>
        {onlyPhoto && <PhotoThumbnail photo={onlyPhoto} />}
      </XStack>
      {!onlyPhoto && <PhotoStrip photos={photos} />}
    </Card>
  );
}
