import { createStore } from "zustand/vanilla";

import { type Connection, createConnection, type Session, signOut, zSession } from "@/api";
import type { Services } from "@/services";
import { parseJson } from "@/utils/json";
import { createTaskQueue } from "@/utils/taskQueue";

import { SyncLoop } from "./syncLoop";
import { closeWorkspace, openWorkspace, type Workspace } from "./workspace";

const SESSION_KEY = "session";

export interface SessionState {
  /** `unreadable` means that storage failed: the session may still exist, so restore it again. */
  status: "restoring" | "unreadable" | "ready";
  connection: Connection;
  session?: Session;
  /** Set when the session has a membership. */
  member?: { workspace: Workspace; syncLoop: SyncLoop };
  /** The problem code with which the server ended the previous session. */
  endCode?: string;
}

type SessionServices = Pick<Services, "apiUrl" | "secureStorage" | "storage" | "files">;

/** Holds the signed-in session and its workspace, for the screens and the background task. */
export class SessionManager {
  readonly store;
  private readonly enqueueTask = createTaskQueue();

  constructor(private readonly services: SessionServices) {
    const connection = createConnection({ baseUrl: services.apiUrl });
    this.store = createStore<SessionState>(() => ({ status: "restoring", connection }));
  }

  /** Opens the stored session, without a request. Does nothing once that has succeeded. */
  restoreSession(): Promise<void> {
    return this.enqueueTask(async () => {
      if (this.store.getState().status === "ready") return;
      try {
        const text = await this.services.secureStorage.getItem(SESSION_KEY);
        await this.activateSession(text === null ? undefined : parseJson(text, zSession));
      } catch {
        this.store.setState({ status: "unreadable" });
      }
    });
  }

  /** Replaces the current session, if any, with `session`. */
  startSession(session: Session): Promise<void> {
    return this.enqueueTask(async () => {
      await this.services.secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
      this.revokeCurrentSession();
      await this.activateSession(session);
    });
  }

  /** Signs out, offline too. Pending work stays on the phone until its member signs in again. */
  endSession(): Promise<void> {
    return this.enqueueTask(async () => {
      await this.services.secureStorage.removeItem(SESSION_KEY);
      this.revokeCurrentSession();
      await this.activateSession(undefined);
    });
  }

  /** Syncs without any screen, and resolves with whether it succeeded. */
  async syncInBackground(): Promise<boolean> {
    await this.restoreSession();
    const { status, member } = this.store.getState();
    return member ? member.syncLoop.requestSync() : status === "ready";
  }

  private revokeCurrentSession(): void {
    const { session, connection } = this.store.getState();
    // If this fails, the phone has still forgotten the tokens, and they expire unused.
    if (session) void signOut({ client: connection.client, throwOnError: false });
  }

  private async activateSession(session: Session | undefined, endCode?: string): Promise<void> {
    const { apiUrl, storage, files } = this.services;
    const previousMember = this.store.getState().member;
    if (previousMember) {
      previousMember.syncLoop.stopLoop();
      await closeWorkspace(previousMember.workspace);
    }
    const connection = createConnection({
      baseUrl: apiUrl,
      session,
      onSessionEnded: (code) => void this.handleSessionEnded(session, code),
    });
    const profile = session?.profile;
    const workspace = profile && (await openWorkspace({ profile, connection, storage, files }));
    const member = workspace && { workspace, syncLoop: new SyncLoop(workspace) };
    this.store.setState({ status: "ready", connection, session, member, endCode }, true);
  }

  private handleSessionEnded(endedSession: Session | undefined, code: string): Promise<void> {
    return this.enqueueTask(async () => {
      if (this.store.getState().session !== endedSession) return;
      await this.activateSession(undefined, code);
      await this.services.secureStorage.removeItem(SESSION_KEY);
    });
  }
}
