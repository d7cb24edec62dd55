import { buildTransaction, buildUser } from '@dev/testing/factories';
import { renderApp } from '@dev/testing/renderApp';
import { pressButton } from '@dev/testing/userActions';
import { act, screen } from '@testing-library/react-native';

import { transactions } from '@/lib/db/schema';
import { useSession } from '@/stores/session';

const PORTAL_USER = buildUser({
  role: 'portal',
  permissions: ['create_order', 'view_orders'],
  allowedCustomerIds: ['01-BAYVIEW'],
});

test.each([
  'Customers',
  'Contacts',
  'Items',
  'Open Orders',
  'Open Invoices',
  'Hotlists',
  'New Transaction',
  'Sync',
  'Settings',
])("a rep's Home has the tile %s", async (name) => {
  await renderApp();

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test("a portal user's Home leads with Reorder", async () => {
  await renderApp({ user: PORTAL_USER });

  expect(await screen.findByRole('button', { name: 'Reorder' })).toBeOnTheScreen();
});

test('Home leaves out a tile without its permission', async () => {
  await renderApp({ user: PORTAL_USER });

  await screen.findByRole('button', { name: 'Open Orders' });
  expect(screen.queryByRole('button', { name: 'Open Invoices' })).toBeNull();
});

test("Home sums today's sales", async () => {
  const savedAt = new Date().toISOString();
  const records = [
    buildTransaction({ localId: 'a', savedAt }),
    buildTransaction({ localId: 'b', savedAt }),
  ];
  await renderApp({ seedDatabase: (database) => database.insert(transactions).values(records) });

  expect(await screen.findByText('$96.00')).toBeOnTheScreen();
});

test('Home leaves out the sales chart in a week without sales', async () => {
  await renderApp();

  await screen.findByText('Nothing is due today');
  expect(screen.queryByLabelText(/Sales of the last seven days/)).toBeNull();
});

test('Home offers the password prompt while the session is expired', async () => {
  await renderApp();
  await act(async () => useSession.setState({ token: null }));

  await pressButton('Sign in');

  expect(await screen.findByText('Enter your password')).toBeOnTheScreen();
});

test('a failed transaction on Home opens the failed list', async () => {
  await renderApp({
    seedDatabase: (database) =>
      database.insert(transactions).values(buildTransaction({ state: 'failed' })),
  });

  await pressButton('1 transaction failed');

  expect(await screen.findByRole('radio', { name: 'Failed 1' })).toBeChecked();
});

test('Home counts the drafts, which are never sent by themselves', async () => {
  await renderApp({
    seedDatabase: (database) =>
      database.insert(transactions).values(buildTransaction({ state: 'draft' })),
  });

  expect(await screen.findByRole('button', { name: '1 draft to finish' })).toBeOnTheScreen();
});
