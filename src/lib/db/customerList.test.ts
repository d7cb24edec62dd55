import { buildPendingCustomer } from '@dev/testing/customerFactories';
import { createTestDatabase } from '@dev/testing/database';
import { buildBalance, buildCustomer } from '@dev/testing/factories';

import { type CustomerFilter, listCustomers } from './customerList';
import type { Database } from './database';
import { customerBalances, customers, pendingCustomers } from './schema';
import { fts5SearchIndex } from './search/fts5';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
  await database
    .insert(customers)
    .values([
      buildCustomer({ id: '01-PENA', number: 'PENA', name: 'Mercado Peña' }),
      buildCustomer({ id: '01-OLD', number: 'OLD', name: 'Old Mill', status: 'inactive' }),
      buildCustomer({ id: '01-EL', name: 'el Peñasco', nationalAccountId: '01-PENA' }),
    ]);
  await database
    .insert(customerBalances)
    .values([buildBalance({ id: '01-PENA', pastDue: '0.50' }), buildBalance({ id: '01-OLD' })]);
  await fts5SearchIndex.update(database);
});

function listRows(filter: CustomerFilter, searchText = '', offset = 0) {
  return listCustomers(database, fts5SearchIndex, { filter, searchText }, { limit: 50, offset });
}

async function listNames(...parameters: Parameters<typeof listRows>) {
  return (await listRows(...parameters)).map(({ name }) => name);
}

test.each([
  ['active', ['el Peñasco', 'Mercado Peña']],
  ['inactive', ['Old Mill']],
  ['pastDue', ['Mercado Peña']],
  ['all', ['el Peñasco', 'Mercado Peña', 'Old Mill']],
] as const)('the filter %s lists %j', async (filter, expectedNames) => {
  expect(await listNames(filter)).toEqual(expectedNames);
});

test('an exact number ranks before other matches', async () => {
  expect(await listNames('all', 'pena ')).toEqual(['Mercado Peña', 'el Peñasco']);
});

test('both the bill-to and its member are national accounts', async () => {
  const rows = await listRows('all');

  expect(rows.map((row) => row.isNationalAccount)).toEqual([true, true, false]);
});

test('a pending customer leads the first page only', async () => {
  await database.insert(pendingCustomers).values(buildPendingCustomer());

  expect(await listNames('active')).toEqual(['Hilltop Provisions', 'el Peñasco', 'Mercado Peña']);
  expect(await listNames('active', '', 1)).toEqual(['Mercado Peña']);
});

test('a search finds a pending customer by name', async () => {
  await database.insert(pendingCustomers).values(buildPendingCustomer());

  expect(await listNames('active', 'prov hill')).toEqual(['Hilltop Provisions']);
});

test('a new customer that has been pulled is listed once', async () => {
  await database.insert(pendingCustomers).values(buildPendingCustomer());
  await database
    .insert(customers)
    .values(buildCustomer({ id: '01-71', name: 'Hilltop', localId: 'local-1' }));

  expect(await listNames('active')).toEqual(['el Peñasco', 'Hilltop', 'Mercado Peña']);
});
