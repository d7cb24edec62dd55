import { sql } from 'drizzle-orm';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { DocumentRow } from '@/lib/api/generated';

// A query uses a partial index only when it repeats the index's condition literally.
export const IS_OPEN_ORDER = sql`kind in ('order', 'quote')`;
export const IS_OPEN_INVOICE = sql`kind in ('invoice', 'creditMemo') and status <> 'paid'`;
export const IS_PAID_INVOICE = sql`status = 'paid'`;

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
  ({ customerId, billToCustomerId, date, dueDate, number, kind, status, total, balance, po }) => {
    // A list's filters, search and totals read only its index, and not the rows with their lines.
    const filteredColumns = [kind, status, total, balance, po, customerId];
    return [
      index('documents_by_customer_id').on(customerId),
      index('documents_by_bill_to_customer_id').on(billToCustomerId),
      index('open_orders_by_date')
        .on(date, number, dueDate, ...filteredColumns)
        .where(IS_OPEN_ORDER),
      index('open_orders_by_due_date')
        .on(dueDate, number, date, ...filteredColumns)
        .where(IS_OPEN_ORDER),
      index('open_invoices_by_due_date')
        .on(dueDate, number, date, ...filteredColumns)
        .where(IS_OPEN_INVOICE),
      index('paid_invoices_by_date')
        .on(date, number, dueDate, ...filteredColumns)
        .where(IS_PAID_INVOICE),
    ];
  },
);
