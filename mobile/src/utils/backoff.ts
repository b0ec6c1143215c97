const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 60_000;

/** `failureCount` is the number of consecutive failures, from 1. */
export function calculateBackoffDelay(failureCount: number): number {
  return Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
}
