import type { ReactNode } from "react";

import { Banner } from "@/components";

interface DownloadFailureBannerProps {
  fileKind: "image" | "video" | "document";
  onRetry: () => unknown;
}

export function DownloadFailureBanner({
  fileKind,
  onRetry,
}: DownloadFailureBannerProps): ReactNode {
  return (
    <Banner
      tone="warning"
      icon="cloud-offline"
      message={`This ${fileKind} isn't on your phone yet. Check your connection.`}
      action={{ label: "Retry", onPress: onRetry }}
    />
  );
}
