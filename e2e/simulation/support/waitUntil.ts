import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;

/** Polls `isReached`, and rejects with `description` after `timeoutMs`. */
export async function waitUntil(
  description: string,
  isReached: () => Promise<boolean>,
  timeoutMs = 120_000,
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await isReached())) {
    if (Date.now() > deadline) throw new Error(`Not true after ${timeoutMs} ms: ${description}.`);
    await sleep(POLL_INTERVAL_MS);
  }
}
