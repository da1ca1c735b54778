import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";

import type { Step } from "@/api";
import {
  Field,
  FieldError,
  FormTextField,
  PillGroup,
  SelectField,
  SignKey,
  SwitchRow,
} from "@/components";
import { isNaAllowed } from "@/scoring";

import { type CorrectionValues, listValueOptions } from "../corrections";

const LABEL = "Correct answer";

interface CorrectedValueFieldProps {
  step: Step;
  control: Control<CorrectionValues>;
}

export function CorrectedValueField({ step, control }: CorrectedValueFieldProps): ReactNode {
  const { field: naField, formState } = useController({ control, name: "na" });
  return (
    <>
      {!naField.value && <ValueInput step={step} control={control} />}
      {isNaAllowed(step) && (
        <SwitchRow label="Not applicable" value={naField.value} onChange={naField.onChange} />
      )}
      {naField.value && <FieldError message={formState.errors.value?.message} />}
    </>
  );
}

function ValueInput({ step, control }: CorrectedValueFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name: "value" });
  const { value, onChange } = field;
  const errorMessage = fieldState.error?.message;
  const optionProps = { label: LABEL, options: listValueOptions(step), value, onChange };
  switch (step.type) {
    case "text":
      return <FormTextField control={control} name="value" label={LABEL} multiline />;
    case "number":
      return (
        <FormTextField
          control={control}
          name="value"
          label={step.unit ? `Correct reading (${step.unit})` : "Correct reading"}
          keyboardType="decimal-pad"
          trailing={<SignKey text={value} onChangeText={onChange} />}
        />
      );
    case "choice":
      return <SelectField {...optionProps} errorMessage={errorMessage} />;
    default:
      return (
        <Field label={LABEL} errorMessage={errorMessage}>
          <PillGroup {...optionProps} />
        </Field>
      );
  }
}
