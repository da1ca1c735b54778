const BASE_RETRY_DELAY_MS = 2000;
export const MAX_RETRY_DELAY_MS = 60 * 60_000;

/**
 * Returns the delay after `failureCount` consecutive failures, at most one hour. `random`, from
 * 0 to 1, shortens it by up to half, so that phones do not retry in step after an outage.
 */
export function calculateRetryDelayMs(failureCount: number, random: number): number {
  return (
    Math.min(BASE_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS) * (1 - random / 2)
  );
}
