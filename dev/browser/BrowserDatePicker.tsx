import { format } from "date-fns/format";
import { parse } from "date-fns/parse";
import { type ReactNode, useState } from "react";

import type { DatePickerProps } from "@/services";

const PATTERNS = { date: "yyyy-MM-dd", time: "HH:mm" };

export function BrowserDatePicker(props: DatePickerProps): ReactNode {
  const { mode, initialValue, minimumDate, maximumDate, colorScheme } = props;
  const pattern = PATTERNS[mode];
  const [value, setValue] = useState(initialValue);
  const picker = (
    <input
      type={mode}
      required
      aria-label={mode === "date" ? "Date" : "Time"}
      defaultValue={format(initialValue, pattern)}
      min={minimumDate && format(minimumDate, pattern)}
      max={maximumDate && format(maximumDate, pattern)}
      onChange={({ target }) =>
        target.validity.valid && setValue(parse(target.value, pattern, initialValue))
      }
      style={{ padding: 12, fontSize: 20, colorScheme }}
    />
  );
  return props.renderSheet(picker, () => props.onConfirm(value));
}
