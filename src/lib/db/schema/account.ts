import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { CardPaymentRow, UserRow } from '@/lib/api/generated';

export const users = sqliteTable('users', {
  id: text().primaryKey(),
  userName: text().notNull(),
  name: text().notNull(),
  role: text().$type<UserRow['role']>().notNull(),
  permissions: text({ mode: 'json' }).$type<UserRow['permissions']>().notNull(),
  allowedCustomerIds: text({ mode: 'json' }).$type<UserRow['allowedCustomerIds']>(),
  salespersonCode: text().notNull(),
});

export const companySettings = sqliteTable('company_settings', {
  id: text().primaryKey(),
  name: text().notNull(),
  currency: text().notNull(),
  checkCredit: integer({ mode: 'boolean' }).notNull(),
  warnDuplicateItems: integer({ mode: 'boolean' }).notNull(),
  allowPrintEmail: integer({ mode: 'boolean' }).notNull(),
  requireWarehouse: integer({ mode: 'boolean' }).notNull(),
  requireSignature: integer({ mode: 'boolean' }).notNull(),
  shipDays: integer().notNull(),
  defaultTaxSchedule: text().notNull(),
  defaultTermsCode: text().notNull(),
  defaultPriceLevel: text().notNull(),
  cashPaymentType: text().notNull(),
  checkPaymentType: text().notNull(),
  cardPaymentType: text().notNull(),
});

export const cardPayments = sqliteTable(
  'card_payments',
  {
    id: text().primaryKey(),
    transactionLocalId: text().notNull(),
    amount: text().notNull(),
    status: text().$type<CardPaymentRow['status']>().notNull(),
    lastFourDigits: text().notNull(),
    message: text().notNull(),
  },
  (table) => [index('card_payments_by_transaction_local_id').on(table.transactionLocalId)],
);
