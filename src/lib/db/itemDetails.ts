import { and, eq, isNull, or } from 'drizzle-orm';

import { getToday } from '@/domain/dates';
import type { SaleItems } from '@/domain/saleItem';

import { findCustomer } from './customers';
import type { Database } from './database';
import { loadDraftItems } from './draftDefaults';
import { findItem } from './items';
import { loadSaleItems } from './pricing';
import { itemAliases, purchaseHistory, warehouseQuantities } from './schema';

/** Whose prices to show. A null `customerId` gets the standard prices. */
export interface PricingTarget {
  customerId: string | null;
  /** Defaults to the customer's primary ship-to. */
  shipToCode?: string;
}

export type ItemDetails = NonNullable<Awaited<ReturnType<typeof loadItemDetails>>>;

export async function findPricingCustomer(database: Database, { customerId }: PricingTarget) {
  return customerId ? findCustomer(database, customerId) : null;
}

/** Prices `itemCodes` as the editor would today. */
export async function loadItemPrices(
  database: Database,
  target: PricingTarget,
  itemCodes: string[],
): Promise<SaleItems> {
  const customer = await findPricingCustomer(database, target);
  const orderDate = getToday();
  if (!customer) return loadSaleItems(database, null, itemCodes, orderDate);
  const shipToCode = target.shipToCode ?? customer.primaryShipToCode;
  const lines = itemCodes.map((itemCode) => ({ itemCode }));
  return loadDraftItems(database, { customerId: customer.id, shipToCode, orderDate }, lines);
}

/** Another customer's own aliases are left out. */
async function listAliases(database: Database, itemCode: string, customerId: string) {
  const isVisible = or(isNull(itemAliases.customerId), eq(itemAliases.customerId, customerId));
  const rows = await database
    .select({ alias: itemAliases.alias })
    .from(itemAliases)
    .where(and(eq(itemAliases.itemCode, itemCode), isVisible));
  return [...new Set(rows.map(({ alias }) => alias))];
}

export async function loadItemDetails(database: Database, itemCode: string, target: PricingTarget) {
  const item = await findItem(database, itemCode);
  const saleItem = (await loadItemPrices(database, target, [itemCode])).get(itemCode);
  if (!item || !saleItem) return null;
  const customer = await findPricingCustomer(database, target);
  const customerId = customer?.id ?? '';
  const stock = await database
    .select()
    .from(warehouseQuantities)
    .where(eq(warehouseQuantities.itemCode, itemCode))
    .orderBy(warehouseQuantities.warehouse);
  const lastPurchase = await database
    .select()
    .from(purchaseHistory)
    .where(and(eq(purchaseHistory.customerId, customerId), eq(purchaseHistory.itemCode, itemCode)))
    .get();
  const aliases = await listAliases(database, itemCode, customerId);
  return { item, saleItem, customer, stock, aliases, lastPurchase };
}
