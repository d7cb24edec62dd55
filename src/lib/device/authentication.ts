import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { DeviceServices } from './services';

export const authenticateOwner: DeviceServices['authenticateOwner'] = async (promptMessage) => {
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';
  const { success } = await authenticateAsync({ promptMessage });
  return success ? 'confirmed' : 'refused';
};
