import type { Draft } from '@/domain/draft';
import type { DocumentRow, PriceRuleRow, PurchaseHistoryRow, ShipToRow } from '@/lib/api/generated';
import type { Database } from '@/lib/db/database';
import { customers, erpOptions, items, priceRules, warehouses } from '@/lib/db/schema';
import { getDraft, restoreDraft } from '@/stores/draft';
import type { EditorContext } from '@/stores/editor/editQueue';

import { buildDocument, buildDocumentLine } from './customerFactories';
import { createTestDatabase } from './database';
import { buildCustomer, buildItem, buildUser } from './factories';

const VANILLA = buildItem({
  id: 'SYR-VAN',
  description: 'Vanilla Syrup',
  priceBase: '8.00',
});
export const CHAI = buildItem({
  id: 'TEA-CHAI',
  description: 'Chai',
  productLine: 'TEA',
  priceBase: '20.00',
});

const ERP_OPTIONS: typeof erpOptions.$inferInsert = {
  id: 'options',
  priceDecimals: 2,
  purchaseControlMode: 'deny',
  purchaseControlBasis: 'customer',
  canCreateInvoices: true,
};

export function buildPriceRule(overrides: Partial<PriceRuleRow>): PriceRuleRow {
  return {
    id: JSON.stringify(overrides),
    scope: 'item',
    customerId: null,
    priceLevel: null,
    itemCode: 'SYR-VAN',
    productLine: null,
    priceCode: null,
    method: 'fixed',
    value: '0',
    breakQty: '0',
    startDate: null,
    endDate: null,
    ...overrides,
  };
}

export function buildShipTo(overrides: Partial<ShipToRow> = {}): ShipToRow {
  const { id, name, address1, address2, city, state, zip, country, phone } = buildCustomer();
  return {
    name,
    address1,
    address2,
    city,
    state,
    zip,
    country,
    phone,
    id: `${id}:MAIN`,
    customerId: id,
    code: 'MAIN',
    warehouse: '',
    taxSchedule: '',
    ...overrides,
  };
}

/** By default, an item that is due from 2027-03-08 to 2027-03-22. */
export function buildPurchase(overrides: Partial<PurchaseHistoryRow> = {}): PurchaseHistoryRow {
  return {
    id: JSON.stringify(overrides),
    customerId: '01-BAYVIEW',
    itemCode: 'SYR-VAN',
    purchaseCount: 5,
    lastDate: '2027-03-01',
    lastQty: '10',
    lastUnitPrice: '7.50',
    usualQty: '12',
    intervalDays: 7,
    dueDate: '2027-03-08',
    lastSuggestionDate: '2027-03-22',
    ...overrides,
  };
}

/** By default, an open order for ten Vanilla Syrup at 6.00. */
export function buildOpenDocument(overrides: Partial<DocumentRow> = {}): DocumentRow {
  const amounts = { subtotal: '60.00', total: '60.00', balance: '60.00' };
  const line = buildDocumentLine({
    itemCode: 'SYR-VAN',
    description: 'Vanilla Syrup',
    unit: 'EACH',
    unitPrice: '6.00',
    extension: '60.00',
  });
  return buildDocument({
    number: '0001001',
    date: '2027-03-09',
    lines: [line],
    ...amounts,
    ...overrides,
  });
}

/** Bayview Café, Chai at 20.00, and Vanilla Syrup at 8.00, 7.50 from 12 and 7.00 from 48. */
export async function seedPricedCatalog(database: Database): Promise<void> {
  await database.insert(erpOptions).values(ERP_OPTIONS);
  await database.insert(warehouses).values([
    { id: '000', name: 'Portland' },
    { id: '001', name: 'Bend' },
  ]);
  await database.insert(customers).values(buildCustomer());
  await database.insert(items).values([VANILLA, CHAI]);
  await database
    .insert(priceRules)
    .values([
      buildPriceRule({ value: '7.50', breakQty: '12' }),
      buildPriceRule({ value: '7.00', breakQty: '48' }),
    ]);
}

/** A seeded database and an empty draft store. */
export async function createEditorContext(user = buildUser()): Promise<EditorContext> {
  const database = await createTestDatabase();
  await seedPricedCatalog(database);
  await restoreDraft('test');
  return { database, user };
}

export function requireDraft(): Draft {
  const draft = getDraft();
  if (!draft) throw new Error('The draft store holds no draft.');
  return draft;
}
