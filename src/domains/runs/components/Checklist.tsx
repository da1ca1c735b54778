import { View } from "@tamagui/core";
import { type ReactNode, useState } from "react";
import { Keyboard, Pressable, StyleSheet } from "react-native";

import { Button, IconButton, Screen, ScrollBody } from "@/components";

import { useChecklist, useChecklistState } from "../hooks/useChecklist";
import { OverviewSheet } from "./OverviewSheet";
import { SaveFailureBanner, SaveStatus } from "./SaveStatus";
import { StepCard } from "./StepCard";
import { StepProgress } from "./StepProgress";

interface ChecklistProps {
  title: string;
  subtitle: string;
  closeLabel: string;
  onClose: () => void;
}

/** The Run Checklist screen, for a real run or a preview. It renders only the current step. */
export function Checklist({ title, subtitle, closeLabel, onClose }: ChecklistProps): ReactNode {
  const [isOverviewOpen, setIsOverviewOpen] = useState(false);

  function openOverview(): void {
    Keyboard.dismiss();
    setIsOverviewOpen(true);
  }

  return (
    <View flex={1} position="relative">
      <Screen
        title={title}
        subtitle={subtitle}
        headerLeft={<IconButton icon="close" label={closeLabel} onPress={onClose} />}
        headerRight={<IconButton icon="list" label="Overview" onPress={openOverview} />}
        footer={<StepButtons />}
      >
        <StepProgress />
        <SaveFailureBanner />
        <CurrentStep />
      </Screen>
      <OverviewSheet isOpen={isOverviewOpen} onClose={() => setIsOverviewOpen(false)} />
      <InputLockOverlay />
    </View>
  );
}

function CurrentStep(): ReactNode {
  const step = useChecklistState((state) => state.current.step);
  return (
    // The key starts each step at the top, with fields of its own.
    <ScrollBody key={step.id}>
      <StepCard step={step} />
      <SaveStatus step={step} />
    </ScrollBody>
  );
}

function StepButtons(): ReactNode {
  const { controller } = useChecklist();
  const isFirstStep = useChecklistState(
    ({ evaluation, current }) => evaluation.steps[0] === current
  );
  const canSubmit = useChecklistState(
    ({ evaluation, current, isOpenedBySubmit }) =>
      isOpenedBySubmit || evaluation.steps.at(-1) === current
  );
  return (
    <>
      <Button
        label="Back"
        variant="secondary"
        icon="arrow-back"
        isDisabled={isFirstStep}
        onPress={() => void controller.goToPreviousStep()}
      />
      {canSubmit ? (
        <Button
          label="Submit"
          icon="checkmark"
          flex={1}
          onPress={() => void controller.submitRun()}
        />
      ) : (
        <Button
          label="Next"
          trailingIcon="arrow-forward"
          flex={1}
          onPress={() => void controller.goToNextStep()}
        />
      )}
    </>
  );
}

/** Takes the second tap of a double tap, which would otherwise reach the next step's controls. */
function InputLockOverlay(): ReactNode {
  const isInputLocked = useChecklistState((state) => state.isInputLocked);
  return (
    isInputLocked && <Pressable accessible={false} tabIndex={-1} style={StyleSheet.absoluteFill} />
  );
}
