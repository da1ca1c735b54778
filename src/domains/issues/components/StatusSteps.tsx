import { View } from "@tamagui/core";
import { XStack, YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import type { IssueStatus } from "@/api";
import { Text } from "@/components";

import { ISSUE_STATUS_CHIPS } from "../labels";
import { STATUS_ORDER } from "../statusRules";

/** The four statuses as a bar, filled up to the current one. */
export function StatusSteps({ status }: { status: IssueStatus }): ReactNode {
  const currentIndex = STATUS_ORDER.indexOf(status);
  const fillColor = status === "verified" ? "success-fill" : "primary-fill";
  return (
    <XStack
      accessible
      role="img"
      aria-label={`Status: ${ISSUE_STATUS_CHIPS[status].label}`}
      gap={6}
    >
      {STATUS_ORDER.map((step, index) => (
        <YStack key={step} flexGrow={1} flexShrink={1} minWidth="22%" gap="xs">
          <View
            height={8}
            borderRadius="full"
            backgroundColor={index <= currentIndex ? fillColor : "border"}
          />
          <Text
            variant="caption"
            weight={step === status ? "semibold" : "regular"}
            color={step === status ? "text" : "secondary"}
            maxFontSizeMultiplier={1.2}
          >
            {ISSUE_STATUS_CHIPS[step].label}
          </Text>
        </YStack>
      ))}
    </XStack>
  );
}
