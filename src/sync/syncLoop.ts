import { getRetryAfterMs, isConnectionError } from "@/api";

import { calculateRetryDelayMs, MAX_RETRY_DELAY_MS } from "./backoff";
import { runSyncCycle } from "./cycle";
import type { SyncStatus } from "./state";
import type { Workspace } from "./workspace";

const EDIT_DELAY_MS = 2000;
const POLL_INTERVAL_MS = 60_000;

/** Decides when a workspace syncs, and runs one cycle at a time. */
export class SyncLoop {
  private readonly abortController = new AbortController();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private runningCycles: Promise<boolean> | undefined;
  private isRerunRequested = false;
  private hasUnsentEdit = false;
  private isWaitingForRetryAfter = false;
  private hasPushFailed = false;
  private failureCount = 0;

  constructor(
    private readonly workspace: Workspace,
    private readonly runCycle = runSyncCycle
  ) {
    workspace.onLocalChange = (kind) =>
      kind === "urgent" ? void this.requestSync() : this.noteEdit();
    workspace.onTransfer = (result) => {
      this.hasPushFailed = result === "push_failed";
      // On a weak signal each cycle may store a few photos and then fail.
      if (result === "stored") this.failureCount = 0;
    };
  }

  /**
   * Runs a cycle that starts after this call, and resolves with whether it succeeded. While the
   * server's Retry-After delay lasts, it sends nothing. It never rejects.
   */
  requestSync(): Promise<boolean> {
    if (this.abortController.signal.aborted || this.isWaitingForRetryAfter)
      return Promise.resolve(false);
    this.isRerunRequested = true;
    return (this.runningCycles ??= this.runCycles());
  }

  /** Like `requestSync`, but also resets the backoff. For reconnects and "Sync now". */
  syncNow(): Promise<boolean> {
    this.failureCount = 0;
    return this.requestSync();
  }

  stopLoop(): void {
    this.abortController.abort();
    clearTimeout(this.timer);
  }

  private noteEdit(): void {
    if (this.hasUnsentEdit) return;
    this.hasUnsentEdit = true;
    if (!this.runningCycles && this.shouldSendEdit()) this.scheduleSync(EDIT_DELAY_MS);
  }

  /** The backoff delays an edit only after a failed push, not after a failed download or upload. */
  private shouldSendEdit(): boolean {
    return this.hasUnsentEdit && !this.hasPushFailed && !this.isWaitingForRetryAfter;
  }

  private async runCycles(): Promise<boolean> {
    clearTimeout(this.timer);
    this.setStatus({
      isRunning: true,
      failure: this.workspace.store.getState().syncStatus.failure,
    });
    let result: CycleResult;
    do {
      this.isRerunRequested = false;
      this.hasUnsentEdit = false;
      this.hasPushFailed = false;
      result = await getCycleResult(this.runCycle(this.workspace, this.abortController.signal));
    } while (
      this.isRerunRequested &&
      result.retryAfterMs === 0 &&
      !this.abortController.signal.aborted
    );
    this.runningCycles = undefined;
    this.scheduleNextCycle(result);
    return result.failure === undefined;
  }

  private scheduleNextCycle({ failure, retryAfterMs }: CycleResult): void {
    this.failureCount = failure ? this.failureCount + 1 : 0;
    this.isWaitingForRetryAfter = retryAfterMs > 0;
    const delayMs = failure
      ? retryAfterMs || calculateRetryDelayMs(this.failureCount, Math.random())
      : POLL_INTERVAL_MS;
    this.setStatus({ isRunning: false, failure });
    this.scheduleSync(this.shouldSendEdit() ? EDIT_DELAY_MS : delayMs);
  }

  private scheduleSync(delayMs: number): void {
    clearTimeout(this.timer);
    if (this.abortController.signal.aborted) return;
    this.timer = setTimeout(() => {
      this.isWaitingForRetryAfter = false;
      void this.requestSync();
    }, delayMs);
  }

  private setStatus(syncStatus: SyncStatus): void {
    this.workspace.store.setState({ syncStatus });
  }
}

interface CycleResult {
  failure: SyncStatus["failure"];
  retryAfterMs: number;
}

async function getCycleResult(cycle: Promise<boolean>): Promise<CycleResult> {
  try {
    const isComplete = await cycle;
    return { failure: isComplete ? undefined : "server", retryAfterMs: 0 };
  } catch (error) {
    return {
      failure: isConnectionError(error) ? "connection" : "server",
      retryAfterMs: Math.min(getRetryAfterMs(error), MAX_RETRY_DELAY_MS),
    };
  }
}
