import { buildDocument } from '@dev/testing/customerFactories';
import { createTestDatabase } from '@dev/testing/database';
import { buildBalance, buildCustomer, buildTransaction } from '@dev/testing/factories';

import { runCreditCheck } from './credit';
import { customerBalances, customers, documents, transactions } from './schema';

const MEMBER_ORDER = { localId: 'new', type: 'order', customerId: '02-EVER12' };

async function createNationalAccount() {
  const database = await createTestDatabase();
  await database
    .insert(customers)
    .values([
      buildCustomer({ id: '02-EVER' }),
      buildCustomer({ id: '02-EVER12', nationalAccountId: '02-EVER' }),
      buildCustomer({ id: '02-EVER14', nationalAccountId: '02-EVER' }),
    ]);
  await database
    .insert(customerBalances)
    .values([
      buildBalance({ id: '02-EVER', creditLimit: '1000.00', balance: '600.00' }),
      buildBalance({ id: '02-EVER12', creditLimit: '9000.00', balance: '100.00' }),
    ]);
  return database;
}

test("applies the bill-to's limit to the exposure of all members", async () => {
  const database = await createNationalAccount();
  await database.insert(transactions).values(buildTransaction({ customerId: '02-EVER14' }));

  expect(await runCreditCheck(database, MEMBER_ORDER, '260.00')).toMatchObject({
    creditLimit: '1000.00',
    exposure: '1008.00',
    isApproved: false,
  });
});

test('does not count a queued record against itself', async () => {
  const database = await createNationalAccount();
  await database
    .insert(transactions)
    .values(buildTransaction({ localId: 'new', customerId: '02-EVER12' }));

  expect(await runCreditCheck(database, MEMBER_ORDER, '48.00')).toMatchObject({
    exposure: '748.00',
  });
});

test('leaves the check to the server when the device has no balances', async () => {
  const database = await createNationalAccount();
  await database.delete(customerBalances);

  expect(await runCreditCheck(database, MEMBER_ORDER, '48.00')).toBeNull();
});

test('counts a queued record once when its document has been pulled', async () => {
  const database = await createNationalAccount();
  const booking = { localId: 'booked', customerId: '02-EVER12' };
  await database.insert(transactions).values(buildTransaction(booking));
  await database.insert(documents).values(buildDocument({ ...booking, balance: '48.00' }));

  expect(await runCreditCheck(database, MEMBER_ORDER, '0')).toMatchObject({ exposure: '748.00' });
});
