import { renderCustomerDetail } from '@dev/testing/customerScreens';
import { screen, userEvent } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { extraFields } from '@/lib/db/schema';

jest.mock('expo-linking');

async function openCustomerWithField(value: string) {
  const field = { id: 'field-1', customerId: '01-BAYVIEW', label: 'Menu', value };
  await renderCustomerDetail({
    seedDatabase: (database) => database.insert(extraFields).values(field),
  });
}

test('a web link opens', async () => {
  await openCustomerWithField('https://bayview.example/menu');

  await userEvent.press(await screen.findByRole('link', { name: /Menu/ }));

  expect(Linking.openURL).toHaveBeenCalledWith('https://bayview.example/menu');
});

test('a link with another scheme is only text', async () => {
  await openCustomerWithField('file:///menu.pdf');

  expect(await screen.findByText('file:///menu.pdf')).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();
});
