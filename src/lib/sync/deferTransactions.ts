import { and, eq, ne } from 'drizzle-orm';

import { loadCompany } from '@/lib/db/company';
import type { Database } from '@/lib/db/database';
import { pendingCustomers, signatures, transactions } from '@/lib/db/schema';

import type { RecordResult } from './report';

type Deferral = Omit<RecordResult, 'state' | 'erpNumber'>;

const { localId, type, customerId, customerName } = transactions;
const RESULT_COLUMNS = { localId, type, customerId, customerName };
const IS_QUEUED = and(eq(transactions.state, 'queued'), eq(transactions.isCancelled, false));

async function listAwaitingCustomer(database: Database): Promise<Deferral[]> {
  const rows = await database
    .select({ record: RESULT_COLUMNS, customer: pendingCustomers })
    .from(transactions)
    .innerJoin(pendingCustomers, eq(pendingCustomers.localId, customerId))
    .where(and(IS_QUEUED, ne(pendingCustomers.state, 'synced')));
  return rows.map(({ record, customer }) => ({
    ...record,
    errorCode: customer.state === 'failed' ? 'customer_failed' : 'customer_pending',
    errorParams: { customerName: customer.name, reason: customer.errorText ?? '' },
  }));
}

/** The server would refuse these, although the next sync repeats their signature's upload. */
async function listAwaitingSignature(database: Database): Promise<Deferral[]> {
  if (!(await loadCompany(database)).requireSignature) return [];
  const records = await database
    .select(RESULT_COLUMNS)
    .from(transactions)
    .innerJoin(signatures, eq(signatures.transactionLocalId, localId))
    .where(and(IS_QUEUED, eq(signatures.state, 'queued')));
  return records.map((record) => ({ ...record, errorCode: 'signature_missing', errorParams: {} }));
}

/** Stores the reason on each queued transaction that cannot be pushed yet. */
export async function deferTransactions(database: Database): Promise<RecordResult[]> {
  const deferrals = [
    ...(await listAwaitingSignature(database)),
    ...(await listAwaitingCustomer(database)),
  ];
  for (const { localId: id, errorCode, errorParams } of deferrals) {
    await database.update(transactions).set({ errorCode, errorParams }).where(eq(localId, id));
  }
  return deferrals.map((deferral) => ({ ...deferral, state: 'queued', erpNumber: null }));
}
