import { XStack, YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import { SIZE, type Tone } from "@/theme";

import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { IconCircle } from "./IconCircle";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** Below this width for the title, the trailing element moves to a line of its own. */
const MIN_TITLE_WIDTH = 130;

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon circle. */
  leading?: ReactNode;
  /** Replaces the chevron that a row with `onPress` has. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Shown under the row, at full width. */
  children?: ReactNode;
}

/** A row for a `RowGroup` or a sheet. */
export function ListRow({ onPress, ...props }: ListRowProps): ReactNode {
  return wrapInTouchable(<RowContent {...props} hasChevron={Boolean(onPress)} />, onPress);
}

/** A row that is a card of its own, for lists. */
export function ListCard({ onPress, ...props }: ListRowProps): ReactNode {
  const card = (
    <Card paddingVertical="xs">
      <RowContent {...props} hasChevron={Boolean(onPress)} />
    </Card>
  );
  return wrapInTouchable(card, onPress);
}

function wrapInTouchable(content: ReactNode, onPress: (() => void) | undefined): ReactNode {
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

function RowContent(props: ListRowProps & { hasChevron: boolean }): ReactNode {
  const { title, subtitle, icon, tone, leading, trailing, hasChevron, children } = props;
  return (
    <YStack gap="md" paddingVertical="md" minHeight={SIZE.touchTarget} justifyContent="center">
      <XStack alignItems="center" gap="md">
        {leading ?? (icon && <IconCircle icon={icon} tone={tone} />)}
        <XStack flex={1} alignItems="center" flexWrap="wrap" columnGap="sm" rowGap="xs">
          <YStack flexGrow={1} flexShrink={1} flexBasis={MIN_TITLE_WIDTH}>
            <Text variant="strong" numberOfLines={3}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="small" color="secondary" numberOfLines={3}>
                {subtitle}
              </Text>
            ) : null}
          </YStack>
          {trailing}
        </XStack>
        {hasChevron && trailing === undefined && (
          <Icon name="chevron-forward" size={18} color="secondary" />
        )}
      </XStack>
      {children}
    </YStack>
  );
}
