import { XStack, YStack } from "@tamagui/stacks";
import { router } from "expo-router";
import { memo, type ReactNode } from "react";

import type { LiveRow } from "@/api";
import { Text, Touchable } from "@/components";
import { StatusChip, VerdictChip } from "@/domains/assignments";
import { SIZE } from "@/theme";

import { describeRow, getRowPath } from "../descriptions";

/** Below this width for the text, the chip moves to a line of its own. */
const MIN_TEXT_WIDTH = 130;

interface WorkRowProps {
  row: LiveRow;
  timeZone: string;
}

/** An assignment or an unscheduled run. A poll keeps the identity of an unchanged `row`. */
export const WorkRow = memo(function WorkRow({ row, timeZone }: WorkRowProps): ReactNode {
  const { title, details } = describeRow(row, timeZone);
  return (
    <Touchable onPress={() => router.navigate(getRowPath(row))}>
      <XStack
        alignItems="center"
        alignContent="center"
        flexWrap="wrap"
        columnGap="sm"
        rowGap="xs"
        minHeight={SIZE.touchTarget}
        paddingVertical={6}
      >
        <YStack flexGrow={1} flexShrink={1} flexBasis={MIN_TEXT_WIDTH}>
          <Text variant="small">{title}</Text>
          <Text variant="caption" color="secondary">
            {details}
          </Text>
        </YStack>
        {row.run?.verdict ? (
          <VerdictChip verdict={row.run.verdict} />
        ) : (
          <StatusChip status={row.status} isMissed={row.missed} />
        )}
      </XStack>
    </Touchable>
  );
});
