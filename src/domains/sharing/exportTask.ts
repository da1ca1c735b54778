export interface ExportProgress {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

/** The link between the code that makes a file and the user who is waiting for it. */
export interface ExportTask {
  signal: AbortSignal;
  /** Throws once `signal` is aborted, so that a cancelled export stops at its next step. */
  reportProgress: (progress: ExportProgress) => void;
}

export function createExportTask(
  signal: AbortSignal,
  onProgress: (progress: ExportProgress) => void
): ExportTask {
  return {
    signal,
    reportProgress: (progress) => {
      if (signal.aborted) throw new Error("export was aborted");
      onProgress(progress);
    },
  };
}
