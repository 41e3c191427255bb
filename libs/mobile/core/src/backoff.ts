const INITIAL_DELAY_MS = 2_000;
const MAX_DELAY_MS = 300_000;

/** Doubles with each consecutive failure; `failureCount` starts at 1. */
export function getBackoffMs(failureCount: number): number {
  return Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
}
