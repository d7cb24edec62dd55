import * as SecureStore from 'expo-secure-store';

import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItemAsync: jest.fn(),
}));

test('a secret is stored for this device only', async () => {
  await secureStorage.setItemAsync('session-token', 'token-1');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session-token', 'token-1', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
