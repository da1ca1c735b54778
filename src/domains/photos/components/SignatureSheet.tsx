import { View } from "@tamagui/core";
import { YStack } from "@tamagui/stacks";
import { type ReactNode, useRef, useState } from "react";

import type { PhotoInput } from "@/api";
import {
  Button,
  ConfirmSheet,
  Divider,
  FieldError,
  Sheet,
  STORAGE_ERROR_MESSAGE,
  Text,
  TextField,
} from "@/components";
import { useWorkspace } from "@/domains/session";
import { useServices } from "@/services";
import type { SignaturePadHandle } from "@/services/DeviceSignaturePad";
import { storePhotoFile } from "@/sync";
import { lightColors } from "@/theme";

const MAX_SIGNER_NAME_LENGTH = 200;
const MAX_PAD_HEIGHT = 260;

export interface Signature {
  signerName: string;
  photo: PhotoInput;
}

interface SignatureSheetProps {
  isOpen: boolean;
  initialName?: string;
  /** The sheet closes once this resolves, and shows a rejection. */
  onSave: (signature: Signature) => unknown;
  onClose: () => void;
}

export function SignatureSheet({ isOpen, ...props }: SignatureSheetProps): ReactNode {
  return isOpen && <OpenSignatureSheet {...props} />;
}

function OpenSignatureSheet({
  initialName = "",
  onSave,
  onClose,
}: Omit<SignatureSheetProps, "isOpen">): ReactNode {
  const workspace = useWorkspace();
  const { SignaturePad } = useServices();
  const pad = useRef<SignaturePadHandle>(null);
  const [name, setName] = useState(initialName);
  const [hasDrawing, setHasDrawing] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [errors, setErrors] = useState<{ name?: string; drawing?: string }>({});

  async function saveSignature(): Promise<void> {
    const signerName = name.trim();
    if (signerName === "") return setErrors({ name: "Enter the name of the person signing" });
    try {
      const image = await pad.current?.readImage();
      if (!image) return setErrors({ drawing: "Sign in the box first" });
      const { uri, width, height } = image;
      const photo = await storePhotoFile(workspace, { uri, width, height, source: "signature" });
      await onSave({ signerName, photo });
      onClose();
    } catch {
      setErrors({ drawing: STORAGE_ERROR_MESSAGE });
    }
  }

  function clearDrawing(): void {
    pad.current?.clearDrawing();
    setHasDrawing(false);
  }

  const footer = (
    <>
      <Button label="Clear" variant="secondary" isDisabled={!hasDrawing} onPress={clearDrawing} />
      <Button label="Save signature" flex={1} onPress={saveSignature} />
    </>
  );
  return (
    // A full-height sheet has no scroll view, which would take over vertical strokes.
    <Sheet
      isOpen
      isFullHeight
      title="Signature"
      footer={footer}
      onClose={hasDrawing ? () => setIsConfirmingDiscard(true) : onClose}
    >
      <YStack flex={1} gap="gutter" padding="gutter" paddingTop="xs">
        <TextField
          label="Signer's name"
          value={name}
          onChangeText={(text) => {
            setName(text);
            setErrors({});
          }}
          errorMessage={errors.name}
          maxLength={MAX_SIGNER_NAME_LENGTH}
          autoCapitalize="words"
          autoComplete="name"
          returnKeyType="done"
        />
        <YStack flex={1} gap={6}>
          <Text variant="label">Sign with your finger</Text>
          <View
            role="group"
            aria-label="Signature box"
            flex={1}
            maxHeight={MAX_PAD_HEIGHT}
            position="relative"
            overflow="hidden"
            borderRadius="input"
            borderWidth={1}
            borderColor={errors.drawing ? "danger" : "input-border"}
            backgroundColor="on-fill"
          >
            {/* The image goes into reports, so it is dark on white in both themes. */}
            <SignaturePad
              ref={pad}
              penColor={lightColors.text}
              backgroundColor={lightColors.card}
              onStrokeStart={() => {
                setHasDrawing(true);
                setErrors({});
              }}
            />
            <Divider
              position="absolute"
              left="lg"
              right="lg"
              bottom="xxl"
              backgroundColor="neutral-fill"
              pointerEvents="none"
            />
          </View>
          <FieldError message={errors.drawing} />
        </YStack>
      </YStack>
      <ConfirmSheet
        isOpen={isConfirmingDiscard}
        title="Discard this signature?"
        message="It hasn't been saved."
        cancelLabel="Keep signing"
        confirmLabel="Discard"
        isDestructive
        onConfirm={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </Sheet>
  );
}
