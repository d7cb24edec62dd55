import { renderCustomerList } from '@dev/testing/customerScreens';
import { buildBalance, buildCustomer, buildUser } from '@dev/testing/factories';
import { renderApp } from '@dev/testing/renderApp';
import { fillField, pressButton, pressTab } from '@dev/testing/userActions';
import { screen } from '@testing-library/react-native';

import { customerBalances, customers } from '@/lib/db/schema';

test('a row shows the balance and the status', async () => {
  await renderCustomerList({
    seedDatabase: (database) =>
      database
        .insert(customerBalances)
        .values(buildBalance({ balance: '3250.00', pastDue: '850' })),
  });

  expect(await screen.findByRole('button', { name: /Bayview Café/ })).toHaveTextContent(
    /01-BAYVIEW · Astoria, OR\$3,250\.00Past due/,
  );
});

test('a search that the filter empties offers to search all customers', async () => {
  const inactiveCustomer = buildCustomer({ id: '01-OLD', name: 'Old Mill', status: 'inactive' });
  await renderCustomerList({
    seedDatabase: (database) => database.insert(customers).values(inactiveCustomer),
  });

  await fillField('Name or number', 'old mill');
  await pressButton('Search all customers');

  expect(await screen.findByText('Old Mill')).toBeOnTheScreen();
});

test('before the first sync, the list says that it is not synced', async () => {
  await renderApp({ hasSynced: false });

  await pressTab('Customers');

  expect(await screen.findByText('Not synced yet')).toBeOnTheScreen();
});

test.each([
  ['button', 'New customer'],
  ['radio', 'Past due'],
])('without its permission, there is no %s "%s"', async (role, name) => {
  await renderCustomerList({ user: buildUser({ permissions: ['create_order'] }) });

  await screen.findByText('Bayview Café');
  expect(screen.queryByRole(role, { name })).toBeNull();
});

test('a tablet shows the chosen customer beside the list', async () => {
  await renderCustomerList({ windowWidth: 1180 });

  await pressButton(/Bayview Café/);

  expect(await screen.findByText('410 Marine Drive')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name or number')).toBeOnTheScreen();
});
