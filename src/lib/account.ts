import type { ApiClient } from './api/client';
import type { Database } from './db/database';
import type { SearchIndex } from './db/search/searchIndex';

/** What belongs to one user on one server. */
export interface Account {
  /** Names the account's database file and its AsyncStorage entries. */
  key: string;
  serverUrl: string;
  database: Database;
  searchIndex: SearchIndex;
  client: ApiClient;
}
