import { buildLine } from '@dev/testing/factories';
import { createSyncFixture, loadStates, queueCustomer, queueOrders } from '@dev/testing/sync';

import { saveCardPayment } from '@/lib/db/cardPayments';
import { hotlistChanges, hotlists } from '@/lib/db/schema';
import { deleteTransaction, findTransaction } from '@/lib/db/transactions';

const listIds = (count: number) => Array.from({ length: count }, (_, index) => `T${index}`);

test.each(['draft', 'hold', 'failed'] as const)('a %s record is not pushed', async (state) => {
  const { api, database, syncAll } = await createSyncFixture();
  await queueOrders(database, ['A'], { state });

  await syncAll();

  expect(api.pushes).toEqual([]);
});

test('a push carries at most 100 records', async () => {
  const { api, database, syncAll } = await createSyncFixture();
  await queueOrders(database, listIds(101));

  await syncAll();

  expect(api.pushes.map((push) => push.transactions.length)).toEqual([100, 1]);
});

test('large transactions are spread over several pushes', async () => {
  const { api, database, syncAll } = await createSyncFixture();
  await queueOrders(database, listIds(3), { lines: listIds(2000).map((id) => buildLine({ id })) });

  await syncAll();

  expect(api.pushes.map((push) => push.transactions.length)).toEqual([2, 1]);
});

test('a rejected record does not stop the others', async () => {
  const { api, database, syncAll } = await createSyncFixture();
  await queueOrders(database, ['A', 'B']);
  api.answerRecord = ({ localId }) =>
    localId === 'A' ? { id: '', version: 0, state: 'failed' } : {};

  await syncAll();

  expect(await loadStates(database)).toEqual({ A: 'failed', B: 'synced 0001185' });
});

test('a submission in review stays queued', async () => {
  const { api, database, syncAll } = await createSyncFixture();
  await queueOrders(database, ['A']);
  api.answerRecord = () => ({ state: 'review' });

  await syncAll();

  expect(await findTransaction(database, 'A')).toMatchObject({ state: 'queued', isInReview: true });
});

test('two syncs that start together push a record once', async () => {
  const { api, database, syncAll } = await createSyncFixture();
  await queueOrders(database, ['A']);
  const routes: string[] = [];
  api.intercept = ({ url }, handle) => {
    routes.push(url.pathname);
    return handle();
  };

  await Promise.all([syncAll(), syncAll()]);

  expect(routes).toEqual(['/sync/push', '/sync/pull', '/sync/pull']);
});

test('a confirmed cancellation removes the record', async () => {
  const { database, syncAll } = await createSyncFixture();
  await queueOrders(database, ['A'], { state: 'failed', sentVersion: 1 });
  await deleteTransaction(database, 'A');

  await syncAll();

  expect(await loadStates(database)).toEqual({});
});

test('a cancellation of a booked order shows the order again', async () => {
  const { api, database, syncAll } = await createSyncFixture();
  await queueOrders(database, ['A'], { state: 'hold', sentVersion: 1 });
  await deleteTransaction(database, 'A');
  api.answerRecord = () => ({ state: 'synced', errorCode: 'version_conflict' });

  await syncAll();

  expect(await findTransaction(database, 'A')).toMatchObject({
    state: 'synced',
    isCancelled: false,
  });
});

test('a pushed transaction names its approved card payment', async () => {
  const { api, database, syncAll } = await createSyncFixture();
  await queueOrders(database, ['A']);
  const payment = { id: 'P', amount: '20.00', status: 'approved', lastFourDigits: '1111' } as const;
  await saveCardPayment(database, { ...payment, transactionLocalId: 'A', message: '' });

  await syncAll();

  expect(api.pushes[0]?.transactions[0]?.cardPayments).toEqual([payment]);
});

test('hotlist operations are kept until the pull that brings their list has ended', async () => {
  const { api, database, syncAll } = await createSyncFixture();
  await database.insert(hotlistChanges).values({ hotlistId: 'H', operation: 'delete' });
  api.intercept = ({ method }, handle) => (method === 'GET' ? null : handle());

  await syncAll();

  expect(await database.$count(hotlistChanges)).toBe(1);
});

test('a hotlist operation made during a sync is kept for the next one', async () => {
  const { api, database, syncAll } = await createSyncFixture();
  await database.insert(hotlistChanges).values({ hotlistId: 'before', operation: 'delete' });
  api.intercept = async ({ method }, handle) => {
    if (method === 'GET')
      await database.insert(hotlistChanges).values({ hotlistId: 'during', operation: 'delete' });
    return handle();
  };

  await syncAll();

  expect(await database.select().from(hotlistChanges)).toMatchObject([{ hotlistId: 'during' }]);
});

test("a new customer's ERP number replaces its local id in a hotlist", async () => {
  const { api, database, syncAll } = await createSyncFixture();
  await queueCustomer(database, 'N');
  await database
    .insert(hotlists)
    .values({ id: 'H', ownerId: 'user-1', kind: 'customer', name: 'Route', memberIds: ['N'] });

  await syncAll();

  expect(api.pushes.at(-1)?.hotlistChanges).toMatchObject([
    { operation: 'remove', memberId: 'N' },
    { operation: 'add', memberId: '01-0001184' },
  ]);
});

test('a record that the office cancelled stays, with the reason', async () => {
  const { api, database, syncAll } = await createSyncFixture();
  await queueOrders(database, ['A']);
  api.answerRecord = () => ({ state: 'cancelled', erpNumber: null });

  await syncAll();

  expect(await findTransaction(database, 'A')).toMatchObject({
    state: 'failed',
    errorCode: 'cancelled_by_office',
  });
});
