import { YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import { Card, IconCircle, type IconName, Logo, Text } from "@/components";

const ICON_SIZE = 64;

interface AuthCardProps {
  /** Replaces the logo. */
  icon?: IconName;
  title: string;
  message: ReactNode;
  children?: ReactNode;
}

export function AuthCard({ icon, title, message, children }: AuthCardProps): ReactNode {
  return (
    <Card gap="gutter" paddingVertical="lg">
      <YStack alignItems="center" gap="xs" paddingBottom={children ? "xs" : 0}>
        {icon ? <IconCircle icon={icon} size={ICON_SIZE} /> : <Logo size={ICON_SIZE} />}
        <Text role="heading" aria-level={2} variant="heading" textAlign="center" marginTop="md">
          {title}
        </Text>
        <Text color="secondary" textAlign="center" maxWidth="100%">
          {message}
        </Text>
      </YStack>
      {children}
    </Card>
  );
}
