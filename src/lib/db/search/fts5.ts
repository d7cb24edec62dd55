import { sql } from 'drizzle-orm';

import type { QueryWord } from '@/domain/search';

import { createSearchIndex } from './searchIndex';

// The index holds neither text nor positions: a search needs only rowids. The token categories
// include those of `parseQuery`, because a token that FTS5 splits again would be a phrase.
const TABLE_OPTIONS = `content = '', contentless_delete = 1, detail = none, prefix = '1 2',
  tokenize = "unicode61 remove_diacritics 2 categories 'L* N* M*'"`;

const quotePrefix = (token: string) => `"${token}"*`;

function buildWordExpression(tokens: QueryWord): string {
  const unpunctuated = quotePrefix(tokens.join(''));
  if (tokens.length === 1) return unpunctuated;
  return `(${tokens.map(quotePrefix).join(' AND ')} OR ${unpunctuated})`;
}

export const fts5SearchIndex = createSearchIndex({
  createTable: (database, table) =>
    database.run(
      sql.raw(`CREATE VIRTUAL TABLE IF NOT EXISTS ${table} USING fts5(text, ${TABLE_OPTIONS})`),
    ),
  insertRows: (database, table, selectRows) =>
    database.run(sql.raw(`INSERT INTO ${table} (rowid, text) ${selectRows}`)),
  buildCondition: (table, words) =>
    sql`${sql.identifier(table)} MATCH ${words.map(buildWordExpression).join(' AND ')}`,
});
