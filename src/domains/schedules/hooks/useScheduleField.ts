import { type FieldPathValue, useController, useWatch } from "react-hook-form";

import type { ScheduleFormValues } from "../scheduleForm";

type FieldName = keyof ScheduleFormValues;

interface ScheduleField<Value> {
  value: Value;
  onChange: (value: Value) => void;
  errorMessage: string | undefined;
}

/** Binds a field of the enclosing schedule form. Changing it revalidates `dependentNames`. */
export function useScheduleField<Name extends FieldName>(
  name: Name,
  dependentNames?: FieldName[]
): ScheduleField<FieldPathValue<ScheduleFormValues, Name>> {
  const { field, fieldState } = useController<ScheduleFormValues, Name>({
    name,
    rules: { deps: dependentNames },
  });
  return { value: field.value, onChange: field.onChange, errorMessage: fieldState.error?.message };
}

/** Subscribes to a field of the enclosing schedule form. */
export function useScheduleValue<Name extends FieldName>(
  name: Name
): FieldPathValue<ScheduleFormValues, Name> {
  return useWatch<ScheduleFormValues, Name>({ name });
}
