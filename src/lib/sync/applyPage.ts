import { and, eq, lte } from 'drizzle-orm';

import type { Database } from '@/lib/db/database';
import { purgeSyncedCustomers } from '@/lib/db/pendingCustomers';
import { syncState, transactions } from '@/lib/db/schema';

import { applySubmissions } from './applySubmission';
import { deleteRows, upsertRows } from './bulkWrite';
import type { RecordResult, SyncScope } from './report';
import { finishReset, markRowsFresh, startReset } from './resets';
import { getStagedRows, type StagedPage } from './stagedPage';
import { STORED_TABLE_NAMES, type StoredTableName, SYNCED_TABLES } from './tables';

async function applyTableChanges(
  database: Database,
  page: StagedPage,
  tableName: StoredTableName,
): Promise<void> {
  if (page.startedResets.includes(tableName)) await startReset(database, tableName);
  if (page.rowCounts[tableName]) {
    const rows = getStagedRows(page, tableName);
    await upsertRows(database, SYNCED_TABLES[tableName], rows);
    await markRowsFresh(database, tableName, rows);
  }
  const deletedIds = [
    ...(page.deletions.find(({ table }) => table === tableName)?.ids ?? []),
    ...(page.finishedResets.includes(tableName) ? await finishReset(database, tableName) : []),
  ];
  if (deletedIds.length > 0) await deleteRows(database, SYNCED_TABLES[tableName], deletedIds);
}

/** From here on, credit exposure counts these transactions through the pulled documents. */
async function markTransactionsPulled(database: Database, revision: number): Promise<void> {
  const { state, isPulled, resultRevision } = transactions;
  await database
    .update(transactions)
    .set({ isPulled: true })
    .where(and(eq(state, 'synced'), eq(isPulled, false), lte(resultRevision, revision)));
}

async function saveSyncState(
  database: Database,
  { cursor, hasMore, pendingCount, erpRefreshedAt }: StagedPage,
  scope: SyncScope,
): Promise<void> {
  const now = new Date().toISOString();
  const values = {
    cursor,
    ...(!hasMore && { lastSyncAt: now }),
    ...(!hasMore && scope === 'all' && { lastFullSyncAt: now }),
    // Stock is as old as the last pull that left nothing on the server.
    ...(!hasMore && pendingCount === 0 && { erpRefreshedAt }),
  };
  await database
    .insert(syncState)
    .values({ id: 1, ...values })
    .onConflictDoUpdate({ target: syncState.id, set: values });
}

/** Commits the rows of `page` together with its cursor. */
export function applyPage(
  database: Database,
  page: StagedPage,
  scope: SyncScope,
): Promise<RecordResult[]> {
  return database.transaction(async (transaction) => {
    for (const name of STORED_TABLE_NAMES) await applyTableChanges(transaction, page, name);
    const results = await applySubmissions(transaction, page.submissions);
    if (page.documentsRevision !== null) {
      await markTransactionsPulled(transaction, page.documentsRevision);
    }
    if (scope === 'all' && !page.hasMore) await purgeSyncedCustomers(transaction);
    await saveSyncState(transaction, page, scope);
    return results;
  });
}
