import { XStack, YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import { Card, Chip, type ChipProps, Icon, Text, Touchable } from "@/components";

const MIN_CARD_WIDTH = 136;

interface MetricCardProps {
  label: string;
  value: string;
  /** What the value was calculated from, such as "412 of 437". */
  counts: string;
  change: ChipProps | undefined;
  onPress: () => void;
}

export function MetricCard(props: MetricCardProps): ReactNode {
  return (
    <Card flexGrow={1} flexBasis={MIN_CARD_WIDTH}>
      <Metric {...props} />
    </Card>
  );
}

export function Metric({ label, value, counts, change, onPress }: MetricCardProps): ReactNode {
  return (
    <Touchable onPress={onPress}>
      <YStack gap="xs">
        <XStack alignItems="center">
          <Text variant="small" color="secondary" flex={1}>
            {label}
          </Text>
          <Icon name="chevron-forward" size={18} color="secondary" />
        </XStack>
        <XStack alignItems="center" flexWrap="wrap" columnGap="md" rowGap="xs">
          <Text variant="display" isFigure maxFontSizeMultiplier={1.1}>
            {value}
          </Text>
          {change && <Chip {...change} />}
        </XStack>
        <Text variant="caption" color="secondary">
          {counts}
        </Text>
      </YStack>
    </Touchable>
  );
}
