import type { ReactNode } from "react";

import { Text } from "@/components";
import { formatCount } from "@/utils/numbers";

/** Ends a list of which the server sent only the start. */
export function TruncationNote({
  shownCount,
  totalCount,
}: {
  shownCount: number;
  totalCount: number;
}): ReactNode {
  if (shownCount >= totalCount) return null;
  return (
    <Text variant="small" color="secondary" textAlign="center">
      {`And ${formatCount(totalCount - shownCount, "more row")}, not listed here.`}
    </Text>
  );
}
