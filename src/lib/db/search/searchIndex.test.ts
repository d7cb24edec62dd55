import { openNodeSqlite } from '@dev/stand-ins/nodeSqlite';
import { scanSearchIndex } from '@dev/stand-ins/scanSearchIndex';
import { buildCustomer, buildItem } from '@dev/testing/factories';
import { eq, sql } from 'drizzle-orm';
import fc from 'fast-check';

import searchCases from '../../../../testdata/search.json';
import { createDatabase } from '../database';
import { prepareDatabase } from '../prepareDatabase';
import { contacts, customers, itemAliases, items } from '../schema';
import { fts5SearchIndex } from './fts5';
import type { SourceName } from './sources';

const ESP5 = { id: 'alias-1', itemCode: 'COF-ESP-5', alias: 'HOUSE-5' };
const LUIS = {
  id: 'luis',
  customerId: '01-BAYVIEW',
  name: 'Luis Ortega',
  title: '',
  phone: '',
  email: '',
  notes: '',
};

describe.each([
  ['FTS5', fts5SearchIndex],
  ['the browser stand-in', scanSearchIndex],
])('search on %s', (_name, searchIndex) => {
  async function createIndexedDatabase(item = buildItem()) {
    const database = createDatabase(openNodeSqlite());
    await prepareDatabase(database);
    await searchIndex.prepare(database);
    await database.insert(items).values(item);
    await database.insert(customers).values(buildCustomer());
    await database.insert(contacts).values(LUIS);
    await searchIndex.update(database);

    async function findIds(query: string, source: SourceName = 'items') {
      await searchIndex.update(database);
      const table = { items, customers, contacts }[source];
      const filter = searchIndex.buildFilter(source, query);
      const rows = await database.select({ id: table.id }).from(table).where(filter);
      return rows.map(({ id }) => id);
    }
    return { database, findIds };
  }

  test.each([
    ...searchCases,
    { query: 'rogede', text: 'Røgede sild', expectedMatch: true },
    { query: 'røgede', text: 'Røgede sild', expectedMatch: true },
    { query: 'joes', text: "Joe's Blend", expectedMatch: true },
    { query: 'mun\u0303oz', text: 'Ferretería Muñoz', expectedMatch: true },
    { query: 'van,syr', text: 'Vanilla Syrup', expectedMatch: true },
    { query: '1,000', text: 'Paper Cup, 1,000', expectedMatch: true },
    { query: 'cup 12oz', text: 'Paper Cup 12 oz', expectedMatch: true },
    { query: 'cup 12o', text: 'Paper Cup 12oz', expectedMatch: true },
    { query: 'ilk', text: 'Oat Milk', expectedMatch: false },
  ])('$query in $text: $expectedMatch', async ({ query, text, expectedMatch }) => {
    const isCode = text === text.toUpperCase();
    const item = buildItem({ id: isCode ? text : 'X', description: isCode ? '' : text });
    const { findIds } = await createIndexedDatabase(item);
    expect(await findIds(query)).toEqual(expectedMatch ? [item.id] : []);
  });

  test('never reads a query as syntax', async () => {
    const { findIds } = await createIndexedDatabase();
    const fragments = fc.constantFrom(
      '"',
      "'",
      '*',
      '(',
      ')',
      ':',
      '^',
      '%',
      ' ',
      'NOT',
      'NEAR',
      '\0',
    );
    const queries = fc.string({ unit: fc.oneof(fragments, fc.string({ unit: 'binary' })) });
    await fc.assert(
      fc.asyncProperty(queries, async (query) => {
        expect(await findIds(`zzz ${query}`)).toEqual([]);
      }),
      { seed: 1, numRuns: 100 },
    );
  });

  test('filters nothing for a query without words', async () => {
    const { findIds } = await createIndexedDatabase();
    expect(await findIds(' - ')).toEqual(['COF-ESP-5']);
  });

  test('finds a customer by number without its punctuation', async () => {
    const { findIds } = await createIndexedDatabase();
    expect(await findIds('01bay', 'customers')).toEqual(['01-BAYVIEW']);
  });

  test("finds a contact by its customer's new name", async () => {
    const { database, findIds } = await createIndexedDatabase();
    await database.update(customers).set({ name: 'Seaview Bistro' });
    expect(await findIds('luis seaview', 'contacts')).toEqual(['luis']);
    expect(await findIds('luis bayview', 'contacts')).toEqual([]);
  });

  test('follows an upsert that changes a description', async () => {
    const { database, findIds } = await createIndexedDatabase();
    await database
      .insert(items)
      .values(buildItem())
      .onConflictDoUpdate({ target: items.id, set: { description: 'Dark Blend' } });
    expect(await findIds('dark')).toEqual(['COF-ESP-5']);
    expect(await findIds('roast')).toEqual([]);
  });

  test('finds an item by an alias that arrives later, with a word of its description', async () => {
    const { database, findIds } = await createIndexedDatabase();
    await database.insert(itemAliases).values(ESP5);
    expect(await findIds('house5 roast')).toEqual(['COF-ESP-5']);
  });

  test('forgets a deleted alias', async () => {
    const { database, findIds } = await createIndexedDatabase();
    await database.insert(itemAliases).values(ESP5);
    await searchIndex.update(database);
    await database.delete(itemAliases).where(eq(itemAliases.id, ESP5.id));
    expect(await findIds('house')).toEqual([]);
  });

  test("does not give a deleted item's words to the item that reuses its rowid", async () => {
    const { database, findIds } = await createIndexedDatabase();
    await database.delete(items);
    await database.insert(items).values(buildItem({ id: 'TEA', description: 'Chai' }));
    expect(await findIds('roast')).toEqual([]);
    expect(await findIds('chai')).toEqual(['TEA']);
  });

  test('indexes at launch the rows of a pull that was killed', async () => {
    const { database } = await createIndexedDatabase();
    await database.insert(items).values(buildItem({ id: 'TEA', description: 'Chai' }));
    await searchIndex.prepare(database);
    const filter = searchIndex.buildFilter('items', 'chai');
    expect(await database.select({ id: items.id }).from(items).where(filter)).toEqual([
      { id: 'TEA' },
    ]);
  });

  test('is rebuilt after a migration renumbers the rowids', async () => {
    const { database, findIds } = await createIndexedDatabase();
    await database.run(sql`UPDATE items SET rowid = 99`);
    await database.run(sql`PRAGMA user_version = 0`);
    await searchIndex.prepare(database);
    expect(await findIds('roast')).toEqual(['COF-ESP-5']);
  });
});
