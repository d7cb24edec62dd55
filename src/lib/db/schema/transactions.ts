import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Draft } from '@/domain/draft';
import type { Totals } from '@/domain/totals';
import type { TransactionState } from '@/domain/transactionStates';
import type { SubmissionRow } from '@/lib/api/generated';

/** The columns of a record that the device pushes, and of the server's answer to it. */
export const pushedRecordColumns = {
  localId: text().primaryKey(),
  state: text().$type<TransactionState>().notNull(),
  version: integer().notNull(),
  /** The last version whose push started, or 0. */
  sentVersion: integer().notNull().default(0),
  /** A deletion that the server has not confirmed. */
  isCancelled: integer({ mode: 'boolean' }).notNull().default(false),
  isInReview: integer({ mode: 'boolean' }).notNull().default(false),
  resultRevision: integer().notNull().default(0),
  erpNumber: text(),
  errorCode: text().$type<SubmissionRow['errorCode']>(),
  errorText: text(),
  errorParams: text({ mode: 'json' }).$type<SubmissionRow['errorParams']>().notNull().default({}),
  savedAt: text().notNull(),
  sentAt: text(),
  syncedAt: text(),
};

/** Ranks what needs attention first. A query uses its index only by repeating it literally. */
export const URGENCY = sql`case state when 'failed' then 0 when 'hold' then 1 when 'draft' then 2 else 3 end`;

export const transactions = sqliteTable(
  'transactions',
  {
    ...pushedRecordColumns,
    type: text().$type<Draft['type']>().notNull(),
    customerId: text().notNull(),
    customerName: text().notNull(),
    shipToCode: text().notNull(),
    salespersonCode: text().notNull(),
    warehouse: text().notNull(),
    orderDate: text().notNull(),
    shipDate: text().notNull(),
    po: text().notNull(),
    comment: text().notNull(),
    discountPct: text().notNull(),
    freight: text().notNull(),
    quoteNumber: text(),
    confirmationEmail: text(),
    lines: text({ mode: 'json' }).$type<Draft['lines']>().notNull(),
    payment: text({ mode: 'json' }).$type<Draft['payment']>(),
    signature: text({ mode: 'json' }).$type<Draft['signature']>(),
    totals: text({ mode: 'json' }).$type<Totals>().notNull(),
    isEstimate: integer({ mode: 'boolean' }).notNull(),
    language: text().$type<'en' | 'es'>().notNull(),
    overrideCredit: integer({ mode: 'boolean' }).notNull().default(false),
    bookedTotal: text(),
    priceChanges: text({ mode: 'json' })
      .$type<SubmissionRow['priceChanges']>()
      .notNull()
      .default([]),
    /** True once the pulled documents and balances include this synced transaction. */
    isPulled: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    index('transactions_by_state').on(table.state, table.isPulled),
    index('transactions_by_customer_id').on(table.customerId, table.isPulled),
    index('transactions_by_saved_at').on(table.savedAt),
    index('transactions_by_urgency').on(URGENCY, sql`${table.savedAt} desc`),
  ],
);

/** Submitted signatures. Exactly one of `transactionLocalId` and `orderNumber` is set. */
export const signatures = sqliteTable(
  'signatures',
  {
    id: text().primaryKey(),
    customerId: text().notNull(),
    transactionLocalId: text(),
    orderNumber: text(),
    signerName: text().notNull(),
    signedAt: text().notNull(),
    signedTotal: text().notNull(),
    pngBase64: text().notNull(),
    state: text().$type<'queued' | 'synced' | 'failed'>().notNull(),
    errorCode: text().$type<SubmissionRow['errorCode']>(),
  },
  (table) => [
    // A scan of this table would read every image.
    index('signatures_by_state').on(table.state),
    index('signatures_by_order_number').on(table.orderNumber),
    index('signatures_by_transaction_local_id').on(table.transactionLocalId),
  ],
);

export type TransactionRecord = typeof transactions.$inferSelect;
export type SignatureRecord = typeof signatures.$inferSelect;
