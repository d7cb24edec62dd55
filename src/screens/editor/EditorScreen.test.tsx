import { createTestCamera } from '@dev/testing/camera';
import { buildPurchase, requireDraft, seedPricedCatalog } from '@dev/testing/editor';
import { buildCompanySettings, buildDraft, buildLine, buildUser } from '@dev/testing/factories';
import { renderApp } from '@dev/testing/renderApp';
import { fillField, pressButton, pressTab } from '@dev/testing/userActions';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { getToday } from '@/domain/dates';
import type { Draft } from '@/domain/draft';
import { companySettings, itemAliases, purchaseHistory, transactions } from '@/lib/db/schema';
import { setDraftContent, updateDraft } from '@/stores/draft';

const VANILLA_LINE = buildLine({
  itemCode: 'SYR-VAN',
  description: 'Vanilla Syrup',
  unitPrice: '8.00',
});
const CHAI_LINE = buildLine({
  id: 'line-2',
  itemCode: 'TEA-CHAI',
  description: 'Chai',
  unitPrice: '20.00',
});

async function openEditor(
  overrides: Partial<Draft> = {},
  options: Parameters<typeof renderApp>[0] = {},
) {
  const app = await renderApp({
    async seedDatabase(database) {
      await seedPricedCatalog(database);
      await database.insert(itemAliases).values([
        { id: '1', itemCode: 'SYR-VAN', alias: '614141000036' },
        { id: '2', itemCode: 'TEA-CHAI', alias: '036000291452' },
      ]);
      await database
        .insert(purchaseHistory)
        .values(buildPurchase({ dueDate: getToday(), lastSuggestionDate: getToday() }));
    },
    ...options,
  });
  const draft = buildDraft({ shipDate: getToday(), lines: [VANILLA_LINE], ...overrides });
  await act(async () => setDraftContent({ draft }));
  await pressButton(/Resume transaction/);
  await screen.findByRole('button', { name: 'Review' });
  return app;
}

async function openQuickEntry() {
  await pressButton('More actions');
  await pressButton(/Quick entry/);
  await screen.findByRole('button', { name: 'Done' });
}

/** Types `text` over the field's selected content, one keystroke at a time. */
async function typeOver(label: string, text: string) {
  for (let length = 1; length <= text.length; length += 1)
    await act(async () =>
      fireEvent.changeText(screen.getByLabelText(label), text.slice(0, length)),
    );
}

test('field scenario 11: Quick entry reprices across quantity breaks', async () => {
  await openEditor();
  await openQuickEntry();

  for (const [qty, amounts] of [
    ['11', '$8.00 each · $88.00'],
    ['12', '$7.50 each · $90.00'],
    ['48', '$7.00 each · $336.00'],
    ['11', '$8.00 each · $88.00'],
  ] as const) {
    await typeOver('Quantity of Vanilla Syrup', qty);
    expect(screen.getByText(amounts)).toBeOnTheScreen();
  }
});

test('Quick entry lists only regular items', async () => {
  await openEditor({ lines: [VANILLA_LINE, { ...CHAI_LINE, itemType: 'charge' }] });

  await openQuickEntry();

  expect(screen.getAllByLabelText(/^Quantity of/)).toHaveLength(1);
});

test('field scenario 17: a barcode typed into a quantity leaves it at 3', async () => {
  await openEditor({ lines: [{ ...VANILLA_LINE, qty: '3' }] });

  await typeOver('Quantity of Vanilla Syrup', '614141000036');
  await act(async () => fireEvent(screen.getByLabelText('Quantity of Vanilla Syrup'), 'blur'));

  expect(requireDraft().lines).toMatchObject([{ qty: '3', unitPrice: '8.00' }]);
});

test('field scenario 17: two codes in quick succession add two items', async () => {
  await openEditor({ lines: [], po: '7741' });

  for (const code of ['614141000036', '036000291452']) {
    fireEvent.changeText(screen.getByLabelText('Add item'), code);
    fireEvent(screen.getByLabelText('Add item'), 'submitEditing', { nativeEvent: { text: code } });
  }

  expect(await screen.findByText('$28.00')).toBeOnTheScreen();
});

test('a camera scan adds one unit to the existing line', async () => {
  const camera = createTestCamera();
  await openEditor({}, { services: camera.services });
  await pressButton('Scan barcode');

  await camera.showBarcodes('614141000036');

  expect(await screen.findByText('Vanilla Syrup: quantity 2')).toBeOnTheScreen();
});

describe('one quantity edit among 1,000 lines', () => {
  const lines = Array.from({ length: 1000 }, (_, index) => ({
    ...VANILLA_LINE,
    id: `line-${index}`,
    description: `Item ${index}`,
  }));

  test('renders one row', async () => {
    await openEditor({ lines });
    await screen.findByText('$8,000.00');
    // Each render of a row creates a new change handler.
    const listHandlers = () =>
      screen.getAllByLabelText(/^Quantity of/).map((input) => input.props.onChangeText);
    const initialHandlers = listHandlers();

    await pressButton('Increase Item 2');

    expect(initialHandlers.length).toBeGreaterThan(5);
    expect(listHandlers().filter((handler) => !initialHandlers.includes(handler))).toHaveLength(1);
  });

  test('reprices one line', async () => {
    await openEditor({ lines });
    // A wrong price on every line shows which lines the edit reprices.
    await act(async () =>
      updateDraft({ lines: lines.map((line) => ({ ...line, unitPrice: '1.00' })) }),
    );

    await pressButton('Increase Item 2');

    expect(requireDraft().lines.filter((line) => line.unitPrice !== '1.00')).toMatchObject([
      { id: 'line-2', unitPrice: '8.00' },
    ]);
  });
});

