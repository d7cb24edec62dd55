import { eq } from 'drizzle-orm';

import type { Draft } from '@/domain/draft';
import { estimateTotals, type Totals } from '@/domain/totals';

import { findCustomer, findShipTo } from './customers';
import type { Database } from './database';
import { documents, taxSchedules } from './schema';

type TotalsKey = Pick<Draft, 'customerId' | 'shipToCode' | 'quoteNumber'>;

/** What a draft's totals depend on, apart from the draft itself. */
interface TotalsBasis {
  taxRates: Record<string, string>;
  /** The ERP keeps a quote's amounts when it becomes an order. */
  quoteTotals: Totals | null;
}

async function findTaxSchedule(database: Database, { customerId, shipToCode }: TotalsKey) {
  const shipTo = await findShipTo(database, customerId, shipToCode);
  return shipTo?.taxSchedule || ((await findCustomer(database, customerId))?.taxSchedule ?? '');
}

export async function loadTotalsBasis(database: Database, key: TotalsKey): Promise<TotalsBasis> {
  const schedule = await database
    .select()
    .from(taxSchedules)
    .where(eq(taxSchedules.id, await findTaxSchedule(database, key)))
    .get();
  const { subtotal, discount, tax, freight, total } = documents;
  const quoteTotals = await database
    .select({ subtotal, discount, tax, freight, total })
    .from(documents)
    .where(eq(documents.id, `${key.customerId}:quote:${key.quoteNumber}`))
    .get();
  return { taxRates: schedule?.rates ?? {}, quoteTotals: quoteTotals ?? null };
}

export function calculateDraftTotals(draft: Draft, basis: TotalsBasis): Totals {
  return basis.quoteTotals ?? estimateTotals(draft, basis.taxRates);
}
