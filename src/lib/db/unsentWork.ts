import { ne } from 'drizzle-orm';

import type { Database } from './database';
import { pendingCustomers, signatures, transactions } from './schema';

/** Counts the transactions, new customers and signatures that have not reached the ERP. */
export async function countUnsentWork(database: Database): Promise<number> {
  const counts = await Promise.all(
    [transactions, pendingCustomers, signatures].map((table) =>
      database.$count(table, ne(table.state, 'synced')),
    ),
  );
  return counts.reduce((total, count) => total + count);
}
