import { randomUUID } from 'node:crypto';

import { and, desc, eq, like } from 'drizzle-orm';

import type { Draft } from '@/domain/draft';
import { buildQuoteConversion } from '@/domain/quoteConversion';
import { findCustomer } from '@/lib/db/customers';
import { loadDraftItems } from '@/lib/db/draftDefaults';
import { findQuoteConversion } from '@/lib/db/quoteConversions';
import { documents } from '@/lib/db/schema';

import { buildDraft } from './drafts';
import type { Actor } from './entryActions';

/** Every device takes the newest quote that it can, so that devices often take the same one. */
export async function drawQuoteConversion({ device, ledger }: Actor): Promise<Draft | null> {
  const { database } = device;
  const quotes = await database
    .select()
    .from(documents)
    .where(and(eq(documents.kind, 'quote'), like(documents.po, 'SIM-%')))
    .orderBy(desc(documents.number));
  for (const quote of quotes) {
    // A quick sync brings a quote without its new customer. The app then offers no conversion.
    if (!(await findCustomer(database, quote.customerId))) continue;
    if (await findQuoteConversion(database, quote.customerId, quote.number)) continue;
    const emptyOrder = await buildDraft(device, { customerId: quote.customerId }, []);
    const saleItems = await loadDraftItems(database, emptyOrder, quote.lines);
    ledger.countEvent('convertQuote');
    return buildQuoteConversion(quote, saleItems, emptyOrder, randomUUID);
  }
  return null;
}
