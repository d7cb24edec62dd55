import { like, or, sql } from 'drizzle-orm';

import {
  type CustomerIdentity,
  findDuplicateReason,
  getPhoneKey,
  listNameWords,
} from '@/domain/customerDuplicates';
import { splitEmailAddresses } from '@/domain/links';

import { listPendingCustomers } from './customerList';
import type { Database } from './database';
import { customers } from './schema';
import type { SearchIndex } from './search/searchIndex';

const MAX_CANDIDATE_COUNT = 200;
const MAX_DUPLICATE_COUNT = 3;

/** Returns existing and pending customers that `entry` resembles, other than `entry` itself. */
export async function findLikelyDuplicates(
  database: Database,
  searchIndex: SearchIndex,
  entry: CustomerIdentity & { localId: string },
) {
  const phoneKey = getPhoneKey(entry.phone);
  const conditions = [
    phoneKey ? like(customers.phone, `%${[...phoneKey].join('%')}%`) : undefined,
    or(
      ...splitEmailAddresses(entry.email.toLowerCase()).map(
        (address) => sql`instr(lower(${customers.email}), ${address})`,
      ),
    ),
    searchIndex.buildFilter('customers', listNameWords(entry.name).slice(0, 2).join(' ')),
  ];
  const candidates = new Map<string, CustomerIdentity & { id: string; localId: string | null }>();
  for (const condition of conditions.filter(Boolean)) {
    const rows = await database
      .select()
      .from(customers)
      .where(condition)
      .limit(MAX_CANDIDATE_COUNT);
    for (const row of rows) candidates.set(row.id, row);
  }
  return [...(await listPendingCustomers(database)), ...candidates.values()]
    .flatMap((customer) => {
      const reason = customer.localId !== entry.localId && findDuplicateReason(entry, customer);
      return reason ? [{ customer, reason }] : [];
    })
    .slice(0, MAX_DUPLICATE_COUNT);
}
