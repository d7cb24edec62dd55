import { act } from '@testing-library/react-native';

import type { InMemoryApi } from '../api/server';
import { renderApp } from './renderApp';

type Options = Parameters<typeof renderApp>[0] & { isConnected?: boolean };

/** Renders the app against `api`, with a connection that the test can switch. */
export async function renderConnectedApp(
  api: InMemoryApi,
  { isConnected = true, ...options }: Options = {},
) {
  let notifyListener: (isConnected: boolean) => void;
  const app = await renderApp({
    ...options,
    serverUrl: api.url,
    services: {
      ...options.services,
      subscribeToConnectivity(listener) {
        notifyListener = listener;
        listener(isConnected);
        return () => undefined;
      },
    },
  });
  return { ...app, setConnected: (value: boolean) => act(async () => notifyListener(value)) };
}
