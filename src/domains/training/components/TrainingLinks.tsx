import { View } from "@tamagui/core";
import { YStack } from "@tamagui/stacks";
import { type ReactNode, useState } from "react";
import { Linking } from "react-native";

import { Banner, Icon, ListRow } from "@/components";
import { useWorkspace } from "@/domains/session";
import { buildFileName, saveExportFile } from "@/domains/sharing";
import { useServices } from "@/services";

import { getExtension } from "../fileTypes";
import { useTrainingDownload } from "../hooks/useTrainingDownload";
import type { TrainingFile } from "../trainingFiles";
import { getWebHost } from "../trainingItems";
import { TransferProgress } from "./TransferProgress";

export function TrainingDocument({
  mediaUrl,
  title,
}: {
  mediaUrl: string;
  title: string | undefined;
}): ReactNode {
  const workspace = useWorkspace();
  const { share } = useServices();
  const { isOnPhone, progress, hasFailed, loadFile } = useTrainingDownload(mediaUrl);
  const [hasOpenFailed, setHasOpenFailed] = useState(false);

  /** The share sheet offers the apps that can show the document. */
  async function shareDocument({ uri, mimeType }: TrainingFile): Promise<void> {
    setHasOpenFailed(false);
    const name = buildFileName(["training", title ?? ""], getExtension(mimeType));
    try {
      await share.shareFile(
        await saveExportFile(workspace, { name, mimeType }, (path) =>
          workspace.files.copyFile(uri, path)
        )
      );
    } catch {
      setHasOpenFailed(true);
    }
  }

  return (
    <YStack gap="md">
      <LinkRow
        title={title || "Open document"}
        subtitle={isOnPhone ? "Saved on this phone" : "Tap to download and open"}
        onPress={() => loadFile(shareDocument)}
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
