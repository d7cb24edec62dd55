import { and, eq, inArray, lt, ne, or, type SQL, sql } from 'drizzle-orm';
import { normalizeTypedText } from '@/domain/typedText';

import type { Database } from './database';
import { customers, documents, IS_OPEN_INVOICE, IS_OPEN_ORDER, IS_PAID_INVOICE } from './schema';
import type { SearchIndex } from './search/searchIndex';

export const DOCUMENT_FILTERS = {
  orders: ['all', 'quotes', 'late', 'backOrder', 'hold'],
  invoices: ['open', 'overdue', 'paid'],
} as const;

export type DocumentGroup = keyof typeof DOCUMENT_FILTERS;
export type DocumentFilter = (typeof DOCUMENT_FILTERS)[DocumentGroup][number];

export interface DocumentSearch {
  filter: DocumentFilter;
  searchText: string;
}

export interface DocumentQuery extends DocumentSearch {
  /** Matches the buyer, and the bill-to customer of a national account. */
  customerId?: string;
  today: string;
}

const { kind, status, dueDate, balance, number, po } = documents;

function matchFilter({ filter, today }: DocumentQuery): SQL | undefined {
  const hasBalance = sql`cast(${balance} as numeric) > 0`;
  const isOverdue = and(lt(dueDate, today), ne(status, 'unposted'), hasBalance);
  return {
    all: IS_OPEN_ORDER,
    late: and(IS_OPEN_ORDER, eq(kind, 'order'), isOverdue),
    backOrder: and(IS_OPEN_ORDER, eq(status, 'backOrder')),
    hold: and(IS_OPEN_ORDER, eq(status, 'hold')),
    quotes: and(IS_OPEN_ORDER, eq(kind, 'quote')),
    open: IS_OPEN_INVOICE,
    overdue: and(IS_OPEN_INVOICE, isOverdue),
    paid: IS_PAID_INVOICE,
  }[filter];
}

/** A number matches anywhere, because people leave out its leading zeros. */
function matchWord(database: Database, searchIndex: SearchIndex, word: string): SQL | undefined {
  const isCustomerMatch = searchIndex.buildFilter('customers', word);
  if (!isCustomerMatch) return undefined;
  return or(
    sql`instr(lower(${number} || ' ' || ${po}), lower(${word.replace(/^#/, '')}))`,
    inArray(
      documents.customerId,
      database.select({ id: customers.id }).from(customers).where(isCustomerMatch),
    ),
  );
}

/** Returns the WHERE condition of `query`, for a SELECT from `documents` without a join. */
export function matchDocuments(database: Database, searchIndex: SearchIndex, query: DocumentQuery) {
  const { customerId, searchText } = query;
  return and(
    matchFilter(query),
    customerId === undefined
      ? undefined
      : or(eq(documents.customerId, customerId), eq(documents.billToCustomerId, customerId)),
    ...normalizeTypedText(searchText)
      .split(/\s+/)
      .map((word) => matchWord(database, searchIndex, word)),
  );
}
