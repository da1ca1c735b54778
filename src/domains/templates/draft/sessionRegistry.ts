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
  type StoredDraft,
  writeStoredDraft,
} from "./storedDrafts";

const sessionsByWorkspace = new WeakMap<Workspace, Map<string, DraftSession>>();

/** Stores `content` as a new template on this phone and returns the template's ID. */
export async function createLocalDraft(
  workspace: Workspace,
  content: DraftContent
): Promise<string> {
  const templateId = createId();
  await writeStoredDraft(workspace, {
    templateId,
    content,
    revision: INITIAL_REVISION,
    version: 1,
  });
  return templateId;
}

/** Opens the changes on this phone if there are any, or else the result of `fetchDetail`. */
export async function openDraftSession(
  workspace: Workspace,
  templateId: string,
  fetchDetail: () => Promise<TemplateDetail>
): Promise<DraftSession> {
  const storedDraft = await readStoredDraft(workspace, templateId);
  const session = storedDraft
    ? resumeSession(workspace, storedDraft)
    : getSessions(workspace).get(templateId);
  if (session && isAheadOfServer(session.store.getState())) return session;
  return startSession(workspace, toDraftState(await fetchDetail()));
}

/** Tries to send every draft that is stored on this phone. */
export async function sendStoredDrafts(workspace: Workspace): Promise<void> {
  const drafts = await listStoredDrafts(workspace);
  await Promise.all(drafts.map((draft) => resumeSession(workspace, draft).saveToServer()));
}

export async function discardLocalDraft(workspace: Workspace, templateId: string): Promise<void> {
  await getSessions(workspace).get(templateId)?.discardLocalChanges();
  await deleteStoredDraft(workspace, templateId);
}

function isAheadOfServer(state: DraftState): boolean {
  return state.revision === INITIAL_REVISION || hasLocalChanges(state);
}

/** A session in memory is never older than the draft that it stored. */
function resumeSession(workspace: Workspace, draft: StoredDraft): DraftSession {
  return getSessions(workspace).get(draft.templateId) ?? startSession(workspace, draft);
}

function startSession(workspace: Workspace, state: DraftState): DraftSession {
  const session = new DraftSession(workspace, state);
  getSessions(workspace).set(state.templateId, session);
  return session;
}

function getSessions(workspace: Workspace): Map<string, DraftSession> {
  const sessions = sessionsByWorkspace.get(workspace) ?? new Map<string, DraftSession>();
  sessionsByWorkspace.set(workspace, sessions);
  return sessions;
}
