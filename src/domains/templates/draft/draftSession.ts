import { createStore, type StoreApi } from "zustand/vanilla";

import {
  type Client,
  createTemplate,
  getProblem,
  getTemplate,
  isRefusal,
  publishTemplate,
  saveTemplateDraft,
  type TemplateDetail,
  type TemplateSummary,
} from "@/api";
import type { Workspace } from "@/sync";
import { createTaskQueue } from "@/utils/taskQueue";

import {
  createBlankContent,
  type DraftContent,
  getNewestContent,
  isBlankContent,
  toTemplateContent,
} from "./content";
import { mergeContent } from "./merge";
import {
  deleteStoredDraft,
  INITIAL_REVISION,
  type StoredDraft,
  writeStoredDraft,
} from "./storedDrafts";
import { hasInvalidNumber } from "./validation";

export interface DraftState extends StoredDraft {
  /** Why the last save to the server failed. */
  saveError?: unknown;
  /** The template as another editor left it, when that is why the save failed. */
  conflict?: TemplateDetail;
  hasStorageError?: boolean;
  /** False while the server holds only the published version. */
  hasServerDraft?: boolean;
  /** A discarded draft is neither stored nor sent. */
  isDiscarded?: boolean;
}

/** Lets a keystroke render before the draft is serialised. */
const WRITE_DELAY_MS = 100;
const NO_FAILURE = { saveError: undefined, conflict: undefined };

/** Returns the state of a draft that equals the server's. */
export function toDraftState(detail: TemplateDetail): DraftState {
  const content = getNewestContent(detail);
  return {
    templateId: detail.summary.id,
    content,
    savedContent: content,
    ...getBase(detail.summary),
  };
}

/** Reports whether the server lacks an edit. A new template is not sent while it is blank. */
export function hasUnsentChanges(state: DraftState): boolean {
  const { content, savedContent, revision } = state;
  if (state.isDiscarded) return false;
  return revision === INITIAL_REVISION ? !isBlankContent(content) : content !== savedContent;
}

/** Reports whether this phone holds something that the server does not. */
export function hasLocalChanges(state: DraftState): boolean {
  return hasUnsentChanges(state) || (!state.isDiscarded && hasInvalidNumber(state.content));
}

/** One template's draft while it is edited: stored on the phone after each edit, and sent on request. */
export class DraftSession {
  readonly store: StoreApi<DraftState>;
  private readonly requestOptions: { client: Client; path: { id: string } };
  private readonly enqueueRequest = createTaskQueue();
  private readonly enqueueWrite = createTaskQueue();
  private queuedSave: Promise<void> | undefined;
  private writeTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly workspace: Workspace,
    state: DraftState
  ) {
    this.store = createStore(() => state);
    this.requestOptions = { client: workspace.connection.client, path: { id: state.templateId } };
  }

  getContent(): DraftContent {
    return this.store.getState().content;
  }

  updateContent(applyEdit: (content: DraftContent) => DraftContent): void {
    this.store.setState({ content: applyEdit(this.getContent()) });
    this.writeTimer ??= setTimeout(() => void this.saveToPhone(), WRITE_DELAY_MS);
  }

  /** Sends what the server lacks. A failure is recorded in the state, not thrown. */
  saveToServer(): Promise<void> {
    // Calls made during a slow request share one save after it.
    this.queuedSave ??= this.enqueueRequest(async () => {
      this.queuedSave = undefined;
      try {
        // The server accepts a repeated request, which is how a lost revision is recovered.
        const { unconfirmedContent } = this.store.getState();
        if (unconfirmedContent) await this.sendContent(unconfirmedContent);
        if (hasUnsentChanges(this.store.getState())) await this.sendContent(this.getContent());
      } catch (error) {
        await this.recordFailure(error);
      }
      await this.saveToPhone();
    });
    return this.queuedSave;
  }

  async publishDraft(): Promise<TemplateDetail> {
    await this.saveToServer();
    const state = this.store.getState();
    if (state.saveError && hasUnsentChanges(state)) throw state.saveError;
    return this.enqueueRequest(async () => {
      try {
        const { revision } = this.store.getState();
        return (await publishTemplate({ ...this.requestOptions, body: { revision } })).data;
      } catch (error) {
        if (isConflict(error)) await this.recordFailure(error);
        throw error;
      } finally {
        await this.saveToPhone();
      }
    });
  }

  /** Resolves a conflict by applying this editor's changes to the other editor's draft. */
  mergeServerDraft(detail: TemplateDetail): Promise<void> {
    const { content: local, savedContent: base = createBlankContent() } = this.store.getState();
    const serverState = toDraftState(detail);
    const content = mergeContent({ base, local, remote: serverState.content });
    return this.replaceState({ ...serverState, content });
  }

  /** Resolves a conflict by replacing this draft with the other editor's. */
  adoptServerDraft(detail: TemplateDetail): Promise<void> {
    return this.replaceState(toDraftState(detail));
  }

  /** Waits for the request in progress, then drops whatever the server does not hold. */
  discardLocalChanges(): Promise<void> {
    return this.replaceState({ isDiscarded: true });
  }

  private replaceState(state: Partial<DraftState>): Promise<void> {
    return this.enqueueRequest(() => {
      this.store.setState({ ...state, ...NO_FAILURE, unconfirmedContent: undefined });
      return this.saveToPhone();
    });
  }

  private async sendContent(draftContent: DraftContent): Promise<void> {
    this.store.setState({ unconfirmedContent: draftContent });
    await this.saveToPhone();

    const { client, path } = this.requestOptions;
    const { revision } = this.store.getState();
    const content = toTemplateContent(draftContent);
    const summary =
      revision === INITIAL_REVISION
        ? (await createTemplate({ client, body: { id: path.id, content } })).data.summary
        : (await saveTemplateDraft({ client, path, body: { revision, content } })).data;
    this.store.setState({
      ...getBase(summary),
      ...NO_FAILURE,
      savedContent: draftContent,
      unconfirmedContent: undefined,
    });
  }

  private async recordFailure(saveError: unknown): Promise<void> {
    if (isRefusal(saveError)) this.store.setState({ unconfirmedContent: undefined });
    try {
      const conflict = isConflict(saveError)
        ? (await getTemplate(this.requestOptions)).data
        : undefined;
      this.store.setState({ saveError, conflict });
    } catch (error) {
      this.store.setState({ saveError: error });
    }
  }

  private saveToPhone(): Promise<void> {
    clearTimeout(this.writeTimer);
    this.writeTimer = undefined;
    return this.enqueueWrite(async () => {
      const state = this.store.getState();
      const { templateId, content, revision, savedContent, version, unconfirmedContent } = state;
      const draft = { templateId, content, revision, savedContent, version, unconfirmedContent };
      try {
        if (hasLocalChanges(state)) await writeStoredDraft(this.workspace, draft);
        else await deleteStoredDraft(this.workspace, templateId);
        if (state.hasStorageError) this.store.setState({ hasStorageError: false });
      } catch {
        this.store.setState({ hasStorageError: true });
      }
    });
  }
}

function getBase(
  summary: TemplateSummary
): Pick<DraftState, "revision" | "version" | "hasServerDraft"> {
  return {
    revision: summary.revision,
    version: (summary.publishedVersion ?? 0) + 1,
    hasServerDraft: summary.hasDraft,
  };
}

function isConflict(error: unknown): boolean {
  return getProblem(error)?.code === "draft_conflict";
}
