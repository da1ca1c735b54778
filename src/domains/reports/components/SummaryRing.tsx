import { YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { ProgressRing, Text } from "@/components";
import { getScoreTone } from "@/domains/assignments";
import type { Tone } from "@/theme";
import { formatScore } from "@/utils/numbers";

import type { Report } from "../report";

const MIN_WIDTH_FOR_LARGE_RING = 360;
const LARGE_RING = { size: 120, valueVariant: "display", longValueVariant: "heading" } as const;
const SMALL_RING = { size: 96, valueVariant: "heading", longValueVariant: "title" } as const;

/** The score of a completed run, or the progress of one that is under way. */
export function SummaryRing({ report }: { report: Report }): ReactNode {
  const ring = useWindowDimensions().width >= MIN_WIDTH_FOR_LARGE_RING ? LARGE_RING : SMALL_RING;
  const { value, label, fraction, tone } = getRingContent(report);
  const isLongValue = value.length > "99.9".length;
  return (
    <ProgressRing fraction={fraction} tone={tone} size={ring.size}>
      <YStack
        accessible
        role="group"
        aria-label={report.completedAt ? `${label}: ${value}` : `${value} ${label} answered`}
        alignItems="center"
      >
        <Text
          variant={isLongValue ? ring.longValueVariant : ring.valueVariant}
          weight="bold"
          maxFontSizeMultiplier={1}
        >
          {value}
        </Text>
        <Text variant="caption" color="secondary" maxFontSizeMultiplier={1}>
          {label}
        </Text>
      </YStack>
    </ProgressRing>
  );
}

function getRingContent(report: Report): {
  value: string;
  label: string;
  fraction: number;
  tone: Tone;
} {
  const { scoreTenths, verdict, steps, counts } = report;
  if (report.completedAt) {
    return {
      value: formatScore(scoreTenths),
      label: "Score",
      fraction: (scoreTenths ?? 0) / 1000,
      tone: getScoreTone(scoreTenths, verdict),
    };
  }
  const answeredCount = steps.length - counts.unanswered;
  return {
    value: String(answeredCount),
    label: `of ${steps.length}`,
    fraction: answeredCount / steps.length,
    tone: "primary",
  };
}
