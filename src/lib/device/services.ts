import type { CreateAxiosDefaults } from 'axios';
import type { ComponentType } from 'react';

import type { SqliteConnection } from '@/lib/db/database';

export interface SecureStorage {
  getItemAsync(key: string): Promise<string | null>;
  setItemAsync(key: string, value: string): Promise<void>;
  deleteItemAsync(key: string): Promise<void>;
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

/** What the entry point hands to the app. Each member is missing from a browser or from Node. */
export interface DeviceServices {
  // Storage
  openSqlite(fileName: string): Promise<SqliteConnection>;
  secureStorage: SecureStorage;

  // Network
  httpAdapter: CreateAxiosDefaults['adapter'];
  /** Calls `listener` with the current state and each change; returns the unsubscribe function. */
  subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void;

  // Sync

  // Search and scanning

  // Contact actions

  // App lock

  // Transaction entry
  DatePicker: ComponentType<DatePickerProps>;
}
