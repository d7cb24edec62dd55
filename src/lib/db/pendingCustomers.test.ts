import { buildCustomerFields, buildPendingCustomer } from '@dev/testing/customerFactories';
import { createTestDatabase } from '@dev/testing/database';
import { buildCustomer, buildTransaction } from '@dev/testing/factories';

import type { Database } from './database';
import { deletePendingCustomer, listPriceLevels, savePendingCustomer } from './pendingCustomers';
import { customers, pendingCustomers, priceRules, transactions } from './schema';

const REJECTED = { state: 'failed', sentVersion: 1, errorCode: 'erp_rejected' } as const;

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

const listRecords = () => database.select().from(pendingCustomers);

async function insertRecord(columns: Parameters<typeof buildPendingCustomer>[0] = {}) {
  await database.insert(pendingCustomers).values(buildPendingCustomer(columns));
}

test('saving twice makes one queued record', async () => {
  await savePendingCustomer(database, 'local-1', buildCustomerFields());
  await savePendingCustomer(database, 'local-1', buildCustomerFields());

  expect(await listRecords()).toMatchObject([{ localId: 'local-1', state: 'queued' }]);
});

test('a correction queues a rejected customer as a new version', async () => {
  await insertRecord(REJECTED);

  await savePendingCustomer(database, 'local-1', buildCustomerFields({ zip: '97103' }));

  expect(await listRecords()).toMatchObject([
    { state: 'queued', version: 2, zip: '97103', errorCode: null },
  ]);
});

test('a customer that was sent and has no answer cannot be changed', async () => {
  await insertRecord({ sentVersion: 1 });

  const isSaved = await savePendingCustomer(database, 'local-1', buildCustomerFields({ zip: '1' }));

  expect(isSaved).toBe(false);
  expect(await listRecords()).toMatchObject([{ version: 1, zip: '' }]);
});

test('a customer that was sent and has no answer cannot be deleted', async () => {
  await insertRecord({ sentVersion: 1 });

  expect(await deletePendingCustomer(database, 'local-1')).toBe('alreadySent');
});

test('deleting a customer that was never sent removes it', async () => {
  await insertRecord();

  await deletePendingCustomer(database, 'local-1');

  expect(await listRecords()).toEqual([]);
});

test('deleting a rejected customer queues its cancellation', async () => {
  await insertRecord(REJECTED);

  await deletePendingCustomer(database, 'local-1');

  expect(await listRecords()).toMatchObject([{ state: 'queued', isCancelled: true, version: 2 }]);
});

test('a customer with an order cannot be deleted', async () => {
  await insertRecord();
  await database.insert(transactions).values(buildTransaction({ customerId: 'local-1' }));

  expect(await deletePendingCustomer(database, 'local-1')).toBe('hasTransactions');
  expect(await listRecords()).toHaveLength(1);
});

test('the price levels are those of customers and of rules, each once', async () => {
  const customerRows = ['3', '', '3', '1'].map((priceLevel, index) =>
    buildCustomer({ id: `01-${index}`, priceLevel }),
  );
  await database.insert(customers).values(customerRows);
  const rule = { scope: 'levelItem', method: 'fixed', value: '1', breakQty: '0' } as const;
  await database
    .insert(priceRules)
    .values(['2', null, '3'].map((priceLevel, index) => ({ ...rule, id: `${index}`, priceLevel })));

  expect(await listPriceLevels(database)).toEqual(['1', '2', '3']);
});
