import { YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { Icon, Text, Touchable } from "@/components";
import { useColors } from "@/theme";

const ICON_SIZE = 32;

interface ChooseFileCardProps {
  formatNames: string;
  isLoading: boolean;
  onPress: () => void;
}

export function ChooseFileCard({
  formatNames,
  isLoading,
  onPress,
}: ChooseFileCardProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable aria-busy={isLoading} disabled={isLoading} onPress={onPress}>
      <YStack
        alignItems="center"
        gap="xs"
        padding="lg"
        borderRadius="card"
        borderWidth={1}
        borderStyle="dashed"
        borderColor="primary"
        backgroundColor="primary-tint"
      >
        {isLoading ? (
          <ActivityIndicator color={colors.primary} style={{ height: ICON_SIZE }} aria-hidden />
        ) : (
          <Icon name="document-attach-outline" size={ICON_SIZE} color="primary" />
        )}
        <Text variant="strong" color="primary">
          {isLoading ? "Reading the file" : "Choose a file"}
        </Text>
        <Text
          variant="small"
          color="secondary"
          textAlign="center"
        >{`${formatNames}\nUp to 10 MB`}</Text>
      </YStack>
    </Touchable>
  );
}
