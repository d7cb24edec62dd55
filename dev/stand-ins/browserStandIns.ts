import type { DeviceServices } from '@/lib/device/services';

import { openCalendarEventForm } from './browserCalendar';
import { BrowserCameraPreview, requestBrowserCameraPermission } from './browserCamera';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserPrinter } from './browserPrinter';
import { BrowserSignaturePad } from './BrowserSignaturePad';
import { scanSearchIndex } from './scanSearchIndex';

function subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void {
  const notifyListener = () => listener(navigator.onLine);
  window.addEventListener('online', notifyListener);
  window.addEventListener('offline', notifyListener);
  notifyListener();
  return () => {
    window.removeEventListener('online', notifyListener);
    window.removeEventListener('offline', notifyListener);
  };
}

/** Replacements for the services that a browser lacks. */
export const browserStandIns = {
  // Storage
  secureStorage: {
    getItemAsync: async (key) => localStorage.getItem(key),
    setItemAsync: async (key, value) => localStorage.setItem(key, value),
    deleteItemAsync: async (key) => localStorage.removeItem(key),
  },

  // Appearance
  setColorScheme(scheme) {
    document.documentElement.style.colorScheme = scheme === 'unspecified' ? 'light dark' : scheme;
  },

  // Network
  subscribeToConnectivity,

  // Search and scanning
  searchIndex: scanSearchIndex,
  requestCameraPermission: requestBrowserCameraPermission,
  CameraPreview: BrowserCameraPreview,

  // Contact actions
  openCalendarEventForm,

  // App lock
  authenticateOwner: async (promptMessage) => (confirm(promptMessage) ? 'confirmed' : 'refused'),

  // Transaction entry
  DatePicker: BrowserDatePicker,
  SignaturePad: BrowserSignaturePad,
  printer: browserPrinter,
} satisfies Partial<DeviceServices>;