test('a line shows what the next break needs', async () => {
  await openEditor({ lines: [{ ...VANILLA_LINE, qty: '10' }] });

  expect(screen.getByText('2 more for $7.50 each')).toBeOnTheScreen();
});

test('Undo restores a line that went down to 0', async () => {
  await openEditor();
  await pressButton('Decrease Vanilla Syrup');
  await screen.findByText('No items yet');

  await userEvent.press(await screen.findByText('Undo'));

  expect(await screen.findByLabelText('Quantity of Vanilla Syrup')).toHaveDisplayValue('1');
});

test('Review withdraws the Undo of a removed line', async () => {
  await openEditor({ lines: [VANILLA_LINE, CHAI_LINE] });
  await pressButton('Decrease Vanilla Syrup');
  await screen.findByText('Undo');

  await pressButton('Review');

  await screen.findByText('Review order');
  expect(screen.queryByText('Undo')).toBeNull();
});

test('the discount may be typed with its percent sign', async () => {
  await openEditor();
  await pressButton(/^Ships/);

  await fillField('Discount (%)', '7.5 %');

  expect(requireDraft().discountPct).toBe('7.5');
});

test('Undo takes out only what Add all due added', async () => {
  await openEditor({ lines: [CHAI_LINE] });
  await pressButton('Last purchases');
  await pressButton('Add all due');
  await screen.findByText('$110.00');

  await pressButton('Undo');

  expect(requireDraft().lines).toEqual([CHAI_LINE]);
});

test('Review without a salesperson opens the field that is missing', async () => {
  await openEditor({ salespersonCode: '' });

  await pressButton('Review');

  expect(await screen.findByText('Choose a salesperson.')).toBeOnTheScreen();
});

test('Review with an item that is no longer sold leads to its removal', async () => {
  await openEditor({ lines: [VANILLA_LINE, { ...CHAI_LINE, itemCode: 'DELETED' }] });

  await pressButton('Review');
  await pressButton('Remove line');

  expect(requireDraft().lines).toMatchObject([{ itemCode: 'SYR-VAN' }]);
});

test('a payment locks the type', async () => {
  await openEditor({ payment: { method: 'cash', amount: '8.00', checkNumber: '' } });

  await pressTab('Quote');

  expect(await screen.findByText(/A payment was taken/)).toBeOnTheScreen();
  expect(requireDraft().type).toBe('order');
});

test("a credit memo's quantity drops a minus sign", async () => {
  await openEditor({ type: 'creditMemo' });

  await typeOver('Quantity of Vanilla Syrup', '-4');

  expect(requireDraft().lines).toMatchObject([{ qty: '4' }]);
});

test("a credit memo's total is negative", async () => {
  await openEditor({ type: 'creditMemo' });

  expect(await screen.findByText('-$8.00')).toBeOnTheScreen();
});

test('a user without override_price cannot edit a unit price', async () => {
  await openEditor({}, { user: buildUser({ permissions: ['create_order'] }) });

  await pressButton('Edit Vanilla Syrup');

  expect(await screen.findByLabelText('Unit price')).toHaveProp('readOnly', true);
});

test("a portal user's line has none of the seller's options", async () => {
  await openEditor({}, { user: buildUser({ role: 'portal', permissions: ['create_order'] }) });

  await pressButton('Edit Vanilla Syrup');

  await screen.findByLabelText('Unit price');
  expect(screen.queryByLabelText(/Drop ship|Discountable/)).toBeNull();
});

test('Save as draft moves the draft to Transactions and leaves the editor', async () => {
  const { database } = await openEditor();

  await pressButton('More actions');
  await pressButton('Save as draft');

  await screen.findByRole('tab', { name: 'Home' });
  expect(await database.select().from(transactions)).toMatchObject([{ state: 'draft' }]);
});

test.each([
  ['Drop ship', true, { dropShip: true }],
  ['Discountable', false, { discountable: false }],
])('the switch "%s" set to %s changes its line to %j', async (label, value, expectedLine) => {
  await openEditor();
  await pressButton('Edit Vanilla Syrup');
  const option = await screen.findByLabelText(label);

  fireEvent(option, 'valueChange', value);

  expect(requireDraft().lines).toMatchObject([expectedLine]);
});

test("the header shows the ship-to's phone", async () => {
  await openEditor();

  await pressButton(/^Ships/);

  expect(await screen.findByText(/555-0142/)).toBeOnTheScreen();
});

test('an item is added twice without a question when the company turns the warning off', async () => {
  await openEditor(
    {},
    {
      async seedDatabase(database) {
        await seedPricedCatalog(database);
        await database
          .insert(companySettings)
          .values(buildCompanySettings({ warnDuplicateItems: false }));
      },
    },
  );
  await fillField('Add item', 'vanilla');

  await pressButton(/Added/);

  expect(await screen.findByText('$16.00')).toBeOnTheScreen();
});
