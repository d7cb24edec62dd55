import {
  buildBalance,
  buildCustomer,
  buildTransaction,
  buildUser,
  SIGNATURE,
} from '@dev/testing/factories';
import { renderApp } from '@dev/testing/renderApp';
import { pressButton, pressButtons, pressTab } from '@dev/testing/userActions';
import { screen } from '@testing-library/react-native';

import type { UserRow } from '@/lib/api/generated';
import { customerBalances, customers, signatures, transactions } from '@/lib/db/schema';
import { findTransaction } from '@/lib/db/transactions';

function buildOrder(
  localId: string,
  total: string,
  overrides: Parameters<typeof buildTransaction>[0] = {},
) {
  const totals = { subtotal: total, discount: '0.00', tax: '0.00', freight: '0.00', total };
  return buildTransaction({ localId, totals, ...overrides });
}

const HELD_ORDER = buildOrder('held', '200.00', {
  state: 'hold',
  errorCode: 'credit_limit_exceeded',
});

async function openTransactions(
  records: ReturnType<typeof buildOrder>[],
  { balance = '900.00', user }: { balance?: string; user?: UserRow } = {},
) {
  const { database } = await renderApp({
    user,
    async seedDatabase(database) {
      await database.insert(customers).values(buildCustomer());
      await database
        .insert(customerBalances)
        .values(buildBalance({ creditLimit: '1000.00', balance }));
      await database.insert(transactions).values(records);
    },
  });
  await pressTab('Transactions');
  return database;
}

test('field scenario 14: releasing a hold checks again, with the orders queued since', async () => {
  const database = await openTransactions([HELD_ORDER, buildOrder('queued', '50.00')]);

  await pressButton('Release');

  expect(await screen.findByText('$1,150.00')).toBeOnTheScreen();
  expect(await findTransaction(database, 'held')).toMatchObject({ state: 'hold' });
});

test('a hold that now fits the limit is queued on release', async () => {
  const database = await openTransactions([HELD_ORDER], { balance: '800.00' });

  await pressButton('Release');

  await screen.findByText('Queued');
  expect(await findTransaction(database, 'held')).toMatchObject({
    state: 'queued',
    overrideCredit: false,
  });
});

test('override_credit releases a hold over the limit', async () => {
  const database = await openTransactions([HELD_ORDER], {
    user: buildUser({ permissions: ['override_credit'] }),
  });

  await pressButton('Release');
  await pressButton('Override and send');

  await screen.findByText('Queued');
  expect(await findTransaction(database, 'held')).toMatchObject({
    state: 'queued',
    overrideCredit: true,
  });
});

test('a record in review says that the office is checking it', async () => {
  await openTransactions([buildOrder('sent', '50.00', { sentVersion: 1, isInReview: true })]);

  expect(
    await screen.findByText('The office is checking whether this reached Sage 100.'),
  ).toBeOnTheScreen();
});

test('a booked total that differs is shown beside the saved one', async () => {
  await openTransactions([
    buildOrder('booked', '50.00', { state: 'synced', erpNumber: '0001184', bookedTotal: '54.13' }),
  ]);

  await pressButton(/Order 0001184/);

  expect(await screen.findByText('Booked in Sage 100')).toBeOnTheScreen();
  expect(screen.getAllByText('$50.00')).toHaveLength(2);
});

test('deleting a record with a payment names the payment first', async () => {
  await openTransactions([
    buildOrder('paid', '50.00', { payment: { method: 'cash', amount: '50.00', checkNumber: '' } }),
  ]);

  await pressButtons(/Bayview Café/, 'Delete');

  expect(await screen.findByText(/It has a payment from Bayview Café/)).toBeOnTheScreen();
});

describe('a record that the office cancelled', () => {
  const record = buildOrder('cancelled', '50.00', {
    state: 'failed',
    errorCode: 'cancelled_by_office',
  });

  test('shows the reason', async () => {
    await openTransactions([record]);

    expect(await screen.findByText(/The office cancelled this/)).toBeOnTheScreen();
  });

  test('offers Reorder in place of Retry', async () => {
    await openTransactions([record]);

    await pressButton(/Cancelled/);

    expect(await screen.findByRole('button', { name: 'Reorder' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });
});

test.each(['queued', 'hold', 'failed'] as const)(
  'a record in the state %s offers no Reorder, which would double it',
  async (state) => {
    await openTransactions([buildOrder('unbooked', '50.00', { state })]);

    await pressButton(/Bayview Café/);

    await screen.findByText('Saved on this device');
    expect(screen.queryByRole('button', { name: 'Reorder' })).toBeNull();
  },
);

test('editing a queued record says that it is no longer sent', async () => {
  await openTransactions([buildOrder('queued', '48.00')]);

  await pressButtons(/Bayview Café/, 'Edit');

  expect(await screen.findByText(/It isn't sent until you review and save it/)).toBeOnTheScreen();
});

test('a booked record says when its last change was not applied', async () => {
  const booking = { state: 'synced', erpNumber: '0001184', errorCode: 'version_conflict' } as const;
  await openTransactions([buildOrder('superseded', '50.00', booking)]);

  expect(await screen.findByText(/The office booked an earlier version/)).toBeOnTheScreen();
});

test('the editor shows why the record failed', async () => {
  const errorParams = { erpMessage: 'The PO number is in use.' };
  await openTransactions([
    buildOrder('failed', '48.00', { state: 'failed', errorCode: 'erp_rejected', errorParams }),
  ]);

  await pressButton('Edit');

  expect(await screen.findByText(/Last time.*The PO number is in use/)).toBeOnTheScreen();
});

test('a signature that the server refused is shown on its transaction', async () => {
  await renderApp({
    async seedDatabase(database) {
      await database.insert(transactions).values(buildTransaction({ signature: SIGNATURE }));
      await database.insert(signatures).values({
        ...SIGNATURE,
        customerId: '01-BAYVIEW',
        state: 'failed',
        errorCode: 'signature_too_large',
      });
    },
  });
  await pressTab('Transactions');

  await pressButton(/Bayview Café/);

  expect(await screen.findByText(/This signature is only on this device/)).toBeOnTheScreen();
});
