import * as SecureStore from 'expo-secure-store';

import { subscribeToConnectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { printer } from './printer';
import type { DeviceServices } from './services';
import { SignaturePad } from './SignaturePad';
import { openSqlite } from './sqlite';

export const deviceServices: DeviceServices = {
  // Storage
  openSqlite,
  secureStorage: SecureStore,

  // Network
  httpAdapter: 'xhr',
  subscribeToConnectivity,

  // Sync

  // Search and scanning

  // Contact actions

  // App lock

  // Transaction entry
  DatePicker,
  SignaturePad,
  printer,
};
