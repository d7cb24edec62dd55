import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

import { openNodeSqlite } from '@dev/stand-ins/nodeSqlite';
import axios, { type AxiosAdapter } from 'axios';
import { migrate } from 'drizzle-orm/sqlite-proxy/migrator';

import type { Account } from '@/lib/account';
import { createApiClient } from '@/lib/api/client';
import { createSession, type LoginResponse, type UserRow } from '@/lib/api/generated';
import { createDatabase, type Database, type SqliteConnection } from '@/lib/db/database';
import { transactions } from '@/lib/db/schema';
import { fts5SearchIndex } from '@/lib/db/search/fts5';
import { createSyncCoordinator, type RunSync } from '@/lib/sync/coordinator';
import { requeueUnansweredRecords } from '@/lib/sync/pushRecords';

export interface Login {
  serverUrl: string;
  userName: string;
  password: string;
}

export const httpAdapter = axios.getAdapter('http');

export async function requestSession({ serverUrl, ...body }: Login): Promise<LoginResponse> {
  const client = createApiClient({ serverUrl, adapter: httpAdapter });
  return (await createSession({ client, body })).data;
}

/** The app's database, client and sync coordinator for one user, without screens. */
export class Device {
  /** Carries every request. A test replaces it to inject faults. */
  network: AxiosAdapter = httpAdapter;
  /** The app is killed just before the SQL statement that follows this many more. */
  statementCountUntilKill = Infinity;
  isKilled = true;
  // `launch` assigns these three, and `Device.install` calls it.
  account!: Account;
  runSync!: RunSync;
  private connection!: SqliteConnection;

  private constructor(
    readonly login: Login,
    private readonly databasePath: string,
    public session: LoginResponse,
  ) {}

  /** Signs in with an empty database, and syncs. */
  static async install(login: Login, directory: string): Promise<Device> {
    const databasePath = join(directory, `${randomUUID()}.db`);
    const device = new Device(login, databasePath, await requestSession(login));
    await device.launch();
    await device.syncAll();
    return device;
  }

  get database(): Database {
    return this.account.database;
  }

  get user(): UserRow {
    return this.session.user;
  }

  async signIn(): Promise<void> {
    this.session = await requestSession(this.login);
  }

  /** Unlike `runSync`, this rejects when the sync fails. */
  async syncAll(): Promise<void> {
    const { error } = await this.runSync({ scope: 'all' });
    if (error) throw error;
  }

  /** Returns each transaction's state and ERP number, by its PO number. */
  async loadStates(): Promise<Record<string, string>> {
    const rows = await this.database.select().from(transactions);
    return Object.fromEntries(rows.map((row) => [row.po, `${row.state} ${row.erpNumber}`]));
  }

  /** Closing the connection rolls back an open transaction and fails every later statement. */
  async kill(): Promise<void> {
    this.isKilled = true;
    await this.connection.close();
  }

  async launch(): Promise<void> {
    this.isKilled = false;
    this.statementCountUntilKill = Infinity;
    const database = await this.openDatabase();
    const { serverUrl, userName } = this.login;
    const client = createApiClient({
      serverUrl,
      adapter: (request) => this.network(request),
      getToken: () => this.session.token,
    });
    this.account = { key: userName, serverUrl, database, searchIndex: fts5SearchIndex, client };
    this.runSync = createSyncCoordinator(this.account, {
      onUserPulled: (user) => (this.session.user = user),
      onCustomerSynced: () => undefined,
    });
    await fts5SearchIndex.prepare(database);
    await requeueUnansweredRecords(database);
  }

  private async openDatabase(): Promise<Database> {
    const connection = openNodeSqlite(this.databasePath);
    this.connection = connection;
    await connection.execute('PRAGMA journal_mode = WAL', []);
    const database = createDatabase({
      ...connection,
      execute: async (statement, params) => {
        if (this.statementCountUntilKill-- === 0) await this.kill();
        return connection.execute(statement, params);
      },
    });
    // The app imports the same SQL files through its bundler.
    await migrate(
      // @ts-expect-error The migrator's type asks for `batch`, which it does not call.
      database,
      async (statements) => {
        for (const statement of statements) await connection.execute(statement, []);
      },
      { migrationsFolder: 'src/lib/db/migrations' },
    );
    return database;
  }
}
