import { and, eq, inArray, ne, or } from 'drizzle-orm';

import {
  checkCredit,
  COMMITTED_STATES,
  type CreditAccount,
  type CreditCheck,
  OPEN_ORDER_STATUSES,
  usesCredit,
} from '@/domain/credit';
import { sumDecimals } from '@/domain/decimals';
import { getFinalTotal } from '@/domain/totals';

import { loadCompany } from './company';
import type { Database } from './database';
import { customerBalances, customers, documents, transactions } from './schema';

/**
 * Loads what counts against the limit that applies to `customerId`, leaving out the transaction
 * `excludedLocalId`. Returns null when the device lacks that limit; the server then checks alone.
 */
export async function loadCreditAccount(
  database: Database,
  customerId: string,
  excludedLocalId = '',
): Promise<CreditAccount | null> {
  const customer = await database
    .select()
    .from(customers)
    .where(eq(customers.id, customerId))
    .get();
  const billToId = customer?.nationalAccountId ?? customerId;
  const memberIds = database
    .select({ id: customers.id })
    .from(customers)
    .where(or(eq(customers.id, billToId), eq(customers.nationalAccountId, billToId)));

  const balances = await database
    .select()
    .from(customerBalances)
    .where(inArray(customerBalances.id, memberIds));
  const billToBalance = balances.find(({ id }) => id === billToId);
  if (!billToBalance) return null;

  const { kind, status, balance, orderNumber } = documents;
  const openDocuments = await database
    .select({ kind, status, balance, orderNumber, localId: documents.localId })
    .from(documents)
    .where(
      and(
        inArray(documents.customerId, memberIds),
        inArray(status, [...OPEN_ORDER_STATUSES, 'unposted']),
      ),
    );

  // A document can arrive before the result of the transaction that created it.
  const bookedIds = new Set(openDocuments.map((document) => document.localId));

  const { localId, type, state, isPulled, totals, bookedTotal } = transactions;
  const committedTransactions = await database
    .select({ localId, type, state, isPulled, totals, bookedTotal })
    .from(transactions)
    .where(
      and(
        inArray(transactions.customerId, memberIds),
        inArray(state, COMMITTED_STATES),
        eq(isPulled, false),
        eq(transactions.isCancelled, false),
        ne(localId, excludedLocalId),
      ),
    );

  return {
    creditLimit: billToBalance.creditLimit,
    isOnCreditHold: balances.some(
      (row) => row.isOnCreditHold && [billToId, customerId].includes(row.id),
    ),
    balance: sumDecimals(balances.map((row) => row.balance)).toFixed(2),
    documents: openDocuments,
    transactions: committedTransactions
      .filter((row) => !bookedIds.has(row.localId))
      .map((row) => ({
        ...row,
        total: getFinalTotal(row),
      })),
  };
}

/** Returns null when no check applies on the device. */
export async function runCreditCheck(
  database: Database,
  { localId, type, customerId }: { localId: string; type: string; customerId: string },
  total: string,
): Promise<CreditCheck | null> {
  if (!usesCredit(type) || !(await loadCompany(database)).checkCredit) return null;
  const account = await loadCreditAccount(database, customerId, localId);
  return account && checkCredit(account, type, total);
}
