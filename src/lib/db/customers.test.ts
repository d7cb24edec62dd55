import { buildPendingCustomer } from '@dev/testing/customerFactories';
import { createTestDatabase } from '@dev/testing/database';
import { buildCustomer } from '@dev/testing/factories';

import { findCustomer } from './customers';
import { customers, pendingCustomers, syncState } from './schema';

const SYNCED = {
  state: 'synced',
  erpNumber: '01-0000071',
  syncedAt: '2027-03-12T18:00:00.000Z',
} as const;

async function createDatabaseWith(pending: Parameters<typeof buildPendingCustomer>[0]) {
  const database = await createTestDatabase();
  await database.insert(pendingCustomers).values(buildPendingCustomer(pending));
  return database;
}

test('a pending customer is found by its local id', async () => {
  const database = await createDatabaseWith({ addressState: 'OR' });

  expect(await findCustomer(database, 'local-1')).toMatchObject({ id: 'local-1', state: 'OR' });
});

test.each(['local-1', '01-0000071'])(
  '%s finds an accepted customer before the pull',
  async (id) => {
    const database = await createDatabaseWith(SYNCED);

    expect(await findCustomer(database, id)).toMatchObject({ id: '01-0000071' });
  },
);

test("a local id finds the ERP's row after the pull", async () => {
  const database = await createDatabaseWith(SYNCED);
  await database.insert(customers).values(buildCustomer({ id: '01-0000071', name: 'Hilltop' }));

  expect(await findCustomer(database, 'local-1')).toMatchObject({ name: 'Hilltop', pending: null });
});

test('a customer that the ERP accepted and later deleted is not found', async () => {
  const database = await createDatabaseWith(SYNCED);
  await database.insert(syncState).values({ id: 1, lastFullSyncAt: '2027-03-13T09:00:00.000Z' });

  expect(await findCustomer(database, '01-0000071')).toBeNull();
});

test('a customer whose deletion is queued is not found', async () => {
  const database = await createDatabaseWith({ isCancelled: true });

  expect(await findCustomer(database, 'local-1')).toBeNull();
});
