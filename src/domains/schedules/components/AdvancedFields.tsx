import { type ReactNode, useState } from "react";
import { useFormState } from "react-hook-form";

import {
  Button,
  Card,
  DateField,
  DatePickerDialog,
  Divider,
  Field,
  MoreOptions,
  PillGroup,
  SelectField,
} from "@/components";

import { describeWindowEnd, describeWindowStart } from "../descriptions";
import { useScheduleField } from "../hooks/useScheduleField";
import { MAX_DUE_TIME_COUNT, type ScheduleFormValues } from "../scheduleForm";

const SHARING_OPTIONS = [
  { value: false, label: "Each person" },
  { value: true, label: "Any one of them" },
];

const WINDOW_PRESET_MINUTES = [
  0, 15, 30, 60, 90, 120, 180, 240, 360, 480, 720, 1440, 2880, 4320, 10080,
];
const DEFAULT_CHOICE = "default";

/** The settings under "More options". */
export function AdvancedFields({
  isInitiallyExpanded,
}: {
  isInitiallyExpanded: boolean;
}): ReactNode {
  const shared = useScheduleField("shared", ["assigneeIds"]);
  const { errors } = useFormState<ScheduleFormValues>();
  return (
    <Card paddingVertical="xs">
      <MoreOptions
        isRequired={errors.windowAfterMinutes !== undefined}
        isInitiallyExpanded={isInitiallyExpanded}
      >
        <Field
          label="Who completes it"
          hint={
            shared.value
              ? "Each site gets one assignment that any assignee can start or continue."
              : "Every assignee gets an assignment of their own."
          }
        >
          <PillGroup {...shared} label="Who completes it" options={SHARING_OPTIONS} />
        </Field>
        <Divider />
        <ExtraDueTimeFields />
        <Divider />
        <WindowField
          name="windowBeforeMinutes"
          label="Opens"
          hint="It can't be started any earlier."
          describeMinutes={describeWindowStart}
        />
        <WindowField
          name="windowAfterMinutes"
          label="Closes"
          hint="If it isn't done by then, it is recorded as missed."
          describeMinutes={describeWindowEnd}
        />
      </MoreOptions>
    </Card>
  );
}

/** The due times after the first, which is among the main fields. */
function ExtraDueTimeFields(): ReactNode {
  const { value: dueTimes, onChange } = useScheduleField("dueTimes", ["endDate"]);
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      {dueTimes.map(
        (dueTime, fieldIndex) =>
          fieldIndex > 0 && (
            <DateField
              key={fieldIndex}
              label={`Due time ${fieldIndex + 1}`}
              mode="time"
              value={dueTime}
              onChange={(newTime) =>
                onChange(dueTimes.map((time, index) => (index === fieldIndex ? newTime : time)))
              }
              onClear={() => onChange(dueTimes.filter((_, index) => index !== fieldIndex))}
            />
          )
      )}
      {dueTimes.length < MAX_DUE_TIME_COUNT && (
        <Button
          label="Add a due time"
          icon="add"
          variant="secondary"
          isCompact
          onPress={() => setIsAdding(true)}
        />
      )}
      {isAdding && (
        <DatePickerDialog
          label={`Due time ${dueTimes.length + 1}`}
          mode="time"
          value={dueTimes.at(-1)}
          onChange={(time) => onChange([...dueTimes, time])}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

interface WindowFieldProps {
  name: "windowBeforeMinutes" | "windowAfterMinutes";
  label: string;
  hint: string;
  describeMinutes: (minutes: number | undefined) => string;
}

function WindowField({ name, label, hint, describeMinutes }: WindowFieldProps): ReactNode {
  const { value, onChange, errorMessage } = useScheduleField(name, ["windowAfterMinutes"]);
  // A value saved through the API need not be a preset.
  const isPreset = value === null || WINDOW_PRESET_MINUTES.includes(value);
  const durations = isPreset ? WINDOW_PRESET_MINUTES : [value, ...WINDOW_PRESET_MINUTES];
  return (
    <SelectField
      label={label}
      hint={value === null ? undefined : hint}
      errorMessage={errorMessage}
      options={[
        { value: DEFAULT_CHOICE, label: describeMinutes(undefined) },
        ...durations.map((minutes) => ({
          value: String(minutes),
          label: describeMinutes(minutes),
        })),
      ]}
      value={String(value ?? DEFAULT_CHOICE)}
      onChange={(choice) => onChange(choice === DEFAULT_CHOICE ? null : Number(choice))}
    />
  );
}
