import { renderApp } from '@dev/testing/renderApp';
import { act, screen } from '@testing-library/react-native';

import { useSettings } from '@/stores/settings';

test('Home asks for a sync after the first sign-in', async () => {
  await renderApp({ hasSynced: false });

  expect(screen.getByText('Run Sync All to load your data.')).toBeOnTheScreen();
});

test('the theme setting reaches the system controls', async () => {
  const setColorScheme = jest.fn();
  await renderApp({ services: { setColorScheme } });

  await act(async () => useSettings.setState({ theme: 'dark' }));

  expect(setColorScheme.mock.calls).toEqual([['unspecified'], ['dark']]);
});

test('an unreadable session token leaves offline work available', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const secureStorage = {
    getItemAsync: () => Promise.reject(new Error('Could not decrypt the value.')),
    setItemAsync: jest.fn(),
    deleteItemAsync: jest.fn(),
  };

  await renderApp({ services: { secureStorage } });

  expect(screen.getByRole('tab', { name: 'Transactions' })).toBeVisible();
});
