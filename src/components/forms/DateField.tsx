import { View } from "@tamagui/core";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { type ReactNode, useState } from "react";

import { useServices } from "@/services";
import { useThemeName } from "@/theme";
import { formatDate } from "@/utils/dates";

import { Sheet } from "../layout/Sheet";
import { Button } from "../ui/Button";
import type { FieldProps } from "./Field";
import { PickerField } from "./PickerField";

/** A day without a daylight-saving change, on which every time exists. */
const TIME_PICKER_DATE = "2026-01-14";

interface DateValueProps {
  label: string;
  mode: "date" | "time";
  /** "2027-01-09" for a date, "09:00" for a time. */
  value: string | undefined;
  minimumDate?: string;
  maximumDate?: string;
  onChange: (value: string) => void;
}

/** Shows the platform's date or time picker for as long as it is mounted. */
export function DatePickerDialog(props: DateValueProps & { onClose: () => void }): ReactNode {
  const { label, mode, value, minimumDate, maximumDate, onChange, onClose } = props;
  const { DatePicker } = useServices();
  const initialText =
    mode === "time" ? `${TIME_PICKER_DATE}T${value ?? "09:00"}` : (value ?? minimumDate);
  return (
    <DatePicker
      mode={mode}
      initialValue={initialText ? parseISO(initialText) : new Date()}
      minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
      maximumDate={maximumDate ? parseISO(maximumDate) : undefined}
      colorScheme={useThemeName()}
      onCancel={onClose}
      onConfirm={(date) => {
        onClose();
        onChange(format(date, mode === "time" ? "HH:mm" : "yyyy-MM-dd"));
      }}
      renderSheet={(picker, confirmValue) => (
        <Sheet
          isOpen
          title={label}
          onClose={onClose}
          footer={<Button label="Done" flex={1} onPress={confirmValue} />}
        >
          <View alignItems="center">{picker}</View>
        </Sheet>
      )}
    />
  );
}

export function DateField(
  props: DateValueProps &
    FieldProps & { placeholder?: string; hasWeekday?: boolean; onClear?: () => void }
): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const isDate = props.mode === "date";
  const datePattern = props.hasWeekday === false ? "d MMM yyyy" : "EEE d MMM yyyy";
  return (
    <>
      <PickerField
        label={props.label}
        hint={props.hint}
        errorMessage={props.errorMessage}
        placeholder={props.placeholder}
        icon={isDate ? "calendar-outline" : "time-outline"}
        valueText={isDate && props.value ? formatDate(props.value, datePattern) : props.value}
        onPress={() => setIsOpen(true)}
        onClear={props.onClear}
      />
      {isOpen && <DatePickerDialog {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
