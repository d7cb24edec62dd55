import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { CustomerRow, CustomerSalesRow } from '@/lib/api/generated';

export const customers = sqliteTable(
  'customers',
  {
    id: text().primaryKey(),
    division: text().notNull(),
    number: text().notNull(),
    name: text().notNull(),
    address1: text().notNull(),
    address2: text().notNull(),
    city: text().notNull(),
    state: text().notNull(),
    zip: text().notNull(),
    country: text().notNull(),
    phone: text().notNull(),
    email: text().notNull(),
    taxSchedule: text().notNull(),
    termsCode: text().notNull(),
    priceLevel: text().notNull(),
    salespersonCode: text().notNull(),
    primaryShipToCode: text().notNull(),
    discountPct: text().notNull(),
    status: text().$type<CustomerRow['status']>().notNull(),
    nationalAccountId: text(),
    localId: text(),
  },
  (table) => [
    index('customers_by_name').on(sql`${table.name} collate nocase`),
    index('customers_by_national_account_id').on(table.nationalAccountId),
    index('customers_by_price_level').on(table.priceLevel),
    index('customers_by_local_id')
      .on(table.localId)
      .where(sql`${table.localId} is not null`),
  ],
);

export const customerBalances = sqliteTable('customer_balances', {
  id: text().primaryKey(),
  creditLimit: text().notNull(),
  isOnCreditHold: integer({ mode: 'boolean' }).notNull(),
  balance: text().notNull(),
  pastDue: text().notNull(),
  agingCurrent: text().notNull(),
  aging30: text().notNull(),
  aging60: text().notNull(),
  aging90: text().notNull(),
  agingOver: text().notNull(),
});

export const customerSales = sqliteTable('customer_sales', {
  id: text().primaryKey(),
  salesPeriod: text().notNull(),
  salesYtd: text().notNull(),
  salesLytd: text().notNull(),
  months: text({ mode: 'json' }).$type<CustomerSalesRow['months']>().notNull(),
});

export const shipTos = sqliteTable(
  'ship_tos',
  {
    id: text().primaryKey(),
    customerId: text().notNull(),
    code: text().notNull(),
    name: text().notNull(),
    address1: text().notNull(),
    address2: text().notNull(),
    city: text().notNull(),
    state: text().notNull(),
    zip: text().notNull(),
    country: text().notNull(),
    phone: text().notNull(),
    warehouse: text().notNull(),
    taxSchedule: text().notNull(),
  },
  (table) => [index('ship_tos_by_customer_id').on(table.customerId)],
);

export const contacts = sqliteTable(
  'contacts',
  {
    id: text().primaryKey(),
    customerId: text().notNull(),
    name: text().notNull(),
    title: text().notNull(),
    phone: text().notNull(),
    email: text().notNull(),
    notes: text().notNull(),
  },
  (table) => [
    index('contacts_by_customer_id').on(table.customerId),
    index('contacts_by_name').on(sql`${table.name} collate nocase`),
  ],
);

export const purchaseHistory = sqliteTable(
  'purchase_history',
  {
    id: text().primaryKey(),
    customerId: text().notNull(),
    itemCode: text().notNull(),
    purchaseCount: integer().notNull(),
    lastDate: text().notNull(),
    lastQty: text().notNull(),
    lastUnitPrice: text().notNull(),
    usualQty: text().notNull(),
    intervalDays: integer(),
    dueDate: text(),
    lastSuggestionDate: text(),
  },
  (table) => [
    index('purchase_history_by_customer_id').on(table.customerId),
    index('purchase_history_by_due_date').on(table.dueDate),
  ],
);
