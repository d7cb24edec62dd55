import { eq, getTableColumns, sql } from 'drizzle-orm';

import { findCustomer } from './customers';
import type { Database } from './database';
import { contacts, customers } from './schema';
import type { SearchIndex } from './search/searchIndex';

export type ContactWithCustomer = NonNullable<Awaited<ReturnType<typeof findContactWithCustomer>>>;

export function listContacts(
  database: Database,
  searchIndex: SearchIndex,
  searchText: string,
  { limit, offset }: { limit: number; offset: number },
) {
  return database
    .select({ ...getTableColumns(contacts), customerName: customers.name })
    .from(contacts)
    .leftJoin(customers, eq(customers.id, contacts.customerId))
    .where(searchIndex.buildFilter('contacts', searchText))
    .orderBy(sql`${contacts.name} collate nocase`)
    .limit(limit)
    .offset(offset);
}

export async function findContactWithCustomer(database: Database, contactId: string) {
  const contact = await database.select().from(contacts).where(eq(contacts.id, contactId)).get();
  const customer = contact && (await findCustomer(database, contact.customerId));
  return contact && customer ? { contact, customer } : null;
}
