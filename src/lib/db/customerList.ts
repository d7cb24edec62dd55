import { and, eq, notExists, or, type SQL, sql } from 'drizzle-orm';

import { createSearchMatcher } from '@/domain/search';
import type { CustomerBalanceRow } from '@/lib/api/generated';

import { convertPendingCustomer, type Customer, IS_AWAITING_PULL } from './customers';
import type { Database } from './database';
import type { Page } from './page';
import { customerBalances, customers, pendingCustomers } from './schema';
import type { SearchIndex } from './search/searchIndex';

export const CUSTOMER_FILTERS = ['active', 'inactive', 'pastDue', 'all'] as const;

export type CustomerFilter = (typeof CUSTOMER_FILTERS)[number];

export interface CustomerListRow extends Customer {
  balances: CustomerBalanceRow | null;
  isNationalAccount: boolean;
}

export interface CustomerQuery {
  filter: CustomerFilter;
  searchText: string;
}

const FILTER_CONDITIONS: Record<CustomerFilter, SQL | undefined> = {
  active: eq(customers.status, 'active'),
  inactive: eq(customers.status, 'inactive'),
  pastDue: sql`cast(${customerBalances.pastDue} as numeric) > 0`,
  all: undefined,
};

const BY_NAME = sql`${customers.name} collate nocase`;
const IS_NATIONAL_ACCOUNT = sql`${customers.nationalAccountId} is not null or exists (
  select 1 from customers as members where members.nationalAccountId = ${customers.id})`;

/** Returns the customers created on this device that no pull has brought yet. */
export async function listPendingCustomers(database: Database): Promise<Customer[]> {
  const pulled = database
    .select({ id: customers.id })
    .from(customers)
    .where(
      or(
        eq(customers.localId, pendingCustomers.localId),
        and(eq(pendingCustomers.state, 'synced'), eq(customers.id, pendingCustomers.erpNumber)),
      ),
    );
  const rows = await database
    .select()
    .from(pendingCustomers)
    .where(and(eq(pendingCustomers.isCancelled, false), IS_AWAITING_PULL, notExists(pulled)))
    .orderBy(pendingCustomers.name);
  return rows.map(convertPendingCustomer);
}

/** Returns a page by name. The first also holds the pending customers and an exact number, first. */
export async function listCustomers(
  database: Database,
  searchIndex: SearchIndex,
  { filter, searchText }: CustomerQuery,
  { limit, offset }: Page,
): Promise<CustomerListRow[]> {
  const searchCondition = searchIndex.buildFilter('customers', searchText);
  const isExactNumber = sql`upper(${searchText.trim()}) in (${customers.id}, ${customers.number})`;
  const rows = await database
    .select({
      customer: customers,
      balances: customerBalances,
      isNationalAccount: sql`${IS_NATIONAL_ACCOUNT}`.mapWith(Boolean),
    })
    .from(customers)
    .leftJoin(customerBalances, eq(customerBalances.id, customers.id))
    .where(and(FILTER_CONDITIONS[filter], searchCondition))
    .orderBy(...(searchCondition ? [sql`${isExactNumber} desc`, BY_NAME] : [BY_NAME]))
    .limit(limit)
    .offset(offset);

  const includesPending = offset === 0 && (filter === 'active' || filter === 'all');
  const pendingRows = includesPending ? await listPendingCustomers(database) : [];
  const matchesSearch = createSearchMatcher(searchText);
  return [
    ...pendingRows
      .filter(({ name }) => matchesSearch(name))
      .map((customer) => ({ ...customer, balances: null, isNationalAccount: false })),
    ...rows.map(({ customer, ...facts }) => ({ ...customer, ...facts, pending: null })),
  ];
}
