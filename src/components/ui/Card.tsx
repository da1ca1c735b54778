import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { styled, View, YStack } from "tamagui";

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
