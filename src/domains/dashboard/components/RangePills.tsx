import { type ReactNode, useState } from "react";

import { DateRangeSheet, Pill, PillRow } from "@/components";
import { type DateRange, formatDateRange, getTrailingRange } from "@/utils/dateRanges";

import { type RangeSelection, resolveRange } from "../scope";

const MAX_DAY_COUNT = 5 * 365;
const PRESETS = [
  { label: "7 days", dayCount: 7 },
  { label: "30 days", dayCount: 30 },
  { label: "Year", dayCount: 365 },
];

interface RangePillsProps {
  selection: RangeSelection;
  today: string;
  onChange: (selection: RangeSelection) => void;
}

export function RangePills({ selection, today, onChange }: RangePillsProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isCustom = typeof selection !== "number";
  return (
    <>
      <PillRow>
        {PRESETS.map(({ label, dayCount }) => (
          <Pill
            key={label}
            label={label}
            isSelected={selection === dayCount}
            onPress={() => onChange(dayCount)}
          />
        ))}
        <Pill
          role="button"
          label={isCustom ? formatDateRange(selection) : "Custom"}
          isSelected={isCustom}
          onPress={() => setIsSheetOpen(true)}
        />
      </PillRow>
      {isSheetOpen && (
        <DateRangeSheet
          initialRange={resolveRange(selection, today)}
          today={today}
          validateRange={validateRange}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function validateRange({ from, to }: DateRange): string | undefined {
  return from < getTrailingRange(to, MAX_DAY_COUNT).from ? "Choose five years at most" : undefined;
}
