import { and, eq } from 'drizzle-orm';

import type { Database } from './database';
import { documents, transactions } from './schema';

export async function findOpenQuote(database: Database, customerId: string, quoteNumber: string) {
  const { kind, number } = documents;
  const quote = await database
    .select()
    .from(documents)
    .where(and(eq(documents.customerId, customerId), eq(kind, 'quote'), eq(number, quoteNumber)))
    .get();
  return quote ?? null;
}

/** Finds the order on this device that was made from a quote, in any state. */
export function findQuoteConversion(database: Database, customerId: string, quoteNumber: string) {
  return database
    .select({ localId: transactions.localId, state: transactions.state })
    .from(transactions)
    .where(
      and(
        eq(transactions.customerId, customerId),
        eq(transactions.quoteNumber, quoteNumber),
        eq(transactions.isCancelled, false),
      ),
    )
    .get();
}
