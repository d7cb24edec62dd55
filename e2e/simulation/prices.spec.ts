import Big from 'big.js';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';

import { addCalendarDays, getToday } from '@/domain/dates';
import type { Draft } from '@/domain/draft';
import type { ItemQuantity } from '@/domain/draftLines';
import { recalculateTransaction } from '@/lib/api/generated';
import { buildTransactionContent } from '@/lib/api/transactionContent';
import { listShipTos } from '@/lib/db/customers';
import { customers, items, priceRules } from '@/lib/db/schema';

import type { Device } from './support/Device';
import { buildDraft, estimateDraftTotals } from './support/drafts';
import { expect, test } from './support/fixtures';

/** On both sides of each break in the demo company, in sales units. */
const QUANTITIES = '0.5 1 4 4.05 5 6 9 10 11 11.5 12 19 20 24 25 47 48 99999'.split(' ');
/** On both sides of the start and the end of each promotion and level override. */
const DAY_OFFSETS = [-91, -90, -30, -29, -11, -10, -6, -5, 0, 20, 21, 25, 26, 275, 276];

async function expectErpPrices(device: Device, draft: Draft): Promise<void> {
  const body = buildTransactionContent(draft);
  const { data } = await recalculateTransaction({ client: device.account.client, body });
  const describePrices = (prices: string[]) =>
    draft.lines.map(({ itemCode, qty }, index) => `${qty} ${itemCode} ${Big(prices[index] ?? -1)}`);

  expect(describePrices(draft.lines.map((line) => line.unitPrice))).toEqual(
    describePrices(data.unitPrices),
  );
  expect(await estimateDraftTotals(device.database, draft)).toEqual(data.totals);
}

async function listCustomerIds({ database }: Device): Promise<string[]> {
  const rows = await database.select().from(customers).where(eq(customers.status, 'active'));
  return rows.map((row) => row.id);
}

async function listItemCodes({ database }: Device): Promise<string[]> {
  return (await database.select().from(items)).map((item) => item.id);
}

/** Half of the lines are for an item that has a rule of its own. */
async function buildLineArbitrary(device: Device): Promise<fc.Arbitrary<ItemQuantity>> {
  const rules = await device.database.select().from(priceRules);
  const codesWithRules = new Set(rules.flatMap((rule) => rule.itemCode ?? []));
  return fc.record({
    itemCode: fc.oneof(
      fc.constantFrom(...codesWithRules),
      fc.constantFrom(...(await listItemCodes(device))),
    ),
    qty: fc.constantFrom(...QUANTITIES),
  });
}

test("the device's prices and estimated totals equal the ERP's previews", async ({ office }) => {
  const device = await office.addDevice('rep');
  const customerIds = await listCustomerIds(device);
  const draftArbitrary = fc.record({
    customerId: fc.oneof(
      fc.constantFrom('01-BAYVIEW', '02-CEDAR', '02-EVER', '02-EVER12'),
      fc.constantFrom(...customerIds),
    ),
    shipToIndex: fc.nat(2),
    type: fc.constantFrom('order', 'quote', 'invoice', 'creditMemo'),
    orderDate: fc.constantFrom(...DAY_OFFSETS.map((days) => addCalendarDays(getToday(), days))),
    discountPct: fc.constantFrom('0', '2.5', '33.333'),
    freight: fc.constantFrom('0', '12.45'),
    quantities: fc.array(await buildLineArbitrary(device), { minLength: 20, maxLength: 40 }),
  });

  await fc.assert(
    fc.asyncProperty(draftArbitrary, async ({ quantities, shipToIndex, ...header }) => {
      const shipTos = await listShipTos(device.database, header.customerId);
      const shipToCode = shipTos[shipToIndex]?.code;
      await expectErpPrices(
        device,
        await buildDraft(device, { ...header, shipToCode }, quantities),
      );
    }),
    { seed: 4, numRuns: 150, endOnFailure: true },
  );
});

test("every customer gets the ERP's price for every item, also on a restricted device", async ({
  office,
}) => {
  const unrestrictedDevice = await office.addDevice('rep');
  // Access to a national account's member grants none to its bill-to, whose rules still apply.
  const restrictedDevice = await office.addDevice('member', {
    customerScope: 'list',
    allowedCustomerIds: ['02-EVER12', '02-CEDAR'],
  });

  for (const device of [unrestrictedDevice, restrictedDevice]) {
    const quantities = (await listItemCodes(device)).map((itemCode) => ({ itemCode, qty: '12' }));
    for (const customerId of await listCustomerIds(device)) {
      await expectErpPrices(device, await buildDraft(device, { customerId }, quantities));
    }
  }
});
