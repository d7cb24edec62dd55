import { renderAsync, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { App } from '@/App';
import type { UserRow } from '@/lib/api/generated';
import type { Database } from '@/lib/db/database';
import { syncState } from '@/lib/db/schema';
import type { DeviceServices } from '@/lib/device/services';
import { usePasswordPrompt, useSession } from '@/stores/session';

import { openNodeSqlite } from '../stand-ins/nodeSqlite';
import { createTestDatabase } from './database';
import { buildUser } from './factories';
import { createTestServices } from './services';

interface RenderOptions {
  /** Fills the database before the app starts. */
  seedDatabase?: (database: Database) => Promise<unknown>;
  user?: UserRow;
  serverUrl?: string;
  token?: string;
  hasSynced?: boolean;
  services?: Partial<DeviceServices>;
  windowWidth?: number;
}

/** Renders the whole app on Home, signed in, over a real SQLite database. */
export async function renderApp(options: RenderOptions = {}) {
  const {
    user = buildUser(),
    serverUrl = 'http://localhost:1',
    token = 'test-token',
    hasSynced = true,
  } = options;
  const connection = openNodeSqlite();
  const database = await createTestDatabase(connection);
  const now = new Date().toISOString();
  if (hasSynced)
    await database.insert(syncState).values({ id: 1, lastSyncAt: now, lastFullSyncAt: now });
  await options.seedDatabase?.(database);

  const services = createTestServices({
    openSqlite: async () => ({ ...connection, close: async () => undefined }),
    ...options.services,
  });
  await services.secureStorage.setItemAsync('session-token', token);
  useSession.setState({ serverUrl, userName: user.userName, user });
  usePasswordPrompt.setState({ isOpen: false });
  Dimensions.set({
    window: { width: options.windowWidth ?? 390, height: 844, scale: 2, fontScale: 1 },
  });

  // The whole app runs on real timers and sockets, whose updates no `act` scope can contain.
  // React documents this flag for such end-to-end tests.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  await renderAsync(<App services={services} />);
  await screen.findAllByRole('tab');
  return { database, services };
}
