import type { Workspace } from "./workspace";

/** On Android, the receiving app may still be reading a file after the share sheet has closed. */
const EXPORT_RETENTION_MS = 60 * 60_000;

type ExportOwner = Pick<Workspace, "memberId" | "files" | "getDeviceTimeMs">;

/** Returns the directory of the files that were made for the share sheet. */
export function getExportDirectory({ memberId }: ExportOwner): string {
  return `${memberId}/exports`;
}

export async function pruneExportFiles(owner: ExportOwner): Promise<void> {
  const directory = getExportDirectory(owner);
  const cutoffMs = owner.getDeviceTimeMs() - EXPORT_RETENTION_MS;
  for (const { name, modifiedAtMs } of await owner.files.listFiles(directory)) {
    if (modifiedAtMs < cutoffMs) await owner.files.deleteFile(`${directory}/${name}`);
  }
}
