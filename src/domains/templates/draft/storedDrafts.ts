import { z } from "zod";

import type { Workspace } from "@/sync";

import { draftContentSchema } from "./content";

const DIRECTORY_NAME = "templateDrafts";

/** The revision of a template that the server has not confirmed yet. */
export const INITIAL_REVISION = 0;

const storedDraftSchema = z.object({
  templateId: z.uuid(),
  content: draftContentSchema,
  /** The server revision that `content` is based on. */
  revision: z.int(),
  /** The server's content at `revision`. */
  savedContent: draftContentSchema.optional(),
  /** The number that publishing will give the draft. */
  version: z.int(),
  /** Content that was sent without a response, so the server may or may not hold it. */
  unconfirmedContent: draftContentSchema.optional(),
});

/** A draft on this phone. It is stored only while the server lacks part of it. */
export type StoredDraft = z.infer<typeof storedDraftSchema>;

export function readStoredDraft(
  { documents }: Workspace,
  templateId: string
): Promise<StoredDraft | undefined> {
  return documents.readDocument(`${DIRECTORY_NAME}/${templateId}`, storedDraftSchema);
}

export function writeStoredDraft({ documents }: Workspace, draft: StoredDraft): Promise<void> {
  return documents.writeDocument(`${DIRECTORY_NAME}/${draft.templateId}`, draft);
}

export function deleteStoredDraft({ documents }: Workspace, templateId: string): Promise<void> {
  return documents.deleteDocument(`${DIRECTORY_NAME}/${templateId}`);
}

export async function listStoredDrafts(workspace: Workspace): Promise<StoredDraft[]> {
  const files = await workspace.files.listFiles(`${workspace.memberId}/${DIRECTORY_NAME}`);
  const drafts = await Promise.all(
    files.map(({ name }) => readStoredDraft(workspace, name.replace(/\.json$/, "")))
  );
  return drafts.filter((draft) => draft !== undefined);
}
