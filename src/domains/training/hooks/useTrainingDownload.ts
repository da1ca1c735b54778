import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { useLocalFile } from "@/domains/photos";
import { useWorkspace } from "@/domains/session";

import { findTrainingFile, loadTrainingFile, type TrainingFile } from "../trainingFiles";

export const CACHED_FILE_QUERY_NAME = "cachedTrainingFile";

interface TrainingDownload {
  isOnPhone: boolean;
  /** From 0 to 1 while the file is downloading. */
  progress: number | undefined;
  hasFailed: boolean;
  /** Calls `onLoaded` with the file, unless the component has unmounted by then. */
  loadFile: (onLoaded: (file: TrainingFile) => void) => void;
}

/** Downloads a video or document when the user asks for it, and keeps it for offline use. */
export function useTrainingDownload(mediaUrl: string): TrainingDownload {
  const workspace = useWorkspace();
  const [progress, setProgress] = useState(0);
  const cachedFile = useLocalFile([CACHED_FILE_QUERY_NAME, mediaUrl], () =>
    findTrainingFile(workspace, mediaUrl)
  );
  const download = useMutation({
    mutationFn: () => loadTrainingFile(workspace, mediaUrl, setProgress),
    onMutate: () => setProgress(0),
    meta: { skipRefresh: true },
  });
  const isOnPhone = Boolean(cachedFile.data) || download.isSuccess;
  return {
    isOnPhone,
    progress: download.isPending && !isOnPhone ? progress : undefined,
    hasFailed: download.isError,
    loadFile: (onLoaded) => download.mutate(undefined, { onSuccess: onLoaded }),
  };
}
