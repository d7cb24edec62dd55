import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { authenticateOwner } from './authentication';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

test('a device without any screen lock is unavailable', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);

  expect(await authenticateOwner('Unlock')).toBe('unavailable');
});

test.each([
  [{ success: true }, 'confirmed'],
  [{ success: false, error: 'lockout' }, 'refused'],
] as const)('with only a passcode, the result %j is %s', async (result, expectedOutcome) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);
  jest.mocked(authenticateAsync).mockResolvedValue(result);

  expect(await authenticateOwner('Unlock')).toBe(expectedOutcome);
});

test('the prompt has its message, and keeps the passcode as a fallback', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  await authenticateOwner('Unlock');

  expect(authenticateAsync).toHaveBeenLastCalledWith({ promptMessage: 'Unlock' });
});
