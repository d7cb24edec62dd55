import { and, desc, eq, getTableColumns, inArray, lte, ne } from 'drizzle-orm';

import { calculateExtension, roundDecimal, sumDecimals } from '@/domain/decimals';
import { type DueState, getDueState } from '@/domain/reorderSuggestions';
import type { PurchaseHistoryRow } from '@/lib/api/generated';

import type { Database } from './database';
import { customers, documents, items, purchaseHistory, transactions } from './schema';

export interface LastPurchase extends PurchaseHistoryRow {
  description: string;
  dueState: DueState;
}

export interface DueCustomer {
  customerId: string;
  name: string;
  dueItemCount: number;
  /** The shortest usual interval among the due items. */
  intervalDays: number;
  lastDate: string;
  /** The due items at their usual quantity and last price. */
  estimatedAmount: string;
}

const SALE_TYPES = ['order', 'invoice'] as const;
const DUE_STATE_ORDER: DueState['kind'][] = ['due', 'upcoming', 'ordered', 'occasional'];
/** Bounds the index range that `listDueCustomers` reads, whatever the company's size. */
const MAX_CANDIDATE_COUNT = 500;

/** Maps each item code to the date of its latest order, in the ERP or still on this device. */
async function loadOrderDates(database: Database, customerId: string) {
  const erpOrders = await database
    .select({ date: documents.date, lines: documents.lines })
    .from(documents)
    .where(and(eq(documents.customerId, customerId), inArray(documents.kind, SALE_TYPES)));
  const localOrders = await database
    .select({ date: transactions.orderDate, lines: transactions.lines })
    .from(transactions)
    .where(
      and(
        eq(transactions.customerId, customerId),
        inArray(transactions.type, SALE_TYPES),
        ne(transactions.state, 'draft'),
        eq(transactions.isCancelled, false),
        eq(transactions.isPulled, false),
      ),
    );
  const orders = [...erpOrders, ...localOrders].sort((a, b) => a.date.localeCompare(b.date));
  return new Map(orders.flatMap(({ date, lines }) => lines.map((line) => [line.itemCode, date])));
}

/** Lists the active items that a customer has bought: due ones first, then by last purchase. */
export async function listLastPurchases(
  database: Database,
  customerId: string,
  today: string,
): Promise<LastPurchase[]> {
  const orderDates = await loadOrderDates(database, customerId);
  const rows = await database
    .select({ ...getTableColumns(purchaseHistory), description: items.description })
    .from(purchaseHistory)
    .innerJoin(items, eq(items.id, purchaseHistory.itemCode))
    .where(and(eq(purchaseHistory.customerId, customerId), eq(items.isInactive, false)))
    .orderBy(desc(purchaseHistory.lastDate), items.description);
  const purchases = rows.map((row) => ({
    ...row,
    dueState: getDueState(row, orderDates.get(row.itemCode), today),
  }));
  return DUE_STATE_ORDER.flatMap((kind) =>
    purchases.filter((purchase) => purchase.dueState.kind === kind),
  );
}

async function findDueCustomer(
  database: Database,
  customerId: string,
  today: string,
): Promise<DueCustomer | null> {
  const customer = await database
    .select()
    .from(customers)
    .where(eq(customers.id, customerId))
    .get();
  if (customer?.status !== 'active') return null;
  const purchases = await listLastPurchases(database, customerId, today);
  const duePurchases = purchases.filter((purchase) => purchase.dueState.kind === 'due');
  if (duePurchases.length === 0) return null;
  const amounts = duePurchases.map((due) => calculateExtension(due.usualQty, due.lastUnitPrice));
  return {
    customerId,
    name: customer.name,
    dueItemCount: duePurchases.length,
    intervalDays: Math.min(...duePurchases.flatMap((due) => due.intervalDays ?? [])),
    lastDate: purchases.reduce(
      (latest, { lastDate }) => (lastDate > latest ? lastDate : latest),
      '',
    ),
    estimatedAmount: roundDecimal(sumDecimals(amounts)),
  };
}

/** Lists up to `limit` customers, starting with those whose items became due most recently. */
export async function listDueCustomers(
  database: Database,
  today: string,
  limit: number,
): Promise<DueCustomer[]> {
  const { customerId, dueDate, lastSuggestionDate } = purchaseHistory;
  const candidates = await database
    .select({ customerId, lastSuggestionDate })
    .from(purchaseHistory)
    .where(lte(dueDate, today))
    .orderBy(desc(dueDate))
    .limit(MAX_CANDIDATE_COUNT);
  const candidateIds = candidates
    .filter((candidate) => (candidate.lastSuggestionDate ?? '') >= today)
    .map((candidate) => candidate.customerId);

  const dueCustomers: DueCustomer[] = [];
  for (const candidateId of new Set(candidateIds)) {
    if (dueCustomers.length === limit) break;
    const dueCustomer = await findDueCustomer(database, candidateId, today);
    if (dueCustomer) dueCustomers.push(dueCustomer);
  }
  return dueCustomers;
}
