import { eq, getTableColumns, inArray, sql } from 'drizzle-orm';

import { findCustomer } from './customers';
import type { Database } from './database';
import type { Page } from './page';
import { contacts, customers } from './schema';
import type { SearchIndex } from './search/searchIndex';

export type ContactWithCustomer = NonNullable<Awaited<ReturnType<typeof findContactWithCustomer>>>;

export type ContactListRow = Awaited<ReturnType<typeof findContacts>>[number];

function selectContacts(database: Database) {
  return database
    .select({ ...getTableColumns(contacts), customerName: customers.name })
    .from(contacts)
    .leftJoin(customers, eq(customers.id, contacts.customerId));
}

export function findContacts(database: Database, contactIds: string[]) {
  return selectContacts(database).where(inArray(contacts.id, contactIds));
}

export function listContacts(
  database: Database,
  searchIndex: SearchIndex,
  searchText: string,
  { limit, offset }: Page,
) {
  return selectContacts(database)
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
