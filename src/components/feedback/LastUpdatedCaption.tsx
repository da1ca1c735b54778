import type { ReactNode } from "react";

import { formatAge } from "@/utils/dates";

import { Text } from "../ui/Text";

interface DataAge {
  updatedAt: string | number;
  nowMs: number;
}

/** The age of data that could not be refreshed. */
export function LastUpdatedCaption(props: DataAge): ReactNode {
  return (
    <Text variant="caption" color="secondary" textAlign="center">
      {describeDataAge(props)}
    </Text>
  );
}

export function describeDataAge({ updatedAt, nowMs }: DataAge): string {
  return `Last updated ${formatAge(updatedAt, nowMs)}`;
}
