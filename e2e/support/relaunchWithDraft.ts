import type { Page } from '@playwright/test';

import type { Draft } from '../../src/domain/draft';

/** Relaunches the app with an autosaved draft that `changeDraft` returns. */
export async function relaunchWithDraft(page: Page, changeDraft: (draft: Draft) => unknown) {
  const entries = await page.evaluate(() => Object.entries<string>(localStorage));
  const [key, json] = entries.find(([name]) => name.startsWith('draft-')) ?? [];
  if (!key || !json) throw new Error('localStorage has no key with the prefix draft-.');
  const value = JSON.stringify({ draft: changeDraft(JSON.parse(json).draft) });
  await page.evaluate((entry) => localStorage.setItem(entry.key, entry.value), { key, value });
  await page.reload();
}
