import { createTestDatabase } from '@dev/testing/database';
import { buildTransaction } from '@dev/testing/factories';

import { transactions } from './schema';
import { listTransactions, type TransactionFilter } from './transactionList';

async function listIds(
  filter: TransactionFilter,
  searchText = '',
  page = { limit: 10, offset: 0 },
) {
  const database = await createTestDatabase();
  await database.insert(transactions).values([
    buildTransaction({
      localId: 'synced',
      state: 'synced',
      erpNumber: '0001184',
      savedAt: '2027-03-12T10:00:00Z',
    }),
    buildTransaction({
      localId: 'queued',
      customerName: 'Mercado Peña',
      savedAt: '2027-03-12T11:00:00Z',
    }),
    buildTransaction({
      localId: 'failed',
      state: 'failed',
      po: 'PO-7741',
      savedAt: '2027-03-01T09:00:00Z',
    }),
    buildTransaction({ localId: 'cancelled', isCancelled: true }),
  ]);
  const rows = await listTransactions(database, { filter, searchText }, page);
  return rows.map((row) => row.localId);
}

test('lists what needs attention first, then the newest', async () => {
  expect(await listIds('all')).toEqual(['failed', 'queued', 'synced']);
});

test('the waiting filter leaves out a deletion that is on its way', async () => {
  expect(await listIds('waiting')).toEqual(['queued']);
});

test.each([
  ['pena', 'queued'],
  ['1184', 'synced'],
  ['7741', 'failed'],
])('the search "%s" finds the %s record', async (searchText, expectedId) => {
  expect(await listIds('all', searchText)).toEqual([expectedId]);
});

test('a later page of a search continues after the earlier matches', async () => {
  expect(await listIds('all', 'cafe', { limit: 1, offset: 1 })).toEqual(['synced']);
});
