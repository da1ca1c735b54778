import { XStack, YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import { Icon, ProgressBar, Text, Touchable } from "@/components";
import { SIZE, SPACE } from "@/theme";
import { formatInteger } from "@/utils/numbers";

interface RankedRowProps {
  title: string;
  subtitle?: string;
  count: number;
  /** The count in words, such as "31 failures". */
  countLabel: string;
  /** The count of the ranking's first row, which fills the bar. */
  maxCount: number;
  onPress: () => void;
}

export function RankedRow({
  title,
  subtitle,
  count,
  countLabel,
  maxCount,
  onPress,
}: RankedRowProps): ReactNode {
  return (
    <Touchable
      aria-label={`${title}: ${countLabel}`}
      onPress={onPress}
      style={{ gap: SPACE.sm, minHeight: SIZE.touchTarget, justifyContent: "center" }}
    >
      <XStack alignItems="center" gap="sm">
        <YStack flex={1}>
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="secondary" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </YStack>
        <Text variant="label" color="secondary" isFigure>
          {formatInteger(count)}
        </Text>
        <Icon name="chevron-forward" size={16} color="secondary" />
      </XStack>
      <ProgressBar
        label={countLabel}
        total={maxCount}
        segments={[{ value: count, tone: "danger" }]}
      />
    </Touchable>
  );
}
