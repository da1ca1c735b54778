import { XStack, YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import type { TrainingCoverage, TrainingItemCoverage } from "@/api";
import { Card, ListCard, ProgressBar, ProgressRing, Text } from "@/components";
import { formatCount } from "@/utils/numbers";

import { getItemAppearance } from "../trainingItems";

export function CoverageSummary({
  coverage: { items, memberCount },
}: {
  coverage: TrainingCoverage;
}): ReactNode {
  const readCount = items.reduce((sum, item) => sum + item.readCount, 0);
  const expectedCount = items.length * memberCount;
  // Rounding down shows 100% only when nobody is missing.
  const percentage = expectedCount > 0 ? Math.floor((100 * readCount) / expectedCount) : 0;
  return (
    <Card flexDirection="row" alignItems="center" gap="gutter">
      <ProgressRing
        fraction={percentage / 100}
        size={96}
        tone={percentage === 100 ? "success" : "primary"}
      >
        <Text
          variant="title"
          weight="bold"
          isFigure
          maxFontSizeMultiplier={1.2}
        >{`${percentage}%`}</Text>
        <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.2}>
          Read
        </Text>
      </ProgressRing>
      <YStack flex={1} gap="xs">
        <Text variant="title">{formatCount(items.length, "training item")}</Text>
        <Text variant="small" color="secondary">
          {`For ${formatCount(memberCount, "person", "people")}. An item that you change counts as unread again.`}
        </Text>
      </YStack>
    </Card>
  );
}

interface CoverageItemCardProps {
  item: TrainingItemCoverage;
  memberCount: number;
  onPress: () => void;
}

export function CoverageItemCard({ item, memberCount, onPress }: CoverageItemCardProps): ReactNode {
  const { label, icon } = getItemAppearance(item);
  const isComplete = item.readCount === memberCount;
  const tone = isComplete ? "success" : "primary";
  const progressLabel = `${item.readCount} of ${memberCount} read`;
  return (
    <ListCard
      title={item.stepPrompt}
      subtitle={item.excerpt || label}
      icon={icon}
      tone={tone}
      onPress={onPress}
    >
      <XStack alignItems="center" gap="md">
        <YStack flex={1} aria-hidden>
          <ProgressBar
            label={progressLabel}
            total={memberCount}
            segments={[{ value: item.readCount, tone }]}
          />
        </YStack>
        <Text variant="label" color={isComplete ? "success" : "secondary"} isFigure>
          {progressLabel}
        </Text>
      </XStack>
    </ListCard>
  );
}
