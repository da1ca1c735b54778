import DateTimePicker from "@react-native-community/datetimepicker";
import { max } from "date-fns/max";
import { min } from "date-fns/min";
import { type ReactNode, useCallback, useLayoutEffect, useRef, useState } from "react";
import { Platform } from "react-native";

export interface DatePickerProps {
  mode: "date" | "time";
  initialValue: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  colorScheme: "light" | "dark";
  onConfirm: (value: Date) => void;
  onCancel: () => void;
  /** Wraps a picker that has no dialog of its own. */
  renderSheet: (picker: ReactNode, confirmValue: () => void) => ReactNode;
}

/** Shows the platform's picker for as long as it is mounted. */
export function DeviceDatePicker(props: DatePickerProps): ReactNode {
  return Platform.OS === "android" ? (
    <AndroidDatePicker {...props} />
  ) : (
    <IosDatePicker {...props} />
  );
}

function AndroidDatePicker(props: DatePickerProps): ReactNode {
  // The library reopens its dialog whenever the value or a callback changes identity, which would
  // reset the user's selection.
  const [initialValue] = useState(props.initialValue);
  const latestProps = useRef(props);
  useLayoutEffect(() => {
    latestProps.current = props;
  });
  const confirmValue = useCallback(
    (_event: unknown, date: Date) => latestProps.current.onConfirm(date),
    []
  );
  const cancelPicker = useCallback(() => latestProps.current.onCancel(), []);

  return (
    <DateTimePicker
      mode={props.mode}
      value={initialValue}
      minimumDate={props.minimumDate}
      maximumDate={props.maximumDate}
      is24Hour
      onValueChange={confirmValue}
      onDismiss={cancelPicker}
    />
  );
}

function IosDatePicker(props: DatePickerProps): ReactNode {
  // The picker shows a date outside its limits as the nearest limit, and reports no change.
  const [value, setValue] = useState(() => clampInitialValue(props));
  const picker = (
    <DateTimePicker
      mode={props.mode}
      value={value}
      minimumDate={props.minimumDate}
      maximumDate={props.maximumDate}
      display={props.mode === "date" ? "inline" : "spinner"}
      themeVariant={props.colorScheme}
      locale="en-GB"
      onValueChange={(_event, date) => setValue(date)}
    />
  );
  return props.renderSheet(picker, () => props.onConfirm(value));
}

function clampInitialValue({ initialValue, minimumDate, maximumDate }: DatePickerProps): Date {
  const date = max([initialValue, minimumDate ?? initialValue]);
  return min([date, maximumDate ?? date]);
}
