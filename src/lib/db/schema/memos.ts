import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { MemoRow } from '@/lib/api/generated';

export const memos = sqliteTable(
  'memos',
  {
    id: text().primaryKey(),
    customerId: text(),
    itemCode: text(),
    title: text().notNull(),
    text: text().notNull(),
    autoDisplay: text().$type<MemoRow['autoDisplay']>().notNull(),
    reminderStartDate: text(),
    reminderEndDate: text(),
    expirationDate: text(),
  },
  (table) => [index('memos_by_customer_id').on(table.customerId, table.itemCode)],
);

export const extraFields = sqliteTable(
  'extra_fields',
  {
    id: text().primaryKey(),
    customerId: text(),
    itemCode: text(),
    label: text().notNull(),
    value: text().notNull(),
  },
  (table) => [index('extra_fields_by_customer_id').on(table.customerId, table.itemCode)],
);
