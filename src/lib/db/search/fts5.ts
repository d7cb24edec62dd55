import { sql } from 'drizzle-orm';

import type { QueryWord } from '@/domain/search';

import { createSearchIndex } from './searchIndex';

// The index holds neither text nor positions: a search needs only rowids. The token categories
// include those of `parseQuery`, because a token that FTS5 splits again would be a phrase.
const TABLE_OPTIONS = `content = '', contentless_delete = 1, detail = none, prefix = '1 2',
  tokenize = "unicode61 remove_diacritics 2 categories 'L* N* M*'"`;

/** Merging segments less often than the default of 4 takes a sixth off the first build. */
const SEGMENTS_PER_MERGE = 16;

function buildWordExpression({ wholeTokens, prefix }: QueryWord): string {
  if (wholeTokens.length === 0) return `"${prefix}"*`;
  return `("${wholeTokens.join('" AND "')}" AND "${prefix}"* OR "${wholeTokens.join('')}${prefix}"*)`;
}

export const fts5SearchIndex = createSearchIndex({
  async createTable(database, table) {
    await database.run(
      sql.raw(`CREATE VIRTUAL TABLE IF NOT EXISTS ${table} USING fts5(text, ${TABLE_OPTIONS})`),
    );
    await database.run(
      sql.raw(`INSERT INTO ${table} (${table}, rank) VALUES ('automerge', ${SEGMENTS_PER_MERGE})`),
    );
  },
  insertRows: (database, table, selectRows) =>
    database.run(sql.raw(`INSERT INTO ${table} (rowid, text) ${selectRows}`)),
  buildCondition: (table, words) =>
    sql`${sql.identifier(table)} MATCH ${words.map(buildWordExpression).join(' AND ')}`,
});
