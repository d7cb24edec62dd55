import { sql } from 'drizzle-orm';

import { removeAccents, splitTokens, type QueryWord } from '@/domain/search';
import { createSearchIndex } from '@/lib/db/search/searchIndex';

const containsPrefix = (token: string) => sql`instr(text, ${` ${removeAccents(token)}`})`;

function buildWordCondition({ wholeTokens, prefix }: QueryWord) {
  const prefixes = [...wholeTokens.map((token) => `${token} `), prefix];
  const containsTokens = sql.join(prefixes.map(containsPrefix), sql` AND `);
  return sql`(${containsTokens} OR ${containsPrefix(wholeTokens.join('') + prefix)})`;
}

/** Scans plain tables of tokens, because expo-sqlite's web build has no FTS5. */
export const scanSearchIndex = createSearchIndex({
  createTable: (database, table) =>
    database.run(sql.raw(`CREATE TABLE IF NOT EXISTS ${table} (text text)`)),
  async insertRows(database, table, selectRows) {
    const rows = await database.values<[number, string]>(sql.raw(selectRows));
    const entries = rows.map(([rowid, text]) => [
      rowid,
      ` ${splitTokens(removeAccents(text)).join(' ')} `,
    ]);
    await database.run(
      sql`INSERT INTO ${sql.identifier(table)} (rowid, text)
          SELECT value ->> 0, value ->> 1 FROM json_each(${JSON.stringify(entries)})`,
    );
  },
  buildCondition: (_table, words) => sql.join(words.map(buildWordCondition), sql` AND `),
});
