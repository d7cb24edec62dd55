import Big from 'big.js';
import { count, desc, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { findCustomer, findShipTo } from './customers';
import type { Database } from './database';
import { type DocumentQuery, matchDocuments } from './documentFilters';
import type { Page } from './page';
import { documents } from './schema';
import type { SearchIndex } from './search/searchIndex';

export type DocumentListRow = Awaited<ReturnType<typeof listDocuments>>[number];
export type DocumentSummary = Awaited<ReturnType<typeof summarizeDocuments>>;
export type DocumentDetails = NonNullable<Awaited<ReturnType<typeof findDocumentDetails>>>;

const { lines: _lines, ...headerColumns } = getTableColumns(documents);
const { kind, status, date, dueDate, number, total, balance } = headerColumns;

/** Unpaid invoices and late orders are listed by due date; everything else newest first. */
export function listDocuments(
  database: Database,
  searchIndex: SearchIndex,
  query: DocumentQuery,
  { limit, offset }: Page,
) {
  const isByDueDate = ['open', 'overdue', 'late'].includes(query.filter);
  const customerName = sql<string>`coalesce(
    (select name from customers where customers.id = documents.customerId), documents.customerId)`;
  return database
    .select({ ...headerColumns, customerName })
    .from(documents)
    .where(matchDocuments(database, searchIndex, query))
    .orderBy(...(isByDueDate ? [dueDate, number] : [desc(date), desc(number)]))
    .limit(limit)
    .offset(offset);
}

/** SQLite has no decimal type, so amounts are added as whole cents. */
function sumAmounts(column: SQLiteColumn, condition: SQL = sql`true`) {
  const cents = sql`cast(round(${column} * 100) as integer)`;
  return sql`coalesce(sum(${cents}) filter (where ${condition}), 0)`.mapWith((sum: number) =>
    Big(sum).div(100).toFixed(2),
  );
}

export async function summarizeDocuments(
  database: Database,
  searchIndex: SearchIndex,
  query: DocumentQuery,
) {
  const overdueDays = sql`julianday(${query.today}) - julianday(coalesce(${dueDate}, ${date}))`;
  const sumPosted = (condition: SQL) =>
    sumAmounts(balance, sql`${status} = 'open' and ${condition}`);
  const [summary] = await database
    .select({
      documentCount: count(),
      quoteCount: count(sql`iif(${kind} = 'quote', 1, null)`),
      quoteTotal: sumAmounts(total, eq(kind, 'quote')),
      orderBalance: sumAmounts(balance, eq(kind, 'order')),
      paidTotal: sumAmounts(total, eq(status, 'paid')),
      unpostedBalance: sumAmounts(balance, eq(status, 'unposted')),
      postedBalance: sumAmounts(balance, eq(status, 'open')),
      agingCurrent: sumPosted(sql`${overdueDays} <= 0`),
      aging30: sumPosted(sql`${overdueDays} between 1 and 30`),
      aging60: sumPosted(sql`${overdueDays} between 31 and 60`),
      aging90: sumPosted(sql`${overdueDays} between 61 and 90`),
      agingOver: sumPosted(sql`${overdueDays} > 90`),
    })
    .from(documents)
    .where(matchDocuments(database, searchIndex, query));
  if (!summary) throw new Error('The aggregate query of documents returned no row.');
  return summary;
}

function findDocument(database: Database, documentId: string) {
  return database.select().from(documents).where(eq(documents.id, documentId)).get();
}

/** A quote that became an order keeps its number, and its id then finds that order. */
export async function findDocumentDetails(database: Database, documentId: string) {
  const document =
    (await findDocument(database, documentId)) ??
    (await findDocument(database, documentId.replace(':quote:', ':order:')));
  if (!document) return null;
  const { customerId, billToCustomerId, shipToCode } = document;
  return {
    document,
    customer: await findCustomer(database, customerId),
    billTo: billToCustomerId === customerId ? null : await findCustomer(database, billToCustomerId),
    shipTo: await findShipTo(database, customerId, shipToCode),
  };
}
