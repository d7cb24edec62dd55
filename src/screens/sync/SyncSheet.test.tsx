import { buildCustomer, buildItem, buildUser } from '@dev/testing/factories';
import { renderConnectedApp } from '@dev/testing/renderConnectedApp';
import { queueOrders, startTestApi } from '@dev/testing/sync';
import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { syncState } from '@/lib/db/schema';
import { useSession } from '@/stores/session';
import { useSettings } from '@/stores/settings';
import { openSyncSheet } from '@/stores/sync';

async function startSync(choice = 'Send your work and update everything') {
  await act(async () => openSyncSheet());
  await fireEventAsync.press(await screen.findByText(choice));
}

beforeEach(() => useSettings.setState({ sendAutomatically: false }));

test('a finished sync shows its counts and failures', async () => {
  const api = await startTestApi();
  api.answerRecord = ({ localId }) =>
    localId === 'B' ? { state: 'failed', errorCode: 'price_changed' } : {};
  await renderConnectedApp(api, {
    seedDatabase: (database) => queueOrders(database, ['A', 'B']),
  });

  await startSync();

  expect(await screen.findByText('1 sent · 3 records updated · 1 failed')).toBeOnTheScreen();
  expect(screen.getByText('Order 0001184')).toBeOnTheScreen();
  expect(screen.getByText('Prices changed in Sage 100.')).toBeOnTheScreen();
});

test('a finished sync plays the chime', async () => {
  const { services } = await renderConnectedApp(await startTestApi());

  await startSync();

  await screen.findByText('Sync complete');
  expect(services.playChime).toHaveBeenCalledTimes(1);
});

test('the progress bar follows the rows that have arrived', async () => {
  const api = await startTestApi([
    { changes: { customers: [buildCustomer()] } },
    { changes: { items: [buildItem()] } },
  ]);
  api.intercept = ({ url }, handle) =>
    url.searchParams.has('since') ? new Promise(() => undefined) : handle();
  await renderConnectedApp(api);

  await startSync();

  expect(await screen.findByText('55%')).toBeOnTheScreen();
});

test('Quick transaction sync pulls only the transactions scope', async () => {
  const api = await startTestApi();
  const scopes: unknown[] = [];
  api.intercept = ({ url }, handle) => {
    scopes.push(url.searchParams.get('scope'));
    return handle();
  };
  await renderConnectedApp(api);

  await startSync('Quick transaction sync');

  await screen.findByText('Sync complete');
  expect(scopes).toEqual(['transactions']);
});

test('offline, a sync says why it sent nothing', async () => {
  const api = await startTestApi();
  const { services } = await renderConnectedApp(api, {
    isConnected: false,
    seedDatabase: (database) => queueOrders(database, ['A']),
  });

  await startSync();

  expect(await screen.findByText("You're offline. This needs a connection.")).toBeOnTheScreen();
  expect(services.playChime).not.toHaveBeenCalled();
  expect(api.pushes).toEqual([]);
});

test('Retry finishes a sync that failed offline', async () => {
  const { setConnected } = await renderConnectedApp(await startTestApi(), {
    isConnected: false,
    seedDatabase: (database) => queueOrders(database, ['A']),
  });
  await startSync();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  await setConnected(true);

  await fireEventAsync.press(retryButton);

  expect(await screen.findByText('1 sent · 3 records updated')).toBeOnTheScreen();
});

test('a sync says so when the server has not read the ERP yet', async () => {
  await renderConnectedApp(await startTestApi([{ erpRefreshedAt: null }]));

  await startSync();

  expect(await screen.findByText(/hasn't loaded data from Sage 100 yet/)).toBeOnTheScreen();
});

test("the pulled user record replaces the session's", async () => {
  const users = [buildUser({ permissions: ['create_order'] })];
  await renderConnectedApp(await startTestApi([{ changes: { users } }]));

  await startSync();

  await screen.findByText('Sync complete');
  expect(useSession.getState().user?.permissions).toEqual(['create_order']);
});

test("the sheet shows the socket's count of changes on the server", async () => {
  const api = await startTestApi();
  await renderConnectedApp(api, {
    seedDatabase: (database) => database.update(syncState).set({ cursor: '0' }),
  });

  await act(async () => openSyncSheet());

  expect(await screen.findByText('3 changes to download')).toBeOnTheScreen();
});
