import { XStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import type { TrainingItem } from "@/api";
import { Card, Chip, IconCircle, Text } from "@/components";

import { getItemAppearance } from "../trainingItems";
import { TrainingMedia } from "./TrainingMedia";

export function TrainingItemCard({
  item,
  isRead,
}: {
  item: TrainingItem;
  /** Undefined in a preview, which records no reads. */
  isRead?: boolean;
}): ReactNode {
  const { label, icon } = getItemAppearance(item);
  const isText = item.kind === "text";
  return (
    <Card>
      <XStack alignItems="center" gap="sm">
        <IconCircle icon={icon} size={32} />
        <Text variant="label" flex={1}>
          {isText ? "Guidance" : label}
        </Text>
        {isRead && <Chip label="Read" tone="success" icon="checkmark-circle" />}
        {isRead === false && <Chip label="Unread" icon="ellipse-outline" />}
      </XStack>
      <TrainingMedia item={item} />
      {item.kind !== "link" && item.body ? (
        <Text variant={isText ? "body" : "small"} color={isText ? "text" : "secondary"}>
          {item.body}
        </Text>
      ) : null}
    </Card>
  );
}
