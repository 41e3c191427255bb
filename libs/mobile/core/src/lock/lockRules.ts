export const PIN_LENGTH = 6;
export const MAX_PIN_ATTEMPTS = 10;

const MINUTE_MS = 60_000;
const MAX_BACKGROUND_MS = 2 * MINUTE_MS;
/** Indexed by the number of consecutive wrong PINs. */
const DELAY_MINUTES = [0, 0, 0, 0.5, 1, 2, 5, 15, 30, 60];

export function shouldLock(backgroundTime: number, currentTime: number): boolean {
  const elapsedMs = currentTime - backgroundTime;
  return elapsedMs < 0 || elapsedMs > MAX_BACKGROUND_MS;
}

export function getPinDelayMs(failureCount: number): number {
  return (DELAY_MINUTES[failureCount] ?? 0) * MINUTE_MS;
}
