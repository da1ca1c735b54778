import type { ReactNode } from "react";
import { View, YStack } from "tamagui";

import { Divider, SectionLabel } from "@/components";

import type { Report, ReportStep } from "../report";
import type { GroupPosition, ReportRow } from "../reportRows";
import { AnswerRow } from "./AnswerRow";
import { CorrectionCard } from "./CorrectionCard";
import { NonConformityCard } from "./NonConformityCard";
import { SectionCounts } from "./SectionCounts";

interface ReportListRowProps {
  row: ReportRow;
  report: Report;
  onCorrect: ((step: ReportStep) => void) | undefined;
}

export function ReportListRow({ row, report, onCorrect }: ReportListRowProps): ReactNode {
  switch (row.type) {
    case "heading":
      return (
        <View paddingBottom="md">
          <SectionLabel>{row.title}</SectionLabel>
        </View>
      );
    case "sectionCounts":
      return (
        <CardSegment {...row.position}>
          <View paddingTop={row.position.isFirst ? "gutter" : 0} paddingBottom="gutter">
            <SectionCounts section={row.section} />
          </View>
        </CardSegment>
      );
    case "nonConformity":
      return <NonConformityCard reportStep={row.step} />;
    case "correction":
      return <CorrectionCard correction={row.correction} timeZone={report.siteTimeZone} />;
    case "answer":
      return (
        <CardSegment {...row.position}>
          {!row.position.isFirst && <Divider />}
          <AnswerRow reportStep={row.step} isShared={report.isShared} onCorrect={onCorrect} />
        </CardSegment>
      );
  }
}

/** One row of a card whose rows are virtualised separately. */
function CardSegment({
  isFirst,
  isLast,
  children,
}: GroupPosition & { children: ReactNode }): ReactNode {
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
