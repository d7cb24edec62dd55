import { createTestDatabase } from '@dev/testing/database';
import { buildOpenDocument, buildPurchase, seedPricedCatalog } from '@dev/testing/editor';
import { buildCustomer, buildLine, buildTransaction } from '@dev/testing/factories';

import { listDueCustomers, listLastPurchases } from './reorderSuggestions';
import { customers, documents, purchaseHistory, transactions } from './schema';

const TODAY = '2027-03-12';

async function createDatabase() {
  const database = await createTestDatabase();
  await seedPricedCatalog(database);
  await database.insert(purchaseHistory).values(buildPurchase());
  const loadDueState = async (today = TODAY) =>
    (await listLastPurchases(database, '01-BAYVIEW', today))[0]?.dueState;
  return { database, loadDueState };
}

test.each([
  ['2027-03-05', { kind: 'upcoming', dayCount: 3 }],
  ['2027-03-08', { kind: 'due' }],
  ['2027-03-22', { kind: 'due' }],
  ['2027-03-23', { kind: 'occasional' }],
])('on %s a weekly item last bought on 03-01 is %j', async (today, expected) => {
  const { loadDueState } = await createDatabase();

  expect(await loadDueState(today)).toEqual(expected);
});

test.each([
  ['order', 'ordered'],
  ['quote', 'due'],
] as const)('an item on a later %s in the ERP is %s', async (kind, expected) => {
  const { database, loadDueState } = await createDatabase();
  await database.insert(documents).values(buildOpenDocument({ kind }));

  expect((await loadDueState())?.kind).toBe(expected);
});

test.each([
  ['queued', 'ordered'],
  ['draft', 'due'],
] as const)('an item on a %s order on the device is %s', async (state, expected) => {
  const { database, loadDueState } = await createDatabase();
  const lines = [buildLine({ itemCode: 'SYR-VAN' })];
  await database.insert(transactions).values(buildTransaction({ state, lines }));

  expect((await loadDueState())?.kind).toBe(expected);
});

test('a due customer has the estimated amount of its due items only', async () => {
  const { database } = await createDatabase();
  await database
    .insert(purchaseHistory)
    .values(buildPurchase({ itemCode: 'TEA-CHAI', lastDate: '2027-03-06', dueDate: '2027-03-13' }));

  expect(await listDueCustomers(database, TODAY, 5)).toMatchObject([
    { name: 'Bayview Café', intervalDays: 7, lastDate: '2027-03-06', estimatedAmount: '90.00' },
  ]);
});

test('an inactive customer is not due', async () => {
  const { database } = await createDatabase();
  await database.update(customers).set({ status: 'inactive' });

  expect(await listDueCustomers(database, TODAY, 5)).toEqual([]);
});

test('the limit keeps the customers who became due most recently', async () => {
  const { database } = await createDatabase();
  await database.insert(customers).values(buildCustomer({ id: '01-DOCK' }));
  await database
    .insert(purchaseHistory)
    .values(buildPurchase({ customerId: '01-DOCK', dueDate: '2027-03-11' }));

  expect(await listDueCustomers(database, TODAY, 1)).toMatchObject([{ customerId: '01-DOCK' }]);
});
