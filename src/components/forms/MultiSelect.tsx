import { XStack } from "@tamagui/stacks";
import { type ReactNode, useState } from "react";

import { Sheet } from "../layout/Sheet";
import { Button } from "../ui/Button";
import { Pill } from "../ui/Pill";
import { Text } from "../ui/Text";
import type { FieldProps } from "./Field";
import { isLongList, type Option, OptionList } from "./OptionList";
import { PickerField } from "./PickerField";

interface MultiSelectProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
  empty?: ReactNode;
}

function MultiSelectSheet<Value extends string>(
  props: MultiSelectProps<Value> & { isOpen: boolean; onClose: () => void }
): ReactNode {
  const { label, options, values, onChange, isOpen, onClose } = props;
  const selection = new Set(values);

  function setSelected(changedValues: Value[], isSelected: boolean): void {
    const nextSelection = new Set(values);
    changedValues.forEach((value) =>
      isSelected ? nextSelection.add(value) : nextSelection.delete(value)
    );
    onChange([...nextSelection]);
  }

  function renderToolbar(matches: readonly Option<Value>[]): ReactNode {
    const matchedValues = matches.map((option) => option.value);
    const isAllSelected =
      matchedValues.length > 0 && matchedValues.every((value) => selection.has(value));
    return (
      <XStack alignItems="center" justifyContent="space-between">
        <Text variant="small" color="secondary">{`${values.length} selected`}</Text>
        <Button
          variant="link"
          label={isAllSelected ? "Clear all" : "Select all"}
          onPress={() => setSelected(matchedValues, !isAllSelected)}
        />
      </XStack>
    );
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={label}
      onClose={onClose}
      isFullHeight={isLongList(options)}
      footer={<Button label="Done" flex={1} onPress={onClose} />}
    >
      <OptionList
        role="checkbox"
        options={options}
        empty={props.empty}
        renderToolbar={renderToolbar}
        isSelected={(value) => selection.has(value)}
        onPress={(value) => setSelected([value], !selection.has(value))}
      />
    </Sheet>
  );
}

export function MultiSelectField<Value extends string>(
  props: MultiSelectProps<Value> & FieldProps & { placeholder?: string }
): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={props.label}
        hint={props.hint}
        errorMessage={props.errorMessage}
        placeholder={props.placeholder}
        valueText={describeSelection(props.options, props.values)}
        onPress={() => setIsOpen(true)}
      />
      <MultiSelectSheet {...props} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

/** A list filter, applied when its sheet closes. No values, or all of them, means no filter. */
export function useFilterSheet<Value extends string>(
  props: MultiSelectProps<Value>
): { openSheet: () => void; sheet: ReactNode } {
  const [draftValues, setDraftValues] = useState<Value[]>();

  function applyDraft(): void {
    if (draftValues) props.onChange(draftValues.length === props.options.length ? [] : draftValues);
    setDraftValues(undefined);
  }

  /** Drops each value that is no longer an option, since the sheet has no row to deselect it. */
  function openSheet(): void {
    const optionValues = new Set(props.options.map((option) => option.value));
    setDraftValues(props.values.filter((value) => optionValues.has(value)));
  }

  return {
    openSheet,
    sheet: (
      <MultiSelectSheet
        {...props}
        isOpen={draftValues !== undefined}
        values={draftValues ?? []}
        onChange={setDraftValues}
        onClose={applyDraft}
      />
    ),
  };
}

export function FilterPill<Value extends string>(props: MultiSelectProps<Value>): ReactNode {
  const { openSheet, sheet } = useFilterSheet(props);
  return (
    <>
      <Pill
        role="button"
        label={describeSelection(props.options, props.values) ?? props.label}
        isSelected={props.values.length > 0}
        trailingIcon="chevron-down"
        onPress={openSheet}
      />
      {sheet}
    </>
  );
}

/** Returns "Harbour Street + 2 more", or undefined when nothing is selected. */
function describeSelection(
  options: readonly Option[],
  values: readonly string[]
): string | undefined {
  if (values.length === 0) return undefined;
  const firstLabel = options.find((option) => option.value === values[0])?.label;
  if (!firstLabel) return `${values.length} selected`;
  return values.length === 1 ? firstLabel : `${firstLabel} + ${values.length - 1} more`;
}
