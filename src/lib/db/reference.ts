import type { Database } from './database';
import { paymentTerms, salespeople, taxSchedules, warehouses } from './schema';

export type ReferenceData = Awaited<ReturnType<typeof loadReferenceData>>;

export async function loadReferenceData(database: Database) {
  return {
    salespeople: await database.select().from(salespeople).orderBy(salespeople.name),
    warehouses: await database.select().from(warehouses).orderBy(warehouses.id),
    paymentTerms: await database.select().from(paymentTerms).orderBy(paymentTerms.id),
    taxSchedules: await database.select().from(taxSchedules).orderBy(taxSchedules.id),
  };
}

/** Returns the name of the row with `id`, or `id` itself when the ERP no longer lists it. */
export function getReferenceName(rows: { id: string; name: string }[], id: string): string {
  return rows.find((row) => row.id === id)?.name || id;
}

export function listReferenceOptions(rows: { id: string; name: string }[]) {
  return rows.map(({ id, name }) => ({ value: id, label: name || id }));
}
