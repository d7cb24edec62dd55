import { renderApp } from '@dev/testing/renderApp';
import { pressButtons } from '@dev/testing/userActions';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { usePreventScreenCapture } from 'expo-screen-capture';
import { AppState, type AppStateStatus, Platform } from 'react-native';

import { requestConfirmation } from '@/stores/confirmation';
import { useSettings } from '@/stores/settings';

jest.mock('expo-screen-capture', () => ({ usePreventScreenCapture: jest.fn() }));

const LOCK_TITLE = 'Orderlane is locked';

let appStateListeners: Set<(state: AppStateStatus) => void>;

beforeEach(() => {
  jest.mocked(usePreventScreenCapture).mockClear();
  AppState.currentState = 'active';
  appStateListeners = new Set();
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

async function launchApp(isAppLockEnabled: boolean, authenticationResult: string) {
  useSettings.setState({ isAppLockEnabled });
  const authenticateOwner = jest.fn().mockResolvedValue(authenticationResult);
  await renderApp({ services: { authenticateOwner } });
  return authenticateOwner;
}

async function launchUnlockedApp() {
  const authenticateOwner = await launchApp(true, 'confirmed');
  await waitFor(() => expect(screen.queryByText(LOCK_TITLE)).toBeNull());
  authenticateOwner.mockResolvedValue('refused');
}

function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  return act(async () => [...appStateListeners].forEach((listener) => listener(state)));
}

async function returnFromBackground(elapsedMs: number) {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(0);
  await setAppState('background');
  clock.mockReturnValue(elapsedMs);
  await setAppState('active');
  clock.mockRestore();
}

async function toggleAppLock() {
  await pressButtons('Open settings');
  const toggle = await screen.findByLabelText('App lock');
  await act(async () => fireEvent(toggle, 'valueChange'));
}

test('a refused prompt at launch leaves the app locked until Unlock succeeds', async () => {
  const authenticateOwner = await launchApp(true, 'refused');
  await screen.findByText(LOCK_TITLE);
  authenticateOwner.mockResolvedValue('confirmed');

  await pressButtons('Unlock');

  await waitFor(() => expect(screen.queryByText(LOCK_TITLE)).toBeNull());
});

test.each([
  [59_999, false],
  [60_000, true],
  [-3_600_000, true],
])('after %i ms in the background, locked is %s', async (elapsedMs, isLocked) => {
  await launchUnlockedApp();

  await returnFromBackground(elapsedMs);

  expect(screen.queryByText(LOCK_TITLE) !== null).toBe(isLocked);
});

test("a device whose screen lock was removed stays locked, and offers the user's password", async () => {
  await launchApp(true, 'unavailable');
  await screen.findByText(/screen lock isn't available/);

  await pressButtons('Sign out and use password');

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});

test('the lock turns on after the owner confirms', async () => {
  await launchApp(false, 'confirmed');

  await toggleAppLock();

  await waitFor(() => expect(useSettings.getState().isAppLockEnabled).toBe(true));
});

test('the lock does not turn on without a screen lock', async () => {
  await launchApp(false, 'unavailable');

  await toggleAppLock();

  await screen.findByText("Set up a screen lock in your device's settings first.");
  expect(useSettings.getState().isAppLockEnabled).toBe(false);
});

test('the lock does not turn off for someone who cannot pass it', async () => {
  await launchUnlockedApp();

  await toggleAppLock();

  await waitFor(() => expect(screen.getByLabelText('App lock')).toBeEnabled());
  expect(useSettings.getState().isAppLockEnabled).toBe(true);
});

test('a dialog that opens while the app is locked waits for the unlock', async () => {
  const authenticateOwner = await launchApp(true, 'refused');
  await screen.findByText(LOCK_TITLE);
  await act(
    async () =>
      void requestConfirmation({ title: 'Reminder', message: '', confirmLabel: 'Got it' }),
  );
  expect(screen.queryByText('Reminder', { includeHiddenElements: true })).toBeNull();
  authenticateOwner.mockResolvedValue('confirmed');

  await pressButtons('Unlock');

  expect(await screen.findByText('Reminder')).toBeOnTheScreen();
});

describe('the app switcher', () => {
  const hasCover = () => screen.queryByTestId('appSwitcherCover') !== null;

  test('shows a cover in place of the data, on iOS', async () => {
    await launchUnlockedApp();

    await setAppState('inactive');

    expect(hasCover()).toBe(Platform.OS === 'ios');
  });

  test('gets no snapshot of the window, on Android', async () => {
    await launchUnlockedApp();

    const isWindowSecure = jest.mocked(usePreventScreenCapture).mock.calls.length > 0;

    expect(isWindowSecure).toBe(Platform.OS === 'android');
  });

  test('gets its snapshot with the lock off', async () => {
    await launchApp(false, 'confirmed');

    expect(usePreventScreenCapture).not.toHaveBeenCalled();
  });

  test('leaves no cover after a return to the app', async () => {
    await launchUnlockedApp();

    await returnFromBackground(1000);

    expect(hasCover()).toBe(false);
  });

  test('shows no cover with the lock off', async () => {
    await launchApp(false, 'confirmed');

    await setAppState('inactive');

    expect(hasCover()).toBe(false);
  });
});
