import { type ReactNode, type Ref, useImperativeHandle, useState } from "react";
import { Controller, useWatch } from "react-hook-form";

import { type StepType, zStep, zStepType } from "@/api";
import { Banner, Field, FormTextField, MoreOptions, PillGroup, SwitchRow } from "@/components";
import { TrainingEditor } from "@/domains/training";

import { createOption, type DraftStep, getMaxLength } from "../../draft/content";
import { replaceStep } from "../../draft/edits";
import { findStepEntry } from "../../draft/outline";
import { findConditionError, stepFormSchema } from "../../draft/validation";
import { useDraftState, useEditor } from "../../hooks/editorContext";
import { useDraftForm } from "../../hooks/useDraftForm";
import { STEP_TYPES } from "../../labels";
import { ConditionField } from "./ConditionField";
import { RangeFields } from "./RangeFields";
import { StepOptions } from "./StepOptions";
import { WeightField } from "./WeightField";

const TYPE_OPTIONS = zStepType.options.map((value) => ({ value, label: STEP_TYPES[value].label }));

export interface StepFormHandle {
  /** Shows the errors at their fields, and reports whether there are none. */
  validateStep: () => Promise<boolean>;
}

interface StepFormProps {
  ref: Ref<StepFormHandle>;
  initialStep: DraftStep;
  isNew: boolean;
  /** Called by the keyboard's return key in the prompt. */
  onSubmit: () => unknown;
}

export function StepForm({ ref, initialStep, isNew, onSubmit }: StepFormProps): ReactNode {
  const { id } = initialStep;
  const { session, serverErrors } = useEditor();
  const form = useDraftForm(stepFormSchema, initialStep, replaceStep);
  const { control } = form;
  const type = useWatch({ control, name: "type" });
  const serverMessage = useDraftState(({ content }) =>
    serverErrors?.get(findStepEntry(content, id)?.step ?? initialStep)
  );
  // A broken condition is why the step was opened, so it is not left under "More options".
  const [isConditionFirst] = useState(() => Boolean(findConditionError(session.getContent(), id)));

  useImperativeHandle(ref, () => ({
    validateStep: () => form.trigger(undefined, { shouldFocus: true }),
  }));

  function changeType(newType: StepType): void {
    if (newType === "choice" && !form.getValues("options")?.length) {
      form.setValue("options", [createOption("pass"), createOption("fail")]);
    }
    form.setValue("type", newType);
  }

  const conditionField = (
    <Controller
      control={control}
      name="condition"
      render={({ field }) => (
        <ConditionField ownerId={id} value={field.value} onChange={field.onChange} />
      )}
    />
  );

  return (
    <>
      <Banner tone="danger" message={serverMessage} />
      <FormTextField
        control={control}
        name="prompt"
        label="Prompt"
        placeholder="Such as Fire exits are clear"
        maxLength={getMaxLength(zStep.shape.prompt)}
        autoFocus={isNew}
        multiline
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={onSubmit}
      />
      {isConditionFirst && conditionField}
      <Field label="Answer type">
        <PillGroup label="Answer type" options={TYPE_OPTIONS} value={type} onChange={changeType} />
      </Field>
      {type === "number" && <RangeFields control={control} />}
      <Controller
        control={control}
        name="required"
        render={({ field }) => (
          <SwitchRow label="Required" value={field.value} onChange={field.onChange} />
        )}
      />
      {STEP_TYPES[type].canFail && <WeightField control={control} />}
      <MoreOptions isRequired={type === "choice"}>
        <StepOptions control={control} type={type} />
        {!isConditionFirst && conditionField}
      </MoreOptions>
      <Controller
        control={control}
        name="training"
        render={({ field }) => (
          <Field label="Training">
            <TrainingEditor value={field.value ?? []} onChange={field.onChange} />
          </Field>
        )}
      />
    </>
  );
}
