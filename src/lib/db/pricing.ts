import Big from 'big.js';
import { and, eq, inArray, isNull, or } from 'drizzle-orm';

import { isDateInRange } from '@/domain/dates';
import { buildPriceTiers, type PricingCustomer } from '@/domain/pricing';
import { findSaleRestriction, type PurchaseControl } from '@/domain/purchaseControl';
import type { SaleItem, SaleItems } from '@/domain/saleItem';

import { type Company, loadCompany } from './company';
import type { Database } from './database';
import {
  items,
  priceLevelOverrides,
  priceRules,
  purchaseControls,
  warehouseQuantities,
} from './schema';

/** `state` is the ship-to's state, which a purchase control can depend on. */
export interface Buyer extends PricingCustomer {
  state: string;
}

const ANONYMOUS_BUYER: Buyer = { id: '', priceLevel: '', state: '' };

function groupByItemCode<Row extends { itemCode: string | null }>(rows: Row[]) {
  const groups = new Map<string | null, Row[]>();
  for (const row of rows) {
    const group = groups.get(row.itemCode) ?? [];
    group.push(row);
    groups.set(row.itemCode, group);
  }
  return groups;
}

/** Each of the four terms is a lookup in the index on item code and customer id. */
function loadPriceRules(database: Database, buyer: Buyer, itemCodes: string[]) {
  const customerIds = [buyer.id, buyer.nationalAccountId ?? buyer.id];
  const itemTerms = [inArray(priceRules.itemCode, itemCodes), isNull(priceRules.itemCode)];
  const terms = itemTerms.flatMap((itemTerm) => [
    and(itemTerm, inArray(priceRules.customerId, customerIds)),
    and(itemTerm, isNull(priceRules.customerId)),
  ]);
  return database
    .select()
    .from(priceRules)
    .where(or(...terms));
}

async function loadPurchaseControl(
  database: Database,
  buyer: Buyer,
  { purchaseControlMode: mode, purchaseControlBasis: basis }: Company,
): Promise<PurchaseControl> {
  if (mode === 'off' || buyer === ANONYMOUS_BUYER) return { mode: 'off', entries: [] };
  const { customerId, state } = purchaseControls;
  const entries = await database
    .select()
    .from(purchaseControls)
    .where(
      basis === 'customer'
        ? eq(customerId, buyer.id)
        : and(isNull(customerId), eq(state, buyer.state)),
    );
  return { mode, entries };
}

/**
 * Loads the prices, restrictions and stock of `itemCodes`, leaving out unknown codes. A null
 * `customer` gets the prices that apply to everyone.
 */
export async function loadSaleItems(
  database: Database,
  customer: Buyer | null,
  itemCodes: string[],
  orderDate: string,
): Promise<SaleItems> {
  const buyer = customer ?? ANONYMOUS_BUYER;
  const company = await loadCompany(database);
  const itemRows = await database.select().from(items).where(inArray(items.id, itemCodes));
  const rules = groupByItemCode(await loadPriceRules(database, buyer, itemCodes));
  const purchaseControl = await loadPurchaseControl(database, buyer, company);
  const levelOverrides = await database
    .select()
    .from(priceLevelOverrides)
    .where(eq(priceLevelOverrides.customerId, buyer.id));
  const stock = groupByItemCode(
    await database
      .select()
      .from(warehouseQuantities)
      .where(inArray(warehouseQuantities.itemCode, itemCodes)),
  );

  const saleItems = itemRows.map((item): SaleItem => {
    const { priceLevel } =
      levelOverrides.find(
        ({ productLine, startDate, endDate }) =>
          productLine === item.productLine && isDateInRange(orderDate, startDate, endDate),
      ) ?? buyer;
    const tiers = buildPriceTiers({
      customer: { ...buyer, priceLevel },
      item,
      rules: [...(rules.get(item.id) ?? []), ...(rules.get(null) ?? [])],
      orderDate,
      priceDecimals: company.priceDecimals,
    });
    const availableQuantities = Object.fromEntries(
      (stock.get(item.id) ?? []).map((row) => [
        row.warehouse,
        Big(row.onHand).minus(row.committed).minus(row.backOrdered).toFixed(),
      ]),
    );
    const restriction = findSaleRestriction(item, purchaseControl);
    return { ...item, tiers, restriction, availableQuantities };
  });
  return new Map(saleItems.map((saleItem) => [saleItem.id, saleItem]));
}
