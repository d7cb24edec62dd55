import type { AxiosStatic } from 'axios';

import { deviceServices } from '@/lib/device/deviceServices';
import type { DeviceServices } from '@/lib/device/services';

import { openNodeSqlite } from '../stand-ins/nodeSqlite';
import { openNodeWebSocket } from './nodeWebSocket';

// Under jest-expo, the default build of axios resolves every request with no data.
export const nodeHttpAdapter = jest
  .requireActual<AxiosStatic>('axios/dist/node/axios.cjs')
  .getAdapter('http');

/** The device's own services, with Node's storage and network. The device starts offline. */
export function createTestServices(overrides: Partial<DeviceServices> = {}): DeviceServices {
  const secrets = new Map<string, string>();
  return {
    ...deviceServices,
    openSqlite: async () => openNodeSqlite(),
    secureStorage: {
      getItemAsync: async (key) => secrets.get(key) ?? null,
      setItemAsync: async (key, value) => void secrets.set(key, value),
      deleteItemAsync: async (key) => void secrets.delete(key),
    },
    httpAdapter: nodeHttpAdapter,
    openWebSocket: openNodeWebSocket,
    playChime: jest.fn(),
    subscribeToConnectivity(listener) {
      listener(false);
      return () => undefined;
    },
    ...overrides,
  };
}
