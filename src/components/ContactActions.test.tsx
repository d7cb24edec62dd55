import { renderCustomerDetail } from '@dev/testing/customerScreens';
import { buildCustomer } from '@dev/testing/factories';
import { pressButton } from '@dev/testing/userActions';
import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as MailComposer from 'expo-mail-composer';
import { Platform } from 'react-native';

import { customers } from '@/lib/db/schema';

jest.mock('expo-linking');
jest.mock('expo-mail-composer');

beforeEach(() => jest.mocked(Linking.openURL).mockReset());

test("Call dials the customer's number", async () => {
  await renderCustomerDetail();

  await pressButton('Call');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:5035550142');
});

test('a device that cannot call says so', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No activity handles the URL.'));
  await renderCustomerDetail();

  await pressButton('Call');

  expect(await screen.findByText("This device can't make calls.")).toBeOnTheScreen();
});

test('Call is disabled without a number', async () => {
  await renderCustomerDetail({
    seedDatabase: (database) => database.insert(customers).values(buildCustomer({ phone: '' })),
  });

  expect(screen.getByRole('button', { name: 'Call' })).toBeDisabled();
});

test('the e-mail row writes to the customer', async () => {
  jest.mocked(MailComposer.isAvailableAsync).mockResolvedValue(true);
  await renderCustomerDetail();

  await pressButton(/orders@bayview\.example/);

  expect(MailComposer.composeAsync).toHaveBeenCalledWith({
    recipients: ['orders@bayview.example'],
  });
});

test('Map opens the whole address', async () => {
  await renderCustomerDetail();

  await pressButton('Map');

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?address=410%20Marine%20Drive%2C%20Astoria%2C%20OR%2097103%2C%20USA&q=Bayview%20Caf%C3%A9',
      android:
        'geo:0,0?q=410%20Marine%20Drive%2C%20Astoria%2C%20OR%2097103%2C%20USA(Bayview%20Caf%C3%A9)',
    }),
  );
});

test("Event fills the form with the customer's details", async () => {
  const openCalendarEventForm = jest.fn().mockResolvedValue('opened');
  await renderCustomerDetail({ services: { openCalendarEventForm } });

  await pressButton('Event');

  expect(openCalendarEventForm).toHaveBeenCalledWith(
    expect.objectContaining({
      title: 'Visit Bayview Café',
      location: '410 Marine Drive, Astoria, OR 97103, USA',
      notes: '(503) 555-0142\norders@bayview.example',
    }),
  );
});

test('refused calendar access is explained', async () => {
  await renderCustomerDetail({ services: { openCalendarEventForm: async () => 'denied' } });

  await pressButton('Event');

  expect(await screen.findByText('Allow calendar access to add the visit.')).toBeOnTheScreen();
});
