import { View } from "@tamagui/core";
import { XStack, YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import { type DateRange, getTrailingRange } from "@/utils/dateRanges";

import { PillGroup } from "../ui/Pill";
import { DateField } from "./DateField";

const MIN_FIELD_WIDTH = 150;
const DAY_COUNT_OPTIONS = [
  { value: 7, label: "7 days" },
  { value: 30, label: "30 days" },
  { value: 365, label: "1 year" },
];

interface DateRangeFieldProps {
  range: DateRange;
  today: string;
  onChange: (range: DateRange) => void;
}

/** Presets that end today, and both dates. A date that crosses the other one moves it too. */
export function DateRangeField({
  range: { from, to },
  today,
  onChange,
}: DateRangeFieldProps): ReactNode {
  const preset = DAY_COUNT_OPTIONS.find(
    ({ value }) => to === today && from === getTrailingRange(today, value).from
  );
  return (
    <YStack gap="xs">
      <PillGroup
        label="Period"
        options={DAY_COUNT_OPTIONS}
        value={preset?.value}
        onChange={(dayCount) => onChange(getTrailingRange(today, dayCount))}
      />
      <XStack flexWrap="wrap" gap="md">
        <View flexGrow={1} flexBasis={MIN_FIELD_WIDTH}>
          <DateField
            label="From"
            mode="date"
            hasWeekday={false}
            value={from}
            onChange={(date) => onChange({ from: date, to: date > to ? date : to })}
          />
        </View>
        <View flexGrow={1} flexBasis={MIN_FIELD_WIDTH}>
          <DateField
            label="To"
            mode="date"
            hasWeekday={false}
            value={to}
            onChange={(date) => onChange({ from: date < from ? date : from, to: date })}
          />
        </View>
      </XStack>
    </YStack>
  );
}
