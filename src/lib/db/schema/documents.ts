import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { DocumentRow } from '@/lib/api/generated';

export const documents = sqliteTable(
  'documents',
  {
    id: text().primaryKey(),
    kind: text().$type<DocumentRow['kind']>().notNull(),
    number: text().notNull(),
    customerId: text().notNull(),
    billToCustomerId: text().notNull(),
    status: text().$type<DocumentRow['status']>().notNull(),
    date: text().notNull(),
    dueDate: text(),
    po: text().notNull(),
    shipToCode: text().notNull(),
    warehouse: text().notNull(),
    salespersonCode: text().notNull(),
    orderNumber: text(),
    subtotal: text().notNull(),
    discount: text().notNull(),
    tax: text().notNull(),
    freight: text().notNull(),
    total: text().notNull(),
    balance: text().notNull(),
    localId: text(),
    lines: text({ mode: 'json' }).$type<DocumentRow['lines']>().notNull(),
  },
  (table) => [
    index('documents_by_customer_id').on(table.customerId),
    index('documents_by_bill_to_customer_id').on(table.billToCustomerId),
    index('documents_by_kind').on(table.kind, table.date),
  ],
);
