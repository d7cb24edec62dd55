import { runInThisContext } from 'node:vm';

import { buildPriceRule, createEditorContext, requireDraft } from '@dev/testing/editor';
import { buildDraft, buildLine, buildUser, SIGNATURE } from '@dev/testing/factories';

import type { Draft } from '@/domain/draft';
import { findDraftProblem } from '@/domain/draftValidation';
import { buildTransactionContent } from '@/lib/api/transactionContent';
import { customers, items, priceRules } from '@/lib/db/schema';

import { restoreDraft, setDraftContent, useDraftStore } from '../draft';
import { useSettings } from '../settings';
import { openNewDraft } from './draftOpening';
import { renewDraft } from './draftRenewal';

// Jest copies `process.env` for each file; only the real one changes the time zone.
const realEnvironment: NodeJS.ProcessEnv = runInThisContext('process.env');
const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

const CHAI_LINE = buildLine({ itemCode: 'TEA-CHAI', unitPrice: '20.00' });

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-12T12:00:00') }));
afterEach(() => {
  jest.useRealTimers();
  realEnvironment.TZ = initialTimeZone;
  useSettings.setState({ shipDays: null });
});

async function openDraft(overrides: Partial<Draft> = {}, user = buildUser()) {
  const context = await createEditorContext(user);
  setDraftContent({ draft: buildDraft({ lines: [CHAI_LINE], ...overrides }) });
  return context;
}

test('field scenario 15: dates entered in Los Angeles stay the same in Tokyo', async () => {
  realEnvironment.TZ = 'America/Los_Angeles';
  jest.setSystemTime(new Date('2027-03-13T02:30:00Z'));
  useSettings.setState({ shipDays: 3 });
  const context = await createEditorContext();
  await openNewDraft(context, { customerId: '01-BAYVIEW' });

  realEnvironment.TZ = 'Asia/Tokyo';
  await restoreDraft('test');
  await renewDraft(context);

  expect(buildTransactionContent(requireDraft())).toMatchObject({
    orderDate: '2027-03-12',
    shipDate: '2027-03-15',
  });
});

test('a current draft keeps its signature and has no problem', async () => {
  const context = await openDraft({ signature: SIGNATURE });

  expect(await renewDraft(context)).toEqual({ hasChanges: false, problem: null });
  expect(requireDraft().signature).toEqual(SIGNATURE);
});

test('a stale price is replaced and listed, with the loss of the signature', async () => {
  const context = await openDraft({ signature: SIGNATURE });
  await context.database.update(items).set({ priceBase: '21.00' });

  await renewDraft(context);

  expect(useDraftStore.getState().notices).toMatchObject([
    { kind: 'signature' },
    { kind: 'price', oldPrice: '20.00', newPrice: '21.00' },
  ]);
});

test("a past ship date moves forward, and an ended promotion's price goes with it", async () => {
  const lines = [{ ...CHAI_LINE, unitPrice: '15.00' }];
  const context = await openDraft({ orderDate: '2027-03-01', shipDate: '2027-03-02', lines });
  await context.database.insert(priceRules).values(
    buildPriceRule({
      scope: 'promotion',
      itemCode: 'TEA-CHAI',
      value: '15',
      endDate: '2027-03-05',
    }),
  );

  await renewDraft(context);

  expect(useDraftStore.getState().notices).toMatchObject([
    { kind: 'shipDate', oldDate: '2027-03-02', newDate: '2027-03-13' },
    { kind: 'price', newPrice: '20.00' },
  ]);
});

test('a user who lost override_price gets the standard terms', async () => {
  const lines = [{ ...CHAI_LINE, unitPrice: '1.00', isPriceOverridden: true }];
  const user = buildUser({ permissions: ['create_order'] });
  const context = await openDraft({ lines, discountPct: '10' }, user);

  await renewDraft(context);

  expect(requireDraft()).toMatchObject({ discountPct: '0', lines: [{ unitPrice: '20.00' }] });
});

test.each<[string, Partial<Draft>]>([
  ['noLines', { lines: [] }],
  ['salesperson', { salespersonCode: '' }],
  ['inactive', { lines: [buildLine({ itemCode: 'DELETED' })] }],
  ['customer', { customerId: 'DELETED' }],
])('validation finds the problem %s', async (kind, overrides) => {
  const context = await openDraft(overrides);

  expect((await renewDraft(context))?.problem?.kind).toBe(kind);
});

test('a customer who became inactive is a problem', async () => {
  const context = await openDraft();
  await context.database.update(customers).set({ status: 'inactive' });

  expect((await renewDraft(context))?.problem).toEqual({ kind: 'customer' });
});

test('a line without a warehouse is a problem when warehouses are forced', async () => {
  await renewDraft(await openDraft({ lines: [{ ...CHAI_LINE, warehouse: '' }] }));

  const problem = findDraftProblem(requireDraft(), {
    saleItems: useDraftStore.getState().saleItems,
    allowedTypes: ['order'],
    isCustomerActive: true,
    requiresSalesperson: true,
    requiresWarehouse: true,
  });

  expect(problem?.kind).toBe('lineWarehouse');
});

test('freight that a user may no longer set is removed with a notice', async () => {
  const context = await openDraft({ freight: '12' }, buildUser({ permissions: ['create_order'] }));

  await renewDraft(context);

  expect(useDraftStore.getState().notices).toEqual([{ kind: 'freight' }]);
});
