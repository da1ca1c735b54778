// Copies of synced actions, kept in case the server loses them. They are a document and not
// records, so no screen shows them and the app does not read them when it starts.
import { z } from "zod";

import { recordSchemas } from "./records";
import type { Workspace } from "./workspace";

const DOCUMENT_NAME = "actionArchive";

const archiveEntrySchema = z.object({
  action: recordSchemas.actions,
  photos: z.array(recordSchemas.photos),
  /** In the server's time. */
  archivedAtMs: z.number(),
});

export type ArchiveEntry = z.infer<typeof archiveEntrySchema>;

export async function readArchive({ documents }: Workspace): Promise<ArchiveEntry[]> {
  return (await documents.readDocument(DOCUMENT_NAME, z.array(archiveEntrySchema))) ?? [];
}

/** Adds or replaces the entries of `save` and deletes those of `remove`. */
export async function updateArchive(
  workspace: Workspace,
  { save = [], remove = [] }: { save?: ArchiveEntry[]; remove?: Pick<ArchiveEntry, "action">[] }
): Promise<void> {
  const changedIds = new Set([...save, ...remove].map(({ action }) => action.id));
  if (changedIds.size === 0) return;
  const entries = (await readArchive(workspace)).filter(({ action }) => !changedIds.has(action.id));
  // The member may have signed in again, and the new workspace owns the document.
  if (workspace.isClosed) throw new Error("workspace is closed");
  await workspace.documents.writeDocument(DOCUMENT_NAME, [...entries, ...save]);
}
