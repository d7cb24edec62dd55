import type { Account } from '@/lib/account';
import { createApiClient } from '@/lib/api/client';
import type { Database } from '@/lib/db/database';
import { pendingCustomers, transactions } from '@/lib/db/schema';
import { fts5SearchIndex } from '@/lib/db/search/fts5';
import { createSyncCoordinator } from '@/lib/sync/coordinator';
import { requeueUnansweredRecords } from '@/lib/sync/pushRecords';

import { TOKEN } from '../api/routes';
import { type InMemoryApi, startInMemoryApi } from '../api/server';
import type { CannedPage } from '../api/state';
import { buildPendingCustomer } from './customerFactories';
import { createTestDatabase } from './database';
import { buildTransaction } from './factories';
import { nodeHttpAdapter } from './services';

const runningApis: InMemoryApi[] = [];

// Not afterEach, which would run while the test's app is still mounted.
afterAll(() => Promise.all(runningApis.splice(0).map((api) => api.stop())));

/** Starts an in-memory API that stops when the test file ends. */
export async function startTestApi(pages?: CannedPage[]): Promise<InMemoryApi> {
  const api = await startInMemoryApi(pages);
  runningApis.push(api);
  return api;
}

/** Does what a launch of the app does, without its screens. */
export async function launchDevice(api: InMemoryApi, database: Database) {
  await fts5SearchIndex.prepare(database);
  await requeueUnansweredRecords(database);
  const account: Account = {
    key: 'test',
    serverUrl: api.url,
    database,
    searchIndex: fts5SearchIndex,
    client: createApiClient({
      serverUrl: api.url,
      adapter: nodeHttpAdapter,
      getToken: () => TOKEN,
    }),
  };
  const listener = { onUserPulled: jest.fn(), onCustomerSynced: jest.fn() };
  const runSync = createSyncCoordinator(account, listener);
  return { account, listener, runSync, syncAll: () => runSync({ scope: 'all' }) };
}

export async function createSyncFixture(pages: CannedPage[] = []) {
  const api = await startTestApi(pages);
  const database = await createTestDatabase();
  return { api, database, ...(await launchDevice(api, database)) };
}

export async function queueOrders(
  database: Database,
  localIds: string[],
  overrides: Parameters<typeof buildTransaction>[0] = {},
) {
  for (const localId of localIds) {
    await database.insert(transactions).values(buildTransaction({ localId, ...overrides }));
  }
}

export async function queueCustomer(database: Database, localId: string) {
  await database.insert(pendingCustomers).values(buildPendingCustomer({ localId }));
}

/** Returns each transaction's state and ERP number, by its `localId`. */
export async function loadStates(database: Database): Promise<Record<string, string>> {
  const rows = await database.select().from(transactions);
  return Object.fromEntries(
    rows.map(({ localId, state, erpNumber }) => [localId, `${state} ${erpNumber ?? ''}`.trim()]),
  );
}
