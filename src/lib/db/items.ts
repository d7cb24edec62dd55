import { eq, inArray, or, sql } from 'drizzle-orm';

import { cleanScannedCode, listEquivalentCodes } from '@/domain/barcodes';
import { splitTokens } from '@/domain/search';
import { normalizeTypedText } from '@/domain/typedText';
import type { ItemRow } from '@/lib/api/generated';

import type { Database } from './database';
import type { Page } from './page';
import { itemAliases, items } from './schema';
import type { SearchIndex } from './search/searchIndex';
import { removeCodePunctuation } from './search/sources';

/** Matches are sorted in windows of this size, so that a one-letter search reads few rows. */
const SORT_WINDOW_SIZE = 200;

const BY_DESCRIPTION = sql`${items.description} collate nocase`;

export async function findItem(database: Database, itemCode: string): Promise<ItemRow | null> {
  return (await database.select().from(items).where(eq(items.id, itemCode)).get()) ?? null;
}

/** Sage stores item codes in upper case; aliases are compared without case. */
function findItemsByCodes(database: Database, codes: string[]): Promise<ItemRow[]> {
  const aliasedCodes = database
    .select({ itemCode: itemAliases.itemCode })
    .from(itemAliases)
    .where(inArray(sql`${itemAliases.alias} collate nocase`, codes));
  const itemCodes = codes.flatMap((code) => [code, code.toUpperCase()]);
  return database
    .select()
    .from(items)
    .where(or(inArray(items.id, itemCodes), inArray(items.id, aliasedCodes)))
    .orderBy(items.isInactive, BY_DESCRIPTION);
}

/** Finds the items with exactly this code or alias, or else with the same GTIN. */
export async function findItemsByBarcode(
  database: Database,
  scannedCode: string,
): Promise<ItemRow[]> {
  const code = cleanScannedCode(scannedCode);
  const plainCode = normalizeTypedText(code).trim();
  const exactItems = await findItemsByCodes(database, [...new Set([code, plainCode])]);
  const equivalentCodes = listEquivalentCodes(plainCode);
  if (exactItems.length > 0 || equivalentCodes.length === 0) return exactItems;
  return findItemsByCodes(database, equivalentCodes);
}

/**
 * Returns a page of the items that match `query`, or of all items for a `query` without words.
 * The first page also holds the exact matches, first. `limit` must divide `SORT_WINDOW_SIZE`.
 */
export async function searchItems(
  database: Database,
  searchIndex: SearchIndex,
  query: string,
  { limit, offset }: Page,
): Promise<ItemRow[]> {
  const rowids = searchIndex.selectRowids('items', query);
  if (!rowids) {
    return database.select().from(items).orderBy(BY_DESCRIPTION).limit(limit).offset(offset);
  }
  const exactItems = await findItemsByBarcode(database, query);
  const windowStart = offset - (offset % SORT_WINDOW_SIZE);
  const tokens = splitTokens(normalizeTypedText(query));
  const unpunctuatedCode = sql.raw(removeCodePunctuation('items.id'));
  const exactCodes = exactItems.map(({ id }) => id);
  const exactRowids = sql`SELECT rowid FROM ${items} WHERE ${inArray(items.id, exactCodes)}`;
  const windowRowids = sql`SELECT rowid FROM (${rowids}) WHERE rowid NOT IN (${exactRowids})
    LIMIT ${SORT_WINDOW_SIZE} OFFSET ${windowStart}`;
  const otherItems = await database
    .select()
    .from(items)
    .where(sql`items.rowid IN (${windowRowids})`)
    .orderBy(
      sql`${unpunctuatedCode} <> ${tokens.join('')} collate nocase`,
      sql`${items.description} NOT LIKE ${`${tokens[0]}%`}`,
      BY_DESCRIPTION,
    )
    .limit(limit)
    .offset(offset - windowStart);
  return offset === 0 ? [...exactItems, ...otherItems] : otherItems;
}
