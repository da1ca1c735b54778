import { type ReactNode, useState } from "react";

import type { DateRange } from "@/utils/dateRanges";

import { Sheet } from "../layout/Sheet";
import { Button } from "../ui/Button";
import { DateRangeField } from "./DateRangeField";
import { FieldError } from "./Field";

interface DateRangeSheetProps {
  initialRange: DateRange;
  today: string;
  /** Returns the message for a range that cannot be applied. */
  validateRange?: (range: DateRange) => string | undefined;
  onChange: (range: DateRange) => void;
  onClear?: () => void;
  onClose: () => void;
}

/** Asks for a first and a last date, for as long as it is mounted. */
export function DateRangeSheet({
  initialRange,
  today,
  validateRange,
  onChange,
  onClear,
  onClose,
}: DateRangeSheetProps): ReactNode {
  const [range, setRange] = useState(initialRange);
  const errorMessage = validateRange?.(range);

  function closeAfter(action: () => void): void {
    action();
    onClose();
  }

  const footer = (
    <>
      {onClear && (
        <Button label="Any date" variant="secondary" onPress={() => closeAfter(onClear)} />
      )}
      <Button
        label="Apply"
        flex={1}
        isDisabled={errorMessage !== undefined}
        onPress={() => closeAfter(() => onChange(range))}
      />
    </>
  );
  return (
    <Sheet isOpen title="Dates" onClose={onClose} footer={footer}>
      <DateRangeField range={range} today={today} onChange={setRange} />
      <FieldError message={errorMessage} />
    </Sheet>
  );
}
