import { createTestDatabase } from '@dev/testing/database';
import { buildCardPayment, buildDraft, buildTransaction, SIGNATURE } from '@dev/testing/factories';

import { acceptPriceChanges } from './priceAcceptance';
import { cardPayments, signatures, transactions } from './schema';
import {
  deleteTransaction,
  findTransaction,
  reopenTransaction,
  requeueTransaction,
  saveTransaction,
} from './transactions';

const { localId, totals } = buildTransaction();
const SAVE = {
  draft: buildDraft(),
  totals,
  isEstimate: true,
  language: 'en',
  state: 'queued',
} as const;

const PRICE_FAILURE: Parameters<typeof buildTransaction>[0] = {
  state: 'failed',
  sentVersion: 1,
  errorCode: 'price_changed',
  priceChanges: [{ lineIndex: 0, itemCode: 'COF-ESP-5', oldPrice: '48.00', newPrice: '52.00' }],
};

async function createDatabaseWith(overrides: Parameters<typeof buildTransaction>[0]) {
  const database = await createTestDatabase();
  await database.insert(transactions).values(buildTransaction(overrides));
  return database;
}

test('two saves of one draft make one record', async () => {
  const database = await createTestDatabase();

  await Promise.all([saveTransaction(database, SAVE), saveTransaction(database, SAVE)]);

  expect(await database.$count(transactions)).toBe(1);
});

test('a save does not replace a record that was sent', async () => {
  const database = await createDatabaseWith({ sentVersion: 1 });

  await saveTransaction(database, { ...SAVE, draft: buildDraft({ po: 'changed' }) });

  expect(await findTransaction(database, localId)).toMatchObject({ po: '', version: 1 });
});

test('saving a failed record queues its next version without the error', async () => {
  const database = await createDatabaseWith(PRICE_FAILURE);

  await saveTransaction(database, SAVE);

  expect(await findTransaction(database, localId)).toMatchObject({
    state: 'queued',
    version: 2,
    errorCode: null,
    priceChanges: [],
  });
});

test.each([
  ['queued', 1],
  ['draft', 0],
] as const)('a signed record saved as %s queues %d signatures', async (state, expectedCount) => {
  const database = await createTestDatabase();

  await saveTransaction(database, { ...SAVE, state, draft: buildDraft({ signature: SIGNATURE }) });

  expect(await database.$count(signatures)).toBe(expectedCount);
});

test('reopening takes an unsent record out of the queue', async () => {
  const database = await createDatabaseWith({});

  await reopenTransaction(database, localId);

  expect(await findTransaction(database, localId)).toMatchObject({ state: 'draft' });
});

test('a retry raises the version', async () => {
  const database = await createDatabaseWith({ state: 'failed', sentVersion: 1 });

  await requeueTransaction(database, localId);

  expect(await findTransaction(database, localId)).toMatchObject({ state: 'queued', version: 2 });
});

test('deleting a record that was never sent removes it', async () => {
  const database = await createDatabaseWith({});

  await deleteTransaction(database, localId);

  expect(await findTransaction(database, localId)).toBeNull();
});

test('deleting a record that the server knows queues a cancellation', async () => {
  const database = await createDatabaseWith({ state: 'failed', sentVersion: 1 });

  await deleteTransaction(database, localId);

  expect(await findTransaction(database, localId)).toMatchObject({
    state: 'queued',
    isCancelled: true,
    version: 2,
  });
});

test.each(['approved', 'pending'] as const)(
  'a record whose card payment is %s is not deleted',
  async (status) => {
    const database = await createDatabaseWith({ state: 'draft' });
    await database.insert(cardPayments).values(buildCardPayment({ status }));

    await deleteTransaction(database, localId);

    expect(await database.$count(transactions)).toBe(1);
  },
);

test('accepting new prices queues the record at those prices', async () => {
  const database = await createDatabaseWith(PRICE_FAILURE);

  await acceptPriceChanges(database, localId);

  expect(await findTransaction(database, localId)).toMatchObject({
    state: 'queued',
    lines: [{ unitPrice: '52.00' }],
    totals: { total: '52.00' },
  });
});

test('accepting new prices on a signed record makes it an unsigned draft', async () => {
  const database = await createDatabaseWith({ ...PRICE_FAILURE, signature: SIGNATURE });

  await acceptPriceChanges(database, localId);

  expect(await findTransaction(database, localId)).toMatchObject({
    state: 'draft',
    signature: null,
  });
});

test('accepting prices below the charged amount makes the record a draft', async () => {
  const priceChanges = [
    { lineIndex: 0, itemCode: 'COF-ESP-5', oldPrice: '48.00', newPrice: '40.00' },
  ];
  const database = await createDatabaseWith({ ...PRICE_FAILURE, priceChanges });
  await database.insert(cardPayments).values(buildCardPayment({ amount: '48.00' }));

  expect(await acceptPriceChanges(database, localId)).toBe('draft');
});

test('a failed record saved as a draft keeps its reason', async () => {
  const database = await createDatabaseWith(PRICE_FAILURE);

  await saveTransaction(database, { ...SAVE, state: 'draft' });

  expect(await findTransaction(database, localId)).toMatchObject({ errorCode: 'price_changed' });
});
