import { and, count, desc, eq, getTableColumns, gte, inArray, type SQL, sql } from 'drizzle-orm';

import { COMMITTED_STATES } from '@/domain/credit';
import { createSearchMatcher } from '@/domain/search';
import { type TransactionState, UNSYNCED_STATES } from '@/domain/transactionStates';

import type { Database } from './database';
import type { Page } from './page';
import { type TransactionRecord, transactions, URGENCY } from './schema';

export type TransactionSummary = Omit<TransactionRecord, 'lines' | 'signature'>;
export type TransactionFilter = keyof typeof FILTER_CONDITIONS;

const FILTER_CONDITIONS = {
  all: undefined,
  waiting: inArray(transactions.state, ['queued', 'syncing']),
  hold: eq(transactions.state, 'hold'),
  failed: eq(transactions.state, 'failed'),
  draft: eq(transactions.state, 'draft'),
};

const { lines, signature, ...summaryColumns } = getTableColumns(transactions);
const isListed = eq(transactions.isCancelled, false);
const LIST_ORDER = [URGENCY, desc(transactions.savedAt)];

/** Reads only the searched columns, and stops at the match that ends the page. */
async function findMatchingIds(
  database: Database,
  condition: SQL | undefined,
  searchText: string,
  maxCount: number,
): Promise<string[]> {
  const { localId, customerName, customerId, erpNumber, po } = transactions;
  const text = sql<string>`concat_ws(' ', ${customerName}, ${customerId}, ${erpNumber}, ltrim(${erpNumber}, '0'), ${po})`;
  const rows = await database
    .select({ localId, text })
    .from(transactions)
    .where(condition)
    .orderBy(...LIST_ORDER);
  const matchesSearch = createSearchMatcher(searchText);
  const matchingIds: string[] = [];
  for (const row of rows) {
    if (matchingIds.length === maxCount) break;
    if (matchesSearch(row.text)) matchingIds.push(row.localId);
  }
  return matchingIds;
}

/** Lists what needs attention first, and then the newest. */
export async function listTransactions(
  database: Database,
  { filter, searchText }: { filter: TransactionFilter; searchText: string },
  { limit, offset }: Page,
): Promise<TransactionSummary[]> {
  const selectRows = (condition: SQL | undefined) =>
    database
      .select(summaryColumns)
      .from(transactions)
      .where(condition)
      .orderBy(...LIST_ORDER);
  const isInFilter = and(isListed, FILTER_CONDITIONS[filter]);
  if (searchText.trim() === '') return selectRows(isInFilter).limit(limit).offset(offset);

  const matchingIds = await findMatchingIds(database, isInFilter, searchText, offset + limit);
  return selectRows(inArray(transactions.localId, matchingIds.slice(offset)));
}

export async function countUnsyncedTransactions(database: Database) {
  const rows = await database
    .select({ state: transactions.state, recordCount: count() })
    .from(transactions)
    .where(and(isListed, inArray(transactions.state, UNSYNCED_STATES)))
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
  // The plus sign makes SQLite use the index on `savedAt`: most rows have a committed state.
  const isCommitted = inArray(sql`+${transactions.state}`, COMMITTED_STATES);
  return database
    .select({ type, savedAt, totals, bookedTotal })
    .from(transactions)
    .where(and(isListed, gte(savedAt, instant), isCommitted));
}
