import { XStack, YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import { ProgressBar, Text } from "@/components";

import { describeCounts } from "../labels";
import type { ReportSection } from "../report";

export function SectionCounts({ section }: { section: ReportSection }): ReactNode {
  const { title, counts, steps } = section;
  const description = describeCounts(counts);
  return (
    <YStack gap={6}>
      <XStack flexWrap="wrap" justifyContent="space-between" columnGap="md">
        <Text variant="label" flexShrink={1}>
          {title}
        </Text>
        <Text variant="small" color="secondary" flexShrink={1} aria-hidden>
          {description}
        </Text>
      </XStack>
      <ProgressBar
        label={description}
        total={steps.length}
        segments={[
          { value: counts.pass, tone: "success" },
          { value: counts.fail, tone: "danger" },
          { value: counts.na, tone: "neutral" },
          { value: counts.recorded, tone: "primary" },
        ]}
      />
    </YStack>
  );
}
