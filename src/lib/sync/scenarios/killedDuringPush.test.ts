import { passThrough } from '@dev/api/server';
import { createSyncFixture, launchDevice, loadStates, queueOrders } from '@dev/testing/sync';

test('field scenario 2: a relaunch during a push creates each order once', async () => {
  const { api, database, syncAll } = await createSyncFixture();
  await queueOrders(database, ['A', 'B', 'C']);
  await new Promise<void>((resolve) => {
    api.intercept = (_request, handle) => {
      handle();
      resolve();
      return new Promise(() => undefined);
    };
    void syncAll();
  });
  expect(await loadStates(database)).toEqual({ A: 'syncing', B: 'syncing', C: 'syncing' });
  api.intercept = passThrough;

  const relaunched = await launchDevice(api, database);
  await relaunched.syncAll();

  expect(await loadStates(database)).toEqual({
    A: 'synced 0001184',
    B: 'synced 0001185',
    C: 'synced 0001186',
  });
  expect(api.pushes[1]?.transactions[1]).toMatchObject({
    localId: 'B',
    version: 1,
    wasSentBefore: true,
  });
});
