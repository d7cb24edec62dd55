import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { pushedRecordColumns } from './transactions';

/** Customers created on this device. A pull never deletes one. */
export const pendingCustomers = sqliteTable('pending_customers', {
  ...pushedRecordColumns,
  name: text().notNull(),
  address1: text().notNull(),
  address2: text().notNull(),
  city: text().notNull(),
  addressState: text().notNull(),
  zip: text().notNull(),
  country: text().notNull(),
  phone: text().notNull(),
  email: text().notNull(),
  salespersonCode: text().notNull(),
  taxSchedule: text().notNull(),
  termsCode: text().notNull(),
  priceLevel: text().notNull(),
});

export type PendingCustomer = typeof pendingCustomers.$inferSelect;
