import { isAxiosError } from "axios";
import { useEffect, useRef, useState } from "react";

import { describeError } from "@/api";
import { useServices } from "@/services";
import type { FileReference } from "@/services/files";

import { createExportTask, type ExportProgress, type ExportTask } from "../exportTask";

export type CreateFile = (task: ExportTask) => Promise<FileReference>;

interface FileExport {
  /** Set while the file is being made. */
  progress: ExportProgress | undefined;
  errorMessage: string | undefined;
  startExport: (createFile: CreateFile) => Promise<void>;
  cancelExport: () => void;
}

/** Makes a file and opens the share sheet with it. Unmounting cancels the export. */
export function useFileExport(): FileExport {
  const { share } = useServices();
  const [progress, setProgress] = useState<ExportProgress>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const controller = useRef<AbortController>(undefined);
  useEffect(() => () => controller.current?.abort(), []);

  async function startExport(createFile: CreateFile): Promise<void> {
    controller.current = new AbortController();
    const { signal } = controller.current;
    setErrorMessage(undefined);
    setProgress({ label: "Preparing", fraction: 0 });
    try {
      const file = await createFile(createExportTask(signal, setProgress));
      if (signal.aborted) return;
      setProgress(undefined);
      await share.shareFile(file);
    } catch (error) {
      if (signal.aborted) return;
      setProgress(undefined);
      setErrorMessage(describeExportError(error));
    }
  }

  function cancelExport(): void {
    controller.current?.abort();
    setProgress(undefined);
  }

  return { progress, errorMessage, startExport, cancelExport };
}

function describeExportError(error: unknown): string {
  if (isAxiosError(error)) return describeError(error);
  if (error instanceof RangeError) return "This is too large for one PDF.";
  return "Check your connection and this phone's free storage, then try again.";
}
