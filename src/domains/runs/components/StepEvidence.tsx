import { XStack } from "@tamagui/stacks";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { type TextInput, useWindowDimensions } from "react-native";

import { type Step, zAnswerEdit } from "@/api";
import { Banner, Button, Divider, TextField } from "@/components";

import { useChecklist, useChecklistState, useStepAnswer } from "../hooks/useChecklist";
import { useStepPhotos } from "../hooks/useStepPhotos";
import { findStepProblem } from "../stepRules";

/** On a narrower screen the two buttons share a line only without their icons. */
const MIN_WIDTH_FOR_ICONS = 360;

/** The step's note and supporting photos. A non-conformity opens both fields. */
export function StepEvidence({ step }: { step: Step }): ReactNode {
  const [isNoteRequested, setIsNoteRequested] = useState(false);
  const isFailed = useChecklistState((state) => state.current.outcome === "fail");
  const lacksEvidence = useChecklistState(
    ({ current, record }) => findStepProblem(current, record) === "missing_evidence"
  );
  const hasNote = useChecklistState(
    ({ record, typedNote }) => typedNote !== undefined || Boolean(record.answers[step.id]?.note)
  );
  const photos = useStepPhotos(step);
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  // A photo step shows its photos as its answer.
  const takesPhotos = step.type !== "photo";
  const isNoteShown = isFailed || hasNote || isNoteRequested;
  const isStripShown = takesPhotos && (isFailed || photos.hasPhotos);
  const isPhotoButtonShown = takesPhotos && !isStripShown;

  return (
    <>
      {isFailed ? (
        <Banner
          tone="danger"
          icon="flag"
          title="Non-conformity."
          message={
            lacksEvidence
              ? "Add a note or photo so it can be fixed."
              : "This raises an issue so it can be fixed."
          }
        />
      ) : (
        <Divider />
      )}
      {isNoteShown && (
        <NoteField step={step} autoFocus={isNoteRequested} isRequired={lacksEvidence} />
      )}
      {isStripShown && photos.strip}
      {(!isNoteShown || isPhotoButtonShown) && (
        <XStack flexWrap="wrap" gap="sm">
          {!isNoteShown && (
            <Button
              label="Add note"
              variant="secondary"
              icon={hasIcons ? "create-outline" : undefined}
              flex={1}
              onPress={() => setIsNoteRequested(true)}
            />
          )}
          {isPhotoButtonShown && (
            <Button
              label="Add photo"
              variant="secondary"
              icon={hasIcons ? "camera-outline" : undefined}
              flex={1}
              onPress={photos.openCamera}
            />
          )}
        </XStack>
      )}
      {takesPhotos && photos.camera}
    </>
  );
}

interface NoteFieldProps {
  step: Step;
  autoFocus: boolean;
  isRequired: boolean;
}

function NoteField({ step, autoFocus, isRequired }: NoteFieldProps): ReactNode {
  const { controller } = useChecklist();
  const { note } = useStepAnswer(step);
  const typedNote = useChecklistState((state) => state.typedNote);
  const refusalCount = useChecklistState((state) => (isRequired ? state.refusalCount : 0));
  const inputRef = useRef<TextInput>(null);
  // Focusing also scrolls the field and its error into view.
  useEffect(() => {
    if (refusalCount > 0) inputRef.current?.focus();
  }, [refusalCount]);
  return (
    <TextField
      ref={inputRef}
      label="Note"
      placeholder="What did you see?"
      multiline
      autoFocus={autoFocus}
      maxLength={zAnswerEdit.shape.note.maxLength ?? undefined}
      value={typedNote ?? note}
      onChangeText={(text) => controller.typeNote(text)}
      errorMessage={refusalCount > 0 ? "Add a note or photo to continue" : undefined}
    />
  );
}
