import logins from '@dev/logins.json';
import { renderConnectedApp } from '@dev/testing/renderConnectedApp';
import { loadStates, queueOrders, startTestApi } from '@dev/testing/sync';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

async function reconnectWithExpiredToken() {
  const { database, setConnected } = await renderConnectedApp(await startTestApi(), {
    token: 'expired-token',
    isConnected: false,
    async seedDatabase(seeded) {
      await queueOrders(seeded, ['A', 'B']);
      await queueOrders(seeded, ['D'], { state: 'draft' });
    },
  });
  expect(screen.queryByLabelText('Password')).toBeNull();
  await setConnected(true);
  return { database, passwordField: await screen.findByLabelText('Password') };
}

test('field scenario 9: a 401 asks for the password and keeps the queue', async () => {
  const { database } = await reconnectWithExpiredToken();

  await waitFor(async () =>
    expect(await loadStates(database)).toEqual({ A: 'queued', B: 'queued', D: 'draft' }),
  );
});

test('field scenario 9: the queue is sent once the password is entered', async () => {
  const { database, passwordField } = await reconnectWithExpiredToken();

  await fireEventAsync.changeText(passwordField, logins[0]?.password);
  await fireEventAsync(passwordField, 'submitEditing');

  await screen.findByText('Order 0001185 was sent');
  expect(await loadStates(database)).toEqual({
    A: 'synced 0001184',
    B: 'synced 0001185',
    D: 'draft',
  });
});
