import { buildPendingCustomer } from '@dev/testing/customerFactories';
import { renderCustomerList } from '@dev/testing/customerScreens';
import { fillField, pressButton } from '@dev/testing/userActions';
import { screen, waitFor } from '@testing-library/react-native';

import { pendingCustomers } from '@/lib/db/schema';

async function openForm() {
  const app = await renderCustomerList();
  await pressButton('New customer');
  return app;
}

async function openPendingCustomer(columns: Parameters<typeof buildPendingCustomer>[0] = {}) {
  const app = await renderCustomerList({
    seedDatabase: (database) =>
      database.insert(pendingCustomers).values(buildPendingCustomer(columns)),
  });
  await pressButton(/Hilltop Provisions/);
  return app;
}

test("saving queues the customer under the user's salesperson, and opens it", async () => {
  const { database } = await openForm();

  await fillField('Name', 'Hilltop Provisions');
  await pressButton('Save customer');

  expect(await screen.findByText(/Saved on this device/)).toBeOnTheScreen();
  expect(await database.select().from(pendingCustomers)).toMatchObject([
    { name: 'Hilltop Provisions', salespersonCode: '01-0100', state: 'queued' },
  ]);
});

test('a name that is too long is refused at its field and stays as typed', async () => {
  await openForm();

  await fillField('Name', 'a'.repeat(51));

  expect(await screen.findByText('Sage 100 takes at most 50 characters here.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('a'.repeat(51));
});

test("an existing customer's phone number brings a warning", async () => {
  await openForm();

  await fillField('Phone', '503 555 0142');

  expect(await screen.findByText('Same phone · 01-BAYVIEW')).toBeOnTheScreen();
});

test('leaving with typed text asks first', async () => {
  await openForm();

  await fillField('Name', 'Hilltop');
  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a rejected customer is corrected and queued again', async () => {
  const { database } = await openPendingCustomer({
    state: 'failed',
    sentVersion: 1,
    zip: '00000',
    errorCode: 'erp_rejected',
    errorParams: { erpMessage: 'Unknown postal code.' },
  });

  await pressButton('Correct');
  await fillField('ZIP code', '97031');
  await pressButton('Save customer');

  await screen.findByText(/Saved on this device/);
  expect(await database.select().from(pendingCustomers)).toMatchObject([
    { localId: 'local-1', zip: '97031', state: 'queued', version: 2 },
  ]);
});

test('a deleted customer leaves the list', async () => {
  await openPendingCustomer();

  await pressButton('Delete');
  await screen.findByText('Delete Hilltop Provisions?');
  await pressButton('Delete');

  await screen.findByText('Bayview Café');
  await waitFor(() => expect(screen.queryByText('Hilltop Provisions')).toBeNull());
});

test('a customer that was sent offers no edit', async () => {
  await openPendingCustomer({ sentVersion: 1 });

  await screen.findByText('Waiting for Sage 100 to assign the number.');
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});
