import { YStack } from "@tamagui/stacks";
import { type ReactNode, useState } from "react";

import { Banner } from "@/components";
import { useWorkspace } from "@/domains/session";
import { buildFileName, saveExportFile } from "@/domains/sharing";
import { useServices } from "@/services";

import { getExtension } from "../fileTypes";
import { useTrainingDownload } from "../hooks/useTrainingDownload";
import type { TrainingFile } from "../trainingFiles";
import { DownloadFailureBanner } from "./DownloadFailureBanner";
import { LinkRow } from "./LinkRow";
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
        <DownloadFailureBanner fileKind="document" onRetry={() => loadFile(shareDocument)} />
      )}
      {hasOpenFailed && <Banner tone="danger" message="This phone couldn't open the document." />}
    </YStack>
  );
}
