import type { Account } from '@/lib/account';
import { AppError } from '@/lib/api/errors';
import { pullChanges, type PullResponse } from '@/lib/api/generated';
import type { Database } from '@/lib/db/database';
import { syncState } from '@/lib/db/schema';

import type { SyncScope } from './report';

/** A full page takes this long on a weak mobile connection. */
const PAGE_TIMEOUT_MS = 120_000;

export async function loadCursor(database: Database): Promise<string | null> {
  return (await database.select().from(syncState).get())?.cursor ?? null;
}

async function downloadPage(
  { client }: Account,
  since: string | null,
  scope: SyncScope,
): Promise<PullResponse> {
  const { data } = await pullChanges({ client, query: { since, scope }, timeout: PAGE_TIMEOUT_MS });
  if (typeof data.cursor !== 'string') {
    throw new AppError('server_unreachable', 'The response to /sync/pull has no cursor.');
  }
  return data;
}

/** Calls `onPage` for each page after the stored cursor, while the next page downloads. */
export async function pullPages(
  account: Account,
  scope: SyncScope,
  onPage: (page: PullResponse) => Promise<void>,
): Promise<void> {
  let page = await downloadPage(account, await loadCursor(account.database), scope);
  while (page.hasMore) {
    const download = downloadPage(account, page.cursor, scope);
    // A failed download must not end the sync while the current page is still being stored.
    const [storage] = await Promise.allSettled([onPage(page), download]);
    if (storage.status === 'rejected') throw storage.reason;
    page = await download;
  }
  await onPage(page);
}
