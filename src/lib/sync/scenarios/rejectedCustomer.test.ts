import { createSyncFixture, loadStates, queueCustomer, queueOrders } from '@dev/testing/sync';

import { pendingCustomers } from '@/lib/db/schema';
import { findTransaction } from '@/lib/db/transactions';

async function syncRejectedCustomer() {
  const fixture = await createSyncFixture();
  const { api, database } = fixture;
  await queueCustomer(database, 'N');
  await queueOrders(database, ['forN'], { customerId: 'N' });
  await queueOrders(database, ['other']);
  api.answerRecord = ({ localId, version }) =>
    localId === 'N' && version === 1
      ? { state: 'failed', errorCode: 'erp_rejected', errorText: 'The ZIP code is invalid.' }
      : {};
  await fixture.syncAll();
  return fixture;
}

test('field scenario 3: only the order of a rejected customer waits, with the reason', async () => {
  const { database } = await syncRejectedCustomer();

  expect(await loadStates(database)).toEqual({ forN: 'queued', other: 'synced 0001185' });
  expect(await findTransaction(database, 'forN')).toMatchObject({
    sentVersion: 0,
    errorCode: 'customer_failed',
    errorParams: { customerName: 'Hilltop Provisions', reason: 'The ZIP code is invalid.' },
  });
});

test("field scenario 3: the order syncs under the corrected customer's ERP number", async () => {
  const { api, database, listener, syncAll } = await syncRejectedCustomer();
  await database.update(pendingCustomers).set({ state: 'queued', version: 2 });

  await syncAll();

  expect(api.pushes.at(-1)?.transactions).toMatchObject([{ customerId: '01-0001186' }]);
  expect(await findTransaction(database, 'forN')).toMatchObject({
    state: 'synced',
    errorCode: null,
  });
  expect(listener.onCustomerSynced.mock.calls).toEqual([['N', '01-0001186']]);
});
