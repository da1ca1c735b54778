import { YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";
import { type Control, Controller, useController } from "react-hook-form";

import { type StepType, zStep } from "@/api";
import { Field, PillGroup, SwitchRow, TextField } from "@/components";
import { SEVERITY_OPTIONS } from "@/domains/issues";

import { type DraftStep, getMaxLength } from "../../draft/content";
import { STEP_TYPES } from "../../labels";
import { ChoiceOptionsField } from "./ChoiceOptionsField";

const EXPECTED_ANSWER_OPTIONS = [
  { value: "yes", label: "Yes" },
  { value: "no", label: "No" },
] as const;

/** The degree sign is hard to find on a phone's keyboard. */
const UNIT_OPTIONS = ["°C", "°F", "%", "kg"].map((unit) => ({ value: unit, label: unit }));

interface StepOptionsProps {
  control: Control<DraftStep>;
  type: StepType;
}

/** The less common settings that apply to a step of `type`. */
export function StepOptions({ control, type }: StepOptionsProps): ReactNode {
  return (
    <>
      {type === "choice" && <ChoiceOptionsField control={control} />}
      {type === "number" && <UnitField control={control} />}
      {type === "yesno" && (
        <Controller
          control={control}
          name="expectedAnswer"
          render={({ field }) => (
            <Field label="Expected answer" hint="The other answer fails the step.">
              <PillGroup
                label="Expected answer"
                options={EXPECTED_ANSWER_OPTIONS}
                value={field.value ?? "yes"}
                onChange={field.onChange}
              />
            </Field>
          )}
        />
      )}
      {STEP_TYPES[type].canFail && <FailureFields control={control} />}
      {type !== "passfail" && (
        <Controller
          control={control}
          name="allowNa"
          render={({ field }) => (
            <SwitchRow
              label="Allow N.A."
              description="It can be marked as not applicable."
              value={field.value ?? false}
              onChange={field.onChange}
            />
          )}
        />
      )}
    </>
  );
}

function UnitField({ control }: Pick<StepOptionsProps, "control">): ReactNode {
  const { value, onChange } = useController({ control, name: "unit" }).field;
  return (
    <YStack gap="xs">
      <TextField
        label="Unit"
        value={value ?? ""}
        onChangeText={onChange}
        maxLength={getMaxLength(zStep.shape.unit.unwrap())}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <PillGroup label="Suggestions" options={UNIT_OPTIONS} value={value} onChange={onChange} />
    </YStack>
  );
}

function FailureFields({ control }: Pick<StepOptionsProps, "control">): ReactNode {
  return (
    <>
      <Controller
        control={control}
        name="failureSeverity"
        render={({ field }) => (
          <Field label="Failure severity" hint="High and critical failures alert managers at once.">
            <PillGroup
              label="Failure severity"
              options={SEVERITY_OPTIONS}
              value={field.value ?? "medium"}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="critical"
        render={({ field }) => (
          <SwitchRow
            label="Critical step"
            description="Failing it fails the checklist, whatever the score."
            value={field.value ?? false}
            onChange={field.onChange}
          />
        )}
      />
    </>
  );
}
