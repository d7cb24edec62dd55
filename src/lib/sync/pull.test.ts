import { buildErrorResponse } from '@dev/api/routes';
import { buildCustomer, buildItem, buildUser } from '@dev/testing/factories';
import { createSyncFixture, loadStates, queueOrders } from '@dev/testing/sync';

import { loadCompany } from '@/lib/db/company';
import type { Database } from '@/lib/db/database';
import { customers, items, users, warehouses } from '@/lib/db/schema';
import { findTransaction } from '@/lib/db/transactions';

import { loadCursor } from './pull';

const buildItemPage = (...ids: string[]) => ({
  changes: { items: ids.map((id) => buildItem({ id })) },
});

async function listItemIds(database: Database) {
  return (await database.select().from(items).orderBy(items.id)).map((item) => item.id);
}

test('text, decimals, booleans, nulls and lists are stored as they were sent', async () => {
  const item = buildItem({
    id: '007',
    description: `Smith & Sons <West> O'Neil "7" \\ ☕`,
    priceBase: '1.500',
  });
  const { database, syncAll } = await createSyncFixture([
    { changes: { items: [item], users: [buildUser()] } },
  ]);

  await syncAll();

  expect(await database.select().from(items)).toEqual([item]);
  expect(await database.select().from(users)).toEqual([buildUser()]);
});

test('fields are matched by name, whatever their order or number on the server', async () => {
  const warehouse = { region: 'West', name: 'Main', id: '000' };
  const { database, syncAll } = await createSyncFixture([{ changes: { warehouses: [warehouse] } }]);

  await syncAll();

  expect(await database.select().from(warehouses)).toEqual([{ id: '000', name: 'Main' }]);
});

test('a later page updates and deletes rows', async () => {
  const { database, syncAll } = await createSyncFixture([
    buildItemPage('A', 'B'),
    {
      changes: { items: [buildItem({ id: 'A', priceBase: '20.00' })] },
      deletions: [{ table: 'items', ids: ['B'] }],
    },
  ]);

  await syncAll();

  expect(await database.select().from(items)).toMatchObject([{ id: 'A', priceBase: '20.00' }]);
});

test('a reset keeps old rows readable until its end, then deletes those not resent', async () => {
  const { api, database, syncAll } = await createSyncFixture([
    buildItemPage('A', 'B', 'C'),
    { ...buildItemPage('A'), startedResets: ['items'] },
  ]);
  await syncAll();
  expect(await listItemIds(database)).toEqual(['A', 'B', 'C']);
  api.pages.push({ ...buildItemPage('C'), finishedResets: ['items'] });

  await syncAll();

  expect(await listItemIds(database)).toEqual(['A', 'C']);
});

test('a reset that starts again forgets the rows that its first attempt resent', async () => {
  const { database, syncAll } = await createSyncFixture([
    { ...buildItemPage('A'), startedResets: ['items'] },
    { ...buildItemPage('B'), startedResets: ['items'], finishedResets: ['items'] },
  ]);

  await syncAll();

  expect(await listItemIds(database)).toEqual(['B']);
});

test('a reset that removes a customer leaves its unsent work', async () => {
  const { database, syncAll } = await createSyncFixture([
    { changes: { customers: [buildCustomer()] } },
    { startedResets: ['customers', 'submissions'], finishedResets: ['customers', 'submissions'] },
  ]);
  await queueOrders(database, ['A'], { state: 'hold' });

  await syncAll();

  expect(await database.$count(customers)).toBe(0);
  expect(await loadStates(database)).toEqual({ A: 'hold' });
});

test('a page that cannot be stored leaves neither its rows nor its cursor', async () => {
  const { database, syncAll } = await createSyncFixture([
    buildItemPage('A'),
    { changes: { customers: [buildCustomer()], items: [buildItem({ unit: undefined })] } },
    buildItemPage('C'),
  ]);

  const report = await syncAll();

  expect(report.error?.code).toBe('unexpected');
  expect([await loadCursor(database), await database.$count(customers)]).toEqual(['1', 0]);
});

test.each([
  [null, false],
  [0, false],
  [1, true],
])(
  'documents through revision %s hold a transaction of revision 1: %s',
  async (documentsRevision, expected) => {
    const { database, syncAll } = await createSyncFixture([{ documentsRevision }]);
    await queueOrders(database, ['A']);

    await syncAll();

    expect((await findTransaction(database, 'A'))?.isPulled).toBe(expected);
  },
);

test('a quick sync is not a first sync, and does not date the stock that it left', async () => {
  const { database, runSync } = await createSyncFixture([{ pendingCount: 3 }]);

  await runSync({ scope: 'transactions' });

  expect(await loadCompany(database)).toMatchObject({ hasSynced: false, erpRefreshedAt: null });
});

test.each([
  [401, 'session_expired'],
  [503, 'database_unavailable'],
] as const)('a pull that is answered with %d ends with the code %s', async (status, code) => {
  const { api, syncAll } = await createSyncFixture();
  api.intercept = () => buildErrorResponse(status, code);

  expect(await syncAll()).toMatchObject({ error: { code } });
});
