import { XStack, YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import { Button, Card, IconCircle, Text } from "@/components";

interface SourceCardProps {
  title: string;
  subtitle: string;
  onChange: () => void;
  children: ReactNode;
}

/** Heads a preview with what is being imported. */
export function SourceCard({ title, subtitle, onChange, children }: SourceCardProps): ReactNode {
  return (
    <Card>
      <XStack alignItems="center" gap="md">
        <IconCircle icon="document-text-outline" />
        <YStack flex={1}>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="small" color="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        </YStack>
        <Button label="Change" variant="link" onPress={onChange} />
      </XStack>
      {children}
    </Card>
  );
}
