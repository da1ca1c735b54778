// A session outlives its screen while it has changes to send. Sharing it with the next screen keeps
// a late response from overwriting newer edits on the phone.
import type { TemplateDetail } from "@/api";
import type { Workspace } from "@/sync";
import { createId } from "@/utils/ids";

import type { DraftContent } from "./content";
import { DraftSession, type DraftState, hasLocalChanges, toDraftState } from "./draftSession";
import {
  deleteStoredDraft,
  INITIAL_REVISION,
  listStoredDrafts,
  readStoredDraft,
  writeStoredDraft,
} from "./storedDrafts";

const sessionsByWorkspace = new WeakMap<Workspace, Map<string, DraftSession>>();

/** Stores `content` as a new template on this phone and returns the template's ID. */
export async function createLocalDraft(
  workspace: Workspace,
  content: DraftContent
): Promise<string> {
  const templateId = createId();
  await writeStoredDraft(workspace, { templateId, content, revision: INITIAL_REVISION, version: 1 });
  return templateId;
}

/** Opens the changes on this phone if there are any, or else the result of `fetchDetail`. */
export async function openDraftSession(
  workspace: Workspace,
  templateId: string,
  fetchDetail: () => Promise<TemplateDetail>
): Promise<DraftSession> {
  const pendingSession = findPendingSession(workspace, templateId);
  if (pendingSession) return pendingSession;
  const storedDraft = await readStoredDraft(workspace, templateId);
  return registerSession(workspace, storedDraft ?? toDraftState(await fetchDetail()));
}

/** Tries to send every draft that is stored on this phone. */
export async function sendStoredDrafts(workspace: Workspace): Promise<void> {
  const drafts = await listStoredDrafts(workspace);
  await Promise.all(drafts.map((draft) => registerSession(workspace, draft).saveToServer()));
}

export async function discardLocalDraft(workspace: Workspace, templateId: string): Promise<void> {
  await findPendingSession(workspace, templateId)?.discardLocalChanges();
  await deleteStoredDraft(workspace, templateId);
}

function findPendingSession(workspace: Workspace, templateId: string): DraftSession | undefined {
  const session = sessionsByWorkspace.get(workspace)?.get(templateId);
  return session && hasLocalChanges(session.store.getState()) ? session : undefined;
}

function registerSession(workspace: Workspace, state: DraftState): DraftSession {
  const session =
    findPendingSession(workspace, state.templateId) ?? new DraftSession(workspace, state);
  const sessions = sessionsByWorkspace.get(workspace) ?? new Map<string, DraftSession>();
  sessionsByWorkspace.set(workspace, sessions.set(state.templateId, session));
  return session;
}
