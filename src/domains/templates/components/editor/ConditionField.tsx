import { type ReactNode, useState } from "react";

import type { Condition } from "@/api";
import { type Option, PickerField, SelectField, SelectSheet, Text } from "@/components";

import { findConditionChoice, getConditionKey, listConditionChoices } from "../../draft/conditions";
import type { DraftContent } from "../../draft/content";
import { findStepEntry, getOutline } from "../../draft/outline";
import { findConditionError } from "../../draft/validation";
import { useDraftState, useEditor } from "../../hooks/editorContext";
import { getNumberedStepTitle } from "../../labels";

interface ConditionFieldProps {
  /** The step or section that the condition shows or hides. */
  ownerId: string;
  value: Condition | null;
  onChange: (condition: Condition | null) => void;
}

export function ConditionField({ ownerId, value, onChange }: ConditionFieldProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const errorMessage = useDraftState((state) => findConditionError(state.content, ownerId));
  // Other steps cannot change while this field's sheet is open, so they need no subscription.
  const content = useEditor().session.getContent();
  const source = value ? findStepEntry(content, value.stepId) : undefined;
  const choices = source ? listConditionChoices(source.step) : [];

  function changeSource(stepId: string): void {
    const step = findStepEntry(content, stepId)?.step;
    if (step && stepId !== value?.stepId)
      onChange(listConditionChoices(step)[0]?.condition ?? null);
  }

  function changeAnswer(key: string): void {
    const choice = choices.find(({ condition }) => getConditionKey(condition) === key);
    if (choice) onChange(choice.condition);
  }

  const selectedChoice = value && source && findConditionChoice(source.step, value);
  return (
    <>
      <PickerField
        label="Show only if"
        placeholder="Always shown"
        hint={value ? undefined : "Choose an earlier step whose answer decides."}
        errorMessage={errorMessage}
        valueText={value ? (source ? getNumberedStepTitle(source) : "A deleted step") : undefined}
        onPress={() => setIsPickerOpen(true)}
        onClear={() => onChange(null)}
      />
      {choices.length > 0 && (
        <SelectField
          label="Is answered"
          options={choices.map(({ label, condition }) => ({
            label,
            value: getConditionKey(condition),
          }))}
          value={selectedChoice ? getConditionKey(selectedChoice.condition) : undefined}
          onChange={changeAnswer}
        />
      )}
      <SelectSheet
        label="Earlier step"
        isOpen={isPickerOpen}
        options={listSourceOptions(content, ownerId)}
        value={value?.stepId}
        empty={
          <Text color="secondary">
            First add an earlier step that is pass / fail, yes / no, a choice or a number with a
            range.
          </Text>
        }
        onChange={changeSource}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

function listSourceOptions(content: DraftContent, ownerId: string): Option[] {
  const { steps, entries } = getOutline(content);
  return steps
    .slice(0, entries.get(ownerId)?.stepIndex)
    .flatMap((step, stepIndex) =>
      listConditionChoices(step).length > 0
        ? [{ value: step.id, label: getNumberedStepTitle({ step, stepIndex }) }]
        : []
    );
}
