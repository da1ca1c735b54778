import { YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import { describeError, isConnectionError, isRefusal } from "@/api";
import type { Tone } from "@/theme";

import { Button, type ButtonProps } from "../ui/Button";
import type { IconName } from "../ui/Icon";
import { IconCircle } from "../ui/IconCircle";
import { Text } from "../ui/Text";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactNode {
  return (
    <YStack alignItems="center" gap="gutter" paddingHorizontal="lg" paddingVertical="xl">
      <IconCircle icon={icon} tone={tone} size={72} />
      <YStack gap="xs" maxWidth={360}>
        <Text role="heading" aria-level={2} variant="title" textAlign="center">
          {title}
        </Text>
        <Text variant="small" color="secondary" textAlign="center">
          {message}
        </Text>
      </YStack>
      {action && <Button isCompact {...action} />}
    </YStack>
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}): ReactNode {
  const action: ButtonProps = {
    label: "Retry",
    icon: "refresh",
    variant: "secondary",
    onPress: onRetry,
  };
  if (isConnectionError(error)) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title="Can't connect"
        message="This isn't on your phone yet. Check your connection and try again."
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon={isRefusal(error) ? "lock-closed-outline" : "alert-circle-outline"}
      tone="danger"
      title="Couldn't load this"
      message={describeError(error)}
      action={action}
    />
  );
}
