import { XStack } from "@tamagui/stacks";
import { type ReactNode, useState } from "react";

import type { Step } from "@/api";
import { Button, ConfirmSheet, showToast, Text } from "@/components";
import { SignatureImage, SignatureSheet } from "@/domains/photos";
import { useProfile } from "@/domains/session";
import { describeAnswer } from "@/scoring";

import { useChecklist, useChecklistState, useStepAnswer } from "../../hooks/useChecklist";
import { buildSignatureEdit } from "../../photoEdits";
import { listStepSignatures } from "../../stepRules";
import { CaptureButton } from "./CaptureButton";
import { NaToggle } from "./NaToggle";

export function SignatureAnswer({ step }: { step: Step }): ReactNode {
  const { controller } = useChecklist();
  const profile = useProfile();
  const record = useChecklistState((state) => state.record);
  const answer = useStepAnswer(step);
  const signerName = answer.value;
  const signature = listStepSignatures(record, step).at(-1);
  const [openSheet, setOpenSheet] = useState<"sign" | "remove">();
  const closeSheet = (): void => setOpenSheet(undefined);

  async function removeSignature(): Promise<void> {
    await controller
      .savePhotoEdit(step, buildSignatureEdit(record, step, undefined))
      .catch(() => showToast("Couldn't remove the signature. Try again.", { isError: true }));
    closeSheet();
  }

  return (
    <>
      {signature && signerName ? (
        <>
          <SignatureImage photo={signature} signerName={signerName} />
          <Text variant="small" color="secondary" textAlign="center">
            {describeAnswer(step, answer)}
          </Text>
          <XStack flexWrap="wrap" justifyContent="space-between">
            <Button
              label="Sign again"
              variant="link"
              icon="pencil-outline"
              onPress={() => setOpenSheet("sign")}
            />
            <Button
              label="Remove"
              variant="link"
              icon="trash-outline"
              onPress={() => setOpenSheet("remove")}
            />
          </XStack>
        </>
      ) : (
        <CaptureButton
          label="Add signature"
          icon="pencil-outline"
          onPress={() => setOpenSheet("sign")}
        />
      )}
      <NaToggle step={step} />
      <SignatureSheet
        isOpen={openSheet === "sign"}
        initialName={signerName || profile.name}
        onClose={closeSheet}
        onSave={(result) =>
          controller.savePhotoEdit(step, buildSignatureEdit(record, step, result))
        }
      />
      <ConfirmSheet
        isOpen={openSheet === "remove"}
        title="Remove this signature?"
        message="The step will be unanswered until someone signs again."
        confirmLabel="Remove signature"
        isDestructive
        onConfirm={removeSignature}
        onClose={closeSheet}
      />
    </>
  );
}
