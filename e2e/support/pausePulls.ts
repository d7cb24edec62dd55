import type { Page } from '@playwright/test';

/** Holds each pull request until the returned function is called. */
export async function pausePulls(page: Page): Promise<() => void> {
  let resumePulls = () => {};
  const pause = new Promise<void>((resolve) => (resumePulls = resolve));
  await page.route('**/sync/pull*', (route) => pause.then(() => route.continue()));
  return resumePulls;
}
