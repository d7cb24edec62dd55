const MAX_DELAY_MS = 300_000;

/** Doubles `initialDelayMs` for each failure. Jitter spreads devices out after a server restart. */
export function getBackoffDelay(initialDelayMs: number, failureCount: number): number {
  return Math.min(initialDelayMs * 2 ** failureCount, MAX_DELAY_MS) * (1 - Math.random() / 2);
}
