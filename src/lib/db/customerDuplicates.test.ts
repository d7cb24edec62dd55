import { buildPendingCustomer } from '@dev/testing/customerFactories';
import { createTestDatabase } from '@dev/testing/database';
import { buildCustomer } from '@dev/testing/factories';

import { findLikelyDuplicates } from './customerDuplicates';
import { customers, pendingCustomers } from './schema';
import { fts5SearchIndex } from './search/fts5';

async function findDuplicates(entry: object) {
  const database = await createTestDatabase();
  await database.insert(customers).values(buildCustomer());
  await database.insert(pendingCustomers).values(buildPendingCustomer());
  await fts5SearchIndex.update(database);
  const emptyEntry = { localId: 'local-2', name: '', phone: '', email: '' };
  const duplicates = await findLikelyDuplicates(database, fts5SearchIndex, {
    ...emptyEntry,
    ...entry,
  });
  return duplicates.map(({ customer, reason }) => [customer.name, reason]);
}

test.each([
  [{ name: 'The BAYVIEW Cafe, Inc.' }, 'Bayview Café', 'name'],
  [{ name: 'Bayview Cafe & Bakery' }, 'Bayview Café', 'name'],
  [{ phone: '+1 503.555.0142' }, 'Bayview Café', 'phone'],
  [{ phone: '555-0142' }, 'Bayview Café', 'phone'],
  [{ email: 'Orders@Bayview.example' }, 'Bayview Café', 'email'],
  [{ name: 'hilltop provisions' }, 'Hilltop Provisions', 'name'],
])('%j resembles %s by its %s', async (entry, expectedName, expectedReason) => {
  expect(await findDuplicates(entry)).toEqual([[expectedName, expectedReason]]);
});

test.each([
  {},
  { name: 'Café' },
  { name: 'Bayview Hardware' },
  { phone: '0142' },
  { phone: '541 555 0142' },
  { email: 'ders@bayview.example' },
  { localId: 'local-1', name: 'Hilltop Provisions' },
])('%j resembles no other customer', async (entry) => {
  expect(await findDuplicates(entry)).toEqual([]);
});
