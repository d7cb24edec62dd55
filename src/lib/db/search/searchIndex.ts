import { sql, type SQL } from 'drizzle-orm';

import { parseQuery, type QueryWord } from '@/domain/search';

import type { Database } from '../database';
import journal from '../migrations/meta/_journal.json';
import { buildChangeTriggers, getStaleTableName } from './changeTriggers';
import { type Source, type SourceName, SOURCES } from './sources';

/** Stores and matches text. Each of its tables shares its rowids with one source table. */
interface SearchEngine {
  createTable(database: Database, table: string): Promise<unknown>;
  /** `selectRows` is a SELECT of rowid and text, in rowid order. */
  insertRows(database: Database, table: string, selectRows: string): Promise<unknown>;
  buildCondition(table: string, words: QueryWord[]): SQL;
}

/**
 * Finds items by code, alias and description, customers by number and name, and contacts by their
 * own and their customer's name.
 */
export interface SearchIndex {
  /** Call once per connection, after migrations and before any write to a source table. */
  prepare(database: Database): Promise<void>;
  /** Indexes every write since the last call. Call when a pull ends, however it ends. */
  update(database: Database): Promise<void>;
  /** Returns a SELECT of the matching rowids, ascending; undefined for a `query` without words. */
  selectRowids(source: SourceName, query: string): SQL | undefined;
  /** Returns a WHERE condition on the table `source`; undefined for a `query` without words. */
  buildFilter(source: SourceName, query: string): SQL | undefined;
}

const getIndexTableName = (source: SourceName) => `${source}_search`;

async function hasRows(database: Database, table: string): Promise<boolean> {
  const rows = await database.values(sql.raw(`SELECT rowid FROM ${table} LIMIT 1`));
  return rows.length > 0;
}

/** A migration that rebuilds a source table renumbers its rowids. */
async function dropIndexAfterMigration(database: Database): Promise<void> {
  const schemaVersion = journal.entries.length;
  const rows = await database.values<[number]>(sql`PRAGMA user_version`);
  if (rows[0]?.[0] === schemaVersion) return;
  for (const { name } of SOURCES) {
    await database.run(sql.raw(`DROP TABLE IF EXISTS ${getIndexTableName(name)}`));
  }
  await database.run(sql.raw(`PRAGMA user_version = ${schemaVersion}`));
}

/** An empty index is built in bulk and has no triggers, which would slow the first sync. */
async function updateSource(database: Database, engine: SearchEngine, source: Source) {
  const table = getIndexTableName(source.name);
  const staleTable = getStaleTableName(source);
  const isBuilt = await hasRows(database, table);
  const filter = isBuilt ? `WHERE rowid IN ${staleTable}` : '';
  if (isBuilt) await database.run(sql.raw(`DELETE FROM ${table} ${filter}`));
  const selectRows = `SELECT rowid, ${source.text} FROM ${source.name} ${filter} ORDER BY rowid`;
  await engine.insertRows(database, table, selectRows);
  await database.run(sql.raw(`DELETE FROM ${staleTable}`));
  if (!(await hasRows(database, table))) return;
  for (const trigger of buildChangeTriggers(source)) await database.run(sql.raw(trigger));
}

export function createSearchIndex(engine: SearchEngine): SearchIndex {
  async function update(database: Database) {
    await database.transaction(async (transaction) => {
      for (const source of SOURCES) await updateSource(transaction, engine, source);
    });
  }

  async function prepare(database: Database) {
    await dropIndexAfterMigration(database);
    for (const source of SOURCES) {
      await engine.createTable(database, getIndexTableName(source.name));
      const staleTable = getStaleTableName(source);
      await database.run(sql.raw(`CREATE TABLE IF NOT EXISTS ${staleTable} (sourceRowid integer)`));
    }
    await update(database);
  }

  function selectRowids(source: SourceName, query: string) {
    const words = parseQuery(query);
    if (words.length === 0) return undefined;
    const table = getIndexTableName(source);
    const condition = engine.buildCondition(table, words);
    return sql`SELECT rowid FROM ${sql.identifier(table)} WHERE ${condition} ORDER BY rowid`;
  }

  function buildFilter(source: SourceName, query: string) {
    const rowids = selectRowids(source, query);
    return rowids && sql`${sql.identifier(source)}.rowid IN (${rowids})`;
  }

  return { prepare, update, selectRowids, buildFilter };
}
