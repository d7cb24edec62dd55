import { inArray } from 'drizzle-orm';

import { UNSYNCED_STATES } from '@/domain/transactionStates';

import type { Database } from './database';
import { pendingCustomers, signatures, transactions } from './schema';

/** Counts the transactions, new customers and signatures that have not reached the ERP. */
export async function countUnsentWork(database: Database): Promise<number> {
  const counts = await Promise.all(
    [transactions, pendingCustomers, signatures].map((table) =>
      database.$count(table, inArray(table.state, UNSYNCED_STATES)),
    ),
  );
  return counts.reduce((total, count) => total + count);
}
