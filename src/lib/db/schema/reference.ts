import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ErpOptionsRow, TaxScheduleRow } from '@/lib/api/generated';

export const salespeople = sqliteTable('salespeople', {
  id: text().primaryKey(),
  name: text().notNull(),
});

export const warehouses = sqliteTable('warehouses', {
  id: text().primaryKey(),
  name: text().notNull(),
});

export const paymentTerms = sqliteTable('payment_terms', {
  id: text().primaryKey(),
  name: text().notNull(),
  daysBeforeDue: integer().notNull(),
});

export const taxSchedules = sqliteTable('tax_schedules', {
  id: text().primaryKey(),
  name: text().notNull(),
  rates: text({ mode: 'json' }).$type<TaxScheduleRow['rates']>().notNull(),
});

export const erpOptions = sqliteTable('erp_options', {
  id: text().primaryKey(),
  priceDecimals: integer().notNull(),
  purchaseControlMode: text().$type<ErpOptionsRow['purchaseControlMode']>().notNull(),
  purchaseControlBasis: text().$type<ErpOptionsRow['purchaseControlBasis']>().notNull(),
  canCreateInvoices: integer({ mode: 'boolean' }).notNull(),
});
