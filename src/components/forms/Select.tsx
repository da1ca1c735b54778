import { type ReactNode, useState } from "react";

import { Sheet } from "../layout/Sheet";
import type { FieldProps } from "./Field";
import { isLongList, type Option, OptionList } from "./OptionList";
import { PickerField } from "./PickerField";

interface SelectProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  empty?: ReactNode;
}

export function SelectSheet<Value extends string>(
  props: SelectProps<Value> & { isOpen: boolean; onClose: () => void }
): ReactNode {
  const { label, options, isOpen, onClose } = props;
  return (
    <Sheet isOpen={isOpen} title={label} onClose={onClose} isFullHeight={isLongList(options)}>
      <OptionList
        role="radio"
        options={options}
        empty={props.empty}
        isSelected={(value) => value === props.value}
        onPress={(value) => {
          onClose();
          props.onChange(value);
        }}
      />
    </Sheet>
  );
}

export function SelectField<Value extends string>(
  props: SelectProps<Value> & FieldProps & { placeholder?: string }
): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={props.label}
        hint={props.hint}
        errorMessage={props.errorMessage}
        placeholder={props.placeholder}
        valueText={props.options.find((option) => option.value === props.value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet {...props} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
