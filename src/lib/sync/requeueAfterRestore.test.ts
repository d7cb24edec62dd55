import { buildSignatureRecord } from '@dev/testing/signatures';
import { createSyncFixture, loadStates, queueOrders } from '@dev/testing/sync';

import { signatures } from '@/lib/db/schema';

/** Returns a device that has synced once, and whose next pull resets `tableName`. */
async function createFixtureWithReset(tableName: 'companySettings' | 'submissions') {
  const fixture = await createSyncFixture([{}]);
  await fixture.syncAll();
  fixture.api.pages.push({ startedResets: [tableName], finishedResets: [tableName] });
  return fixture;
}

test.each([
  ['a hold of the server', { state: 'hold', version: 2, sentVersion: 2 }, 'synced 0001184'],
  ['a hold that its user has not sent', { state: 'hold', version: 2, sentVersion: 1 }, 'hold'],
  ['a failed record', { state: 'failed', version: 2, sentVersion: 2 }, 'failed'],
] as const)('after a restore, %s with %j is %s', async (_, columns, expectedState) => {
  const { database, syncAll } = await createFixtureWithReset('companySettings');
  await queueOrders(database, ['A'], columns);

  await syncAll();

  expect(await loadStates(database)).toEqual({ A: expectedState });
});

test('after a restore, only recent signatures are uploaded again', async () => {
  const { api, database, syncAll } = await createFixtureWithReset('companySettings');
  await database
    .insert(signatures)
    .values([
      buildSignatureRecord({ id: 'recent', state: 'synced', signedAt: new Date().toISOString() }),
      buildSignatureRecord({ id: 'old', state: 'synced', signedAt: '2020-01-01T00:00:00.000Z' }),
    ]);

  await syncAll();

  expect([...api.signatureUploads.keys()]).toEqual(['recent']);
});

test('a reset after a change of permissions queues nothing', async () => {
  const { database, syncAll } = await createFixtureWithReset('submissions');
  await queueOrders(database, ['A'], { state: 'hold', version: 1, sentVersion: 1 });

  await syncAll();

  expect(await loadStates(database)).toEqual({ A: 'hold' });
});
