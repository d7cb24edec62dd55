import { and, count, desc, eq, getTableColumns, gte, inArray, sql } from 'drizzle-orm';

import { COMMITTED_STATES } from '@/domain/credit';
import { matchesSearch } from '@/domain/search';
import type { TransactionState } from '@/domain/transactionStates';

import type { Database } from './database';
import { type TransactionRecord, transactions } from './schema';

export type TransactionSummary = Omit<TransactionRecord, 'lines' | 'signature'>;
export type TransactionFilter = keyof typeof FILTER_STATES;

const FILTER_STATES = {
  all: ['draft', 'queued', 'syncing', 'hold', 'failed', 'synced'],
  waiting: ['queued', 'syncing'],
  hold: ['hold'],
  failed: ['failed'],
  draft: ['draft'],
} satisfies Record<string, TransactionState[]>;

const { lines, signature, ...summaryColumns } = getTableColumns(transactions);
const isListed = eq(transactions.isCancelled, false);
const urgency = sql`CASE ${transactions.state} WHEN 'failed' THEN 0 WHEN 'hold' THEN 1 WHEN 'draft' THEN 2 ELSE 3 END`;

/** Lists what needs attention first, and then the newest. */
export async function listTransactions(
  database: Database,
  { filter, searchText }: { filter: TransactionFilter; searchText: string },
  { limit, offset }: { limit: number; offset: number },
): Promise<TransactionSummary[]> {
  const query = database
    .select(summaryColumns)
    .from(transactions)
    .where(and(isListed, inArray(transactions.state, FILTER_STATES[filter])))
    .orderBy(urgency, desc(transactions.savedAt));
  if (searchText.trim() === '') return query.limit(limit).offset(offset);

  const matches = (await query).filter(({ customerName, customerId, erpNumber, po }) =>
    matchesSearch(
      searchText,
      [customerName, customerId, erpNumber, erpNumber?.replace(/^0+/, ''), po].join(' '),
    ),
  );
  return matches.slice(offset, offset + limit);
}

export async function countUnsyncedTransactions(database: Database) {
  const rows = await database
    .select({ state: transactions.state, recordCount: count() })
    .from(transactions)
    .where(
      and(isListed, inArray(transactions.state, ['draft', 'queued', 'syncing', 'hold', 'failed'])),
    )
    .groupBy(transactions.state);
  const getCount = (state: TransactionState) =>
    rows.find((row) => row.state === state)?.recordCount ?? 0;
  return {
    waiting: getCount('queued') + getCount('syncing'),
    hold: getCount('hold'),
    failed: getCount('failed'),
    draft: getCount('draft'),
  };
}

/** Lists the queued and synced records that were saved at `instant` or later. */
export function listCommittedSince(database: Database, instant: string) {
  const { type, savedAt, totals, bookedTotal } = transactions;
  return database
    .select({ type, savedAt, totals, bookedTotal })
    .from(transactions)
    .where(and(isListed, gte(savedAt, instant), inArray(transactions.state, COMMITTED_STATES)));
}
