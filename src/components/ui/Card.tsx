import { styled, View } from "@tamagui/core";
import { YStack } from "@tamagui/stacks";
import { Children, Fragment, isValidElement, type ReactNode } from "react";

import { CARD_SHADOW } from "@/theme";

export const Card = styled(YStack, {
  padding: "gutter",
  gap: "md",
  backgroundColor: "card",
  borderColor: "border",
  borderWidth: 1,
  borderRadius: "card",
  boxShadow: CARD_SHADOW,
});

export const Divider = styled(View, { height: 1, backgroundColor: "border" });

/** A card of rows with a divider between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card paddingVertical={0} gap={0}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a card whose rows are virtualised separately. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  const topRadius = isFirst ? "card" : 0;
  const bottomRadius = isLast ? "card" : 0;
  return (
    <YStack
      marginBottom={isLast ? "md" : 0}
      paddingHorizontal="gutter"
      backgroundColor="card"
      borderColor="border"
      borderLeftWidth={1}
      borderRightWidth={1}
      borderTopWidth={isFirst ? 1 : 0}
      borderBottomWidth={isLast ? 1 : 0}
      borderTopLeftRadius={topRadius}
      borderTopRightRadius={topRadius}
      borderBottomLeftRadius={bottomRadius}
      borderBottomRightRadius={bottomRadius}
    >
      {children}
    </YStack>
  );
}
