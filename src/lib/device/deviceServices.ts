import { Appearance } from 'react-native';

import { fts5SearchIndex } from '@/lib/db/search/fts5';

import { authenticateOwner } from './authentication';
import { openCalendarEventForm } from './calendar';
import { CameraPreview, requestCameraPermission } from './camera';
import { playChime } from './chime';
import { subscribeToConnectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { printer } from './printer';
import { secureStorage } from './secureStorage';
import type { DeviceServices } from './services';
import { SignaturePad } from './SignaturePad';
import { openSqlite } from './sqlite';

export const deviceServices: DeviceServices = {
  // Storage
  openSqlite,
  secureStorage,

  // Appearance
  setColorScheme: (scheme) => Appearance.setColorScheme(scheme),

  // Network
  httpAdapter: 'xhr',
  subscribeToConnectivity,

  // Sync
  openWebSocket: (url) => new WebSocket(url),
  playChime,

  // Search and scanning
  searchIndex: fts5SearchIndex,
  requestCameraPermission,
  CameraPreview,

  // Contact actions
  openCalendarEventForm,

  // App lock
  authenticateOwner,

  // Transaction entry
  DatePicker,
  SignaturePad,
  printer,
};
