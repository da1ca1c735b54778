import { XStack } from "@tamagui/stacks";
import { type ReactNode, useRef } from "react";
import { ScrollView } from "react-native";

import { Button, Divider, Sheet } from "@/components";
import { SPACE } from "@/theme";

import { isBlankStep } from "../../draft/content";
import { findStepEntry, getOutline, getPositionAfter } from "../../draft/outline";
import { useDraftState, useEditor } from "../../hooks/editorContext";
import { useOutlineActions } from "../../hooks/useOutlineActions";
import { StepForm, type StepFormHandle } from "./StepForm";

interface StepSheetProps {
  stepId: string;
  isNew: boolean;
  onClose: () => void;
}

/** Edits a step. The sheet stays up while `stepId` moves on to each newly added step. */
export function StepSheet({ stepId, isNew, onClose }: StepSheetProps): ReactNode {
  const { session } = useEditor();
  const { addStep, duplicateStep, deleteStep } = useOutlineActions();
  const formRef = useRef<StepFormHandle>(null);
  const stepCount = useDraftState(({ content }) => getOutline(content).steps.length);
  const initialEntry = findStepEntry(session.getContent(), stepId);
  if (!initialEntry) return null;

  async function addNextStep(): Promise<void> {
    if (!(await formRef.current?.validateStep())) return;
    const entry = findStepEntry(session.getContent(), stepId);
    // A checklist is mostly pass/fail statements or mostly yes/no questions.
    if (entry) addStep(getPositionAfter(entry), entry.step.type === "yesno" ? "yesno" : "passfail");
  }

  async function finishStep(): Promise<void> {
    const entry = findStepEntry(session.getContent(), stepId);
    const isAbandoned = isNew && entry && isBlankStep(entry.step);
    if (isAbandoned || (await formRef.current?.validateStep())) onClose();
  }

  return (
    <Sheet
      isOpen
      isFullHeight
      title={`Step ${initialEntry.stepIndex + 1} of ${stepCount}`}
      onClose={onClose}
      footer={
        <>
          <Button
            label="Add next step"
            variant="secondary"
            icon="add"
            flex={1}
            onPress={addNextStep}
          />
          <Button label="Done" flex={1} onPress={finishStep} />
        </>
      }
    >
      <ScrollView
        key={stepId}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: SPACE.md, padding: SPACE.gutter, paddingTop: SPACE.xs }}
      >
        <StepForm
          ref={formRef}
          initialStep={initialEntry.step}
          isNew={isNew}
          onSubmit={addNextStep}
        />
        <Divider />
        <XStack flexWrap="wrap" gap="md">
          <Button
            label="Duplicate"
            icon="copy-outline"
            variant="secondary"
            isCompact
            flex={1}
            onPress={() => duplicateStep(stepId)}
          />
          <Button
            label="Delete"
            icon="trash-outline"
            variant="secondary"
            isCompact
            flex={1}
            onPress={() => deleteStep(stepId)}
          />
        </XStack>
      </ScrollView>
    </Sheet>
  );
}
