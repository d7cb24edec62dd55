import { and, eq, inArray, sql } from 'drizzle-orm';

import type { Account } from '@/lib/account';
import type { PushRequest } from '@/lib/api/generated';
import { listCardCharges } from '@/lib/db/cardPayments';
import type { Database } from '@/lib/db/database';
import { pendingCustomers, transactions } from '@/lib/db/schema';

import { applySubmissions } from './applySubmission';
import { deferTransactions } from './deferTransactions';
import { buildPushedCustomer, buildPushedTransaction } from './pushPayloads';
import { MAX_RECORD_COUNT, sendPush, takeBatch } from './pushRequest';
import type { RecordResult } from './report';

type PushedTable = typeof pendingCustomers | typeof transactions;
type Batch = Pick<PushRequest, 'customers' | 'transactions'>;
type ResultListener = (results: RecordResult[]) => void;

async function loadBatch(database: Database, table: PushedTable, ids: string[]): Promise<Batch> {
  const isQueued = and(inArray(table.localId, ids), eq(table.state, 'queued'));
  if (table === pendingCustomers) {
    const rows = await database
      .select()
      .from(pendingCustomers)
      .where(isQueued)
      .orderBy(table.savedAt);
    return { customers: rows.map(buildPushedCustomer), transactions: [] };
  }
  const rows = await database.select().from(transactions).where(isQueued).orderBy(table.savedAt);
  const pushed = [];
  for (const row of rows) {
    pushed.push(buildPushedTransaction(row, await listCardCharges(database, row.localId)));
  }
  return { customers: [], transactions: takeBatch(pushed) };
}

/** Marks a batch as sent before its request starts, so that it can no longer be edited. */
function claimBatch(database: Database, table: PushedTable, ids: string[]) {
  return database.transaction(async (transaction) => {
    const batch = await loadBatch(transaction, table, ids);
    const claimedIds = [...batch.customers, ...batch.transactions].map((record) => record.localId);
    const sentAt = new Date().toISOString();
    await transaction
      .update(table)
      .set({ state: 'syncing', sentVersion: sql`${table.version}`, sentAt })
      .where(inArray(table.localId, claimedIds));
    return { batch, claimedIds };
  });
}

async function pushRecords(
  { database, client }: Account,
  table: PushedTable,
  ids: string[],
  onResults: ResultListener,
): Promise<void> {
  let remainingIds = ids;
  while (remainingIds.length > 0) {
    const candidateIds = remainingIds.slice(0, MAX_RECORD_COUNT);
    const { batch, claimedIds } = await claimBatch(database, table, candidateIds);
    // Nothing is claimed when the user reopened or deleted every candidate meanwhile.
    const finishedIds = claimedIds.length > 0 ? claimedIds : candidateIds;
    remainingIds = remainingIds.filter((id) => !finishedIds.includes(id));
    if (claimedIds.length === 0) continue;
    const submissions = await sendPush(client, batch);
    onResults(
      await database.transaction((transaction) => applySubmissions(transaction, submissions)),
    );
  }
}

async function listQueuedIds(database: Database, table: PushedTable): Promise<string[]> {
  const rows = await database
    .select({ localId: table.localId })
    .from(table)
    .where(eq(table.state, 'queued'))
    .orderBy(table.savedAt);
  return rows.map((row) => row.localId);
}

export async function pushCustomers(account: Account, onResults: ResultListener): Promise<void> {
  const ids = await listQueuedIds(account.database, pendingCustomers);
  await pushRecords(account, pendingCustomers, ids, onResults);
}

export async function pushTransactions(account: Account, onResults: ResultListener): Promise<void> {
  const { deferredResults, queuedIds } = await account.database.transaction(
    async (transaction) => ({
      deferredResults: await deferTransactions(transaction),
      queuedIds: await listQueuedIds(transaction, transactions),
    }),
  );
  onResults(deferredResults);
  const deferredIds = new Set(deferredResults.map((result) => result.localId));
  const ids = queuedIds.filter((id) => !deferredIds.has(id));
  await pushRecords(account, transactions, ids, onResults);
}

/** Returns to the queue the records whose push ended without an answer. */
export async function requeueUnansweredRecords(database: Database): Promise<void> {
  await database.transaction(async (transaction) => {
    for (const table of [pendingCustomers, transactions]) {
      await transaction.update(table).set({ state: 'queued' }).where(eq(table.state, 'syncing'));
    }
  });
}
