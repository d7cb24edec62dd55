import { createTestDatabase } from '@dev/testing/database';
import { buildTransaction } from '@dev/testing/factories';
import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { createApiClient } from './api/client';
import { payByCard } from './cardPayments';
import { cardPayments, transactions } from './db/schema';

const { localId } = buildTransaction();
const CARD = {
  cardNumber: '4111111111111111',
  expiryMonth: 3,
  expiryYear: 2030,
  securityCode: '737',
  cardholderName: '',
  postalCode: '',
};

type Reply = 'approved' | 'lost' | 'refused';

/** Answers each charge with the next of `replies`. */
async function createCheckout(...replies: Reply[]) {
  const database = await createTestDatabase();
  await database.insert(transactions).values(buildTransaction({ state: 'draft' }));
  const sentKeys: string[] = [];

  async function answerRequest(config: InternalAxiosRequestConfig) {
    const response = { status: 200, statusText: '', headers: {}, config };
    if (config.url?.endsWith('/card-tokens'))
      return { ...response, data: { token: 'token', lastFourDigits: '1111' } };
    const { idempotencyKey: id, amount } = JSON.parse(config.data);
    sentKeys.push(id);
    const reply = replies.shift();
    if (reply === 'lost') throw new AxiosError('timeout', 'ETIMEDOUT');
    if (reply === 'refused') {
      const data = { code: 'session_expired', message: '', params: {} };
      throw new AxiosError('refused', '', config, null, { ...response, status: 401, data });
    }
    return {
      ...response,
      data: {
        id,
        transactionLocalId: localId,
        amount,
        status: 'approved',
        lastFourDigits: '1111',
        message: '',
      },
    };
  }

  const account = {
    database,
    client: createApiClient({ serverUrl: 'http://localhost', adapter: answerRequest }),
  };
  return {
    sentKeys,
    submitCharge: (idempotencyKey: string) =>
      payByCard(account, { localId, idempotencyKey, amount: '45.00', card: CARD }),
    listPayments: () => database.select().from(cardPayments),
  };
}

test('a lost reply is pending, not declined', async () => {
  const { submitCharge } = await createCheckout('lost');

  expect(await submitCharge('key-1')).toMatchObject({ status: 'pending' });
});

test('field scenario 5: paying again after a lost reply repeats the first key', async () => {
  const { submitCharge, sentKeys, listPayments } = await createCheckout('lost', 'approved');

  await submitCharge('key-1');
  await submitCharge('key-2');

  expect(sentKeys).toEqual(['key-1', 'key-1']);
  expect(await listPayments()).toMatchObject([{ id: 'key-1', status: 'approved' }]);
});

test('a refused first attempt leaves no payment', async () => {
  const { submitCharge, listPayments } = await createCheckout('refused');

  await expect(submitCharge('key-1')).rejects.toMatchObject({ code: 'session_expired' });

  expect(await listPayments()).toEqual([]);
});

test('a refused repeat leaves the first attempt pending', async () => {
  const { submitCharge, listPayments } = await createCheckout('lost', 'refused');

  await submitCharge('key-1');
  await submitCharge('key-2');

  expect(await listPayments()).toMatchObject([{ id: 'key-1', status: 'pending' }]);
});

test('repeating a key that a pull has resolved keeps its approval when the reply is lost', async () => {
  const { submitCharge, listPayments } = await createCheckout('approved', 'lost');

  await submitCharge('key-1');
  await submitCharge('key-1');

  expect(await listPayments()).toMatchObject([{ id: 'key-1', status: 'approved' }]);
});
