import type { ReactNode } from "react";

import { Card } from "@/components";
import { CARD_SHADOW } from "@/theme";

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One list item's part of a card that spans several items. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  const topRadius = isFirst ? "card" : 0;
  const bottomRadius = isLast ? "card" : 0;
  return (
    <Card
      paddingTop={0}
      paddingBottom={isLast ? "sm" : 0}
      marginBottom={isLast ? "md" : 0}
      borderTopWidth={isFirst ? 1 : 0}
      borderBottomWidth={isLast ? 1 : 0}
      borderTopLeftRadius={topRadius}
      borderTopRightRadius={topRadius}
      borderBottomLeftRadius={bottomRadius}
      borderBottomRightRadius={bottomRadius}
      boxShadow={isLast ? CARD_SHADOW : "none"}
    >
      {children}
    </Card>
  );
}
