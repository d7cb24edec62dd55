import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ItemRow, PriceRuleRow } from '@/lib/api/generated';

export const items = sqliteTable(
  'items',
  {
    id: text().primaryKey(),
    description: text().notNull(),
    extendedDescription: text().notNull(),
    type: text().$type<ItemRow['type']>().notNull(),
    productLine: text().notNull(),
    priceCode: text().notNull(),
    taxClass: text().notNull(),
    unit: text().notNull(),
    priceBase: text().notNull(),
    srp: text().notNull(),
    defaultWarehouse: text().notNull(),
    isInactive: integer({ mode: 'boolean' }).notNull(),
    isDropShip: integer({ mode: 'boolean' }).notNull(),
    isDiscountable: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [index('items_by_description').on(sql`${table.description} collate nocase`)],
);

export const itemAliases = sqliteTable(
  'item_aliases',
  {
    id: text().primaryKey(),
    itemCode: text().notNull(),
    alias: text().notNull(),
    customerId: text(),
  },
  (table) => [
    index('item_aliases_by_item_code').on(table.itemCode),
    index('item_aliases_by_alias').on(sql`${table.alias} collate nocase`),
  ],
);

export const warehouseQuantities = sqliteTable(
  'warehouse_quantities',
  {
    id: text().primaryKey(),
    itemCode: text().notNull(),
    warehouse: text().notNull(),
    onHand: text().notNull(),
    onOrder: text().notNull(),
    committed: text().notNull(),
    backOrdered: text().notNull(),
  },
  (table) => [index('warehouse_quantities_by_item_code').on(table.itemCode)],
);

export const priceRules = sqliteTable(
  'price_rules',
  {
    id: text().primaryKey(),
    scope: text().$type<PriceRuleRow['scope']>().notNull(),
    customerId: text(),
    priceLevel: text(),
    itemCode: text(),
    productLine: text(),
    priceCode: text(),
    method: text().$type<PriceRuleRow['method']>().notNull(),
    value: text().notNull(),
    breakQty: text().notNull(),
    startDate: text(),
    endDate: text(),
  },
  (table) => [
    index('price_rules_by_item_code').on(table.itemCode, table.customerId),
    index('price_rules_by_price_level')
      .on(table.priceLevel)
      .where(sql`${table.priceLevel} is not null`),
  ],
);

export const priceLevelOverrides = sqliteTable(
  'price_level_overrides',
  {
    id: text().primaryKey(),
    customerId: text().notNull(),
    productLine: text().notNull(),
    priceLevel: text().notNull(),
    startDate: text(),
    endDate: text(),
  },
  (table) => [index('price_level_overrides_by_customer_id').on(table.customerId)],
);

export const purchaseControls = sqliteTable(
  'purchase_controls',
  {
    id: text().primaryKey(),
    customerId: text(),
    state: text(),
    itemCode: text(),
    productLine: text(),
  },
  (table) => [index('purchase_controls_by_customer_id').on(table.customerId, table.state)],
);
