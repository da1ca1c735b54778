import { type ReactNode, useState } from "react";
import { Linking } from "react-native";
import { View, YStack } from "tamagui";

import { Banner, Icon, ListRow } from "@/components";
import { useServices } from "@/services";

import { useTrainingDownload } from "../hooks/useTrainingDownload";
import { getWebHost } from "../trainingItems";
import { TransferProgress } from "./TransferProgress";

export function TrainingDocument({
  mediaUrl,
  title,
}: {
  mediaUrl: string;
  title: string | undefined;
}): ReactNode {
  const { share } = useServices();
  const { isOnPhone, progress, hasFailed, loadFile } = useTrainingDownload(mediaUrl);
  const [hasOpenFailed, setHasOpenFailed] = useState(false);

  function openDocument(): void {
    setHasOpenFailed(false);
    loadFile((file) =>
      share.shareFile({ ...file, name: title || "Document" }).catch(() => setHasOpenFailed(true))
    );
  }

  return (
    <YStack gap="md">
      <LinkRow
        title={title || "Open document"}
        subtitle={isOnPhone ? "Saved on this phone" : "Tap to download and open"}
        onPress={openDocument}
      />
      {progress !== undefined && (
        <TransferProgress label="Downloading document" fraction={progress} />
      )}
      {hasFailed && (
        <Banner
          tone="warning"
          icon="cloud-offline"
          message="This document isn't on your phone yet. Check your connection and try again."
        />
      )}
      {hasOpenFailed && <Banner tone="danger" message="This phone couldn't open the document." />}
    </YStack>
  );
}

export function TrainingWebLink({
  address,
  title,
}: {
  address: string;
  title: string | undefined;
}): ReactNode {
  const [hasOpenFailed, setHasOpenFailed] = useState(false);
  const host = getWebHost(address);
  if (!host) return <Banner tone="warning" message="This link isn't a web address." />;
  return (
    <YStack gap="md">
      <LinkRow
        title={title || "Open link"}
        subtitle={host}
        onPress={() => Linking.openURL(address).catch(() => setHasOpenFailed(true))}
      />
      {hasOpenFailed && <Banner tone="danger" message="This phone couldn't open the link." />}
    </YStack>
  );
}

function LinkRow(props: { title: string; subtitle: string; onPress: () => void }): ReactNode {
  return (
    <View paddingHorizontal="md" borderRadius="button" backgroundColor="nested">
      <ListRow {...props} trailing={<Icon name="open-outline" size={20} color="primary" />} />
    </View>
  );
}
