import type { Account } from '@/lib/account';
import { pullChanges } from '@/lib/api/generated';
import type { Database } from '@/lib/db/database';
import { syncState } from '@/lib/db/schema';

import type { SyncScope } from './report';
import { type StagedPage, stagePage } from './stagedPage';

/** A full page takes this long on a weak mobile connection. */
const PAGE_TIMEOUT_MS = 120_000;

export async function loadCursor(database: Database): Promise<string | null> {
  return (await database.select().from(syncState).get())?.cursor ?? null;
}

async function downloadPage(
  { client }: Account,
  since: string | null,
  scope: SyncScope,
): Promise<string> {
  const { data } = await pullChanges({
    client,
    query: { since, scope, compact: true },
    responseType: 'text',
    timeout: PAGE_TIMEOUT_MS,
  });
  return String(data);
}

/** Stages each page after the stored cursor and calls `onPage`, while the next page downloads. */
export async function pullPages(
  account: Account,
  scope: SyncScope,
  onPage: (page: StagedPage) => Promise<void>,
): Promise<void> {
  const { database } = account;
  let download = downloadPage(account, await loadCursor(database), scope);
  let page = await stagePage(database, await download);
  while (page.hasMore) {
    download = downloadPage(account, page.cursor, scope);
    // A failed download must not end the sync while the current page is still being stored.
    const [storage] = await Promise.allSettled([onPage(page), download]);
    if (storage.status === 'rejected') throw storage.reason;
    page = await stagePage(database, await download);
  }
  await onPage(page);
}
