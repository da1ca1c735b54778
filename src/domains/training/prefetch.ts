import { downloadToCache, ignoreRefusal, loadTemplateVersion, type Workspace } from "@/sync";

import { listPrefetchUrls } from "./prefetchPlan";
import { getFileMetadata, TRAINING_CACHE } from "./trainingFiles";

interface PrefetchOptions {
  includeVideos: boolean;
  signal: AbortSignal;
}

/** Downloads the training files of `versionIds`, in order, as far as they fit the cache together. */
export async function prefetchTraining(
  workspace: Workspace,
  versionIds: string[],
  { includeVideos, signal }: PrefetchOptions
): Promise<void> {
  const contents = [];
  for (const versionId of versionIds) {
    const version = await loadTemplateVersion(workspace, versionId).catch(ignoreRefusal);
    if (version) contents.push(version.content);
  }

  let freeByteSize = TRAINING_CACHE.maxByteSize;
  for (const remoteUrl of listPrefetchUrls(contents, includeVideos)) {
    if (signal.aborted) return;
    const file = await getFileMetadata(workspace, remoteUrl).catch(ignoreRefusal);
    if (!file || file.byteSize > freeByteSize) continue;
    await downloadToCache(workspace, TRAINING_CACHE, { remoteUrl, fileName: file.name });
    freeByteSize -= file.byteSize;
  }
}
