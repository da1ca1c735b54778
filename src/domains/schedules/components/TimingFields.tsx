import { XStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import type { Recurrence } from "@/api";
import {
  Card,
  DateField,
  Field,
  type Option,
  Pill,
  PillGroup,
  PillRow,
  SectionLabel,
  SelectField,
} from "@/components";

import { formatMonthDay, WEEKDAYS } from "../descriptions";
import { useScheduleField } from "../hooks/useScheduleField";

const RECURRENCE_OPTIONS: Option<Recurrence>[] = [
  { value: "once", label: "Once" },
  { value: "daily", label: "Daily" },
  { value: "weekly", label: "Weekly" },
  { value: "monthly", label: "Monthly" },
];

const MONTH_DAYS = Array.from({ length: 31 }, (_, index) => index + 1);
const SHORTEST_MONTH_LENGTH = 28;

export function TimingFields(): ReactNode {
  const recurrence = useScheduleField("recurrence", ["weekdays", "endDate"]);
  const dueTimes = useScheduleField("dueTimes", ["endDate"]);
  const startDate = useScheduleField("startDate", ["endDate"]);
  const endDate = useScheduleField("endDate");
  const isRecurring = recurrence.value !== "once";
  const [firstDueTime, ...otherDueTimes] = dueTimes.value;
  return (
    <>
      <SectionLabel>Repeat</SectionLabel>
      <PillRow>
        <PillGroup {...recurrence} label="Repeat" options={RECURRENCE_OPTIONS} />
      </PillRow>
      <Card gap="gutter">
        {recurrence.value === "weekly" && <WeekdaysField />}
        {recurrence.value === "monthly" && <MonthDayField />}
        <DateField
          label="Due time"
          mode="time"
          hint="In each site's own time zone."
          value={firstDueTime}
          onChange={(time) => dueTimes.onChange([time, ...otherDueTimes])}
          errorMessage={dueTimes.errorMessage}
        />
        <DateField {...startDate} label={isRecurring ? "Start date" : "Due date"} mode="date" />
        {isRecurring && (
          <DateField
            {...endDate}
            label="End date"
            mode="date"
            placeholder="No end date"
            value={endDate.value ?? undefined}
            minimumDate={startDate.value}
            onClear={() => endDate.onChange(null)}
          />
        )}
      </Card>
    </>
  );
}

function WeekdaysField(): ReactNode {
  const { value: weekdays, onChange, errorMessage } = useScheduleField("weekdays", ["endDate"]);
  return (
    <Field label="Days" errorMessage={errorMessage}>
      <XStack role="group" aria-label="Days" flexWrap="wrap" columnGap="sm">
        {WEEKDAYS.map(({ value, label }) => {
          const isSelected = weekdays.includes(value);
          return (
            <Pill
              key={value}
              role="checkbox"
              label={label}
              isSelected={isSelected}
              onPress={() =>
                onChange(
                  isSelected ? weekdays.filter((day) => day !== value) : [...weekdays, value]
                )
              }
            />
          );
        })}
      </XStack>
    </Field>
  );
}

function MonthDayField(): ReactNode {
  const { value, onChange, errorMessage } = useScheduleField("monthDay", ["endDate"]);
  return (
    <SelectField
      label="Day of the month"
      hint={value > SHORTEST_MONTH_LENGTH ? "Shorter months use their last day." : undefined}
      options={MONTH_DAYS.map((day) => ({ value: String(day), label: formatMonthDay(day) }))}
      value={String(value)}
      onChange={(day) => onChange(Number(day))}
      errorMessage={errorMessage}
    />
  );
}
