import {
  buildPriceRule,
  buildShipTo,
  createEditorContext,
  requireDraft,
} from '@dev/testing/editor';
import { buildItem } from '@dev/testing/factories';
import { eq } from 'drizzle-orm';

import { calculateExtension } from '@/domain/decimals';
import type { DraftLine } from '@/domain/draft';
import {
  erpOptions,
  items,
  priceLevelOverrides,
  priceRules,
  purchaseControls,
  shipTos,
} from '@/lib/db/schema';

import { openNewDraft } from './draftOpening';
import { enqueueTask } from './editQueue';
import { changeShipTo } from './headerEdits';
import { addItems, changeLine, removeLine } from './lineEdits';

async function startOrder() {
  const context = await createEditorContext();
  await openNewDraft(context, { customerId: '01-BAYVIEW' });
  const addItem = (itemCode: string, qty = '1') =>
    addItems(context.database, [{ itemCode, qty }], 'addLine');
  return { database: context.database, addItem };
}

function getFirstLine(): DraftLine {
  const [line] = requireDraft().lines;
  if (!line) throw new Error('The draft has no lines.');
  return line;
}

test('field scenario 13: an overridden price survives a quantity break', async () => {
  const { addItem } = await startOrder();
  await addItem('SYR-VAN', '4');
  changeLine(getFirstLine().id, { unitPrice: '7.25', isPriceOverridden: true });

  changeLine(getFirstLine().id, { qty: '12' });

  const { qty, unitPrice, isPriceOverridden } = getFirstLine();
  expect([calculateExtension(qty, unitPrice), isPriceOverridden]).toEqual(['87.00', true]);
});

test('a reset price follows the rules again', async () => {
  const { addItem } = await startOrder();
  await addItem('SYR-VAN', '12');
  changeLine(getFirstLine().id, { unitPrice: '7.25', isPriceOverridden: true });

  changeLine(getFirstLine().id, { isPriceOverridden: false });

  expect(getFirstLine().unitPrice).toBe('7.50');
});

test('field scenario 7: a new line costs 20.00 once its 10% rule is deleted', async () => {
  const { database, addItem } = await startOrder();
  const rule = buildPriceRule({ itemCode: 'TEA-CHAI', method: 'discountPct', value: '10' });
  await database.insert(priceRules).values(rule);
  await addItem('TEA-CHAI');

  await database.delete(priceRules).where(eq(priceRules.id, rule.id));
  await addItem('TEA-CHAI');

  expect(requireDraft().lines.map((line) => line.unitPrice)).toEqual(['18.00', '20.00']);
});

test.each([
  { endDate: null, unitPrice: '15.00' },
  { endDate: '2020-01-01', unitPrice: '20.00' },
])(
  "a product line's price level ending $endDate gives $unitPrice",
  async ({ endDate, unitPrice }) => {
    const { database, addItem } = await startOrder();
    await database
      .insert(priceLevelOverrides)
      .values({ id: '1', customerId: '01-BAYVIEW', productLine: 'TEA', priceLevel: '3', endDate });
    await database
      .insert(priceRules)
      .values(
        buildPriceRule({ scope: 'levelItem', priceLevel: '3', itemCode: 'TEA-CHAI', value: '15' }),
      );

    await addItem('TEA-CHAI');

    expect(getFirstLine().unitPrice).toBe(unitPrice);
  },
);

test('an edit waits for an earlier one that is still loading its price', async () => {
  const { database, addItem } = await startOrder();
  await addItem('SYR-VAN');

  void addItems(database, [{ itemCode: 'SYR-VAN', qty: '48' }], 'setQuantity');
  changeLine(getFirstLine().id, { qty: '12' });
  await enqueueTask(() => undefined);

  expect(getFirstLine()).toMatchObject({ qty: '12', unitPrice: '7.50' });
});

test('a scan that reaches a break reprices the line', async () => {
  const { database, addItem } = await startOrder();
  await addItem('SYR-VAN', '11');

  await addItems(database, [{ itemCode: 'SYR-VAN', qty: '1' }], 'addQuantity');

  expect(requireDraft().lines).toMatchObject([{ qty: '12', unitPrice: '7.50' }]);
});

test.each(['regular', 'kit', 'misc', 'charge'] as const)('a %s item can be added', async (type) => {
  const { database, addItem } = await startOrder();
  await database.insert(items).values(buildItem({ id: 'NEW', type }));

  await addItem('NEW');

  expect(requireDraft().lines).toMatchObject([{ itemType: type, unitPrice: '48.00' }]);
});

test('an inactive item is refused', async () => {
  const { database, addItem } = await startOrder();
  await database.update(items).set({ isInactive: true });

  expect(await addItem('TEA-CHAI')).toEqual({
    lines: [],
    refusals: [{ description: 'Chai', restriction: 'inactive' }],
  });
});

test.each([
  { mode: 'deny', addedCode: 'SYR-VAN' },
  { mode: 'allow', addedCode: 'TEA-CHAI' },
] as const)('the $mode list of a product line leaves $addedCode', async ({ mode, addedCode }) => {
  const { database, addItem } = await startOrder();
  await database.update(erpOptions).set({ purchaseControlMode: mode });
  await database
    .insert(purchaseControls)
    .values({ id: '1', customerId: '01-BAYVIEW', productLine: 'TEA' });

  await addItem('TEA-CHAI');
  await addItem('SYR-VAN');

  expect(requireDraft().lines).toMatchObject([{ itemCode: addedCode }]);
});

test("a purchase control by state uses the ship-to's state", async () => {
  const { database, addItem } = await startOrder();
  await database.update(erpOptions).set({ purchaseControlBasis: 'state' });
  await database.insert(purchaseControls).values({ id: '1', state: 'WA', itemCode: 'TEA-CHAI' });
  await database.insert(shipTos).values(buildShipTo({ state: 'WA' }));
  await changeShipTo(database, 'MAIN');

  expect((await addItem('TEA-CHAI'))?.refusals).toMatchObject([{ restriction: 'blocked' }]);
});

test('an addition past 2,000 lines adds none', async () => {
  const { database, addItem } = await startOrder();
  await addItem('TEA-CHAI');
  const requests = Array.from({ length: 2000 }, () => ({ itemCode: 'TEA-CHAI', qty: '1' }));

  await expect(addItems(database, requests, 'addLine')).rejects.toMatchObject({
    code: 'too_many_lines',
  });
  expect(requireDraft().lines).toHaveLength(1);
});

test('undo restores a removed line at its index', async () => {
  const { database, addItem } = await startOrder();
  await addItem('SYR-VAN', '5');
  await addItem('TEA-CHAI');
  const restoreLine = removeLine(database, getFirstLine());

  await restoreLine();

  expect(requireDraft().lines).toMatchObject([{ qty: '5' }, { itemCode: 'TEA-CHAI' }]);
});
