import { buildErrorResponse } from '@dev/api/routes';
import { renderWithResponses } from '@dev/testing/administration';
import { buildUser } from '@dev/testing/factories';
import { renderApp } from '@dev/testing/renderApp';
import { loadStates, queueOrders } from '@dev/testing/sync';
import { fillField, pressButtons } from '@dev/testing/userActions';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { i18n } from '@/locales';
import { useSettings } from '@/stores/settings';

async function signIn(userName: string) {
  await fillField('User name', userName);
  await fillField('Password', `${userName}-demo-1`);
  await pressButtons('Sign in');
  await screen.findByRole('button', { name: 'Open settings' });
}

async function signOut() {
  await pressButtons('Open settings', 'Sign out');
  await screen.findByText('Sign out?');
  await pressButtons('Sign out');
  await screen.findByLabelText('Server address');
}

beforeEach(() => useSettings.setState(useSettings.getInitialState()));

test('a rep is not offered Administration', async () => {
  await renderApp();

  await pressButtons('Open settings');

  await screen.findByText('Language');
  expect(screen.queryByText('Administration')).toBeNull();
});

test.each([
  ['Suggested retail', 'showSrp'],
  ['Memos', 'showMemos'],
  ['Send automatically', 'sendAutomatically'],
] as const)('the switch "%s" sets %s', async (label, name) => {
  await renderApp();
  await pressButtons('Open settings');

  fireEvent(await screen.findByLabelText(label), 'valueChange', false);

  expect(useSettings.getState()[name]).toBe(false);
});

test("a count in Spanish has the digit grouping of the device's region", async () => {
  useSettings.setState({ language: 'es' });

  await renderApp();

  expect(i18n.t('sync.counts.pulled', { count: 3886 })).toBe('3,886 registros actualizados');
});

test('the default item list is chosen in a sheet', async () => {
  await renderApp();

  await pressButtons('Open settings', /^Default item list/, 'Last purchases');

  expect(useSettings.getState().itemListDefault).toBe('lastPurchase');
});

test("a user's own ship days replace the company's", async () => {
  await renderApp();
  await pressButtons('Open settings', 'In 1 day · company default');

  await fillField('Days ahead', '5');
  await pressButtons('Save');

  expect(await screen.findByText('In 5 days')).toBeOnTheScreen();
});

test('signing out offline warns about unsent work, and keeps it', async () => {
  const { database } = await renderApp({
    seedDatabase: (database) => queueOrders(database, ['a', 'b']),
  });

  await pressButtons('Open settings', 'Sign out');
  await screen.findByText("2 records aren't in Sage 100 yet");
  await pressButtons('Sign out anyway');

  await screen.findByLabelText('Server address');
  expect(await loadStates(database)).toEqual({ a: 'queued', b: 'queued' });
});

test('signing out removes the token and ends its session on the server', async () => {
  const { services, sentBodies } = await renderWithResponses({}, { user: buildUser() });

  await signOut();

  await waitFor(() => expect(Object.keys(sentBodies)).toEqual(['POST /auth/logout']));
  expect(await services.secureStorage.getItemAsync('session-token')).toBeNull();
});

test("a user's settings return with that user, and reach no other", async () => {
  await renderWithResponses({}, { user: buildUser() });
  useSettings.setState({ shipDays: 5 });

  await signOut();
  await signIn('luis');
  const otherUsersShipDays = useSettings.getState().shipDays;
  await signOut();
  await signIn('dana');

  expect([otherUsersShipDays, useSettings.getState().shipDays]).toEqual([null, 5]);
});

describe('Change password', () => {
  async function submitPasswords(repeatedPassword: string) {
    await pressButtons('Open settings', 'Change password');
    await fillField('Current password', 'not the password');
    await fillField('New password', 'a-longer-secret');
    await fillField('Repeat the new password', repeatedPassword);
    await pressButtons('Change password');
  }

  test('refuses two different new passwords', async () => {
    await renderWithResponses();

    await submitPasswords('a-longer-secre');

    expect(await screen.findByText("The two passwords don't match.")).toBeOnTheScreen();
  });

  test('shows a wrong current password', async () => {
    await renderWithResponses({ 'PUT /auth/password': buildErrorResponse(422, 'wrong_password') });

    await submitPasswords('a-longer-secret');

    expect(await screen.findByText("That isn't your current password.")).toBeOnTheScreen();
  });
});
