import { XStack, YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import { useAnnouncement } from "../feedback/useAnnouncement";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

export interface FieldProps {
  label: string;
  hint?: string;
  errorMessage?: string;
}

/** Puts a label above a control, and its hint or error below. */
export function Field({
  label,
  hint,
  errorMessage,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <YStack gap={6}>
      <Text variant="label">{label}</Text>
      {children}
      <FieldError message={errorMessage} />
      {hint && !errorMessage ? (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      ) : null}
    </YStack>
  );
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <XStack role="alert" alignItems="center" gap="xs">
      <Icon name="alert-circle" size={16} color="danger" />
      <Text variant="small" color="danger" flexShrink={1}>
        {message}
      </Text>
    </XStack>
  );
}
