import { View } from "@tamagui/core";
import { XStack, YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { Banner, Button, ProgressBar, Text } from "@/components";
import { useColors } from "@/theme";

import { type CreateFile, useFileExport } from "../hooks/useFileExport";

interface ExportButtonProps {
  /** The button is disabled without it. */
  createFile: CreateFile | undefined;
  /** Shown before the button, except during the export. */
  leading?: ReactNode;
}

/** A screen's footer: the Export button, which turns into a progress bar with Cancel. */
export function ExportButton({ createFile, leading }: ExportButtonProps): ReactNode {
  const { progress, errorMessage, startExport, cancelExport } = useFileExport();
  const colors = useColors();
  if (progress) {
    return (
      <>
        <Button label="Cancel" variant="secondary" onPress={cancelExport} />
        <YStack flex={1} justifyContent="center" gap="sm">
          <XStack alignItems="center" gap="sm" aria-hidden>
            <Text variant="label" flex={1} numberOfLines={1} isFigure>
              {progress.label}
            </Text>
            <ActivityIndicator color={colors.primary} />
          </XStack>
          <ProgressBar
            label={progress.label}
            total={1}
            segments={[{ value: progress.fraction, tone: "primary" }]}
          />
        </YStack>
      </>
    );
  }
  return (
    <>
      {errorMessage && (
        <View width="100%">
          <Banner tone="danger" title="Couldn't export." message={errorMessage} />
        </View>
      )}
      {leading}
      <Button
        label="Export"
        icon="share-outline"
        flex={1}
        isDisabled={!createFile}
        onPress={() => createFile && startExport(createFile)}
      />
    </>
  );
}
