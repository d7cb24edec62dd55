import { buildDocument } from '@dev/testing/customerFactories';
import { renderCustomerDetail, renderCustomerList } from '@dev/testing/customerScreens';
import { buildBalance, buildCustomer, buildUser } from '@dev/testing/factories';
import { pressButton, pressTab } from '@dev/testing/userActions';
import { screen } from '@testing-library/react-native';

import { customerBalances, customers, documents } from '@/lib/db/schema';

const BALANCES = buildBalance({
  creditLimit: '5000.00',
  balance: '3250.00',
  agingCurrent: '2400.00',
  aging30: '850.00',
});

test('available credit is the limit less the balance and the open orders', async () => {
  await renderCustomerDetail({
    async seedDatabase(database) {
      await database.insert(customerBalances).values(BALANCES);
      await database.insert(documents).values(buildDocument({ balance: '480.00' }));
    },
  });

  expect(screen.getByText('$1,270.00')).toBeOnTheScreen();
});

test('the aging chart has a summary in words', async () => {
  await renderCustomerDetail({
    seedDatabase: (database) => database.insert(customerBalances).values(BALANCES),
  });

  expect(screen.getByLabelText(/Current: \$2,400\.00; 1–30 days: \$850\.00/)).toBeOnTheScreen();
});

test("an inactive customer's New Transaction is disabled with the reason", async () => {
  await renderCustomerList({
    seedDatabase: (database) =>
      database.insert(customers).values(buildCustomer({ status: 'inactive' })),
  });

  await pressButton('Show all customers');
  await pressButton(/Bayview Café/);

  expect(await screen.findByText(/This customer is inactive/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New Transaction' })).toBeDisabled();
});

test('without its permission, the balance is left out', async () => {
  await renderCustomerDetail({
    user: buildUser({ permissions: ['create_order', 'view_orders'] }),
    seedDatabase: (database) => database.insert(customerBalances).values(BALANCES),
  });

  expect(screen.queryByText('Balance')).toBeNull();
});

test('without its permission, the Invoices tab is left out', async () => {
  await renderCustomerDetail({ user: buildUser({ permissions: ['view_orders'] }) });

  expect(screen.getByRole('tab', { name: 'Orders' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Invoices' })).toBeNull();
});

test("a national account's member links to its bill-to", async () => {
  const member = buildCustomer({ id: '01-PIER', name: 'Pier 39', nationalAccountId: '01-BAYVIEW' });
  await renderCustomerDetail({
    seedDatabase: (database) => database.insert(customers).values(member),
  });

  await pressButton(/Member · 01-PIER/);

  expect(await screen.findByRole('button', { name: /Bill-to · 01-BAYVIEW/ })).toBeOnTheScreen();
});

test("the Orders tab lists only this customer's orders", async () => {
  const orders = [buildDocument(), buildDocument({ number: '0001185', customerId: '01-DOCK' })];
  await renderCustomerDetail({
    seedDatabase: (database) => database.insert(documents).values(orders),
  });

  await pressTab('Orders');

  expect(await screen.findByText('Order 0001184')).toBeOnTheScreen();
  expect(screen.queryByText(/0001185/)).toBeNull();
});
