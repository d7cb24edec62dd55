import { createTestDatabase } from '@dev/testing/database';
import { buildItem } from '@dev/testing/factories';

import barcodeCases from '../../../testdata/barcode.json';
import { findItemsByBarcode, searchItems } from './items';
import { itemAliases, items } from './schema';
import { fts5SearchIndex } from './search/fts5';

async function createCatalog(rows: { id: string; description?: string; alias?: string }[]) {
  const database = await createTestDatabase();
  for (const { id, description = id, alias } of rows) {
    await database.insert(items).values(buildItem({ id, description }));
    if (alias) await database.insert(itemAliases).values({ id, itemCode: id, alias });
  }
  await fts5SearchIndex.update(database);
  return {
    scanCode: async (code: string) =>
      (await findItemsByBarcode(database, code)).map(({ id }) => id),
    searchCodes: async (query: string, offset = 0) =>
      (await searchItems(database, fts5SearchIndex, query, { limit: 50, offset })).map(
        ({ id }) => id,
      ),
  };
}

describe('findItemsByBarcode', () => {
  test.each([
    ...barcodeCases,
    {
      name: 'matches a UPC-A scan to its UPC-E alias',
      scannedCode: '042100005264',
      alias: '04252614',
      expectedMatch: true,
    },
    {
      name: 'matches an EAN-8 scan to a padded alias',
      scannedCode: '96385074',
      alias: '0000096385074',
      expectedMatch: true,
    },
    {
      name: 'does not pad a code with a wrong check digit',
      scannedCode: '012345000066',
      alias: '0012345000066',
      expectedMatch: false,
    },
  ])('$name', async ({ scannedCode, alias, expectedMatch }) => {
    const { scanCode } = await createCatalog([{ id: 'A', alias }]);
    expect(await scanCode(scannedCode)).toEqual(expectedMatch ? ['A'] : []);
  });

  test.each(['syr-van', 'SYR–VAN', '\u200bＳＹＲ－ＶＡＮ\u00a0', '0 36000 29145 2'])(
    'finds an item by the typed code %j',
    async (typedCode) => {
      const { scanCode } = await createCatalog([{ id: 'SYR-VAN', alias: '036000291452' }]);
      expect(await scanCode(typedCode)).toEqual(['SYR-VAN']);
    },
  );

  test('prefers the exact alias to another spelling of the GTIN', async () => {
    const { scanCode } = await createCatalog([
      { id: 'A', alias: '0012345000065' },
      { id: 'B', alias: '012345000065' },
    ]);
    expect(await scanCode('012345000065')).toEqual(['B']);
  });

  test('returns every item that shares an alias', async () => {
    const { scanCode } = await createCatalog([
      { id: 'A', alias: 'SHARED' },
      { id: 'B', alias: 'SHARED' },
    ]);
    expect(await scanCode('SHARED')).toEqual(['A', 'B']);
  });
});

describe('searchItems', () => {
  test('lists all items by description for a blank query', async () => {
    const { searchCodes } = await createCatalog([
      { id: 'A', description: 'Vanilla' },
      { id: 'B', description: 'chai' },
    ]);
    expect(await searchCodes('')).toEqual(['B', 'A']);
  });

  test.each([
    ['alias', 'esp5'],
    ['code', 'cof-esp-5'],
    ['code without its punctuation', 'cofesp5'],
  ])('ranks an exact %s first', async (_kind, query) => {
    const { searchCodes } = await createCatalog([
      { id: 'COF-ESP-50', description: 'Bulk Espresso', alias: 'ESP50' },
      { id: 'COF-ESP-5', description: 'Espresso', alias: 'ESP5' },
    ]);
    expect(await searchCodes(query)).toEqual(['COF-ESP-5', 'COF-ESP-50']);
  });

  test('ranks a description that starts with the query before one that contains it', async () => {
    const { searchCodes } = await createCatalog([
      { id: 'A', description: 'Granola with Oats' },
      { id: 'B', description: 'Oat Milk' },
    ]);
    expect(await searchCodes('oat')).toEqual(['B', 'A']);
  });

  test('pages through 260 matches with none missing or repeated', async () => {
    const rows = Array.from({ length: 259 }, (_, index) => ({ id: `CUP-${index}` }));
    const { searchCodes } = await createCatalog([...rows, { id: 'CUP' }]);
    const pages = await Promise.all(
      [0, 50, 100, 150, 200, 250].map((offset) => searchCodes('cup', offset)),
    );
    expect(pages.map((page) => page.length)).toEqual([51, 50, 50, 50, 50, 9]);
    expect(new Set(pages.flat()).size).toBe(260);
  });
});
