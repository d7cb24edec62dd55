import { buildSubmission } from '@dev/testing/factories';
import { openNodeWebSocket } from '@dev/testing/nodeWebSocket';
import { renderConnectedApp } from '@dev/testing/renderConnectedApp';
import { loadStates, queueOrders, startTestApi } from '@dev/testing/sync';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import type { Database } from '@/lib/db/database';
import { syncState } from '@/lib/db/schema';
import { useSettings } from '@/stores/settings';
import { useSyncStatus } from '@/stores/sync';

const seedDatabase = (database: Database) => queueOrders(database, ['A']);

function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  const listeners = jest.mocked(AppState.addEventListener).mock.calls;
  return act(async () => listeners.forEach(([, listener]) => listener(state)));
}

beforeEach(() => useSettings.setState({ sendAutomatically: true }));

test('reconnecting sends the queue, with a toast for the ERP number', async () => {
  const { setConnected } = await renderConnectedApp(await startTestApi(), {
    isConnected: false,
    seedDatabase,
  });

  await setConnected(true);

  expect(await screen.findByText('Order 0001184 was sent')).toBeOnTheScreen();
});

test('an automatic send plays no chime', async () => {
  const { services } = await renderConnectedApp(await startTestApi(), { seedDatabase });

  await screen.findByText('Order 0001184 was sent');

  expect(services.playChime).not.toHaveBeenCalled();
});

test('returning to the foreground sends the queue', async () => {
  await setAppState('background');
  const { database } = await renderConnectedApp(await startTestApi(), { seedDatabase });

  await setAppState('active');

  await screen.findByText('Order 0001184 was sent');
  expect(await loadStates(database)).toEqual({ A: 'synced 0001184' });
});

test('a result that comes after its push is pulled when the socket reports it', async () => {
  const api = await startTestApi([]);
  api.answerRecord = () => ({ state: 'queued' });
  const { database } = await renderConnectedApp(api, { seedDatabase });
  await waitFor(async () =>
    expect(await database.select().from(syncState)).toMatchObject([{ cursor: '0' }]),
  );

  api.pages.push({
    changes: { submissions: [buildSubmission({ id: 'A', revision: 2, erpNumber: '0002000' })] },
  });

  expect(await screen.findByText('Order 0002000 was sent')).toBeOnTheScreen();
  expect(api.pushes).toHaveLength(1);
});

test('with the setting off, nothing is sent', async () => {
  useSettings.setState({ sendAutomatically: false });
  const api = await startTestApi();
  const { setConnected } = await renderConnectedApp(api, { isConnected: false, seedDatabase });
  jest.useFakeTimers();

  await setConnected(true);
  act(() => jest.advanceTimersByTime(1000));

  jest.useRealTimers();
  expect(useSyncStatus.getState().activeSyncCount).toBe(0);
});

test("without a socket, the count comes from the pull's response", async () => {
  const api = await startTestApi([{ pendingCount: 14 }]);
  const openWebSocket = () => openNodeWebSocket(`${api.url}/missing`);

  await renderConnectedApp(api, { seedDatabase, services: { openWebSocket } });

  await waitFor(() => expect(useSyncStatus.getState().pendingCount).toBe(14));
});
