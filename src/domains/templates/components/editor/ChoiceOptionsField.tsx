import { YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";
import { type Control, Controller, useFieldArray, useFormState } from "react-hook-form";

import { zChoiceOption } from "@/api";
import { Button, FieldError, FormTextField, IconButton, PillGroup } from "@/components";

import { createOption, type DraftStep, getMaxLength, MAX_OPTION_COUNT } from "../../draft/content";
import { MIN_OPTION_COUNT } from "../../draft/validation";

const OUTCOME_OPTIONS = [
  { value: "pass", label: "Passes" },
  { value: "fail", label: "Fails" },
  { value: "neutral", label: "Neutral" },
] as const;

export function ChoiceOptionsField({ control }: { control: Control<DraftStep> }): ReactNode {
  const { fields, append, remove } = useFieldArray({ control, name: "options" });
  const error = useFormState({ control, name: "options" }).errors.options;
  return (
    <YStack gap="sm">
      {fields.map(({ id }, index) => (
        <YStack key={id} gap="xs">
          <FormTextField
            control={control}
            name={`options.${index}.label`}
            label={`Option ${index + 1}`}
            maxLength={getMaxLength(zChoiceOption.shape.label)}
            trailing={
              fields.length > MIN_OPTION_COUNT && (
                <IconButton
                  icon="trash-outline"
                  label={`Remove option ${index + 1}`}
                  color="secondary"
                  onPress={() => remove(index)}
                />
              )
            }
          />
          <Controller
            control={control}
            name={`options.${index}.outcome`}
            render={({ field }) => (
              <PillGroup
                label={`Result of option ${index + 1}`}
                options={OUTCOME_OPTIONS}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </YStack>
      ))}
      <FieldError message={error?.root?.message ?? error?.message} />
      {fields.length < MAX_OPTION_COUNT && (
        <Button
          label="Add option"
          icon="add"
          variant="secondary"
          isCompact
          onPress={() =>
            append(createOption("neutral"), { focusName: `options.${fields.length}.label` })
          }
        />
      )}
    </YStack>
  );
}
