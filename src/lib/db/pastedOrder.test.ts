import { createTestDatabase } from '@dev/testing/database';
import { seedPricedCatalog } from '@dev/testing/editor';
import { buildDraft, buildItem } from '@dev/testing/factories';

import type { PastedChoice, PastedLine } from '@/domain/pastedOrder';

import { matchPastedOrder } from './pastedOrder';
import { itemAliases, items } from './schema';

const formatChoice = ({ item, qty }: PastedChoice) => `${qty} ${item.id}`;

function formatLine(line: PastedLine): string {
  if (line.status === 'matched') return formatChoice(line.choice);
  if (line.status === 'ambiguous') return line.choices.map(formatChoice).join(' or ');
  return line.status;
}

async function pasteText(text: string): Promise<string[]> {
  const database = await createTestDatabase();
  await seedPricedCatalog(database);
  await database
    .insert(items)
    .values([
      ...['1001', '24', 'BIG CUP'].map((id) => buildItem({ id })),
      buildItem({ id: 'SYR-HAZ', isInactive: true }),
    ]);
  await database.insert(itemAliases).values([
    { id: '1', itemCode: 'SYR-VAN', alias: '614141000036' },
    { id: '2', itemCode: 'SYR-VAN', alias: 'HOUSE' },
    { id: '3', itemCode: 'TEA-CHAI', alias: 'HOUSE' },
  ]);
  return (await matchPastedOrder(database, buildDraft(), text)).map(formatLine);
}

test.each([
  'SYR-VAN\t12',
  '12\tSYR-VAN',
  'SYR-VAN,12',
  'SYR-VAN, 12',
  'SYR-VAN;12;',
  '| SYR-VAN | 12 |',
  '  syr-van    12  ',
  '12 SYR-VAN',
  '12 x SYR-VAN',
  '12x SYR-VAN',
  '12 × SYR-VAN',
  'SYR-VAN x12',
  'SYR-VAN: 12',
  'SYR-VAN - 12',
  'SYR-VAN qty 12',
  '- 12 cases of SYR-VAN, please.',
  '> 3. SYR-VAN 12',
  '"SYR-VAN","Vanilla Syrup, 750 ml","12"',
  'SYR-VAN\tVanilla Syrup, 750 ml\t12\t$7.50',
  'SYR-VAN\t12" display\t12',
  'SYR-VAN Vanilla Syrup, 750 ml 12',
  'SYR-VAN\t"Vanilla\nSyrup"\t12',
  'SYR-VAN\t12 ea',
  'SYR-VAN\t12.00',
  '\ufeffSYR\u2011VAN\u00a012',
  '“SYR-VAN”,“12”',
  'ＳＹＲ－ＶＡＮ\u3000１２',
  '614141000036,12',
  '0614141000036 12',
  'SYR-VAN\t614141000036\t12',
])('%j is twelve Vanilla Syrup', async (text) => {
  expect(await pasteText(text)).toEqual(['12 SYR-VAN']);
});

test.each([
  ['SYR-VAN;2,5', '2.5 SYR-VAN'],
  ['SYR-VAN 2,5', '2.5 SYR-VAN'],
  ['SYR-VAN,"2,5"', '2.5 SYR-VAN'],
  ['SYR-VAN\t1,200.00', '1200 SYR-VAN'],
  ['1001,12', '12 1001'],
  ['24 x 1001', '24 1001'],
  ['BIG CUP 3', '3 BIG CUP'],
  ['HOUSE 2', '2 TEA-CHAI or 2 SYR-VAN'],
  ['1001 24', '24 1001 or 1001 24'],
  ['SYR-VAN,2,5', '2 SYR-VAN or 5 SYR-VAN'],
  ['SYR-VAN\t12\t7.50', '12 SYR-VAN or 7.5 SYR-VAN'],
  ['2 x SYR-VAN 12', '2 SYR-VAN or 12 SYR-VAN'],
  ['SYR-VAN\t1,200', '1200 SYR-VAN or 1.2 SYR-VAN'],
  ['SYR-VAN;1.200', '1200 SYR-VAN or 1.2 SYR-VAN'],
  ['SYR-VAN\t2 5', 'invalidQuantity'],
  ['SYR-VAN\t0', 'invalidQuantity'],
  ['SYR-VAN -3', 'invalidQuantity'],
  ['SYR-VAN (3)', '3 SYR-VAN'],
  ['SYR-VAN\t100000', 'invalidQuantity'],
  ['SYR-VAN', 'noQuantity'],
  ['SYR-VAN 1/2', 'noQuantity'],
  ['TEA-CHAI Chai, case of 6', 'noQuantity'],
  ['SYR-HAZ 2', 'restricted'],
  ['NOPE 2', 'unknown'],
  ['6.14141E+11\t2', 'unknown'],
])('%j reads as %s', async (text, expected) => {
  expect(await pasteText(text)).toEqual([expected]);
});

test('a title and a header are listed, and empty rows are not', async () => {
  const text = 'Order for Friday\r\n\r\nItem,Qty\r\nSYR-VAN,12\r\n,,\r\nTEA-CHAI,1\r\n';

  expect(await pasteText(text)).toEqual(['header', 'header', '12 SYR-VAN', '1 TEA-CHAI']);
});

test.each([
  '#\tItem code\tQty on hand\tOrder qty\tPrice\n24\tSYR-VAN\t3\t12\t7.50',
  'Cantidad;Código;Precio\n12;SYR-VAN;7,50',
  'SKU,Description,Quantity,Price\nSYR-VAN,"Syrup, 750",12,7.50',
])('the header of %j selects the quantity among several numbers', async (text) => {
  expect(await pasteText(text)).toEqual(['header', '12 SYR-VAN']);
});

test('a blank quantity under a header is not replaced by the price', async () => {
  expect(await pasteText('Item\tQty\tPrice\nSYR-VAN\t\t7.50')).toEqual(['header', 'noQuantity']);
});

test('more than 2,000 rows are refused', async () => {
  await expect(pasteText('SYR-VAN 1\n'.repeat(2001))).rejects.toMatchObject({
    code: 'too_many_lines',
  });
});
