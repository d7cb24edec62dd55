import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { setUpTests } from 'react-native-reanimated';
import { toast } from 'sonner-native';

// Only libraries' native halves are mocked, with the mocks that they ship where they have one.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 900 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
  };
});
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm: string, text: string) =>
      createHash(algorithm).update(text).digest('hex'),
    randomUUID,
  };
});
for (const name of [
  'RNCDatePicker',
  'RNCTimePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
]) {
  NativeModules[name] = { open: jest.fn(), dismiss: jest.fn() };
}

setUpTests();
// An unmounted query keeps a five-minute garbage collection timer, which must not hold the process.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});
configure({ asyncUtilTimeout: 30_000 });
beforeEach(() => AsyncStorage.clear());
// Toasts and their timers belong to the module, so they would outlive their test.
afterEach(() => act(() => void toast.dismiss()));
