import { View } from "@tamagui/core";
import { memo, type ReactNode } from "react";

import { CardSegment, Divider, SectionLabel } from "@/components";

import type { Report, ReportStep } from "../report";
import type { ReportRow } from "../reportRows";
import { AnswerRow } from "./AnswerRow";
import { CorrectionCard } from "./CorrectionCard";
import { NonConformityCard } from "./NonConformityCard";
import { SectionCounts } from "./SectionCounts";

interface ReportListRowProps {
  row: ReportRow;
  report: Report;
  onCorrect: ((step: ReportStep) => void) | undefined;
}

export const ReportListRow = memo(function ReportListRow({
  row,
  report,
  onCorrect,
}: ReportListRowProps): ReactNode {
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
});
