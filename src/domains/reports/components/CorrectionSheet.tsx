import { zodResolver } from "@hookform/resolvers/zod";
import { YStack } from "@tamagui/stacks";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";

import {
  Banner,
  Button,
  ConfirmSheet,
  FormTextField,
  Sheet,
  showServerError,
  showToast,
  Text,
} from "@/components";
import { describeAnswer } from "@/scoring";
import { createId } from "@/utils/ids";

import { buildCorrectionSchema, type CorrectionValues } from "../corrections";
import { useCreateCorrection } from "../queries";
import type { ReportStep } from "../report";
import { CorrectedValueField } from "./CorrectedValueField";

const ERROR_MESSAGES = {
  answer_invalid: "This answer doesn't fit the step",
  correction_unchanged: "This is already the answer",
};

interface CorrectionSheetProps {
  runId: string;
  reportStep: ReportStep;
  onClose: () => void;
}

export function CorrectionSheet({ runId, reportStep, onClose }: CorrectionSheetProps): ReactNode {
  const { step, answer, correction } = reportStep;
  const { value = "", na = false } = correction ?? answer ?? {};
  const form = useForm<CorrectionValues>({
    resolver: zodResolver(buildCorrectionSchema(step)),
    defaultValues: { value, na, reason: "" },
  });
  const { isDirty, errors } = form.formState;
  const createCorrection = useCreateCorrection(runId);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const submitForm = form.handleSubmit(async (values) => {
    // Repeating a request whose response was lost must not add a second correction.
    const previous = createCorrection.variables;
    const isRetry =
      previous?.value === values.value &&
      previous.na === values.na &&
      previous.reason === values.reason;
    try {
      await createCorrection.mutateAsync({
        ...values,
        id: isRetry ? previous.id : createId(),
        stepId: step.id,
      });
      onClose();
      showToast("Correction saved");
    } catch (error) {
      showServerError(form, error, ERROR_MESSAGES);
    }
  });

  return (
    <Sheet
      isOpen
      title="Correct an answer"
      onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
      footer={<Button label="Save correction" flex={1} onPress={submitForm} />}
    >
      <YStack padding="md" borderRadius="button" backgroundColor="nested">
        <Text variant="strong">{step.prompt}</Text>
        <Text
          variant="small"
          color="secondary"
          numberOfLines={4}
        >{`Original answer: ${describeAnswer(step, answer)}`}</Text>
      </YStack>
      <CorrectedValueField step={step} control={form.control} />
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        hint="The original stays in the report, beside your correction and name."
        multiline
      />
      <Banner tone="danger" message={errors.root?.message} />
      <ConfirmSheet
        isOpen={isConfirmingDiscard}
        title="Discard this correction?"
        message="It hasn't been saved."
        cancelLabel="Keep editing"
        confirmLabel="Discard"
        isDestructive
        onClose={() => setIsConfirmingDiscard(false)}
        onConfirm={onClose}
      />
    </Sheet>
  );
}
