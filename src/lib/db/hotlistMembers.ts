import { inArray } from 'drizzle-orm';

import { formatCity } from '@/domain/addresses';
import type { Hotlist, HotlistKind } from '@/domain/hotlists';
import type { ItemRow } from '@/lib/api/generated';
import { joinDetails } from '@/lib/formatters';

import { type ContactListRow, findContacts, listContacts } from './contacts';
import { listCustomers } from './customerList';
import { type Customer, findCustomer, hasErpNumber } from './customers';
import type { Database } from './database';
import { searchItems } from './items';
import type { Page } from './page';
import { items } from './schema';
import type { SearchIndex } from './search/searchIndex';

/** A customer, item or contact, as a hotlist shows it. */
export interface HotlistMember {
  id: string;
  name: string;
  details: string;
  /** False when the ERP has deleted the record, or it has left the user's access scope. */
  isAvailable: boolean;
}

function convertItem({ id, description, unit }: ItemRow): HotlistMember {
  return { id, name: description || id, details: joinDetails(id, unit), isAvailable: true };
}

function convertCustomer(customer: Customer, id = customer.id): HotlistMember {
  const details = joinDetails(hasErpNumber(customer) && customer.id, formatCity(customer));
  return { id, name: customer.name, details, isAvailable: true };
}

function convertContact({ id, name, title, customerName }: ContactListRow): HotlistMember {
  return { id, name, details: joinDetails(title, customerName), isAvailable: true };
}

async function findMembers(database: Database, { kind, memberIds }: Hotlist) {
  if (kind === 'contact') return (await findContacts(database, memberIds)).map(convertContact);
  if (kind === 'item')
    return (await database.select().from(items).where(inArray(items.id, memberIds))).map(
      convertItem,
    );
  const members: HotlistMember[] = [];
  for (const memberId of memberIds) {
    const customer = await findCustomer(database, memberId);
    if (customer) members.push(convertCustomer(customer, memberId));
  }
  return members;
}

/** Returns the members by name, followed by those that the device no longer has. */
export async function listHotlistMembers(
  database: Database,
  hotlist: Hotlist,
): Promise<HotlistMember[]> {
  const members = await findMembers(database, hotlist);
  const availableIds = new Set(members.map(({ id }) => id));
  const unavailableMembers = hotlist.memberIds
    .filter((id) => !availableIds.has(id))
    .map((id) => ({ id, name: id, details: '', isAvailable: false }));
  return [
    ...members.sort((first, second) => first.name.localeCompare(second.name)),
    ...unavailableMembers,
  ];
}

/** Returns a page of the records that a list of `kind` can hold. */
export async function searchHotlistCandidates(
  database: Database,
  searchIndex: SearchIndex,
  { kind, searchText }: { kind: HotlistKind; searchText: string },
  page: Page,
): Promise<HotlistMember[]> {
  if (kind === 'contact') {
    return (await listContacts(database, searchIndex, searchText, page)).map(convertContact);
  }
  if (kind === 'item')
    return (await searchItems(database, searchIndex, searchText, page)).map(convertItem);
  const rows = await listCustomers(database, searchIndex, { filter: 'all', searchText }, page);
  return rows.map((customer) => convertCustomer(customer));
}
