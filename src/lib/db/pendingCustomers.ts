import { subDays } from 'date-fns';
import { and, eq, gt, lt, min } from 'drizzle-orm';

import { isEditable } from '@/domain/transactionStates';

import type { Database } from './database';
import {
  customers,
  type PendingCustomer,
  pendingCustomers,
  priceRules,
  type pushedRecordColumns,
  transactions,
} from './schema';

/** Until then, an open screen or a draft can still refer to the customer by its `localId`. */
const SYNCED_RETENTION_DAYS = 7;

export type CustomerFields = Omit<PendingCustomer, keyof typeof pushedRecordColumns>;

function findStoredRecord(database: Database, localId: string) {
  return database
    .select()
    .from(pendingCustomers)
    .where(eq(pendingCustomers.localId, localId))
    .get();
}

/** Queues a new version. Returns false, and changes nothing, when the record has been sent. */
export function savePendingCustomer(
  database: Database,
  localId: string,
  fields: CustomerFields,
): Promise<boolean> {
  return database.transaction(async (transaction) => {
    const stored = await findStoredRecord(transaction, localId);
    const pulled = await transaction
      .select({ id: customers.id })
      .from(customers)
      .where(eq(customers.localId, localId))
      .get();
    if (pulled || (stored && !isEditable(stored))) return false;
    const row = {
      ...fields,
      localId,
      state: 'queued',
      version: (stored?.version ?? 0) + 1,
      savedAt: new Date().toISOString(),
      errorCode: null,
      errorText: null,
      errorParams: {},
    } as const;
    await transaction
      .insert(pendingCustomers)
      .values(row)
      .onConflictDoUpdate({ target: pendingCustomers.localId, set: row });
    return true;
  });
}

/** Deletes the record, or queues its cancellation when the server may know it. */
export function deletePendingCustomer(
  database: Database,
  localId: string,
): Promise<'deleted' | 'alreadySent' | 'hasTransactions'> {
  return database.transaction(async (transaction) => {
    const stored = await findStoredRecord(transaction, localId);
    if (!stored || !isEditable(stored)) return 'alreadySent';
    const transactionCount = await transaction.$count(
      transactions,
      and(eq(transactions.customerId, localId), eq(transactions.isCancelled, false)),
    );
    if (transactionCount > 0) return 'hasTransactions';

    const isRecord = eq(pendingCustomers.localId, localId);
    if (stored.sentVersion === 0) {
      await transaction.delete(pendingCustomers).where(isRecord);
    } else {
      await transaction
        .update(pendingCustomers)
        .set({ state: 'queued', isCancelled: true, version: stored.version + 1 })
        .where(isRecord);
    }
    return 'deleted';
  });
}

/** Call after a full pull, which has brought the ERP's own row for each of these records. */
export async function purgeSyncedCustomers(database: Database): Promise<void> {
  const cutoff = subDays(new Date(), SYNCED_RETENTION_DAYS).toISOString();
  const { state, syncedAt } = pendingCustomers;
  await database.delete(pendingCustomers).where(and(eq(state, 'synced'), lt(syncedAt, cutoff)));
}

/** The ERP has no table of price levels, so these are the ones that customers and rules use. */
export async function listPriceLevels(database: Database): Promise<string[]> {
  const levels = new Set<string>();
  for (const table of [priceRules, customers]) {
    // One index lookup for each level, where DISTINCT would read every row.
    const findLevelAfter = async (level: string) =>
      (
        await database
          .select({ level: min(table.priceLevel) })
          .from(table)
          .where(gt(table.priceLevel, level))
          .get()
      )?.level;
    for (let level = await findLevelAfter(''); level; level = await findLevelAfter(level)) {
      levels.add(level);
    }
  }
  return [...levels].sort();
}
