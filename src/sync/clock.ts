import type { Workspace } from "./workspace";

/** Returns the device's estimate of the server's time, never before the last one seen. */
export function getServerTimeMs(workspace: Workspace): number {
  const { clockOffsetMs, serverTime } = workspace.store.getState().workingSet;
  return Math.max(workspace.getDeviceTimeMs() + clockOffsetMs, Date.parse(serverTime));
}

/** Returns the time to stamp on new work, strictly later than each of `earlierTimes`. */
export function createTimestamp(workspace: Workspace, earlierTimes: string[] = []): string {
  const timeMs = earlierTimes.reduce(
    (latestMs, time) => Math.max(latestMs, Date.parse(time) + 1),
    getServerTimeMs(workspace)
  );
  return new Date(timeMs).toISOString();
}

/** Returns the time since the device time `sinceMs`. A clock set back counts as elapsed time. */
export function getElapsedMs(workspace: Workspace, sinceMs: number): number {
  return Math.abs(workspace.getDeviceTimeMs() - sinceMs);
}
