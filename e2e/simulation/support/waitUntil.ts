import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 600_000;
const POLL_INTERVAL_MS = 200;

/** Polls `isReached`, and rejects with `description` after `TIMEOUT_MS`. */
export async function waitUntil(
  description: string,
  isReached: () => Promise<boolean>,
): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await isReached())) {
    if (Date.now() > deadline) throw new Error(`Not true after ${TIMEOUT_MS} ms: ${description}.`);
    await sleep(POLL_INTERVAL_MS);
  }
}
