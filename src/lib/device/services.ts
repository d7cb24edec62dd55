import type { CreateAxiosDefaults } from 'axios';
import type { ComponentType } from 'react';

import type { SqliteConnection } from '@/lib/db/database';
import type { SearchIndex } from '@/lib/db/search/searchIndex';

export interface SecureStorage {
  getItemAsync(key: string): Promise<string | null>;
  setItemAsync(key: string, value: string): Promise<void>;
  deleteItemAsync(key: string): Promise<void>;
}

export interface CameraPreviewProps {
  isTorchOn: boolean;
  /** Repeats for as long as a barcode is in view. */
  onCodeDetected: (code: string) => void;
  onError: () => void;
}

export interface CalendarEvent {
  title: string;
  location: string;
  notes: string;
  startDate: Date;
  endDate: Date;
}

export interface DatePickerProps {
  label: string;
  value: string;
  minimumDate: string;
  locale: string;
  colorScheme: 'light' | 'dark';
  onSelect: (date: string) => void;
  onDismiss: () => void;
}

export interface SignaturePadProps {
  inkColor: string;
  /** Receives the whole drawing after each stroke. */
  onChange: (pngBase64: string) => void;
}

export interface PrintableDocument {
  title: string;
  html: string;
}

export interface Printer {
  printDocument(document: PrintableDocument): Promise<void>;
  shareDocument(document: PrintableDocument): Promise<void>;
  /** Resolves with false when the device has no mail account. */
  emailDocument(document: PrintableDocument, recipient: string): Promise<boolean>;
}

/** What the entry point hands to the app. Each member is missing from a browser or from Node. */
export interface DeviceServices {
  // Storage
  openSqlite(fileName: string): Promise<SqliteConnection>;
  secureStorage: SecureStorage;

  // Appearance
  /** Sets the theme of the system's own controls: the keyboard, pickers and sheets. */
  setColorScheme(scheme: 'light' | 'dark' | 'unspecified'): void;

  // Network
  httpAdapter: CreateAxiosDefaults['adapter'];
  /** Calls `listener` with the current state and each change; returns the unsubscribe function. */
  subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void;

  // Sync
  openWebSocket(url: string): WebSocket;
  playChime(): Promise<void>;

  // Search and scanning
  searchIndex: SearchIndex;
  requestCameraPermission(): Promise<boolean>;
  CameraPreview: ComponentType<CameraPreviewProps>;

  // Contact actions
  openCalendarEventForm(event: CalendarEvent): Promise<'opened' | 'denied'>;

  // App lock
  /** Asks for the face, fingerprint or passcode. `unavailable` means that none is set up. */
  authenticateOwner(promptMessage: string): Promise<'confirmed' | 'refused' | 'unavailable'>;

  // Transaction entry
  DatePicker: ComponentType<DatePickerProps>;
  SignaturePad: ComponentType<SignaturePadProps>;
  printer: Printer;
}
