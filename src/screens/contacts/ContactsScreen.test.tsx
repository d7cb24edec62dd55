import { buildContact } from '@dev/testing/customerFactories';
import { renderWithCustomer } from '@dev/testing/customerScreens';
import { fillField, pressButton } from '@dev/testing/userActions';
import { screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { contacts } from '@/lib/db/schema';
import { getDraft } from '@/stores/draft';

jest.mock('expo-linking');

const CONTACTS = [
  buildContact(),
  buildContact({ id: '01-DOCK:MAY', customerId: '01-DOCK', name: 'May Chen' }),
];

async function openContacts() {
  await renderWithCustomer({
    seedDatabase: (database) => database.insert(contacts).values(CONTACTS),
  });
  await pressButton('Contacts');
  await screen.findByText('May Chen');
}

test("a search by the customer's name finds its contacts", async () => {
  await openContacts();

  await fillField('Name or customer', 'bayview');

  await waitFor(() => expect(screen.queryByText('May Chen')).toBeNull());
  expect(screen.getByText('Luis Ortega')).toBeOnTheScreen();
});

test('a list without contacts offers Sync All', async () => {
  await renderWithCustomer();

  await pressButton('Contacts');

  await screen.findByText('No contacts yet');
  expect(screen.getByRole('button', { name: 'Sync All' })).toBeOnTheScreen();
});

test("Call dials the contact's own number", async () => {
  await openContacts();

  await pressButton(/Luis Ortega/);
  await pressButton('Call');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:5035550199');
});

test('a contact links to its customer', async () => {
  await openContacts();

  await pressButton(/Luis Ortega/);
  await pressButton(/Customer · 01-BAYVIEW/);

  expect(await screen.findByRole('tab', { name: 'Overview' })).toBeOnTheScreen();
});

test("New Transaction starts an order for the contact's customer", async () => {
  await openContacts();

  await pressButton(/Luis Ortega/);
  await pressButton('New Transaction');

  await waitFor(() => expect(getDraft()).toMatchObject({ customerId: '01-BAYVIEW' }));
});
