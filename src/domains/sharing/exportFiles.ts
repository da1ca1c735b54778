import type { FileReference } from "@/services/files";
import type { PrintService } from "@/services/print";
import { getExportDirectory, pruneExportFiles, type Workspace } from "@/sync";

import type { ExportTask } from "./exportTask";
import { buildFileName } from "./fileName";

/** Has `writeFile` write to a path in the export directory, and returns the file for sharing. */
export async function saveExportFile(
  workspace: Workspace,
  { name, mimeType }: Omit<FileReference, "uri">,
  writeFile: (path: string) => Promise<unknown>
): Promise<FileReference> {
  await pruneExportFiles(workspace);
  const path = `${getExportDirectory(workspace)}/${name}`;
  await writeFile(path);
  const uri = await workspace.files.findUri(path);
  if (!uri) throw new Error(`writeFile left no file at path ${path}`);
  return { uri, name, mimeType };
}

interface PdfRequest {
  workspace: Workspace;
  print: PrintService;
  task: ExportTask;
  html: string;
  nameParts: string[];
}

export function savePdf({
  workspace,
  print,
  task,
  html,
  nameParts,
}: PdfRequest): Promise<FileReference> {
  task.reportProgress({ label: "Making the PDF", fraction: 1 });
  const file = { name: buildFileName(nameParts, "pdf"), mimeType: "application/pdf" };
  return saveExportFile(workspace, file, async (path) =>
    workspace.files.storeFile(await print.printToPdf(html), path)
  );
}
